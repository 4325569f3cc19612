import { accountInput } from '@levelpitch/domain/inputs/account.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { update } from '../../db/sql.js';
import { ownPageCards } from '../pages/reading.js';
import { listOwnProfileCards } from '../profiles/reading.js';
import { findAccount } from './store.js';
import { findViewer } from './viewer.js';

/** The account as its holder sees it, with the profiles and pages that it can act as. */
export async function getAccount(ctx, id) {
  const [account, profiles, pages] = await Promise.all([
    findAccount(ctx, id),
    listOwnProfileCards(ctx, id),
    ownPageCards(ctx, id),
  ]);
  return {
    id,
    email: account.email,
    emailVerified: account.emailVerified,
    kycStatus: account.kycStatus,
    checkedName: account.checkedName,
    language: account.language,
    activeProfileId: account.activeProfileId,
    moderator: account.moderator,
    createdAt: account.createdAt,
    actors: [...profiles, ...pages],
  };
}

export async function updateAccount(ctx, { accountId }, input) {
  const changes = accept(accountInput, input);
  if (changes.activeProfileId) {
    const { actorId } = await findViewer(ctx, accountId, changes.activeProfileId);
    if (!actorId) throw new Refusal('unknown_actor');
  }
  if (Object.keys(changes).length > 0) await ctx.db.run(update('accounts', accountId, changes));
  return getAccount(ctx, accountId);
}
