import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { revisePage } from '../pages/revise.js';
import { reviseProfile } from '../profiles/revise.js';
import { relistRepresentedYouth } from '../youth/relisting.js';

async function reviseProfileAndYouth(ctx, profileId) {
  await reviseProfile(ctx, profileId);
  await relistRepresentedYouth(ctx, profileId);
}

const REVISE = { profile: reviseProfileAndYouth, page: revisePage };

/**
 * The one way to change `emailVerified`, `kycStatus`, `checkedName` or `suspended`, because the
 * badges and listings of the account's profiles and pages follow from them.
 */
export const changeStanding = (ctx, accountId, changes) =>
  transaction(ctx, async (ctx) => {
    await ctx.db.run(update('accounts', accountId, changes));
    const actors = await ctx.db.many(sql`
      SELECT actor_id, kind FROM actor_accounts WHERE account_id = ${accountId} ORDER BY actor_id`);
    for (const { actorId, kind } of actors) await REVISE[kind](ctx, actorId);
  });
