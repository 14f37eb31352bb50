-- Up Migration

-- One row per health store and date. A null value has not been reported.
CREATE TABLE daily_metrics (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date date NOT NULL,
    source text NOT NULL CHECK (source IN ('appleHealth', 'healthConnect')),
    steps integer,
    sleep_minutes integer,
    UNIQUE (user_id, date, source)
);
