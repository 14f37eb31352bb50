-- Up Migration

-- Any client of the coach may join a community with is_open.
CREATE TABLE communities (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    description text NOT NULL DEFAULT '',
    is_open boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON communities (user_id);

CREATE TABLE community_members (
    community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    coach_connection_id uuid NOT NULL REFERENCES coach_connections ON DELETE CASCADE,
    PRIMARY KEY (community_id, user_id)
);
CREATE INDEX ON community_members (user_id);
CREATE INDEX ON community_members (coach_connection_id);

CREATE TABLE posts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
    text text NOT NULL,
    image_key uuid REFERENCES media ON DELETE SET NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON posts (community_id, created_at, id);
CREATE INDEX ON posts (user_id);
CREATE INDEX ON posts (id) WHERE hidden;
CREATE INDEX ON posts (image_key) WHERE image_key IS NOT NULL;

CREATE TABLE post_comments (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    text text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON post_comments (post_id, created_at, id);
CREATE INDEX ON post_comments (user_id);
CREATE INDEX ON post_comments (id) WHERE hidden;

CREATE TABLE post_likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_likes (user_id);

-- Restoring a post or a comment deletes its reports.
CREATE TABLE post_reports (
    target_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON post_reports (user_id);

CREATE TABLE post_comment_reports (
    target_id uuid NOT NULL REFERENCES post_comments ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON post_comment_reports (user_id);

CREATE TABLE member_blocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON member_blocks (blocked_user_id);
