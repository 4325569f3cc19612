-- Up Migration

-- An account stays suspended until every report that suspended it is restored.
ALTER TABLE report_suspensions
  DROP CONSTRAINT report_suspensions_pkey,
  ADD PRIMARY KEY (account_id, report_id);

-- An invitation is valid only while its sender is an admin of the page.
ALTER TABLE member_invitations ADD COLUMN sender_id uuid REFERENCES accounts ON DELETE CASCADE;
UPDATE member_invitations SET sender_id = owner_account_id FROM pages WHERE pages.id = page_id;
ALTER TABLE member_invitations ALTER sender_id SET NOT NULL;
CREATE INDEX ON member_invitations (sender_id);

-- An unlock reaches an unsearchable profile only while its page is verified.
CREATE OR REPLACE FUNCTION can_reach_unsearchable_profile(target_id uuid, viewer_account uuid, viewer_actor uuid)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
      SELECT FROM unlocks JOIN pages ON pages.id = page_id
      WHERE profile_id = target_id AND page_id = viewer_actor AND NOT revoked AND verified
    )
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
