import { randomInt } from 'node:crypto';
import { patched } from '@levelpitch/domain/inputs/patch.js';
import { getNewYouthInput, getYouthInput } from '@levelpitch/domain/inputs/youth.js';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { accept, found, Refusal, requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql, update } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { lockPage } from '../pages/revise.js';
import { requireOwnYouth, toOwnYouth } from './reading.js';
import { relistYouth } from './relisting.js';
import { selectYouth } from './store.js';

const ALIAS_DIGITS = '23456789';
const ALIAS_CONSONANTS = 'BCDFGHJKLMNPQRSTVWXZ';
const ALIAS_PAIR_COUNT = 3;

const pickCharacter = (characters) => characters[randomInt(characters.length)];

export function generateAlias() {
  const pairs = Array.from(
    { length: ALIAS_PAIR_COUNT },
    () => pickCharacter(ALIAS_DIGITS) + pickCharacter(ALIAS_CONSONANTS),
  );
  return `Y-${pairs.join('')}`;
}

const toColumns = ({ metrics, ...values }) => ({
  ...values,
  heightCm: metrics.heightCm,
  dominantFoot: metrics.dominantFoot,
  sprintSeconds: metrics.sprint30mSec,
});

/** Returns the new row's id. Retries if the generated alias is taken. */
async function insertYouth(ctx, columns) {
  const row = await ctx.db.one(sql`
    ${insert('youth_profiles', { ...columns, alias: generateAlias() })}
    ON CONFLICT (alias) DO NOTHING RETURNING id`);
  return row?.id ?? insertYouth(ctx, columns);
}

/** Locks and returns the verified club `pageId`, or the account's first one if `pageId` is null. */
async function lockAcademy(ctx, { accountId }, pageId) {
  const club = await ctx.db.one(sql`
    SELECT id FROM pages JOIN page_members ON page_id = id
    WHERE account_id = ${accountId} AND verified AND type = 'club' AND id = coalesce(${pageId}, id)
    ORDER BY pages.created_at LIMIT 1`);
  if (!club) throw new Refusal('academy_unverified');
  return lockPage(ctx, club.id);
}

async function requireCapacity(ctx, { accountId }) {
  const { count } = await ctx.db.one(sql`
    SELECT count(*) FROM ${selectYouth(ctx)} WHERE account_id = ${accountId}`);
  requireBelowLimit(count, MAX_COUNT.youthProfiles);
}

export async function createYouth(ctx, viewer, input) {
  if (viewer.kycStatus !== 'verified') throw new Refusal('identity_unchecked');
  if (viewer.actorKind !== 'profile') throw new Refusal('representative_needed');
  const now = ctx.now();
  const { consent, academyPageId, ...values } = accept(getNewYouthInput(now), input);

  return transaction(ctx, async (ctx) => {
    await Promise.all([lockAccount(ctx, viewer.accountId), requireCapacity(ctx, viewer)]);
    const academy =
      values.relation === 'academy' ? await lockAcademy(ctx, viewer, academyPageId) : null;
    const id = await insertYouth(ctx, {
      ...toColumns(values),
      representativeProfileId: viewer.actorId,
      academyPageId: academy?.id,
      consentedAt: now,
      createdAt: now,
    });
    return toOwnYouth(await relistYouth(ctx, id));
  });
}

export const updateYouth = (ctx, viewer, id, patch) =>
  transaction(ctx, async (ctx) => {
    await lockAccount(ctx, viewer.accountId);
    const stored = toOwnYouth(await requireOwnYouth(ctx, viewer, id));
    const values = accept(getYouthInput(ctx.now()), patched(stored, patch));
    await ctx.db.run(update('youth_profiles', id, toColumns(values)));
    return toOwnYouth(found(await relistYouth(ctx, id)));
  });

export async function deleteYouth(ctx, viewer, id) {
  await requireOwnYouth(ctx, viewer, id);
  await ctx.db.run(sql`DELETE FROM youth_profiles WHERE id = ${id}`);
}
