import { createDatabase } from '@levelpitch/backend/src/db/database.js';
import { insert, sql, update } from '@levelpitch/backend/src/db/sql.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { createOpening, updateOpening } from '@levelpitch/backend/src/services/openings/editing.js';
import { updatePage } from '@levelpitch/backend/src/services/pages/editing.js';
import { createProfile, updateProfile } from '@levelpitch/backend/src/services/profiles/editing.js';
import { reviseProfile } from '@levelpitch/backend/src/services/profiles/revise.js';
import { setVerificationStatus } from '../pages.js';

const EXPERIENCE = { title: 'Player', organization: 'Club', level: 'pro', fromDate: '2020-01-01' };

const insertRow = (ctx, table, row) =>
  ctx.db.run(sql`${insert(table, { ...row, createdAt: ctx.now() })} ON CONFLICT DO NOTHING`);

/** Every kind of write that affects search. One that lacks its `profileId` or `openingId` is skipped. */
export const WRITES = {
  createProfile: (ctx, { viewer, profile }) => createProfile(ctx, viewer, profile),
  updateProfile: (ctx, { viewer, profileId, profile }) =>
    profileId && updateProfile(ctx, viewer, profileId, profile),
  expireReadiness: (ctx, { profileId }) =>
    profileId &&
    reviseProfile(ctx, profileId, () =>
      ctx.db.run(update('profiles', profileId, { readinessInDoubt: true })),
    ),
  confirmLevel: (ctx, { profileId, otherPageId }) =>
    profileId &&
    reviseProfile(ctx, profileId, async () => {
      const { id } = await ctx.db.one(
        sql`${insert('experiences', { ...EXPERIENCE, profileId })} RETURNING id`,
      );
      await insertRow(ctx, 'confirmations', {
        experienceId: id,
        pageId: otherPageId,
        status: 'confirmed',
      });
    }),
  hideFromPage: (ctx, { profileId, otherPageId }) =>
    profileId && insertRow(ctx, 'hidden_from', { profileId, pageId: otherPageId }),
  blockPage: (ctx, { profileId, otherPageId }) =>
    profileId && insertRow(ctx, 'blocks', { blockerId: profileId, blockedId: otherPageId }),
  deleteProfile: (ctx, { profileId }) =>
    ctx.db.run(sql`DELETE FROM actors WHERE id = ${profileId}`),
  setSuspension: (ctx, { viewer, isActive }) =>
    changeStanding(ctx, viewer.accountId, { suspended: !isActive }),
  updatePage: (ctx, { viewer, page }) => updatePage(ctx, viewer, viewer.actorId, page),
  verifyPage: (ctx, { viewer }) => setVerificationStatus(ctx, viewer.actorId, 'verified'),
  publishOpening: (ctx, { viewer, opening }) =>
    createOpening(ctx, viewer, viewer.actorId, { ...opening, status: 'open' }),
  updateOpening: (ctx, { viewer, openingId, opening, isActive }) =>
    openingId &&
    updateOpening(ctx, viewer, openingId, { ...opening, status: isActive ? 'open' : 'closed' }),
  deleteOpening: (ctx, { openingId }) =>
    ctx.db.run(sql`DELETE FROM openings WHERE id = ${openingId}`),
};

/** Opens a transaction that lasts until `endTransaction('COMMIT' | 'ROLLBACK')`. */
export async function openTransaction(ctx) {
  const client = await ctx.pool.connect();
  await client.query('BEGIN');
  const db = { ...createDatabase(client), begin: (callback) => callback(db) };
  return {
    ctx: { ...ctx, db },
    endTransaction: (statement) => client.query(statement).finally(() => client.release()),
  };
}
