-- Up Migration

-- width and height are display dimensions, after rotation. The other two are null for a photo.
ALTER TABLE media
  ADD COLUMN width integer,
  ADD COLUMN height integer,
  ADD COLUMN duration_ms integer,
  ADD COLUMN video_codec text;

CREATE TABLE follows (
  follower_id uuid REFERENCES actors ON DELETE CASCADE,
  followee_id uuid REFERENCES actors ON DELETE CASCADE CHECK (followee_id <> follower_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id)
);
CREATE INDEX ON follows (followee_id, follower_id);

CREATE FUNCTION delete_blocked_follows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM follows
  WHERE (follower_id, followee_id) IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
  RETURN NULL;
END $$;
CREATE TRIGGER delete_follows AFTER INSERT ON blocks FOR EACH ROW EXECUTE FUNCTION delete_blocked_follows();

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES actors ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) <= 5000),
  media_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  poster_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  link_url text CHECK (link_url ~ '^https?://'),
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
CREATE INDEX ON posts (author_id, created_at DESC, id DESC);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES actors ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
CREATE INDEX ON comments (post_id, created_at, id);
CREATE INDEX ON comments (author_id);

CREATE TABLE reactions (
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  actor_id uuid REFERENCES actors ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (post_id, actor_id)
);
CREATE INDEX ON reactions (actor_id);
