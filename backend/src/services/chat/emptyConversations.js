import { sql } from '../../db/sql.js';

/**
 * Deletes the conversations that were opened with the unsearchable `profileId`, without a message,
 * by actors that can no longer reach it. The profile cannot see them, yet each shows its current
 * name to the other side. Must run in a transaction.
 */
export async function deleteEmptyConversations(ctx, profileId) {
  const conversationIds = sql`
    SELECT conversation_id FROM participants
    WHERE actor_id = ${profileId} AND listed_at IS NULL AND NOT EXISTS (
      SELECT FROM actor_accounts AS peer
      WHERE peer.actor_id = peer_id AND can_reach_unsearchable_profile(${profileId}, account_id, peer_id)
    )`;
  // After the lock, the second statement sees a first message that was being stored.
  await ctx.db.run(sql`SELECT FROM conversations WHERE id IN (${conversationIds}) FOR UPDATE`);
  await ctx.db.run(sql`DELETE FROM conversations WHERE id IN (${conversationIds})`);
}
