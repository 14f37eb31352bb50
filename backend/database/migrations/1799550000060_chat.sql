-- Up Migration

-- coach_connection_id is null once the two have disconnected, which makes the thread read-only.
CREATE TABLE threads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    client_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    coach_connection_id uuid UNIQUE REFERENCES coach_connections ON DELETE SET NULL,
    last_sequence_number integer NOT NULL DEFAULT 0,
    UNIQUE (client_id, coach_id)
);
CREATE INDEX ON threads (coach_id);

-- Every connection has a thread. Connecting to the same coach again reopens the earlier one.
CREATE FUNCTION open_thread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO threads (client_id, coach_id, coach_connection_id)
    VALUES (NEW.client_id, NEW.coach_id, NEW.id)
    ON CONFLICT (client_id, coach_id) DO UPDATE SET coach_connection_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER open_thread AFTER INSERT ON coach_connections FOR EACH ROW EXECUTE FUNCTION open_thread();

-- sequence_number counts from 1 in each thread, with no gaps. client_id is the sender's idempotency key.
-- is_overdue is set once a message has stayed unread for long enough to warrant an email.
CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    sequence_number integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id text NOT NULL,
    text text NOT NULL,
    image_key uuid REFERENCES media ON DELETE SET NULL,
    shared_log jsonb,
    sent_at timestamptz(3) NOT NULL,
    read_at timestamptz(3),
    is_overdue boolean NOT NULL DEFAULT false,
    UNIQUE (thread_id, sequence_number),
    CONSTRAINT messages_client_id_key UNIQUE (thread_id, sender_id, client_id)
);
CREATE INDEX ON messages (sender_id, sent_at);
CREATE INDEX ON messages (thread_id, sender_id) WHERE read_at IS NULL;
CREATE INDEX ON messages (sent_at) WHERE read_at IS NULL AND NOT is_overdue;
CREATE INDEX ON messages (image_key) WHERE image_key IS NOT NULL;

-- The Socket.IO adapter passes events that exceed the size of a NOTIFY payload through this table.
CREATE TABLE socket_io_attachments (
    id bigserial PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now(),
    payload bytea NOT NULL
);
