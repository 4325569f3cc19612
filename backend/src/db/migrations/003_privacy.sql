-- Up Migration

CREATE TABLE unlocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  -- A revoked unlock stays, so that the page cannot unlock again.
  revoked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (profile_id, page_id)
);
CREATE INDEX ON unlocks (page_id);

CREATE TABLE hidden_from (
  profile_id uuid REFERENCES profiles ON DELETE CASCADE,
  page_id uuid REFERENCES pages ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (profile_id, page_id)
);
CREATE INDEX ON hidden_from (page_id, profile_id);

CREATE TABLE blocks (
  blocker_id uuid REFERENCES actors ON DELETE CASCADE,
  blocked_id uuid REFERENCES actors ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- The actors that an account, acting as an actor, must not know exist. A hide covers every member
-- of the page whoever they act as; a block covers the pair alone, since more would link actors.
CREATE FUNCTION hidden_actors(viewer_account uuid, viewer_actor uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE AS $$
  SELECT hidden_from.profile_id
  FROM page_members
  JOIN hidden_from USING (page_id)
  JOIN profiles ON profiles.id = hidden_from.profile_id
  WHERE page_members.account_id = viewer_account AND profiles.account_id <> viewer_account
  UNION ALL
  SELECT blocked_id FROM blocks WHERE blocker_id = viewer_actor
  UNION ALL
  SELECT blocker_id FROM blocks WHERE blocked_id = viewer_actor
$$;
