import { sql } from '../../db/sql.js';
import { relistOpening } from '../finding/relisting.js';

/**
 * Every INSERT or UPDATE of an opening goes through here, as `statement`. `page` is the row that
 * `lockPage` returned in the current transaction. Returns the stored opening.
 */
export async function writeOpening(ctx, page, statement) {
  const opening = await ctx.db.one(sql`${statement} RETURNING *`);
  // A draft can be deleted without the page's lock.
  if (opening) await relistOpening(ctx, opening, page);
  return opening;
}
