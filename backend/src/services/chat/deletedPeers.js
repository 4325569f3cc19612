import { sql } from '../../db/sql.js';
import { notHiddenFrom } from '../privacy/hidden.js';

/** Call it before deleting the actors in the SQL `actorIds`, which deletes their hides and blocks. */
export const keepConversationsHidden = (ctx, actorIds) =>
  ctx.db.run(sql`
    INSERT INTO hidden_conversations (conversation_id, page_id)
    SELECT conversation_id, page_id FROM participants JOIN hidden_from ON profile_id = peer_id
    WHERE peer_id IN (${actorIds})
    UNION
    SELECT conversation_id, NULL FROM participants
    WHERE peer_id IN (${actorIds})
      AND NOT ${notHiddenFrom({ accountId: null, actorId: sql`actor_id` }, sql`peer_id`)}
    ON CONFLICT DO NOTHING`);

/** SQL: `accountId` may see the row of `participants` that is named `alias`, if its peer is deleted. */
export const notHiddenByDeletedPeer = (accountId, alias) => sql`
  (${alias}.peer_id IS NOT NULL OR NOT is_conversation_hidden(${alias}.conversation_id, ${accountId}))`;
