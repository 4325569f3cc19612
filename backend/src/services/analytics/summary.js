import { PERIOD_DAYS } from '@levelpitch/domain/analytics.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { requireActor } from '../accounts/viewer.js';
import { isActorVisible } from '../feed/authors.js';
import { partiesOf } from '../parties.js';
import { listDays } from './days.js';

const ANONYMOUS_NAMES = { page: 'anonymous organization', profile: 'anonymous profile' };

/**
 * SQL: the acting actor's views since `startTime`, grouped by viewer, except those by actors that it
 * may not know of. OFFSET 0 makes PostgreSQL group first, so visibility is checked once per viewer.
 */
const selectViewGroups = (viewer, subject, startTime) => sql`
  SELECT * FROM (
    SELECT viewer_id, viewer_kind, count(*) AS view_count, max(created_at) AS last_viewed_at,
      array_agg(created_at) AS view_times
    FROM views
    WHERE owner_id = ${viewer.actorId} AND subject = ${subject} AND created_at >= ${startTime}
    GROUP BY viewer_id, viewer_kind OFFSET 0
  ) AS view_groups
  WHERE viewer_id IS NULL OR ${isActorVisible(viewer, sql`view_groups.viewer_id`)}`;

async function countViewsByDay(ctx, viewer, subject, days) {
  const startTimes = days.map(({ startTime }) => startTime);
  const rows = await ctx.db.many(sql`
    SELECT width_bucket(view_time, ${startTimes}::timestamptz[]) - 1 AS day_index, count(*)
    FROM (
      SELECT unnest(view_times) AS view_time
      FROM (${selectViewGroups(viewer, subject, startTimes[0])}) AS view_groups
    ) AS views
    GROUP BY 1`);
  const counts = new Map(rows.map(({ dayIndex, count }) => [dayIndex, count]));
  return days.map(({ date }, index) => ({ date, count: counts.get(index) ?? 0 }));
}

const createAnonymousParty = (kind) => ({
  id: null,
  kind,
  name: ANONYMOUS_NAMES[kind],
  photoUrl: null,
  verified: false,
});

/**
 * A row for each named viewer, and one for all anonymous viewers of a kind. A profile that has
 * become anonymous or unsearchable since its view counts as anonymous.
 */
async function listViewers(ctx, viewer, viewGroups, paging) {
  // The cursor needs an `id` for anonymous rows too, so theirs is derived from the kind.
  const groups = sql`
    SELECT coalesce(named_id, md5(viewer_kind)::uuid) AS id, named_id, viewer_kind,
      sum(view_count)::integer AS view_count, max(last_viewed_at) AS sort_at
    FROM (
      SELECT viewer_kind, view_count, last_viewed_at,
        CASE WHEN viewer_kind = 'page' OR (searchable AND NOT anonymous) THEN viewer_id END AS named_id
      FROM (${viewGroups}) AS view_groups LEFT JOIN profiles ON profiles.id = viewer_id
    ) AS attributed
    GROUP BY named_id, viewer_kind`;
  const { rows, meta } = await listNewestFirst(ctx, groups, paging);
  const namedIds = rows.flatMap(({ namedId }) => namedId ?? []);
  const parties = await partiesOf(ctx, viewer, namedIds);

  const viewers = rows.map(({ namedId, viewerKind, viewCount, sortAt }) => ({
    ...(parties.get(namedId) ?? createAnonymousParty(viewerKind)),
    anonymous: !parties.has(namedId),
    viewCount,
    lastViewedAt: sortAt,
  }));
  return { viewers, meta };
}

const sumCounts = (series) => series.reduce((sum, { count }) => sum + count, 0);

/** The acting actor's views over the last `days` days, today included. Paging applies to `viewers`. */
export async function summarizeViews(ctx, viewer, query) {
  const { days = PERIOD_DAYS[0], subject = 'actor', timeZone = 'UTC', ...paging } = query;
  requireActor(viewer);

  const bothPeriods = listDays(ctx.now(), timeZone, 2 * days);
  const currentGroups = selectViewGroups(viewer, subject, bothPeriods[days].startTime);
  const [counts, { viewers, meta }] = await Promise.all([
    countViewsByDay(ctx, viewer, subject, bothPeriods),
    listViewers(ctx, viewer, currentGroups, paging),
  ]);
  const series = counts.slice(days);
  const previousTotal = sumCounts(counts.slice(0, days));
  return { data: { total: sumCounts(series), previousTotal, series, viewers }, meta };
}
