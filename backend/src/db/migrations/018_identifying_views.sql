-- Up Migration

-- Whether a named view by `viewer_actor` would suggest whose anonymous profile has applied or written
-- to `target_actor`. Only what that profile did itself counts, so the target cannot cause the result.
CREATE FUNCTION is_identifying_view(viewer_account uuid, viewer_actor uuid, target_actor uuid)
RETURNS boolean LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  anonymous_id uuid;
BEGIN
  FOR anonymous_id IN SELECT id FROM profiles WHERE account_id = viewer_account AND anonymous LOOP
    IF EXISTS (SELECT FROM participants WHERE actor_id = anonymous_id AND peer_id = target_actor AND has_sent)
      OR EXISTS (
        SELECT FROM applications JOIN openings ON openings.id = opening_id
        WHERE profile_id = anonymous_id AND page_id = target_actor
      )
    THEN
      -- A known viewer stays listed, because the end of its views would be as informative.
      RETURN NOT EXISTS (SELECT FROM views WHERE owner_id = target_actor AND viewer_id = viewer_actor);
    END IF;
  END LOOP;
  RETURN false;
END $$;
