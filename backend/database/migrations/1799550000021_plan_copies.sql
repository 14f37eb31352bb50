-- Up Migration

-- A copy of source_plan_id that serves one user: customized by the coach, or detached from a former coach.
ALTER TABLE plans
    ADD COLUMN customized_for_user_id uuid REFERENCES users ON DELETE CASCADE,
    ADD COLUMN source_plan_id uuid REFERENCES plans ON DELETE SET NULL;
CREATE INDEX ON plans (customized_for_user_id) WHERE customized_for_user_id IS NOT NULL;
CREATE INDEX ON plans (source_plan_id) WHERE source_plan_id IS NOT NULL;
