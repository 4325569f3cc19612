-- Up Migration

-- An unsearchable profile is reached only through an earlier unlock or what it did itself. A
-- function, because a query that inlined these tables would open them all for every profile read.
CREATE FUNCTION can_reach_unsearchable_profile(target_id uuid, viewer_account uuid, viewer_actor uuid)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM unlocks WHERE profile_id = target_id AND page_id = viewer_actor AND NOT revoked)
    OR EXISTS (
      SELECT FROM applications JOIN openings ON openings.id = opening_id JOIN page_members USING (page_id)
      WHERE profile_id = target_id AND account_id = viewer_account
    )
    OR EXISTS (SELECT FROM posts WHERE author_id = target_id)
    OR EXISTS (SELECT FROM comments WHERE author_id = target_id)
    OR EXISTS (SELECT FROM participants WHERE peer_id = viewer_actor AND actor_id = target_id AND has_sent)
    OR EXISTS (
      SELECT FROM contact_requests JOIN youth_profiles ON youth_profiles.id = youth_profile_id
      WHERE representative_profile_id = target_id AND page_id = viewer_actor AND status = 'accepted'
    );
END $$;
