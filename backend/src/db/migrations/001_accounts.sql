-- Up Migration

CREATE DOMAIN level AS text CHECK (VALUE IN ('amateur', 'semi_pro', 'pro', 'elite'));
CREATE DOMAIN game AS text CHECK (VALUE IN ('men', 'women', 'both'));
CREATE DOMAIN country AS text CHECK (VALUE ~ '^([A-Z]{2}|GB-[A-Z]{3})$' AND VALUE <> 'GB');
CREATE DOMAIN check_status AS text CHECK (VALUE IN ('none', 'pending', 'verified', 'rejected'));
CREATE DOMAIN category AS text CHECK (
  VALUE IN ('player', 'coaching', 'analyst_scout', 'medical_performance', 'academy_youth', 'media_commercial')
);

-- A profile or a page: whoever views, applies or speaks.
CREATE TABLE actors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('profile', 'page'))
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email) COLLATE "C")),
  password_hash text,
  email_verified boolean NOT NULL DEFAULT false,
  kyc_status check_status NOT NULL DEFAULT 'none',
  checked_name text,
  language text NOT NULL,
  active_profile_id uuid REFERENCES actors ON DELETE SET NULL,
  moderator boolean NOT NULL DEFAULT false,
  suspended boolean NOT NULL DEFAULT false,
  terms_accepted_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON accounts (active_profile_id);
CREATE INDEX ON accounts (id) WHERE moderator;
-- For the moderators' search by prefix.
CREATE INDEX ON accounts (email text_pattern_ops);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE codes (
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  purpose text CHECK (purpose IN ('confirm', 'sign_in', 'reset')),
  digest text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, purpose)
);
CREATE INDEX ON codes (expires_at);

-- Keyed by a digest, so the table holds no e-mail or network address.
CREATE TABLE rate_counters (
  digest text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_counters (expires_at);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  -- Set when the file is first used. Two actors never share one, since that would link them.
  actor_id uuid REFERENCES actors ON DELETE CASCADE,
  content_type text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON media (account_id);
CREATE INDEX ON media (actor_id);

-- However a row goes, by cascade too, its file follows once the transaction has committed.
CREATE FUNCTION queue_media_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('removeMediaFile', json_build_object('id', OLD.id));
  RETURN NULL;
END $$;
CREATE TRIGGER remove_file AFTER DELETE ON media FOR EACH ROW EXECUTE FUNCTION queue_media_removal();
