-- Up Migration

-- Identifies a member in the API, which never exposes an account id.
ALTER TABLE page_members ADD COLUMN membership_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- Keyed by e-mail, so that it looks the same whether or not the address has an account.
CREATE TABLE member_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  expires_at timestamptz NOT NULL,
  UNIQUE (page_id, email)
);
CREATE INDEX ON member_invitations (email);
CREATE INDEX ON member_invitations (expires_at);

ALTER TABLE applications
  ADD COLUMN share_details boolean NOT NULL DEFAULT false,
  -- `rankOfFit` of the profile's public values, stored so that an index can sort by it.
  ADD COLUMN fit_rank integer NOT NULL DEFAULT 0,
  -- A copy of `profiles.active`, so that `application_counts` can exclude suspended accounts.
  ADD COLUMN profile_active boolean NOT NULL DEFAULT true,
  -- The page's first decision or reply.
  ADD COLUMN answered_at timestamptz,
  ADD COLUMN answered_by uuid REFERENCES pages ON DELETE CASCADE,
  ADD CHECK ((answered_at IS NULL) = (answered_by IS NULL)),
  ADD CHECK (status <> 'withdrawn' OR NOT share_details);
DROP INDEX applications_opening_id_created_at_id_idx;
CREATE INDEX ON applications (opening_id, status, created_at, id);
CREATE INDEX ON applications (opening_id, status, fit_rank, created_at, id);
CREATE INDEX ON applications (answered_by, answered_at);
CREATE INDEX ON applications (profile_id, opening_id) WHERE share_details;

CREATE FUNCTION copy_profile_active() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE applications SET profile_active = NEW.active WHERE profile_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_profile_active AFTER UPDATE OF active ON profiles
  FOR EACH ROW WHEN (OLD.active <> NEW.active) EXECUTE FUNCTION copy_profile_active();

-- Maintained by a trigger, so that reading a funnel does not scan its applications.
CREATE TABLE application_counts (
  opening_id uuid REFERENCES openings ON DELETE CASCADE,
  status text,
  total_count integer NOT NULL,
  answered_count integer NOT NULL,
  PRIMARY KEY (opening_id, status)
);

CREATE FUNCTION update_application_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO application_counts AS stored
  SELECT opening_id, status, sum(delta), sum(delta * (answered_at IS NOT NULL)::integer)
  FROM (
    VALUES
      (OLD.opening_id, OLD.status, OLD.profile_active, OLD.answered_at, -1),
      (NEW.opening_id, NEW.status, NEW.profile_active, NEW.answered_at, 1)
  ) AS change (opening_id, status, profile_active, answered_at, delta)
  -- The opening is already gone when its deletion cascades here.
  WHERE profile_active AND EXISTS (SELECT FROM openings WHERE id = opening_id)
  GROUP BY opening_id, status ORDER BY status
  ON CONFLICT (opening_id, status) DO UPDATE SET
    total_count = stored.total_count + excluded.total_count,
    answered_count = stored.answered_count + excluded.answered_count;
  RETURN NULL;
END $$;
CREATE TRIGGER update_application_counts
  AFTER INSERT OR DELETE OR UPDATE OF status, profile_active, answered_at ON applications
  FOR EACH ROW EXECUTE FUNCTION update_application_counts();

-- The timeline. It records no member, because the candidate reads it too.
CREATE TABLE application_events (
  application_id uuid REFERENCES applications ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (
    kind IN ('submitted', 'viewed', 'shortlisted', 'rejected', 'offered', 'withdrawn', 'replied', 'closed')
  ),
  message_id uuid UNIQUE REFERENCES messages ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (application_id, sequence),
  CHECK ((kind = 'replied') = (message_id IS NOT NULL))
);

CREATE TABLE opening_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  opening_id uuid NOT NULL REFERENCES openings ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- A dismissed invitation is kept, so that the page cannot send another.
  dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (opening_id, profile_id)
);
CREATE INDEX ON opening_invitations (profile_id);

CREATE TABLE shortlists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON shortlists (page_id);

-- Holds no copy of the profile: what the page may see is decided on each read.
CREATE TABLE shortlist_entries (
  shortlist_id uuid REFERENCES shortlists ON DELETE CASCADE,
  profile_id uuid REFERENCES profiles ON DELETE CASCADE,
  note text CHECK (char_length(note) <= 2000),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (shortlist_id, profile_id)
);
CREATE INDEX ON shortlist_entries (profile_id);
