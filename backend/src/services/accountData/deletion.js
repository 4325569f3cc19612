import { passwordInput } from '@levelpitch/domain/inputs/account.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { runWithPassword } from '../accounts/password.js';
import { endAllSessions } from '../accounts/sessions.js';
import { keepConversationsHidden } from '../chat/deletedPeers.js';
import { eraseAuthoredTexts, eraseNotes } from './notes.js';
import { leavePage } from './pages.js';

/** One transaction. Foreign keys cascade to every table that is not named here. */
export async function deleteAccount(ctx, viewer, input) {
  const { password } = accept(passwordInput, input);

  await runWithPassword(ctx, viewer, password, async (ctx, account) => {
    const { id } = account;
    const memberships = await ctx.db.many(sql`
      SELECT page_id FROM page_members WHERE account_id = ${id} ORDER BY page_id`);
    const pageIds = memberships.map(({ pageId }) => pageId);

    await eraseNotes(ctx, account, pageIds);
    await eraseAuthoredTexts(ctx, id);
    const profileIds = sql`SELECT id FROM profiles WHERE account_id = ${id}`;
    await keepConversationsHidden(ctx, profileIds);
    await ctx.db.run(sql`DELETE FROM actors WHERE id IN (${profileIds})`);
    for (const pageId of pageIds) await leavePage(ctx, id, pageId);

    // An upload that a remaining page uses stays with that page.
    await ctx.db.run(sql`DELETE FROM media WHERE account_id = ${id} AND actor_id IS NULL`);
    await ctx.db.run(sql`DELETE FROM member_invitations WHERE email = ${account.email}`);
    await endAllSessions(ctx, id);
    await ctx.db.run(sql`DELETE FROM accounts WHERE id = ${id}`);
  });
}
