import { found } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { MESSAGE_ROWS } from './history.js';
import { requireReader, SUBSCRIBER_IDS } from './participants.js';

export const REPORTABLE_MESSAGES = sql`
  SELECT * FROM (${MESSAGE_ROWS} WHERE sender_id IS NOT NULL AND body IS NOT NULL) AS reportable`;

export async function requireReportableMessage(ctx, viewer, id) {
  const message = found(await ctx.db.one(sql`${REPORTABLE_MESSAGES} WHERE id = ${id}`));
  await requireReader(ctx, viewer, message.conversationId);
  return message;
}

/** Clears the body and keeps the row, so that the conversation's sequence has no gap. */
export async function removeMessageBody(ctx, id) {
  const { conversationId } = await ctx.db.one(sql`
    UPDATE messages SET body = NULL WHERE id = ${id} RETURNING conversation_id`);
  const { subscriberIds } = await ctx.db.one(sql`
    SELECT ${SUBSCRIBER_IDS} AS subscriber_ids FROM participants WHERE conversation_id = ${conversationId}`);
  emitToAccounts(ctx, subscriberIds, 'conversation:changed', { conversationId });
}
