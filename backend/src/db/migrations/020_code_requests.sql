-- Up Migration

-- Each retry of an e-mail generates a new code. All codes of one request share its `tries`.
ALTER TABLE codes ADD COLUMN request_id uuid;
