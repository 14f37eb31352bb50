-- Up Migration

-- value is in kg, cm or percent. provider names the health store of a device value.
CREATE TABLE measurements (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('weight', 'bodyFat', 'leanMass', 'waist', 'hips', 'chest', 'arm', 'thigh')),
    value double precision NOT NULL,
    date date NOT NULL,
    source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'device')),
    provider text,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON measurements (user_id, date, id);
CREATE INDEX ON measurements (user_id, type, date, id);
CREATE INDEX ON measurements (user_id, created_at) WHERE source = 'manual';
CREATE UNIQUE INDEX ON measurements (user_id, type, date) WHERE source = 'device';

-- achieved_measurement_id is not a foreign key: the goal reverts when that row is gone.
CREATE TABLE goals (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('weight', 'measurement', 'workoutsPerWeek', 'steps')),
    measurement_type text,
    start_value double precision NOT NULL,
    target_value double precision NOT NULL,
    deadline date,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'achieved', 'abandoned')),
    achieved_on date,
    achieved_measurement_id uuid,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON goals (user_id, created_at, id);

-- A photo is shared with the coach of coach_connection_id, and is private again once that connection ends.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    pose text NOT NULL CHECK (pose IN ('front', 'side', 'back')),
    media_key uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    date date NOT NULL,
    coach_connection_id uuid REFERENCES coach_connections ON DELETE SET NULL,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON photos (user_id, date, id);
CREATE INDEX ON photos (user_id, created_at);
CREATE INDEX ON photos (media_key);
CREATE INDEX ON photos (coach_connection_id) WHERE coach_connection_id IS NOT NULL;
