import { messageInput } from '@levelpitch/domain/inputs/chat.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { flushEvents } from '../../realtime/events.js';
import { ensureConversation } from '../chat/conversations.js';
import { sendMessage } from '../chat/sending.js';
import { lockApplication } from './access.js';
import { emitHiringChange } from './events.js';
import { addTimelineEvents } from './timeline.js';

/** SQL for `SET`: records an answer of `pageId` to a row of `applications`, if it is the first. */
export const setFirstAnswer = (ctx, pageId) => sql`
  answered_at = coalesce(answered_at, ${ctx.now()}), answered_by = coalesce(answered_by, ${pageId})`;

/** Sends a chat message from the application's page, and adds it to the timeline. */
export async function sendReply(ctx, viewer, { id, pageId, profileId }, { body, clientId }) {
  const conversationId = await ensureConversation(ctx, pageId, profileId);
  const input = { conversationId, senderId: pageId, body, clientId };
  const message = await sendMessage(ctx, viewer, input);
  await addTimelineEvents(ctx, [id], 'replied', message.id);
  return message;
}

/** The sender is the opening's page, whichever actor the member has active. */
export async function replyToApplicant(ctx, viewer, id, input) {
  const message = await transaction(ctx, async (ctx) => {
    const application = await lockApplication(ctx, viewer, id);
    if (!application.isMember) throw new Refusal('not_yours');
    const values = accept(messageInput, input);

    const { pageId, profileId, answeredAt } = application;
    if (!answeredAt) {
      await ctx.db.run(
        sql`UPDATE applications SET ${setFirstAnswer(ctx, pageId)} WHERE id = ${id}`,
      );
    }
    await emitHiringChange(ctx, pageId, [profileId]);
    return sendReply(ctx, viewer, application, values);
  });
  await flushEvents(ctx);
  return message;
}
