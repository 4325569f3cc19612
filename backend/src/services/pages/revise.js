import { found } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { updatePageFitRanks } from '../applications/fit.js';
import { relistPage } from '../finding/relisting.js';
import { relistAcademyYouth } from '../youth/relisting.js';

/** Writes to a page or its openings take turns on this lock. */
export const lockPage = async (ctx, id) =>
  found(await ctx.db.one(sql`SELECT * FROM pages WHERE id = ${id} FOR NO KEY UPDATE`));

export const lockAccountPages = (ctx, accountId) =>
  ctx.db.many(sql`
    SELECT pages.* FROM pages JOIN page_members ON page_id = id
    WHERE account_id = ${accountId} ORDER BY id FOR NO KEY UPDATE OF pages`);

const hasMember = (condition) => sql`
  EXISTS (
    SELECT FROM page_members JOIN accounts ON accounts.id = account_id
    WHERE page_id = pages.id AND email_verified AND NOT suspended AND ${condition}
  )`;

/**
 * Stores the badge, activity and listings that follow from the page that was locked as `before`.
 * `verificationStatus`, if given, replaces the stored one. 'pending' and 'verified' become 'none' if
 * no admin has passed the identity check.
 */
export async function refreshPage(ctx, before, verificationStatus = null) {
  const { id } = before;
  const status = sql`coalesce(${verificationStatus}::text, verification_status)`;
  const hasCheckedAdmin = hasMember(sql`role = 'admin' AND kyc_status = 'verified'`);
  const [page, openOpenings] = await Promise.all([
    ctx.db.one(sql`
      UPDATE pages SET
        active = ${hasMember(sql`true`)},
        verification_status = CASE
          WHEN ${status} IN ('pending', 'verified') AND NOT ${hasCheckedAdmin} THEN 'none'
          ELSE ${status}
        END
      WHERE id = ${id} RETURNING *`),
    ctx.db.many(sql`SELECT * FROM openings WHERE page_id = ${id} AND status = 'open'`),
  ]);
  await Promise.all([
    relistPage(ctx, page, openOpenings),
    page.verified !== before.verified && updatePageFitRanks(ctx, id),
    // Only a verified club's youth profiles are listed.
    (page.verified || before.verified) && relistAcademyYouth(ctx, id),
  ]);
  return page;
}

/**
 * Runs `change(ctx, stored)` under the page's lock, then `refreshPage` in the same transaction. A
 * write that takes the lock itself must call `refreshPage` itself.
 */
export const revisePage = (ctx, id, change) =>
  transaction(ctx, async (ctx) => {
    const before = await lockPage(ctx, id);
    await change(ctx, before);
    return refreshPage(ctx, before);
  });
