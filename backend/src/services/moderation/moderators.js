import { emailInput } from '@levelpitch/domain/inputs/account.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { findAccountByEmail } from '../accounts/store.js';
import { audit } from './audit.js';

export function requireModerator(viewer) {
  if (!viewer.moderator) throw new Refusal('moderators_only');
}

/** Nobody rules on their own profile or page. */
export async function requireImpartial(ctx, viewer, actorId) {
  const own = await ctx.db.one(sql`
    SELECT FROM actor_accounts WHERE actor_id = ${actorId} AND account_id = ${viewer.accountId}`);
  if (own) throw new Refusal('own_case');
}

const setModeratorRole = (ctx, input, moderator) =>
  transaction(ctx, async (ctx) => {
    const account = found(await findAccountByEmail(ctx, accept(emailInput, input).email));
    if (account.moderator === moderator) return;
    await ctx.db.run(update('accounts', account.id, { moderator }));
    const action = moderator ? 'moderator_appointed' : 'moderator_removed';
    await audit(ctx, null, action, { accountId: account.id });
  });

export const appointModerator = (ctx, input) => setModeratorRole(ctx, input, true);
export const removeModerator = (ctx, input) => setModeratorRole(ctx, input, false);
