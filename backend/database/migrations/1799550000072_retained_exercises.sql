-- Up Migration

-- A former coach's exercise as it was when client_id disconnected. It keeps the id of the original,
-- which the client's workouts, bests and history refer to. owner_coach_id is always null.
CREATE TABLE retained_exercises (
    client_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    LIKE exercises INCLUDING DEFAULTS,
    PRIMARY KEY (client_id, id),
    FOREIGN KEY (id) REFERENCES exercises ON DELETE CASCADE,
    FOREIGN KEY (video_key) REFERENCES media ON DELETE SET NULL
);
CREATE INDEX ON retained_exercises (id);
CREATE INDEX ON retained_exercises (video_key) WHERE video_key IS NOT NULL;

-- Clients who have disconnected already keep the exercises as they are now.
INSERT INTO retained_exercises
SELECT DISTINCT used.user_id, exercises.*
FROM (
    SELECT user_id, ref_id AS workout_id FROM scheduled_items WHERE kind = 'workout'
    UNION
    SELECT user_id, (plan_day ->> 'workoutId')::uuid
    FROM enrollments JOIN plans ON plans.id = plan_id, jsonb_array_elements(days) plan_day
) used
JOIN workouts ON workouts.id = used.workout_id
CROSS JOIN jsonb_array_elements(blocks) block
JOIN exercises ON exercises.id = (block ->> 'exerciseId')::uuid
WHERE exercises.owner_coach_id <> used.user_id AND NOT EXISTS (
    SELECT FROM coach_connections WHERE client_id = used.user_id AND coach_id = exercises.owner_coach_id);
UPDATE retained_exercises SET owner_coach_id = NULL;
