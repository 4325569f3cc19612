import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { getAccountCards, selectEmailsWithSameIdentity } from './accounts.js';
import { audit } from './audit.js';
import { listQueue } from './queues.js';

const resultsWhere = (condition) => sql`
  SELECT *, created_at AS sort_at FROM identity_results WHERE ${condition}`;

// `is_repeat` only narrows the search, because it stays set after the earlier account is deleted.
const IS_SHARED = sql`
  subject_digest = ANY(ARRAY(SELECT subject_digest FROM identity_results WHERE is_repeat))
  AND EXISTS (${selectEmailsWithSameIdentity(sql`identity_results.account_id`)})`;

/** SQL for each list. `shared` holds the open passes of people who passed for another account too. */
export const IDENTITY_RESULTS = {
  open: resultsWhere(sql`status = 'open'`),
  shared: resultsWhere(sql`status = 'open' AND ${IS_SHARED}`),
  resolved: resultsWhere(sql`status = 'resolved'`),
};

export async function listIdentityResults(ctx, { status = 'open', ...paging }) {
  const { rows, meta } = await listQueue(ctx, IDENTITY_RESULTS[status], status, paging);
  const accounts = await getAccountCards(
    ctx,
    rows.map(({ accountId }) => accountId),
  );
  const data = rows.map((row) => ({
    id: row.id,
    outcome: row.outcome,
    status: row.status,
    account: accounts.get(row.accountId),
    createdAt: row.createdAt,
  }));
  return { data, meta };
}

/** Takes a result out of the queue. What it said stands: only the provider decides that. */
export const reviewIdentityResult = (ctx, viewer, id) =>
  transaction(ctx, async (ctx) => {
    const { accountId, status } = found(
      await ctx.db.one(sql`SELECT * FROM identity_results WHERE id = ${id} FOR UPDATE`),
    );
    if (accountId === viewer.accountId) throw new Refusal('own_case');
    if (status !== 'open') throw new Refusal('already_decided');

    await ctx.db.run(update('identity_results', id, { status: 'resolved' }));
    await audit(ctx, viewer, 'identity_reviewed', { accountId });
  });
