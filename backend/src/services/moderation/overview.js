import { join } from 'sql-template-tag';
import { sql } from '../../db/sql.js';
import { UNREVIEWED_CONTACT_REQUESTS } from '../youth/moderation.js';
import { IDENTITY_RESULTS } from './identityResults.js';
import { WAITING_PAGES } from './pages.js';
import { reportsThatAre } from './reports.js';

const QUEUES = {
  contactRequests: UNREVIEWED_CONTACT_REQUESTS,
  pageRequests: WAITING_PAGES,
  identityResults: IDENTITY_RESULTS.open,
  sharedIdentities: IDENTITY_RESULTS.shared,
  reports: reportsThatAre('open'),
};

async function summarizeQueues(ctx) {
  const summaries = Object.entries(QUEUES).map(
    ([name, waiting]) => sql`
      SELECT ${name}::text AS name, count(*), min(sort_at) AS oldest_at FROM (${waiting}) AS waiting`,
  );
  const rows = await ctx.db.many(join(summaries, ' UNION ALL '));
  return Object.fromEntries(rows.map(({ name, ...summary }) => [name, summary]));
}

// Separate subqueries, so that each count can be an index-only scan.
const TOTALS = sql`
  SELECT (SELECT count(*) FROM accounts) AS accounts,
    (SELECT count(*) FROM accounts WHERE kyc_status = 'verified') AS checked_accounts,
    (SELECT count(*) FROM pages WHERE verified) AS verified_pages,
    (SELECT count(*) FROM accounts WHERE suspended) AS suspended_accounts`;

export async function getOverview(ctx) {
  const [queues, totals] = await Promise.all([summarizeQueues(ctx), ctx.db.one(TOTALS)]);
  return { queues, totals };
}
