-- Up Migration

ALTER TABLE pages ADD COLUMN browses_anonymously boolean NOT NULL DEFAULT false;

-- One view of a profile or page (`subject` is 'actor'), or of one of its posts or openings.
CREATE TABLE views (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES actors ON DELETE CASCADE,
  subject text NOT NULL CHECK (subject IN ('actor', 'post', 'opening')),
  post_id uuid REFERENCES posts ON DELETE CASCADE CHECK ((post_id IS NOT NULL) = (subject = 'post')),
  opening_id uuid REFERENCES openings ON DELETE CASCADE
    CHECK ((opening_id IS NOT NULL) = (subject = 'opening')),
  viewer_kind text NOT NULL CHECK (viewer_kind IN ('profile', 'page')),
  -- Null for an anonymous view, so that no later change of settings can identify its viewer.
  viewer_id uuid REFERENCES actors ON DELETE CASCADE CHECK (viewer_id IS NULL OR subject = 'actor'),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON views (owner_id, subject, created_at) INCLUDE (viewer_kind, viewer_id);
CREATE INDEX ON views (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX ON views (opening_id) WHERE opening_id IS NOT NULL;
CREATE INDEX ON views (viewer_id) WHERE viewer_id IS NOT NULL;
