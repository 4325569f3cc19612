import { contactAnswerInput } from '@levelpitch/domain/inputs/youth.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { ensureConversation } from '../chat/conversations.js';
import { sendNotifications } from '../notifications/notify.js';
import { requireNotHiding } from '../privacy/hidden.js';
import { selectReceivedRequests, toContactRequest } from './requestLists.js';

/** Both sides must still hold the status that the request relied on. */
async function requireAcceptable(ctx, { pageId, state, representativeProfileId }) {
  if (state === 'unrepresented') throw new Refusal('academy_unverified');
  const page = await ctx.db.one(sql`SELECT verified FROM pages WHERE id = ${pageId}`);
  if (!page.verified) throw new Refusal('request_outdated');
  await requireNotHiding(ctx, representativeProfileId, pageId);
}

export async function answerContactRequest(ctx, viewer, id, input) {
  const { status } = accept(contactAnswerInput, input);

  return transaction(ctx, async (ctx) => {
    const request = found(
      await ctx.db.one(sql`
        ${selectReceivedRequests(ctx, viewer)} AND contact_requests.id = ${id}
        FOR NO KEY UPDATE OF contact_requests`),
    );
    if (request.stopped) throw new Refusal('contact_stopped');
    if (request.status !== 'pending') throw new Refusal('already_answered');

    const changes = { status, answeredAt: ctx.now() };
    if (status === 'accepted') {
      await requireAcceptable(ctx, request);
      const { representativeProfileId, pageId } = request;
      changes.conversationId = await ensureConversation(ctx, representativeProfileId, pageId);
    }
    await ctx.db.run(update('contact_requests', id, changes));
    // No `sourceId`: the page meets the representative only in the conversation.
    await sendNotifications(ctx, {
      kind: `contact_${status}`,
      actorId: request.pageId,
      subjectId: id,
      details: { title: request.alias },
    });
    const answered = { ...request, ...changes };
    return { ...toContactRequest(answered), conversationId: answered.conversationId };
  });
}
