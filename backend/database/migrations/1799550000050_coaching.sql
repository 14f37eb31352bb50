-- Up Migration

-- No column refers to the client, so the client's data export leaves the note out.
CREATE TABLE client_notes (
    connection_id uuid PRIMARY KEY REFERENCES coach_connections ON DELETE CASCADE,
    coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL
);
CREATE INDEX ON client_notes (coach_id);

-- A coach reads the check-ins and comments of the current connection only. The client keeps all of them.
CREATE TABLE check_ins (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    connection_id uuid REFERENCES coach_connections ON DELETE SET NULL,
    date date NOT NULL,
    weight_kg double precision,
    energy integer NOT NULL,
    adherence integer NOT NULL,
    note text NOT NULL DEFAULT '',
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    reviewed_at timestamptz(3)
);
CREATE INDEX ON check_ins (user_id, date, id);
CREATE INDEX ON check_ins (user_id, date, id) WHERE weight_kg IS NOT NULL;
CREATE INDEX ON check_ins (connection_id, reviewed_at);

CREATE TABLE check_in_replies (
    check_in_id uuid PRIMARY KEY REFERENCES check_ins ON DELETE CASCADE,
    coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL
);
CREATE INDEX ON check_in_replies (coach_id);

-- user_id is the author.
CREATE TABLE log_comments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    log_id uuid NOT NULL REFERENCES logs ON DELETE CASCADE,
    connection_id uuid REFERENCES coach_connections ON DELETE SET NULL,
    text text NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON log_comments (log_id, created_at, id);
CREATE INDEX ON log_comments (user_id);
CREATE INDEX ON log_comments (connection_id);

-- user_id is the recipient, and the sender is the other side of the connection.
-- enrollment_id, comment_id and badge_id remove a notification together with its cause.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    connection_id uuid NOT NULL REFERENCES coach_connections ON DELETE CASCADE,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    subject_title text NOT NULL,
    excerpt text NOT NULL,
    enrollment_id uuid REFERENCES enrollments ON DELETE CASCADE,
    comment_id uuid REFERENCES log_comments ON DELETE CASCADE,
    badge_id uuid REFERENCES badges ON DELETE CASCADE,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    is_read boolean NOT NULL DEFAULT false
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (connection_id);
CREATE INDEX ON notifications (enrollment_id) WHERE enrollment_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications (badge_id) WHERE badge_id IS NOT NULL;

-- The dashboard reads the last pending date of each plan.
CREATE INDEX ON scheduled_items (enrollment_id, date) WHERE status = 'pending';
