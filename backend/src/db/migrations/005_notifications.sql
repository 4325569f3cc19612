-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The account's profile or page that this concerns, if any.
  actor_id uuid REFERENCES actors ON DELETE CASCADE,
  -- The other party. Only its id is kept: what may be seen of it is decided on each read.
  source_id uuid REFERENCES actors ON DELETE CASCADE,
  kind text NOT NULL,
  subject_id uuid,
  details jsonb NOT NULL,
  read_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (account_id, created_at, id);
CREATE INDEX ON notifications (account_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (actor_id);
CREATE INDEX ON notifications (source_id);
