import { invalidField, Refusal, found } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { sendNotifications } from '../notifications/notify.js';
import { listParties } from '../parties.js';
import { getProfile, requireOwnProfile, requireVisibleProfile } from '../profiles/reading.js';

/** Unlocks a profile for the acting page, tells the person, and returns it as the page now sees it. */
export async function unlock(ctx, viewer, profileId) {
  const profile = await requireVisibleProfile(ctx, viewer, profileId);
  if (!viewer.isVerifiedPage) throw new Refusal('verified_pages_only');
  const pageId = viewer.actorId;
  const row = { profileId, pageId, createdAt: ctx.now() };

  await transaction(ctx, async (ctx) => {
    const [inserted, stored] = await Promise.all([
      ctx.db.one(sql`${insert('unlocks', row)} ON CONFLICT DO NOTHING RETURNING id`),
      ctx.db.one(
        sql`SELECT revoked FROM unlocks WHERE profile_id = ${profileId} AND page_id = ${pageId}`,
      ),
    ]);
    if (found(stored).revoked) throw new Refusal('unlock_revoked');
    if (!inserted) return;
    if (!profile.verified) throw new Refusal('profile_unverified');
    await sendNotifications(ctx, {
      kind: 'profile_unlocked',
      actorId: profileId,
      sourceId: pageId,
    });
  });
  // Read again, so that a privacy change made before the unlock committed applies to the response.
  return getProfile(ctx, viewer, profileId);
}

export async function revokeUnlock(ctx, viewer, profileId, pageId) {
  await requireOwnProfile(ctx, viewer, profileId);
  if (!pageId) throw invalidField('pageId', 'required');
  found(
    await ctx.db.one(sql`
      UPDATE unlocks SET revoked = true WHERE profile_id = ${profileId} AND page_id = ${pageId} RETURNING id`),
  );
}

export async function listUnlocks(ctx, viewer, profileId, paging) {
  await requireOwnProfile(ctx, viewer, profileId);
  const unlocks = sql`SELECT page_id AS id, created_at AS sort_at, revoked FROM unlocks WHERE profile_id = ${profileId}`;
  return listParties(ctx, viewer, unlocks, paging);
}
