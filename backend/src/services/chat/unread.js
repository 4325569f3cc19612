import { readEventInput } from '@levelpitch/domain/inputs/chat.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { empty, sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { sendNotifications } from '../notifications/notify.js';
import { requireSender } from './participants.js';

const NOTIFICATION_KIND = 'message_received';

const isNotificationFor = (conversationId, actorId) => sql`
  kind = ${NOTIFICATION_KIND} AND subject_id = ${conversationId} AND actor_id = ${actorId}`;

const lockParticipant = (ctx, conversationId, actorId) =>
  ctx.db.one(sql`
    SELECT read_sequence, unread_count FROM participants
    WHERE conversation_id = ${conversationId} AND actor_id = ${actorId} FOR NO KEY UPDATE`);

/** Replaces the conversation's one notification. Call it in the transaction of `append_message`. */
export async function notifyRecipient(ctx, recipientId, { conversationId, senderId, sequence }) {
  if (sequence > 1) {
    await ctx.db.run(sql`
      DELETE FROM notifications WHERE ${isNotificationFor(conversationId, recipientId)}`);
  }
  await sendNotifications(ctx, {
    kind: NOTIFICATION_KIND,
    actorId: recipientId,
    sourceId: senderId,
    subjectId: conversationId,
  });
}

/** Marks the peer's messages read, up to `sequence`, and returns the read receipt. */
export async function markMessagesRead(ctx, viewer, input) {
  const { sequence, ...target } = accept(readEventInput, input);
  const { conversationId, actorId, subscriberIds } = await requireSender(ctx, viewer, target);
  const readAt = ctx.now();

  return transaction(ctx, async (ctx) => {
    const previous = await lockParticipant(ctx, conversationId, actorId);
    const current = await ctx.db.one(sql`
      WITH marked AS (
        UPDATE messages SET read_at = ${readAt}
        WHERE conversation_id = ${conversationId} AND sender_id IS DISTINCT FROM ${actorId}
          AND sequence > ${previous.readSequence} ${sequence ? sql`AND sequence <= ${sequence}` : empty}
        RETURNING sequence
      )
      UPDATE participants SET
        read_sequence = coalesce(last_sequence, read_sequence),
        unread_count = unread_count - marked_count,
        unmailed_since = CASE WHEN unread_count > marked_count THEN unmailed_since END
      FROM (SELECT max(sequence) AS last_sequence, count(*) AS marked_count FROM marked) AS totals
      WHERE conversation_id = ${conversationId} AND actor_id = ${actorId}
      RETURNING read_sequence, unread_count`);
    if (current.unreadCount === 0) {
      await ctx.db.run(sql`
        UPDATE notifications SET read_at = ${readAt}
        WHERE ${isNotificationFor(conversationId, actorId)} AND read_at IS NULL`);
    }

    const receipt = { conversationId, readerId: actorId, sequence: current.readSequence, readAt };
    if (current.readSequence > previous.readSequence) {
      emitToAccounts(ctx, subscriberIds, 'message:read', receipt);
    }
    return receipt;
  });
}
