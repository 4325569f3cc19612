import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { relistOpening } from '../finding/relisting.js';
import { lockPage } from '../pages/revise.js';

/**
 * Every write to an opening goes through here, under its page's lock. `prepare(ctx)` gives the
 * INSERT or UPDATE to run. Returns the stored opening, or nothing if no row was written.
 */
export const writeOpening = (ctx, pageId, prepare) =>
  transaction(ctx, async (ctx) => {
    const page = await lockPage(ctx, pageId);
    const opening = await ctx.db.one(sql`${await prepare(ctx)} RETURNING *`);
    if (opening) await relistOpening(ctx, opening, page);
    return opening;
  });
