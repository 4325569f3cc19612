-- Up Migration

CREATE TABLE openings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
  category category NOT NULL,
  role text NOT NULL,
  position text,
  level level NOT NULL,
  game game,
  licence text,
  country country NOT NULL,
  city text CHECK (char_length(city) <= 120),
  contract_type text NOT NULL,
  pay jsonb,
  closes_on date,
  description text NOT NULL CHECK (char_length(description) <= 20000),
  status text NOT NULL CHECK (status IN ('draft', 'open', 'closed')),
  published_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'draft') = (published_at IS NULL)),
  CHECK (status = 'draft' OR description <> '')
);
CREATE INDEX ON openings (page_id, created_at, id);
CREATE INDEX ON openings (closes_on) WHERE status = 'open';

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  opening_id uuid NOT NULL REFERENCES openings ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  note text CHECK (char_length(note) <= 2000),
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'viewed', 'shortlisted', 'rejected', 'offered', 'withdrawn')),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (opening_id, profile_id)
);
CREATE INDEX ON applications (opening_id, created_at, id);
CREATE INDEX ON applications (profile_id, created_at, id);

CREATE TABLE saved_openings (
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  opening_id uuid REFERENCES openings ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, opening_id)
);
CREATE INDEX ON saved_openings (opening_id);
