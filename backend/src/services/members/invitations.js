import { MEMBER_INVITATION_DAYS, MEMBER_INVITATION_LIFETIME } from '@levelpitch/domain/hiring.js';
import { memberInvitationInput } from '@levelpitch/domain/inputs/hiring.js';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { accept, found, Refusal, requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { later } from '@levelpitch/domain/time.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { addOutboxJob } from '../../jobs/outbox.js';
import { activateFirstActor, requireActorCapacity } from '../accounts/actors.js';
import { createRateLimiter } from '../accounts/rates.js';
import { findAccountByEmail } from '../accounts/store.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { emitHiringChange } from '../applications/events.js';
import { sendMail } from '../mail.js';
import { sendNotifications } from '../notifications/notify.js';
import { getPage, pageCards, requireAdmin } from '../pages/reading.js';
import { lockPage, revisePage } from '../pages/revise.js';
import { findMembers, selectValidInvitations } from './members.js';

/** Inviting an address again renews its invitation. The result never depends on its account. */
export function inviteMember(ctx, viewer, pageId, input) {
  return transaction(ctx, async (ctx) => {
    await awaitInOrder([lockPage(ctx, pageId), requireAdmin(ctx, viewer, pageId)]);
    requireConfirmedEmail(viewer);
    const { email, role } = accept(memberInvitationInput, input);

    const { members, invitations } = await findMembers(ctx, viewer, pageId);
    if (members.some((member) => member.email === email)) throw new Refusal('already_member');
    const otherInvitations = invitations.filter((invitation) => invitation.email !== email);
    requireBelowLimit(members.length + otherInvitations.length, MAX_COUNT.members);
    await createRateLimiter(ctx, 'memberInvitations', viewer.accountId).consumeQuota();

    const expiresAt = later(ctx.now(), MEMBER_INVITATION_LIFETIME);
    const { id } = await ctx.db.one(sql`
      ${insert('member_invitations', { pageId, email, role, expiresAt, senderId: viewer.accountId })}
      ON CONFLICT (page_id, email)
      DO UPDATE SET role = excluded.role, expires_at = excluded.expires_at, sender_id = excluded.sender_id
      RETURNING id`);
    await addOutboxJob(ctx, 'mailMemberInvitation', { id, language: viewer.language });
    await addOutboxJob(ctx, 'notifyInvitedMember', { id });
    await emitHiringChange(ctx, pageId);
    return { id, email, role };
  });
}

/** A job. `language` is the inviter's, used if the address has no account. */
export async function mailMemberInvitation(ctx, { id, language }) {
  const invitation = await ctx.db.one(sql`
    SELECT email, name FROM (${selectValidInvitations(ctx)}) AS invitation
    JOIN pages ON pages.id = page_id WHERE invitation.id = ${id}`);
  if (!invitation) return;

  const { email, name } = invitation;
  const account = await findAccountByEmail(ctx, email);
  await sendMail(ctx, account ?? { email, language }, (t) => ({
    subject: t('memberInvitation.subject'),
    paragraphs: [
      t('notices:member_invited', { source: name }),
      `${ctx.config.appUrl}/join`,
      t('memberInvitation.advice', { days: MEMBER_INVITATION_DAYS }),
    ],
  }));
}

/** A job, so that the time of the request does not show whether the address has an account. */
export async function notifyInvitedMember(ctx, { id }) {
  const recipient = await ctx.db.one(sql`
    SELECT accounts.id AS account_id, page_id AS source_id
    FROM (${selectValidInvitations(ctx)}) AS invitation JOIN accounts USING (email)
    WHERE invitation.id = ${id} AND email_verified`);
  if (recipient) await sendNotifications(ctx, { kind: 'member_invited', ...recipient });
}

export async function revokeMemberInvitation(ctx, viewer, { id: pageId, invitationId }) {
  await requireAdmin(ctx, viewer, pageId);
  await ctx.db.run(
    sql`DELETE FROM member_invitations WHERE id = ${invitationId} AND page_id = ${pageId}`,
  );
  await emitHiringChange(ctx, pageId);
}

/** SQL: the valid invitations to the viewer's confirmed e-mail. */
function selectReceivedInvitations(ctx, viewer) {
  requireConfirmedEmail(viewer);
  return sql`
    ${selectValidInvitations(ctx)} AND email = ${viewer.email}
    AND (SELECT active FROM pages WHERE pages.id = page_id)`;
}

export async function listMemberInvitations(ctx, viewer) {
  const rows = await ctx.db.many(sql`
    ${selectReceivedInvitations(ctx, viewer)} ORDER BY expires_at DESC`);
  const pageIds = rows.map(({ pageId }) => pageId);
  const pages = await pageCards(ctx, pageIds);
  return rows.map(({ id, role, pageId }) => ({ id, role, page: pages.get(pageId) }));
}

const consumeInvitation = async (ctx, viewer, id) =>
  found(
    await ctx.db.one(sql`
      DELETE FROM member_invitations
      WHERE id = ${id} AND EXISTS (${selectReceivedInvitations(ctx, viewer)} AND id = ${id}) RETURNING *`),
  );

/** Returns the page that the viewer has joined. */
export function acceptMemberInvitation(ctx, viewer, id) {
  const { accountId } = viewer;
  return transaction(ctx, async (ctx) => {
    const [, { pageId, role }] = await awaitInOrder([
      requireActorCapacity(ctx, accountId, 'page'),
      consumeInvitation(ctx, viewer, id),
    ]);
    // A member who changed their e-mail to an invited address keeps their role.
    await revisePage(ctx, pageId, (ctx) =>
      ctx.db.run(
        sql`${insert('page_members', { pageId, accountId, role })} ON CONFLICT DO NOTHING`,
      ),
    );
    await activateFirstActor(ctx, accountId, pageId);
    const [page] = await Promise.all([getPage(ctx, viewer, pageId), emitHiringChange(ctx, pageId)]);
    return page;
  });
}

export async function declineMemberInvitation(ctx, viewer, id) {
  const { pageId } = await consumeInvitation(ctx, viewer, id);
  await emitHiringChange(ctx, pageId);
}
