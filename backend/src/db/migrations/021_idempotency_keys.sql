-- Up Migration

-- What a request with an `Idempotency-Key` created, so that a repeat of it creates nothing.
CREATE TABLE idempotency_keys (
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  key_digest text,
  request_digest text NOT NULL,
  created_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, key_digest)
);
CREATE INDEX ON idempotency_keys (expires_at);
