-- Up Migration

-- Continues the hides and blocks of a deleted actor, whose conversations would otherwise reappear.
CREATE TABLE hidden_conversations (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- Hidden from the members of this page or, if null, from everyone.
  page_id uuid REFERENCES pages ON DELETE CASCADE,
  UNIQUE NULLS NOT DISTINCT (conversation_id, page_id)
);
CREATE INDEX ON hidden_conversations (page_id);

-- A function, because a query that inlined these tables would open them for every message.
CREATE FUNCTION is_conversation_hidden(target_id uuid, viewer_account uuid)
RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM hidden_conversations AS hidden
    WHERE conversation_id = target_id AND (
      hidden.page_id IS NULL
      OR hidden.page_id IN (SELECT page_id FROM page_members WHERE account_id = viewer_account)
    )
  );
END $$;
