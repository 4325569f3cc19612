import { found } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { updatePageFitRanks } from '../applications/fit.js';
import { relistPage } from '../finding/relisting.js';
import { relistAcademyYouth } from '../youth/relisting.js';

/** Writes to a page or its openings take turns on this lock. */
export const lockPage = async (ctx, id) =>
  found(await ctx.db.one(sql`SELECT * FROM pages WHERE id = ${id} FOR NO KEY UPDATE`));

const hasMember = (condition) => sql`
  EXISTS (
    SELECT FROM page_members JOIN accounts ON accounts.id = account_id
    WHERE page_id = pages.id AND email_verified AND NOT suspended AND ${condition}
  )`;

/**
 * Every write that bears on a page goes through here. It runs `change(ctx, stored)` under the
 * page's lock, then brings what follows from the page up to date in the same transaction.
 */
export const revisePage = (ctx, id, change) =>
  transaction(ctx, async (ctx) => {
    const before = await lockPage(ctx, id);
    await change?.(ctx, before);

    const hasCheckedAdmin = hasMember(sql`role = 'admin' AND kyc_status = 'verified'`);
    const page = await ctx.db.one(sql`
      UPDATE pages SET
        active = ${hasMember(sql`true`)},
        verification_status = CASE
          WHEN verification_status IN ('pending', 'verified') AND NOT ${hasCheckedAdmin} THEN 'none'
          ELSE verification_status
        END
      WHERE id = ${id} RETURNING *`);
    await relistPage(ctx, page);
    if (page.verified !== before.verified) await updatePageFitRanks(ctx, id);
    await relistAcademyYouth(ctx, id);
    return page;
  });
