-- Up Migration

-- Names parsed from the User-Agent header. No network address or location is stored.
ALTER TABLE sessions ADD COLUMN browser text, ADD COLUMN operating_system text;

-- Kept here, and not in job payloads, so that they are deleted with the account.
ALTER TABLE accounts ADD COLUMN pending_email text, ADD COLUMN previous_email text;

ALTER TABLE codes
  DROP CONSTRAINT codes_purpose_check,
  ADD CHECK (purpose IN ('confirm', 'sign_in', 'reset', 'change_email')),
  -- The address that the code was sent to, which is the only one that it can confirm.
  ADD COLUMN new_email text,
  ADD CHECK ((purpose = 'change_email') = (new_email IS NOT NULL));

-- Account deletion searches moderators' notes for the account's name.
CREATE INDEX ON notifications (id) WHERE details ->> 'note' IS NOT NULL;
-- Without these, the planner assumes that nearly every row has a note, and ignores the index.
CREATE STATISTICS notification_notes ON (details ->> 'note') FROM notifications;
