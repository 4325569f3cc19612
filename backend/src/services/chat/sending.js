import { sendEventInput } from '@levelpitch/domain/inputs/chat.js';
import { accept, found, invalidField } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { MESSAGE_ROWS } from './history.js';
import { isPeerReachable, requireReachablePeer, requireSender } from './participants.js';
import { notifyRecipient } from './unread.js';

/** Returns the message that an earlier attempt with `clientId` stored, if there is one. */
async function acknowledgeDuplicate(ctx, { conversationId, actorId, subscriberIds }, clientId) {
  const message = await ctx.db.one(
    sql`${MESSAGE_ROWS} WHERE sender_id = ${actorId} AND client_id = ${clientId}`,
  );
  if (!message) return undefined;
  if (message.conversationId !== conversationId) throw invalidField('clientId', 'invalid');
  // The process that stored it may have died before emitting `message:new`.
  emitToAccounts(ctx, subscriberIds, 'conversation:changed', { conversationId });
  return message;
}

/**
 * Stores a message once per `clientId` and `sender`, a row from `requireSender`. Emits it after
 * commit, and returns it. Must run in a transaction.
 */
export async function storeMessage(ctx, sender, { body, clientId }) {
  if (!isPeerReachable(sender)) {
    // The peer can have become unreachable between a stored attempt and its retry.
    const earlierMessage = await acknowledgeDuplicate(ctx, sender, clientId);
    if (earlierMessage) return earlierMessage;
  }
  requireReachablePeer(sender);

  const { conversationId, actorId: senderId } = sender;
  const stored = await ctx.db.one(sql`
    SELECT * FROM append_message(${conversationId}, ${senderId}, ${clientId}, ${body}, ${ctx.now()})`);
  if (!stored) return found(await acknowledgeDuplicate(ctx, sender, clientId));

  const { id, sequence, createdAt, recipientUnreadCount } = stored;
  const message = {
    id,
    conversationId,
    sequence,
    senderId,
    clientId,
    body,
    createdAt,
    readAt: null,
  };
  emitToAccounts(ctx, sender.subscriberIds, 'message:new', message);
  if (recipientUnreadCount === 1) await notifyRecipient(ctx, sender.peerId, message);
  return message;
}

export async function sendMessage(ctx, viewer, input) {
  const { body, clientId, ...target } = accept(sendEventInput, input);
  const sender = await requireSender(ctx, viewer, target);
  return transaction(ctx, (ctx) => storeMessage(ctx, sender, { body, clientId }));
}
