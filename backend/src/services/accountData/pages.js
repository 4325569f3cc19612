import { sql, update } from '../../db/sql.js';
import { keepConversationsHidden } from '../chat/deletedPeers.js';
import { sendNotifications } from '../notifications/notify.js';
import { lockPage, revisePage } from '../pages/revise.js';
import { reviseProfile } from '../profiles/revise.js';

/** The notice omits the page, whose name may be its owner's. */
async function notifyApplicants(ctx, pageId) {
  const applications = await ctx.db.many(sql`
    SELECT profile_id, title FROM applications JOIN openings ON openings.id = opening_id
    WHERE page_id = ${pageId} AND applications.status NOT IN ('withdrawn', 'rejected')`);
  const notices = applications.map(({ profileId, title }) => ({
    kind: 'opening_deleted',
    actorId: profileId,
    details: { title },
  }));
  await sendNotifications(ctx, notices);
}

async function deletePage(ctx, pageId) {
  await notifyApplicants(ctx, pageId);
  const confirmedProfiles = await ctx.db.many(sql`
    SELECT DISTINCT profile_id FROM confirmations JOIN experiences ON experiences.id = experience_id
    WHERE page_id = ${pageId} AND status = 'confirmed' ORDER BY profile_id`);

  await keepConversationsHidden(ctx, pageId);
  await ctx.db.run(sql`DELETE FROM actors WHERE id = ${pageId}`);
  // The "Club-confirmed" badge depends on the confirmations that were just deleted.
  for (const { profileId } of confirmedProfiles) await reviseProfile(ctx, profileId);
}

/** Prefers a member who can sign in, then the owner, an admin, and a checked identity. */
const findSuccessor = (ctx, page, accountId) =>
  ctx.db.one(sql`
    SELECT account_id, role FROM page_members JOIN accounts ON accounts.id = account_id
    WHERE page_id = ${page.id} AND account_id <> ${accountId}
    ORDER BY suspended, account_id = ${page.ownerAccountId} DESC, role = 'admin' DESC,
      kyc_status = 'verified' DESC, created_at
    LIMIT 1`);

/** Removes `accountId` from the page, which passes to another member or, with none, is deleted. */
export async function leavePage(ctx, accountId, pageId) {
  const successor = await findSuccessor(ctx, await lockPage(ctx, pageId), accountId);
  if (!successor) return deletePage(ctx, pageId);

  await revisePage(ctx, pageId, async (ctx) => {
    const membership = await ctx.db.one(sql`
      DELETE FROM page_members WHERE page_id = ${pageId} AND account_id = ${accountId} RETURNING role`);
    if (membership.role !== 'admin') return;

    await ctx.db.run(update('pages', pageId, { ownerAccountId: successor.accountId }));
    if (successor.role === 'admin') return;

    await ctx.db.run(sql`
      UPDATE page_members SET role = 'admin'
      WHERE page_id = ${pageId} AND account_id = ${successor.accountId}`);
    await sendNotifications(ctx, {
      kind: 'page_inherited',
      accountId: successor.accountId,
      actorId: pageId,
      sourceId: pageId,
    });
  });
}
