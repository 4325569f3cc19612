import { openingInvitationInput } from '@levelpitch/domain/inputs/hiring.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { listNewestFirst } from '../../db/paging.js';
import { insert, sql } from '../../db/sql.js';
import { createRateLimiter } from '../accounts/rates.js';
import { sendNotifications } from '../notifications/notify.js';
import { getOpeningCards, openingsShownTo, requireOwnOpening } from '../openings/reading.js';
import { actAsPage, requireMember } from '../pages/reading.js';
import { requireReachableProfile } from '../profiles/reading.js';
import { emitHiringChange } from './events.js';

const hasApplied = (profileId, openingId) => sql`
  EXISTS (
    SELECT FROM applications
    WHERE profile_id = ${profileId} AND opening_id = ${openingId} AND status <> 'withdrawn'
  )`;

export async function inviteToApply(ctx, viewer, openingId, input) {
  const { page, pageId, status, title } = await requireOwnOpening(ctx, viewer, openingId);
  const { profileId } = accept(openingInvitationInput, input);
  await requireReachableProfile(ctx, actAsPage(viewer, page), profileId);
  if (status !== 'open') throw new Refusal('opening_closed');

  await transaction(ctx, async (ctx) => {
    const row = { openingId, profileId, createdAt: ctx.now() };
    const [{ exists }, invitation] = await Promise.all([
      ctx.db.one(sql`SELECT ${hasApplied(profileId, openingId)}`),
      ctx.db.one(sql`${insert('opening_invitations', row)} ON CONFLICT DO NOTHING RETURNING id`),
    ]);
    if (exists) throw new Refusal('already_applied');
    if (!invitation) throw new Refusal('already_invited');

    await awaitInOrder([
      createRateLimiter(ctx, 'openingInvitations', viewer.accountId).consumeQuota(),
      emitHiringChange(ctx, pageId, [profileId]),
      sendNotifications(ctx, {
        kind: 'opening_invited',
        actorId: profileId,
        sourceId: pageId,
        subjectId: openingId,
        details: { title },
      }),
    ]);
  });
}

/** The page's open openings, each with whether `profileId` has applied or was invited. */
export async function listInvitationOptions(ctx, viewer, pageId, { cursor, limit, ...input }) {
  const page = await requireMember(ctx, viewer, pageId);
  const { profileId } = accept(openingInvitationInput, input);
  await requireReachableProfile(ctx, actAsPage(viewer, page), profileId);

  const query = sql`
    SELECT id, title, created_at AS sort_at, ${hasApplied(profileId, sql`opening.id`)} AS applied,
      EXISTS (
        SELECT FROM opening_invitations WHERE opening_id = opening.id AND profile_id = ${profileId}
      ) AS invited
    FROM (${openingsShownTo(ctx, viewer)}) AS opening WHERE page_id = ${pageId} AND status = 'open'`;
  const { rows, meta } = await listNewestFirst(ctx, query, { cursor, limit });
  return { data: rows.map(({ sortAt, ...option }) => option), meta };
}

/** The invitations of the account's profiles that can still be acted on. */
export async function listReceivedInvitations(ctx, { accountId }, paging) {
  const invitee = { accountId, actorId: sql`invitation.profile_id` };
  const query = sql`
    SELECT invitation.*, invitation.created_at AS sort_at
    FROM opening_invitations AS invitation JOIN profiles ON profiles.id = profile_id,
      LATERAL (${openingsShownTo(ctx, invitee)} AND openings.id = invitation.opening_id) AS opening
    WHERE account_id = ${accountId} AND NOT dismissed AND opening.status = 'open'
      AND NOT EXISTS (
        SELECT FROM applications
        WHERE profile_id = invitation.profile_id AND opening_id = invitation.opening_id
          AND updated_at >= invitation.created_at
      )`;
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  const openingIds = rows.map(({ openingId }) => openingId);
  const openings = await getOpeningCards(ctx, { accountId, actorId: null }, openingIds);
  const data = rows.map(({ id, profileId, openingId, createdAt }) => ({
    id,
    profileId,
    createdAt,
    opening: openings.get(openingId),
  }));
  return { data, meta };
}

/** The page is not told. */
export async function dismissInvitation(ctx, { accountId }, id) {
  found(
    await ctx.db.one(sql`
      UPDATE opening_invitations SET dismissed = true
      WHERE id = ${id} AND profile_id IN (SELECT id FROM profiles WHERE account_id = ${accountId})
      RETURNING id`),
  );
}
