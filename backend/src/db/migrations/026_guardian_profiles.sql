-- Up Migration

-- A professional can have the same values as a guardian, so the choice in onboarding is stored.
ALTER TABLE profiles ADD COLUMN guardian boolean NOT NULL DEFAULT false;

UPDATE profiles SET guardian = true
WHERE category = 'academy_youth' AND role = 'other' AND level IS NULL AND NOT searchable;
