import { reasonInput } from '@levelpitch/domain/inputs/moderation.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { buildAssignments, sql, update } from '../../db/sql.js';
import { audit } from '../moderation/audit.js';
import { mailModerator } from '../moderation/mailing.js';
import { requireImpartial } from '../moderation/moderators.js';
import { listQueue } from '../moderation/queues.js';
import { sendNotifications } from '../notifications/notify.js';
import { presentWithCards, selectContactRequests, selectReceivedRequests } from './requestLists.js';

export const UNREVIEWED_CONTACT_REQUESTS = sql`
  SELECT created_at AS sort_at FROM contact_requests WHERE NOT reviewed`;

/** Moderators see the page and the youth card, never the representative. */
export async function listContactRequestQueue(ctx, { status = 'open', ...paging }) {
  const queue = sql`${selectContactRequests(ctx)} WHERE reviewed = ${status === 'resolved'}`;
  const { rows, meta } = await listQueue(ctx, queue, status, paging);
  return { data: await presentWithCards(ctx, rows), meta };
}

const lockContactRequest = async (ctx, id) =>
  found(
    await ctx.db.one(sql`
      ${selectContactRequests(ctx)} WHERE contact_requests.id = ${id}
      FOR NO KEY UPDATE OF contact_requests`),
  );

export const reviewContactRequest = (ctx, viewer, id) =>
  transaction(ctx, async (ctx) => {
    const { pageId, reviewed } = await lockContactRequest(ctx, id);
    await requireImpartial(ctx, viewer, pageId);
    if (reviewed) throw new Refusal('already_decided');
    await ctx.db.run(update('contact_requests', id, { reviewed: true }));
    await audit(ctx, viewer, 'contact_request_reviewed', { actorId: pageId });
  });

/**
 * Also stops a later pending request of the same page about the same player. Notifies the
 * representative, and sends `otherNotifications` in the same statement.
 */
async function markStopped(ctx, request, otherNotifications = []) {
  const { id, pageId, youthProfileId, alias, representativeProfileId } = request;
  const changes = { status: 'declined', stopped: true, reviewed: true, answeredAt: ctx.now() };
  await ctx.db.run(sql`
    UPDATE contact_requests SET ${buildAssignments(changes)}
    WHERE youth_profile_id = ${youthProfileId} AND page_id = ${pageId} AND (id = ${id} OR status = 'pending')`);
  const notification = {
    kind: 'contact_intercepted',
    actorId: representativeProfileId,
    sourceId: pageId,
    subjectId: id,
    details: { title: alias },
  };
  await sendNotifications(ctx, [notification, ...otherNotifications]);
}

export async function stopContactRequest(ctx, viewer, id, input) {
  const { note } = accept(reasonInput, input);

  await transaction(ctx, async (ctx) => {
    const request = await lockContactRequest(ctx, id);
    const { pageId, authorAccountId, alias } = request;
    await requireImpartial(ctx, viewer, pageId);
    if (request.status !== 'pending') throw new Refusal('already_answered');

    const subject = { actorId: pageId, accountId: authorAccountId, note };
    await audit(ctx, viewer, 'contact_request_stopped', subject);
    await markStopped(ctx, request, [
      { kind: 'contact_stopped', actorId: pageId, subjectId: id, details: { title: alias, note } },
    ]);
  });
}

/** The entry of `TARGETS`. Removal keeps the row, which prevents the page from asking again. */
export const CONTACT_REQUEST_TARGET = {
  reach: async (ctx, viewer, id) =>
    found(
      await ctx.db.one(sql`${selectReceivedRequests(ctx, viewer)} AND contact_requests.id = ${id}`),
    ),
  author: 'pageId',
  rows: sql`SELECT * FROM contact_requests`,
  show: (_ctx, { message }) => ({ texts: [message] }),
  remove: async (ctx, id) => markStopped(ctx, await lockContactRequest(ctx, id)),
};

export const mailContactRequest = (ctx, { accountId, requestId }) =>
  mailModerator(ctx, {
    accountId,
    pageId: sql`(SELECT page_id FROM contact_requests WHERE id = ${requestId})`,
    template: 'contactRequest',
    path: '/contact-requests',
  });
