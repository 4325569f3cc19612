import { memberRoleInput } from '@levelpitch/domain/inputs/hiring.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { disconnectSockets } from '../../realtime/events.js';
import { lockAccount } from '../accounts/store.js';
import { emitHiringChange } from '../applications/events.js';
import { requireAdmin, requireMember } from '../pages/reading.js';
import { revisePage } from '../pages/revise.js';

/** SQL: the `member_invitations` that have not expired, and whose sender is still an admin. */
export const selectValidInvitations = (ctx) => sql`
  SELECT * FROM member_invitations AS invitation
  WHERE expires_at > ${ctx.now()} AND EXISTS (
    SELECT FROM page_members AS sender JOIN accounts ON accounts.id = account_id
    WHERE sender.page_id = invitation.page_id AND account_id = sender_id
      AND sender.role = 'admin' AND NOT suspended
  )`;

/** Members are identified by e-mail only: a profile id would link two actors of one account. */
export async function findMembers(ctx, viewer, pageId) {
  const [members, invitations] = await Promise.all([
    ctx.db.many(sql`
      SELECT membership_id AS id, email, role, account_id = ${viewer.accountId} AS is_self
      FROM page_members JOIN accounts ON accounts.id = account_id
      WHERE page_id = ${pageId} ORDER BY role, email`),
    ctx.db.many(sql`
      SELECT id, email, role FROM (${selectValidInvitations(ctx)}) AS invitation
      WHERE page_id = ${pageId} ORDER BY email`),
  ]);
  return { members, invitations };
}

export async function listMembers(ctx, viewer, pageId) {
  await requireMember(ctx, viewer, pageId);
  return findMembers(ctx, viewer, pageId);
}

const requireMembership = async (ctx, pageId, memberId) =>
  found(
    await ctx.db.one(sql`
      SELECT account_id FROM page_members WHERE page_id = ${pageId} AND membership_id = ${memberId}`),
  );

/** Makes an admin the owner, preferring the current one. Refuses if no admin can sign in. */
async function assignOwner(ctx, page) {
  const admin = await ctx.db.one(sql`
    SELECT account_id FROM page_members JOIN accounts ON accounts.id = account_id
    WHERE page_id = ${page.id} AND role = 'admin' AND NOT suspended
    ORDER BY account_id = ${page.ownerAccountId} DESC, email LIMIT 1`);
  if (!admin) throw new Refusal('last_admin');
  if (admin.accountId === page.ownerAccountId) return;
  await ctx.db.run(update('pages', page.id, { ownerAccountId: admin.accountId }));
}

export async function setMemberRole(ctx, viewer, { id: pageId, memberId }, input) {
  // The role is checked under the page's lock, so two admins cannot demote each other.
  await revisePage(ctx, pageId, async (ctx, page) => {
    await requireAdmin(ctx, viewer, pageId);
    const { role } = accept(memberRoleInput, input);
    found(
      await ctx.db.one(sql`
        UPDATE page_members SET role = ${role}
        WHERE page_id = ${pageId} AND membership_id = ${memberId} RETURNING role`),
    );
    await Promise.all([assignOwner(ctx, page), emitHiringChange(ctx, pageId)]);
  });
}

/** Deletes the membership and everything that the account held as that page. Returns its role. */
async function deleteMembership(ctx, pageId, accountId) {
  const isHeldAsPage = sql`account_id = ${accountId} AND actor_id = ${pageId}`;
  const membership = await ctx.db.one(sql`
    DELETE FROM page_members WHERE page_id = ${pageId} AND account_id = ${accountId} RETURNING role`);
  await ctx.db.run(sql`DELETE FROM notifications WHERE ${isHeldAsPage}`);
  await ctx.db.run(sql`DELETE FROM saved_searches WHERE ${isHeldAsPage}`);
  await ctx.db.run(sql`
    UPDATE accounts SET active_profile_id = (
      SELECT actor_id FROM actor_accounts WHERE account_id = ${accountId}
      ORDER BY kind = 'profile' DESC, actor_id LIMIT 1
    )
    WHERE id = ${accountId} AND active_profile_id = ${pageId}`);
  return membership?.role;
}

/** An admin can remove anyone, and any member can remove themselves. */
export async function removeMember(ctx, viewer, { id: pageId, memberId }) {
  const [, { accountId }] = await awaitInOrder([
    requireMember(ctx, viewer, pageId),
    requireMembership(ctx, pageId, memberId),
  ]);

  await transaction(ctx, async (ctx) => {
    await lockAccount(ctx, accountId);
    await revisePage(ctx, pageId, async (ctx, page) => {
      if (accountId !== viewer.accountId) await requireAdmin(ctx, viewer, pageId);
      const role = await deleteMembership(ctx, pageId, accountId);
      await Promise.all([
        role === 'admin' && assignOwner(ctx, page),
        emitHiringChange(ctx, pageId),
      ]);
    });
    disconnectSockets(ctx, { accountId });
  });
}
