-- Up Migration

-- provider names the health store of an imported meal.
CREATE TABLE meals (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date date NOT NULL,
    meal_type text NOT NULL CHECK (meal_type IN ('breakfast', 'lunch', 'dinner', 'snack')),
    name text NOT NULL,
    portion text NOT NULL DEFAULT '',
    kcal integer NOT NULL,
    protein_g double precision NOT NULL DEFAULT 0,
    carbs_g double precision NOT NULL DEFAULT 0,
    fat_g double precision NOT NULL DEFAULT 0,
    source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'device')),
    provider text,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON meals (user_id, date, id);
CREATE INDEX ON meals (user_id, created_at) WHERE source = 'manual';

CREATE TABLE nutrition_targets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    kcal integer,
    protein_g integer
);

-- recent_runs, longest_streak and earned_badge_days are derived from habit_checks on every write.
CREATE TABLE habits (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    assigned_by uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL,
    frequency text NOT NULL DEFAULT 'daily' CHECK (frequency = 'daily'),
    target integer NOT NULL DEFAULT 1,
    previous_targets jsonb NOT NULL DEFAULT '[]',
    reminder_time text,
    is_archived boolean NOT NULL DEFAULT false,
    recent_runs jsonb NOT NULL DEFAULT '[]',
    longest_streak integer NOT NULL DEFAULT 0,
    earned_badge_days integer NOT NULL DEFAULT 0,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON habits (user_id, created_at, id);
CREATE INDEX ON habits (assigned_by);

CREATE TABLE habit_checks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    habit_id uuid NOT NULL REFERENCES habits ON DELETE CASCADE,
    date date NOT NULL,
    count integer NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    UNIQUE (habit_id, date)
);
CREATE INDEX ON habit_checks (user_id, date, id);
CREATE INDEX ON habit_checks (user_id, updated_at);
