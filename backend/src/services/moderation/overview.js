import { join } from 'sql-template-tag';
import { sql } from '../../db/sql.js';
import { UNREVIEWED_CONTACT_REQUESTS } from '../youth/moderation.js';
import { IDENTITY_RESULTS } from './identityResults.js';
import { WAITING_PAGES } from './pages.js';
import { REPORTS } from './reports.js';

/** SQL: the number of rows in `tableName` that have `status`, or any status if it is null. */
const selectRowCount = (tableName, status = null) => sql`
  SELECT coalesce(sum(row_count), 0) FROM row_counts
  WHERE table_name = ${tableName} AND status = coalesce(${status}, status)`;

const QUEUES = {
  contactRequests: {
    rows: UNREVIEWED_CONTACT_REQUESTS,
    // This table is counted by `reviewed`.
    count: selectRowCount('contact_requests', 'false'),
  },
  pageRequests: { rows: WAITING_PAGES, count: selectRowCount('pages', 'pending') },
  identityResults: {
    rows: IDENTITY_RESULTS.open,
    count: selectRowCount('identity_results', 'open'),
  },
  reports: { rows: REPORTS.open, count: selectRowCount('reports', 'open') },
};

// With `count(*)` beside it, `min` does not search the whole open queue for its first shared row.
const SHARED_IDENTITIES = sql`
  SELECT 'sharedIdentities', count(*), min(sort_at) FROM (${IDENTITY_RESULTS.shared}) AS queue`;

async function summarizeQueues(ctx) {
  const summaries = Object.entries(QUEUES).map(
    ([name, { rows, count }]) => sql`
      SELECT ${name}::text AS name, (${count}) AS count, min(sort_at) AS oldest_at FROM (${rows}) AS queue`,
  );
  const rows = await ctx.db.many(join([...summaries, SHARED_IDENTITIES], ' UNION ALL '));
  return Object.fromEntries(rows.map(({ name, ...summary }) => [name, summary]));
}

const TOTALS = sql`
  SELECT (${selectRowCount('accounts')}) AS accounts,
    (${selectRowCount('accounts', 'verified')}) AS checked_accounts,
    (${selectRowCount('pages', 'verified')}) AS verified_pages,
    (SELECT count(*) FROM accounts WHERE suspended) AS suspended_accounts`;

export async function getOverview(ctx) {
  const [queues, totals] = await Promise.all([summarizeQueues(ctx), ctx.db.one(TOTALS)]);
  return { queues, totals };
}
