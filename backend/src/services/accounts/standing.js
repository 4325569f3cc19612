import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { lockAccountPages, refreshPage } from '../pages/revise.js';
import { refreshProfiles } from '../profiles/revise.js';
import { findAccountProfiles } from '../profiles/store.js';
import { lockRepresentedYouth, relistLockedYouth } from '../youth/relisting.js';

/**
 * The one way to change `emailVerified`, `suspended` or the result of the identity check, because the
 * badges and listings of the account's profiles and pages follow from them.
 */
export const changeStanding = (ctx, accountId, changes) =>
  transaction(ctx, async (ctx) => {
    const [account, pages, profiles, youthIds] = await Promise.all([
      ctx.db.one(sql`${update('accounts', accountId, changes)} RETURNING *`),
      lockAccountPages(ctx, accountId),
      findAccountProfiles(ctx, accountId),
      lockRepresentedYouth(ctx, accountId),
    ]);
    await refreshProfiles(ctx, account, profiles);
    await Promise.all([
      ...pages.map((page) => refreshPage(ctx, page)),
      relistLockedYouth(ctx, youthIds),
    ]);
  });
