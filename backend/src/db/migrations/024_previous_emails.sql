-- Up Migration

-- An address can change again before the one before it has been notified.
ALTER TABLE accounts RENAME previous_email TO previous_emails;
ALTER TABLE accounts
  ALTER previous_emails TYPE text[] USING array_remove(ARRAY[previous_emails], NULL),
  ALTER previous_emails SET DEFAULT '{}',
  ALTER previous_emails SET NOT NULL;
