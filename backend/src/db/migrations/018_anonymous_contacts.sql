-- Up Migration

-- Whether an anonymous profile of the account has applied to the actor, or has a conversation with it.
CREATE FUNCTION has_anonymous_contact(viewer_account uuid, target_actor uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
DECLARE
  anonymous_id uuid;
BEGIN
  FOR anonymous_id IN SELECT id FROM profiles WHERE account_id = viewer_account AND anonymous LOOP
    IF EXISTS (SELECT FROM participants WHERE actor_id = anonymous_id AND peer_id = target_actor)
      OR EXISTS (
        SELECT FROM applications JOIN openings ON openings.id = opening_id
        WHERE profile_id = anonymous_id AND page_id = target_actor
      )
    THEN
      RETURN true;
    END IF;
  END LOOP;
  RETURN false;
END $$;
