import { isDeepStrictEqual } from 'node:util';
import { getConfirmedToDate, isClubConfirmed, isVerified } from '@levelpitch/domain/badges.js';
import { traitsOf } from '@levelpitch/domain/finding/fit.js';
import { found } from '@levelpitch/domain/refusals.js';
import { publicValues } from '@levelpitch/domain/visibility.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { updateProfileFitRanks } from '../applications/fit.js';
import { relistProfiles } from '../finding/relisting.js';
import { findProfile } from './store.js';

function addDerivedColumns(ctx, account, profile) {
  const verified = isVerified(profile, account);
  return {
    ...profile,
    active: account.emailVerified && !account.suspended,
    verified,
    // A club vouched for the checked name, so the badge cannot pass to another one.
    confirmed: verified && isClubConfirmed(profile, ctx.now()),
    confirmedToDate: getConfirmedToDate(profile, ctx.now()),
  };
}

function saveDerivedColumns(ctx, profiles) {
  const listValues = (property) => profiles.map((profile) => profile[property]);
  return ctx.db.run(sql`
    UPDATE profiles SET (active, verified, confirmed, confirmed_to_date, updated_at) =
      (input.active, input.verified, input.confirmed, input.confirmed_to_date, input.updated_at)
    FROM unnest(
      ${listValues('id')}::uuid[], ${listValues('active')}::boolean[], ${listValues('verified')}::boolean[],
      ${listValues('confirmed')}::boolean[], ${listValues('confirmedToDate')}::date[],
      ${listValues('updatedAt')}::timestamptz[]
    ) AS input (id, active, verified, confirmed, confirmed_to_date, updated_at)
    WHERE profiles.id = input.id`);
}

/** Stores the badges, activity and listings that follow for `profiles` from their changed `account`. */
export async function refreshProfiles(ctx, account, profiles) {
  const changedProfiles = profiles
    .map((profile) => addDerivedColumns(ctx, account, profile))
    .filter((profile, index) => !isDeepStrictEqual(profile, profiles[index]));
  if (changedProfiles.length === 0) return;
  await saveDerivedColumns(ctx, changedProfiles);
  await relistProfiles(ctx, changedProfiles);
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

    const publicBefore = publicValues(before, ctx.now);
    const publicAfter = publicValues(after, ctx.now);
    const isPublicChange = !isDeepStrictEqual(publicBefore, publicAfter);
    const affectsFit =
      before.anonymous !== after.anonymous ||
      !isDeepStrictEqual(traitsOf(publicBefore), traitsOf(publicAfter));
    const updatedAt = isPublicChange ? ctx.now() : after.updatedAt;
    const revised = addDerivedColumns(ctx, account, { ...after, updatedAt });
    if (!isDeepStrictEqual(revised, after)) await saveDerivedColumns(ctx, [revised]);
    await relistProfiles(ctx, [revised]);
    if (affectsFit) await updateProfileFitRanks(ctx, id);
    return revised;
  });
