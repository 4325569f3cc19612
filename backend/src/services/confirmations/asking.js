import { confirmationRequestInput } from '@levelpitch/domain/inputs/profile.js';
import { accept, invalidField, Refusal } from '@levelpitch/domain/refusals.js';
import { levelsAbove } from '@levelpitch/domain/vocabulary/levels.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { sendNotifications } from '../notifications/notify.js';
import { reachPage } from '../pages/reading.js';
import { notHiddenFrom, requireNotHiding } from '../privacy/hidden.js';
import { entryOf } from '../profiles/experience.js';
import { ownProfile, requireOwnProfile } from '../profiles/reading.js';
import { findProfile } from '../profiles/store.js';

export function requireMayConfirm(page, level) {
  if (!page.verified || page.type !== 'club') throw new Refusal('verified_clubs_only');
  if (levelsAbove(level, page.level) > 0) throw new Refusal('above_club_level');
}

/** A `sourceId` would reveal `profileId`, so the members that it hides from are skipped here. */
async function notifyMembers(ctx, pageId, profileId) {
  const member = { accountId: sql`member.account_id`, actorId: pageId };
  const members = await ctx.db.many(sql`
    SELECT account_id FROM page_members AS member WHERE page_id = ${pageId} AND ${notHiddenFrom(member, profileId)}`);
  await sendNotifications(
    ctx,
    members.map(({ accountId }) => ({
      kind: 'confirmation_requested',
      accountId,
      actorId: pageId,
    })),
  );
}

/** Replaces a request to another page, unless that one was confirmed. */
async function saveRequest(ctx, experienceId, pageId) {
  const request = await ctx.db.one(sql`
    ${insert('confirmations', { experienceId, pageId, createdAt: ctx.now() })}
    ON CONFLICT (experience_id) DO UPDATE SET
      id = excluded.id, page_id = excluded.page_id, status = 'pending', created_at = excluded.created_at
    WHERE confirmations.status <> 'confirmed' AND confirmations.page_id <> excluded.page_id
    RETURNING id`);
  if (!request) throw new Refusal('already_asked');
}

/** A pending request changes no badge or listing, so the profile needs no revision. */
export const askForConfirmation = (ctx, viewer, { id, entryId }, input) =>
  transaction(ctx, async (ctx) => {
    const [, , profile] = await Promise.all([
      lockAccount(ctx, viewer.accountId),
      requireOwnProfile(ctx, viewer, id),
      findProfile(ctx, id),
    ]);
    const { pageId } = accept(confirmationRequestInput, input);
    const { level } = entryOf(profile, entryId);
    if (!level) throw invalidField('level', 'required');
    // The club vouches for the checked name, so the profile must be that person's.
    if (!profile.verified) throw new Refusal('own_profile_unverified');
    await awaitInOrder([
      reachPage(ctx, { ...viewer, actorId: id }, pageId).then((page) =>
        requireMayConfirm(page, level),
      ),
      requireNotHiding(ctx, id, pageId),
    ]);
    await awaitInOrder([saveRequest(ctx, entryId, pageId), notifyMembers(ctx, pageId, id)]);
    return ownProfile(ctx, viewer, await findProfile(ctx, id));
  });
