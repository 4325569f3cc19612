import { isDeepStrictEqual } from 'node:util';
import { isClubConfirmed, isVerified } from '@levelpitch/domain/badges.js';
import { found } from '@levelpitch/domain/refusals.js';
import { publicValues } from '@levelpitch/domain/visibility.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { updateProfileFitRanks } from '../applications/fit.js';
import { relistProfile } from '../finding/relisting.js';
import { findProfile } from './store.js';

/**
 * Every write that bears on a profile goes through here. It runs `change(ctx, stored)` under the
 * account's lock, then brings what follows from the profile up to date in the same transaction.
 */
export const reviseProfile = (ctx, id, change) =>
  transaction(ctx, async (ctx) => {
    const account = found(
      await lockAccount(ctx, sql`(SELECT account_id FROM profiles WHERE id = ${id})`),
    );
    const before = await findProfile(ctx, id);
    await change?.(ctx, before);
    const after = change ? await findProfile(ctx, id) : before;

    const hasSamePublicValues = isDeepStrictEqual(
      publicValues(before, ctx.now),
      publicValues(after, ctx.now),
    );
    const verified = isVerified(after, account);
    const derived = {
      active: account.emailVerified && !account.suspended,
      verified,
      // A club vouched for the checked name, so the badge cannot pass to another one.
      confirmed: verified && isClubConfirmed(after, ctx.now()),
      updatedAt: hasSamePublicValues ? after.updatedAt : ctx.now(),
    };
    const revised = { ...after, ...derived };
    if (!isDeepStrictEqual(revised, after)) await ctx.db.run(update('profiles', id, derived));
    await relistProfile(ctx, revised);
    if (!hasSamePublicValues) await updateProfileFitRanks(ctx, id);
    return revised;
  });
