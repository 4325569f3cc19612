import { messageInput } from '@levelpitch/domain/inputs/chat.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { flushEvents } from '../../realtime/events.js';
import { ensureConversation } from '../chat/conversations.js';
import { requireSender } from '../chat/participants.js';
import { storeMessage } from '../chat/sending.js';
import { lockApplication } from './access.js';
import { emitHiringChangeToAccounts } from './events.js';
import { addTimelineEvents } from './timeline.js';

/** SQL for `SET`: records an answer of `pageId` to a row of `applications`, if it is the first. */
export const setFirstAnswer = (ctx, pageId) => sql`
  answered_at = coalesce(answered_at, ${ctx.now()}), answered_by = coalesce(answered_by, ${pageId})`;

/**
 * Sends `values`, `{ body, clientId }`, as a chat message from the application's page, and adds it to
 * the timeline. Returns the `message`, and the `subscriberIds` of the accounts that may see it.
 */
export async function sendReply(ctx, viewer, { id, pageId, profileId }, values) {
  const conversationId = await ensureConversation(ctx, pageId, profileId);
  const sender = await requireSender(ctx, viewer, { conversationId, senderId: pageId });
  const message = await storeMessage(ctx, sender, values);
  await addTimelineEvents(ctx, [id], 'replied', message.id);
  return { message, subscriberIds: sender.subscriberIds };
}

/** The sender is the opening's page, whichever actor the member has active. */
export async function replyToApplicant(ctx, viewer, id, input) {
  const reply = await transaction(ctx, async (ctx) => {
    const application = await lockApplication(ctx, viewer, id);
    if (!application.isMember) throw new Refusal('not_yours');
    const values = accept(messageInput, input);

    const { pageId, answeredAt } = application;
    if (!answeredAt) {
      await ctx.db.run(
        sql`UPDATE applications SET ${setFirstAnswer(ctx, pageId)} WHERE id = ${id}`,
      );
    }
    return sendReply(ctx, viewer, application, values);
  });
  emitHiringChangeToAccounts(ctx, reply.subscriberIds);
  await flushEvents(ctx);
  return reply.message;
}
