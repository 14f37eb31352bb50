-- Up Migration

CREATE TABLE device_links (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider text NOT NULL CHECK (provider IN ('appleHealth', 'healthConnect')),
    data_group text NOT NULL CHECK (data_group IN ('activity', 'body', 'nutrition')),
    status text NOT NULL CHECK (status IN ('linked', 'expired', 'revoked')),
    last_sync_at timestamptz(3),
    PRIMARY KEY (user_id, provider, data_group)
);

-- The values that a health store last reported for an imported log, meal or measurement. A record is
-- written only when they change, so a repeated import keeps what the user has edited.
CREATE TABLE import_fingerprints (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    fingerprint text NOT NULL,
    PRIMARY KEY (user_id, id)
);
