import { sql } from '@levelpitch/backend/src/db/sql.js';
import { tablesHolding } from '../support/tables.js';

/**
 * A checksum of the rows of each of `tableNames`, or of every table if it is null. A refused request
 * may still count towards a rate limit.
 */
export async function readTableChecksums({ db }, tableNames = null) {
  const tables = await db.many(sql`
    SELECT tablename, md5(query_to_xml(statement, false, true, '')::text) AS checksum
    FROM pg_tables, format('SELECT t::text FROM %I AS t ORDER BY 1', tablename) AS statement
    WHERE schemaname = 'public' AND tablename <> 'rate_counters'
      AND (${tableNames}::text[] IS NULL OR tablename = ANY(${tableNames}))`);
  return Object.fromEntries(tables.map(({ tablename, checksum }) => [tablename, checksum]));
}

/** The number of rows with each privilege, and the tables that refer to `accountId`. */
export async function readPrivileges(ctx, accountId) {
  const counts = await ctx.db.one(sql`
    SELECT count(*) FILTER (WHERE kyc_status = 'verified') AS checked_accounts,
      count(*) FILTER (WHERE email_verified) AS confirmed_accounts,
      count(*) FILTER (WHERE moderator) AS moderators,
      (SELECT count(*) FROM profiles WHERE verified) AS verified_profiles,
      (SELECT count(*) FROM profiles WHERE confirmed) AS confirmed_profiles,
      (SELECT count(*) FROM pages WHERE verified) AS verified_pages
    FROM accounts`);
  return { ...counts, referringTables: await tablesHolding({ ctx }, accountId) };
}
