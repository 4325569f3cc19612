import { sql } from '../../db/sql.js';

/**
 * Deletes the conversations that others opened with `profileId` without writing. The profile cannot
 * see them, yet each shows its current name to the other side. Must run in a transaction.
 */
export async function deleteEmptyConversations(ctx, profileId) {
  const emptyConversations = sql`
    conversations WHERE id IN (SELECT conversation_id FROM participants WHERE actor_id = ${profileId} AND listed_at IS NULL)`;
  // After the lock, the second statement sees a first message that was being stored.
  await ctx.db.run(sql`SELECT FROM ${emptyConversations} FOR UPDATE`);
  await ctx.db.run(sql`DELETE FROM ${emptyConversations}`);
}
