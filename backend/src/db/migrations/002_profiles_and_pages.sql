-- Up Migration

CREATE TABLE profiles (
  id uuid PRIMARY KEY REFERENCES actors ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts,
  category category NOT NULL,
  role text NOT NULL,
  positions text[] NOT NULL,
  level level,
  readiness text CHECK (readiness IN ('open', 'available_soon', 'not_looking')),
  game game,
  foot text CHECK (foot IN ('left', 'right', 'both')),
  birth_year integer,
  alias text NOT NULL CHECK (char_length(alias) BETWEEN 1 AND 40),
  real_name text CHECK (char_length(real_name) BETWEEN 1 AND 120),
  photo_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  bio text CHECK (char_length(bio) <= 2000),
  country country NOT NULL,
  area text CHECK (char_length(area) <= 120),
  licences text[] NOT NULL,
  highlights jsonb NOT NULL,
  expectations jsonb NOT NULL,
  searchable boolean NOT NULL,
  anonymous boolean NOT NULL,
  field_visibility jsonb NOT NULL,
  -- The account's e-mail is confirmed and it is not suspended.
  active boolean NOT NULL DEFAULT false,
  verified boolean NOT NULL DEFAULT false,
  confirmed boolean NOT NULL DEFAULT false,
  -- The end of the latest spell behind `confirmed`. Null while one is current, or if there is none.
  confirmed_to_date date,
  readiness_stated_at timestamptz NOT NULL,
  readiness_in_doubt boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- Moves only when a public value changes, because it orders search results.
  updated_at timestamptz NOT NULL,
  CHECK (category = 'player' OR (foot IS NULL AND birth_year IS NULL))
);
CREATE INDEX ON profiles (account_id);
CREATE INDEX ON profiles (readiness_stated_at) WHERE readiness = 'open' AND NOT readiness_in_doubt;
CREATE INDEX ON profiles (confirmed_to_date, id) WHERE confirmed_to_date IS NOT NULL;

CREATE TABLE experiences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  organization text NOT NULL CHECK (char_length(organization) BETWEEN 1 AND 120),
  level level,
  from_date date NOT NULL,
  to_date date CHECK (to_date >= from_date)
);
CREATE INDEX ON experiences (profile_id);

CREATE TABLE pages (
  id uuid PRIMARY KEY REFERENCES actors ON DELETE CASCADE,
  owner_account_id uuid NOT NULL REFERENCES accounts,
  type text NOT NULL CHECK (type IN ('club', 'scout', 'agency')),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  country country NOT NULL,
  level level CHECK (level IS NULL OR type = 'club'),
  city text CHECK (char_length(city) <= 120),
  about text CHECK (char_length(about) <= 2000),
  website text,
  photo_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  -- A member has a confirmed e-mail and is not suspended.
  active boolean NOT NULL DEFAULT false,
  verification_status check_status NOT NULL DEFAULT 'none',
  verified boolean NOT NULL GENERATED ALWAYS AS (verification_status = 'verified') STORED,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON pages (owner_account_id);

CREATE TABLE page_members (
  page_id uuid REFERENCES pages ON DELETE CASCADE,
  account_id uuid REFERENCES accounts,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  PRIMARY KEY (page_id, account_id)
);
CREATE INDEX ON page_members (account_id);

-- Which accounts may act as which actor.
CREATE VIEW actor_accounts AS
  SELECT id AS actor_id, account_id, 'profile' AS kind FROM profiles
  UNION ALL
  SELECT page_id, account_id, 'page' FROM page_members;

-- A person's request that a club confirm one spell and its level.
CREATE TABLE confirmations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  experience_id uuid NOT NULL UNIQUE REFERENCES experiences ON DELETE CASCADE,
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'confirmed', 'declined')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON confirmations (page_id, created_at, id);
