-- Up Migration

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid()
);

-- One actor's side of a conversation. It outlives the other actor, whose id it then loses.
CREATE TABLE participants (
  conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
  actor_id uuid REFERENCES actors ON DELETE CASCADE,
  peer_id uuid REFERENCES actors ON DELETE SET NULL CHECK (peer_id <> actor_id),
  revealed boolean NOT NULL DEFAULT false,
  has_sent boolean NOT NULL DEFAULT false,
  read_sequence integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  -- When the oldest unread message arrived. Null once it is read or its e-mail is queued.
  unmailed_since timestamptz,
  -- The inbox's sort key. Null keeps an empty conversation out of its recipient's inbox.
  listed_at timestamptz,
  PRIMARY KEY (conversation_id, actor_id),
  UNIQUE (peer_id, actor_id)
);
CREATE INDEX ON participants (actor_id, listed_at, conversation_id);
CREATE INDEX ON participants (actor_id) WHERE unread_count > 0;
CREATE INDEX ON participants (unmailed_since) WHERE unmailed_since IS NOT NULL;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- 1, 2, 3… within the conversation, with no gaps, so a client can detect a missed message.
  sequence integer NOT NULL,
  sender_id uuid REFERENCES actors ON DELETE SET NULL,
  client_id text CHECK ((client_id IS NULL) = (sender_id IS NULL)),
  -- Null once a moderator has removed it.
  body text CHECK (char_length(body) BETWEEN 1 AND 5000),
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (conversation_id, sequence),
  UNIQUE (sender_id, client_id)
);

-- Stores a message and updates both participants in one round trip. Returns no row if the sender
-- has already used `new_client_id`.
CREATE FUNCTION append_message(
  target_id uuid, new_sender_id uuid, new_client_id text, new_body text, sent_at timestamptz
) RETURNS TABLE (id uuid, sequence integer, created_at timestamptz, recipient_unread_count integer)
LANGUAGE plpgsql AS $$
#variable_conflict use_column
DECLARE
  previous record;
  stored record;
BEGIN
  PERFORM FROM conversations WHERE id = target_id FOR NO KEY UPDATE;
  SELECT sequence, created_at INTO previous FROM messages
  WHERE conversation_id = target_id ORDER BY sequence DESC LIMIT 1;

  INSERT INTO messages (conversation_id, sequence, sender_id, client_id, body, created_at)
  VALUES (
    target_id, coalesce(previous.sequence, 0) + 1, new_sender_id, new_client_id, new_body,
    greatest(sent_at, previous.created_at)
  )
  ON CONFLICT (sender_id, client_id) DO NOTHING
  RETURNING id, sequence, created_at INTO stored;
  IF NOT FOUND THEN RETURN; END IF;

  RETURN QUERY
  WITH updated AS (
    UPDATE participants SET
      listed_at = stored.created_at,
      has_sent = has_sent OR actor_id = new_sender_id,
      unread_count = unread_count + (actor_id <> new_sender_id)::integer,
      unmailed_since = CASE
        WHEN actor_id <> new_sender_id AND unread_count = 0 THEN stored.created_at ELSE unmailed_since
      END
    WHERE conversation_id = target_id
    RETURNING actor_id, unread_count
  )
  SELECT stored.id, stored.sequence, stored.created_at, unread_count
  FROM updated WHERE actor_id <> new_sender_id;
END $$;

-- A client chooses its own ids, so they could identify a deleted sender.
CREATE FUNCTION clear_client_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.client_id := NULL;
  RETURN NEW;
END $$;
CREATE TRIGGER clear_client_id BEFORE UPDATE OF sender_id ON messages
  FOR EACH ROW EXECUTE FUNCTION clear_client_id();

CREATE FUNCTION delete_orphaned_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM conversations WHERE id = OLD.conversation_id
    AND NOT EXISTS (SELECT FROM participants WHERE conversation_id = OLD.conversation_id);
  RETURN NULL;
END $$;
CREATE TRIGGER delete_orphaned_conversation AFTER DELETE ON participants
  FOR EACH ROW EXECUTE FUNCTION delete_orphaned_conversation();

-- @socket.io/postgres-adapter passes events too long for NOTIFY through this table, and empties it.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);

CREATE INDEX ON notifications (subject_id);

-- A delivery mode by notification topic. A topic that is absent has the default mode.
ALTER TABLE accounts ADD COLUMN notification_settings jsonb NOT NULL DEFAULT '{}';
