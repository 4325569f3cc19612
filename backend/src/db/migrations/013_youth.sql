-- Up Migration

-- Not an actor, so no table can record it as an author, sender or recipient. Every text column is
-- restricted to fixed values or a code, so a name, photo or free text cannot be stored.
CREATE TABLE youth_profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  representative_profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  relation text NOT NULL CHECK (relation IN ('guardian', 'academy')),
  academy_page_id uuid REFERENCES pages ON DELETE CASCADE,
  -- Digits alternate with consonants, so the code cannot spell a word.
  alias text NOT NULL UNIQUE CHECK (alias ~ '^Y-([2-9][BCDFGHJKLMNPQRSTVWXZ]){3}$'),
  birth_year integer NOT NULL CHECK (birth_year BETWEEN 2000 AND 2099),
  positions text[] NOT NULL CHECK (
    cardinality(positions) BETWEEN 1 AND 6
    AND positions <@ '{GK,LB,LWB,CB,RB,RWB,DM,CM,AM,LM,RM,LW,RW,ST}'
  ),
  level level NOT NULL,
  game game,
  country country NOT NULL CHECK (country ~ '^(..|GB-(ENG|SCT|WLS|NIR))$'),
  height_cm integer CHECK (height_cm BETWEEN 100 AND 215),
  dominant_foot text CHECK (dominant_foot IN ('left', 'right', 'both')),
  sprint_seconds double precision CHECK (sprint_seconds BETWEEN 3.5 AND 9),
  paused boolean NOT NULL,
  consented_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK ((relation = 'academy') = (academy_page_id IS NOT NULL))
);
CREATE INDEX ON youth_profiles (representative_profile_id);
CREATE INDEX ON youth_profiles (academy_page_id);

CREATE SEQUENCE youth_slots AS integer;
CREATE TRIGGER delete_listing AFTER DELETE ON youth_profiles
  FOR EACH ROW EXECUTE FUNCTION delete_listing();

CREATE TABLE contact_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  youth_profile_id uuid NOT NULL REFERENCES youth_profiles ON DELETE CASCADE,
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  -- Both are null once the member who wrote the message has deleted their account.
  author_account_id uuid REFERENCES accounts ON DELETE SET NULL,
  message text CHECK (char_length(message) BETWEEN 1 AND 2000),
  flags text[] NOT NULL CHECK (flags <@ '{agency,abroad}'),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined')),
  -- Declined by a moderator.
  stopped boolean NOT NULL DEFAULT false CHECK (NOT stopped OR status = 'declined'),
  reviewed boolean NOT NULL DEFAULT false,
  conversation_id uuid REFERENCES conversations ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  answered_at timestamptz CHECK ((answered_at IS NULL) = (status = 'pending'))
);
CREATE UNIQUE INDEX ON contact_requests (youth_profile_id, page_id) WHERE status = 'pending';
CREATE INDEX ON contact_requests (youth_profile_id, page_id, created_at);
CREATE INDEX ON contact_requests (page_id, created_at, id);
CREATE INDEX ON contact_requests (author_account_id);
CREATE INDEX ON contact_requests (conversation_id);
CREATE INDEX ON contact_requests (reviewed, created_at, id);

-- A request's notifications quote the youth profile's code, so they are deleted with the request.
CREATE FUNCTION delete_contact_request_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE subject_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_notifications AFTER DELETE ON contact_requests
  FOR EACH ROW EXECUTE FUNCTION delete_contact_request_notifications();
