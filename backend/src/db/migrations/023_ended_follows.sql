-- Up Migration

-- The follow of a blocked actor ends, but stays in the count. Otherwise the blocker could learn who
-- follows it by blocking profiles in turn.
ALTER TABLE follows ADD COLUMN is_ended boolean NOT NULL DEFAULT false;
CREATE INDEX ON follows (follower_id, followee_id) WHERE NOT is_ended;

DROP FUNCTION delete_blocked_follows CASCADE;
CREATE FUNCTION end_blocked_follows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM follows WHERE follower_id = NEW.blocker_id AND followee_id = NEW.blocked_id;
  UPDATE follows SET is_ended = true WHERE follower_id = NEW.blocked_id AND followee_id = NEW.blocker_id;
  RETURN NULL;
END $$;
CREATE TRIGGER end_follows AFTER INSERT ON blocks FOR EACH ROW EXECUTE FUNCTION end_blocked_follows();
