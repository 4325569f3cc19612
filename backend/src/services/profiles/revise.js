import { isDeepStrictEqual } from 'node:util';
import { getConfirmedToDate, isClubConfirmed, isVerified } from '@levelpitch/domain/badges.js';
import { found } from '@levelpitch/domain/refusals.js';
import { publicValues } from '@levelpitch/domain/visibility.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { updateProfileFitRanks } from '../applications/fit.js';
import { relistProfile } from '../finding/relisting.js';
import { findProfile } from './store.js';

/** Stores the badges, activity and listing that follow from `profile` and its locked `account`. */
export async function refreshProfile(ctx, account, profile, updatedAt = profile.updatedAt) {
  const verified = isVerified(profile, account);
  const derived = {
    active: account.emailVerified && !account.suspended,
    verified,
    // A club vouched for the checked name, so the badge cannot pass to another one.
    confirmed: verified && isClubConfirmed(profile, ctx.now()),
    confirmedToDate: getConfirmedToDate(profile, ctx.now()),
    updatedAt,
  };
  const refreshed = { ...profile, ...derived };
  if (!isDeepStrictEqual(refreshed, profile)) {
    await ctx.db.run(update('profiles', profile.id, derived));
  }
  await relistProfile(ctx, refreshed);
  return refreshed;
}

/**
 * Every write that bears on a profile goes through here. It runs `change(ctx, stored)` under the
 * account's lock, then brings what follows from the profile up to date in the same transaction.
 */
export const reviseProfile = (ctx, id, change) =>
  transaction(ctx, async (ctx) => {
    const [account, before] = await Promise.all([
      lockAccount(ctx, sql`(SELECT account_id FROM profiles WHERE id = ${id})`),
      findProfile(ctx, id),
    ]);
    found(account);
    await change?.(ctx, before);
    const after = change ? await findProfile(ctx, id) : before;

    if (isDeepStrictEqual(publicValues(before, ctx.now), publicValues(after, ctx.now))) {
      return refreshProfile(ctx, account, after);
    }
    const revised = await refreshProfile(ctx, account, after, ctx.now());
    await updateProfileFitRanks(ctx, id);
    return revised;
  });
