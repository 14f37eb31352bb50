-- Up Migration

CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    reset_code_hash bytea,
    reset_code_expires_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- display_name is null until Onboarding. auth_id is null once the account is deleted.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_id uuid UNIQUE REFERENCES accounts ON DELETE SET NULL,
    role text NOT NULL DEFAULT 'client' CHECK (role IN ('client', 'coach')),
    display_name text,
    units text NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial')),
    timezone text NOT NULL DEFAULT 'UTC',
    connect_code text UNIQUE,
    preferred_workout_time text NOT NULL DEFAULT '18:00',
    reminder_minutes integer NOT NULL DEFAULT 30,
    has_workout_reminders boolean NOT NULL DEFAULT true,
    has_habit_reminders boolean NOT NULL DEFAULT true,
    has_message_emails boolean NOT NULL DEFAULT true,
    injuries text NOT NULL DEFAULT '',
    equipment text[] NOT NULL DEFAULT '{}',
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    deleted_at timestamptz
);

-- Disconnecting deletes the row. Whatever must end with the connection refers to it by foreign key.
CREATE TABLE coach_connections (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    client_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON coach_connections (coach_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    access_token_hash bytea NOT NULL UNIQUE,
    access_expires_at timestamptz NOT NULL,
    refresh_token_hash bytea NOT NULL UNIQUE,
    previous_refresh_token_hash bytea UNIQUE,
    refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE coach_invites (
    code_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- The column order is the one that rate-limiter-flexible inserts in.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

-- Tombstones: a replayed create must not restore a deleted record.
CREATE TABLE deleted_records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE media (
    key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('image', 'video')),
    content_type text NOT NULL,
    byte_count integer NOT NULL,
    width integer,
    height integer,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (uploader_id);
