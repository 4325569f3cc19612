import { MIN_APPLICATIONS_FOR_ANSWER_RATE } from '@levelpitch/domain/hiring.js';
import { APPLICATION_STATUSES } from '@levelpitch/domain/statuses.js';
import { DAY, SECOND } from '@levelpitch/domain/time.js';
import { sql } from '../../db/sql.js';
import { selectHiddenActorIds } from '../privacy/hidden.js';

const ANSWER_TIME_SAMPLE_SIZE = 50;

/**
 * SQL: rows to sum for the `openings` that match `condition`: the stored counts, and a negative
 * row for each applicant whose id the query `hiddenIds` selects.
 */
const selectCountTerms = (hiddenIds, condition) => sql`
  SELECT opening_id, counts.status, total_count, answered_count
  FROM openings JOIN application_counts AS counts ON opening_id = openings.id
  WHERE ${condition}
  UNION ALL
  SELECT opening_id, applications.status, -1, -(answered_at IS NOT NULL)::integer
  FROM (${hiddenIds}) AS hidden,
    -- OFFSET 0 makes the planner start from the hidden profiles, not from every applicant.
    LATERAL (SELECT * FROM applications WHERE profile_id = hidden.id OFFSET 0) AS applications
  JOIN openings ON openings.id = opening_id
  WHERE profile_active AND ${condition}`;

/** Returns `{ openingId, status, count }` rows for the member `accountId` of `pageId`. */
export function countApplications(ctx, { accountId, pageId }, condition) {
  const hiddenIds = sql`SELECT DISTINCT id FROM hidden_actors(${accountId}, ${pageId})`;
  return ctx.db.many(sql`
    SELECT opening_id, status, sum(total_count) AS count
    FROM (${selectCountTerms(hiddenIds, condition)}) AS terms GROUP BY opening_id, status`);
}

/** Sums rows of `countApplications` into a count for every status. */
export function buildFunnel(countRows) {
  const funnel = Object.fromEntries(APPLICATION_STATUSES.map((status) => [status, 0]));
  for (const { status, count } of countRows) funnel[status] += count;
  return funnel;
}

/**
 * Returns `{ percent, usualDays }`, or null for a page with too few applications. Those that the
 * page could not answer, because they are hidden or were withdrawn first, are not counted.
 */
export async function getAnswerRate(ctx, pageId) {
  // The rate is public, so it must not depend on which other pages a member belongs to.
  const hiddenIds = selectHiddenActorIds(pageId);
  const { totalCount, answeredCount, medianSeconds } = await ctx.db.one(sql`
    SELECT coalesce(sum(answered_count), 0) AS answered_count,
      coalesce(sum(CASE status WHEN 'withdrawn' THEN answered_count ELSE total_count END), 0) AS total_count,
      (
        SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', answered_at - created_at))
        FROM (
          SELECT answered_at, created_at FROM applications WHERE answered_by = ${pageId}
          ORDER BY answered_at DESC LIMIT ${ANSWER_TIME_SAMPLE_SIZE}
        ) AS recent
      ) AS median_seconds
    FROM (${selectCountTerms(hiddenIds, sql`openings.page_id = ${pageId}`)}) AS terms`);
  if (totalCount < MIN_APPLICATIONS_FOR_ANSWER_RATE) return null;

  const medianDays = Math.max(1, Math.round((medianSeconds * SECOND) / DAY));
  return {
    percent: Math.round((100 * answeredCount) / totalCount),
    usualDays: answeredCount > 0 ? medianDays : null,
  };
}
