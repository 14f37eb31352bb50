-- Up Migration

-- Built-in content has no owner. Neither has the content of a deleted coach that clients still use.
CREATE TABLE exercises (
    id uuid PRIMARY KEY,
    owner_coach_id uuid REFERENCES users ON DELETE SET NULL,
    name text NOT NULL,
    category text NOT NULL CHECK (category IN ('strength', 'cardio', 'core')),
    video_key uuid REFERENCES media ON DELETE SET NULL,
    demonstration_key text,
    instructions text NOT NULL DEFAULT '',
    form_cue text NOT NULL DEFAULT '',
    equipment text[] NOT NULL DEFAULT '{}',
    muscles text[] NOT NULL DEFAULT '{}',
    is_timed boolean NOT NULL DEFAULT false,
    easier_exercise_id uuid,
    harder_exercise_id uuid,
    is_built_in boolean NOT NULL DEFAULT false,
    is_archived boolean NOT NULL DEFAULT false,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON exercises (owner_coach_id, updated_at);
CREATE INDEX ON exercises (video_key) WHERE video_key IS NOT NULL;

CREATE TABLE workouts (
    id uuid PRIMARY KEY,
    owner_coach_id uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL,
    blocks jsonb NOT NULL,
    est_minutes integer NOT NULL,
    video_key uuid REFERENCES media ON DELETE SET NULL,
    is_built_in boolean NOT NULL DEFAULT false,
    is_archived boolean NOT NULL DEFAULT false,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON workouts (owner_coach_id, updated_at);
CREATE INDEX ON workouts (video_key) WHERE video_key IS NOT NULL;

CREATE TABLE plans (
    id uuid PRIMARY KEY,
    owner_coach_id uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    goal text NOT NULL DEFAULT 'general',
    level text NOT NULL DEFAULT 'beginner',
    weeks integer NOT NULL,
    days jsonb NOT NULL,
    is_published boolean NOT NULL DEFAULT false,
    is_built_in boolean NOT NULL DEFAULT false,
    is_archived boolean NOT NULL DEFAULT false,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON plans (owner_coach_id, updated_at);

CREATE TABLE enrollments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan_id uuid NOT NULL REFERENCES plans,
    assigned_by uuid REFERENCES users ON DELETE SET NULL,
    status text NOT NULL DEFAULT 'assigned' CHECK (status IN ('assigned', 'active', 'paused', 'completed')),
    start_date date,
    paused_on date,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON enrollments (user_id, created_at, id);
CREATE INDEX ON enrollments (plan_id);
CREATE INDEX ON enrollments (assigned_by);

-- ref_id is the workout's id, or an activity's own id. due_at follows from date, time and the user's zone.
CREATE TABLE scheduled_items (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('workout', 'activity')),
    ref_id uuid NOT NULL,
    title text NOT NULL,
    enrollment_id uuid REFERENCES enrollments ON DELETE CASCADE,
    day_index integer,
    date date NOT NULL,
    time text NOT NULL,
    due_at timestamptz NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'missed')),
    is_skipped boolean NOT NULL DEFAULT false,
    reminder_minutes integer NOT NULL,
    duration_minutes integer,
    notes text NOT NULL DEFAULT ''
);
CREATE INDEX ON scheduled_items (user_id, date, id);
CREATE INDEX ON scheduled_items (enrollment_id);
CREATE INDEX ON scheduled_items (due_at) WHERE status = 'pending';

-- workout_id and scheduled_item_id are not foreign keys: a log outlives what it refers to.
CREATE TABLE logs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    workout_id uuid,
    scheduled_item_id uuid,
    title text NOT NULL,
    source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'device')),
    started_at timestamptz(3) NOT NULL,
    date date NOT NULL,
    duration_sec integer NOT NULL,
    sets jsonb NOT NULL,
    effort integer,
    note text NOT NULL DEFAULT '',
    shortened_to_minutes integer,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON logs (user_id, started_at, id);
CREATE INDEX ON logs (user_id, date);
CREATE INDEX ON logs (scheduled_item_id);

-- The sets of each log by exercise, derived from logs.sets.
CREATE TABLE performances (
    log_id uuid NOT NULL REFERENCES logs ON DELETE CASCADE,
    exercise_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exercise_name text NOT NULL,
    started_at timestamptz(3) NOT NULL,
    date date NOT NULL,
    sets jsonb NOT NULL,
    PRIMARY KEY (log_id, exercise_id)
);
CREATE INDEX ON performances (user_id, exercise_id, started_at, log_id);

CREATE TABLE personal_bests (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exercise_id uuid NOT NULL,
    metric text NOT NULL CHECK (metric IN ('maxWeight', 'maxReps', 'maxSeconds')),
    exercise_name text NOT NULL,
    value double precision NOT NULL,
    weight_kg double precision,
    achieved_at timestamptz(3) NOT NULL,
    log_id uuid NOT NULL,
    previous jsonb,
    PRIMARY KEY (user_id, exercise_id, metric)
);

-- ref_id is the exercise of a personal best, or the habit of a streak.
CREATE TABLE badges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('personalBest', 'streak7', 'streak30', 'streak100')),
    ref_id uuid NOT NULL,
    title text NOT NULL,
    earned_at timestamptz(3) NOT NULL,
    date date NOT NULL,
    log_id uuid REFERENCES logs ON DELETE CASCADE,
    metric text,
    value double precision,
    previous_value double precision,
    UNIQUE (log_id, ref_id)
);
CREATE INDEX ON badges (user_id, earned_at, id);
CREATE INDEX ON badges (user_id, date);
CREATE UNIQUE INDEX ON badges (user_id, kind, ref_id) WHERE log_id IS NULL;
