-- Up Migration

-- What a listing held before each write, until the alert job has looked at it. A write costs one
-- row here, however many searches are saved.
CREATE TABLE listing_changes (
  number bigint GENERATED ALWAYS AS IDENTITY (SEQUENCE NAME change_numbers) PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listings (id) ON DELETE CASCADE,
  entry text
);
CREATE INDEX ON listing_changes (listing_id);

CREATE FUNCTION record_listing_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO listing_changes (listing_id, entry) VALUES (NEW.id, OLD.entry);
  RETURN NULL;
END $$;
CREATE TRIGGER record_change AFTER INSERT OR UPDATE ON listings
  FOR EACH ROW WHEN (NEW.id IS NOT NULL) EXECUTE FUNCTION record_listing_change();

CREATE TABLE saved_searches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  actor_id uuid REFERENCES actors ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  list text NOT NULL,
  -- As it was given, and as it was understood at the time.
  search jsonb NOT NULL,
  criteria jsonb NOT NULL,
  daily_email boolean NOT NULL,
  -- Its place among the changes: only later ones can bring a new match.
  since bigint NOT NULL DEFAULT nextval('change_numbers'),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON saved_searches (account_id);
CREATE INDEX ON saved_searches (actor_id);
CREATE INDEX ON saved_searches (list, since);

-- A row stays once it is 'past', so that the listing is never news to that search again.
CREATE TABLE search_matches (
  search_id uuid REFERENCES saved_searches ON DELETE CASCADE,
  listing_id uuid REFERENCES listings (id) ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('found', 'told', 'mailed', 'past')),
  PRIMARY KEY (search_id, listing_id)
);
CREATE INDEX ON search_matches (listing_id);
CREATE INDEX ON search_matches (state, search_id) WHERE state <> 'past';
