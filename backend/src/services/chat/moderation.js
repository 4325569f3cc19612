import { found } from '@levelpitch/domain/refusals.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { selectBlocked } from '../privacy/blocks.js';
import { MESSAGE_ROWS } from './history.js';
import { requireReader, SUBSCRIBER_IDS } from './participants.js';

export const REPORTABLE_MESSAGES = sql`
  SELECT * FROM (${MESSAGE_ROWS} WHERE sender_id IS NOT NULL AND body IS NOT NULL) AS reportable`;

/** SQL: the reportable messages that the acting actor received from actors that it has blocked. */
const selectBlockedMessages = (viewer) => sql`
  ${REPORTABLE_MESSAGES} WHERE (conversation_id, sender_id) IN (
    SELECT conversation_id, peer_id
    FROM participants JOIN (${selectBlocked(viewer)}) AS blocked ON blocked.id = peer_id
    WHERE actor_id = ${viewer.actorId}
  )`;

/** A block hides the conversation, so this lists the messages of `blockedId` for reporting. */
export async function listBlockedMessages(ctx, viewer, blockedId, paging) {
  const query = sql`
    SELECT id, body, created_at AS sort_at FROM (${selectBlockedMessages(viewer)}) AS received
    WHERE sender_id = ${blockedId}`;
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  return { data: rows.map(({ id, body, sortAt }) => ({ id, body, createdAt: sortAt })), meta };
}

export async function requireReportableMessage(ctx, viewer, id) {
  const blockedMessage = await ctx.db.one(sql`${selectBlockedMessages(viewer)} AND id = ${id}`);
  if (blockedMessage) return blockedMessage;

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
