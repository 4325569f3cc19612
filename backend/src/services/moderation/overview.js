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

export async function getOverview(ctx) {
  const queues = {};
  for (const [name, waiting] of Object.entries(QUEUES)) {
    queues[name] = await ctx.db.one(sql`
      SELECT count(*), min(sort_at) AS oldest_at FROM (${waiting}) AS waiting`);
  }
  const totals = await ctx.db.one(sql`
    SELECT count(*) AS accounts,
      count(*) FILTER (WHERE kyc_status = 'verified') AS checked_accounts,
      (SELECT count(*) FROM pages WHERE verified) AS verified_pages,
      count(*) FILTER (WHERE suspended) AS suspended_accounts
    FROM accounts`);
  return { queues, totals };
}
