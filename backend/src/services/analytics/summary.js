import { PERIOD_DAYS } from '@levelpitch/domain/analytics.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { requireActor } from '../accounts/viewer.js';
import { partiesOf } from '../parties.js';
import { listDays } from './days.js';

const ANONYMOUS_NAMES = { page: 'anonymous organization', profile: 'anonymous profile' };

/** SQL: the acting actor's views since `startTime`. */
const selectViews = ({ actorId }, subject, startTime) => sql`
  SELECT viewer_id, viewer_kind, created_at FROM views
  WHERE owner_id = ${actorId} AND subject = ${subject} AND created_at >= ${startTime}`;

/**
 * SQL: `viewer_id` is suspended, hidden or blocked; false for an anonymous view. Callers group by
 * viewer first, behind OFFSET 0, so that it is checked once per viewer.
 */
const isViewerExcluded = ({ accountId, actorId }) => sql`
  coalesce(
    viewer_id IN (SELECT id FROM hidden_actors(${accountId}, ${actorId}))
      OR NOT CASE viewer_kind
        WHEN 'page' THEN (SELECT active FROM pages WHERE id = viewer_id)
        ELSE (SELECT active FROM profiles WHERE id = viewer_id)
      END,
    false
  )`;

async function countViewsByDay(ctx, viewer, subject, days) {
  const startTimes = days.map(({ startTime }) => startTime);
  const viewGroups = sql`
    SELECT viewer_id, viewer_kind, array_agg(width_bucket(created_at, ${startTimes}::timestamptz[]) - 1) AS day_indexes
    FROM (${selectViews(viewer, subject, startTimes[0])}) AS views GROUP BY viewer_id, viewer_kind OFFSET 0`;
  const { countByDayIndex } = await ctx.db.one(sql`
    SELECT json_object_agg(day_index, count) AS count_by_day_index FROM (
      SELECT unnest(day_indexes) AS day_index, count(*) FROM (${viewGroups}) AS view_groups
      WHERE NOT ${isViewerExcluded(viewer)} GROUP BY day_index
    ) AS counts`);
  return days.map(({ date }, index) => ({ date, count: countByDayIndex?.[index] ?? 0 }));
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
async function listViewers(ctx, viewer, views, paging) {
  const viewGroups = sql`
    SELECT viewer_id, viewer_kind, count(*)::integer AS view_count, max(created_at) AS last_viewed_at
    FROM (${views}) AS views GROUP BY viewer_id, viewer_kind OFFSET 0`;
  const isNamed = sql`
    viewer_kind = 'page' OR (SELECT searchable AND NOT anonymous FROM profiles WHERE id = viewer_id)`;
  // The cursor needs an `id` for anonymous rows too, so theirs is derived from the kind.
  const groups = sql`
    SELECT coalesce(named_id, md5(viewer_kind)::uuid) AS id, named_id, viewer_kind,
      sum(view_count) AS view_count, max(last_viewed_at) AS sort_at
    FROM (
      SELECT *, CASE WHEN ${isNamed} THEN viewer_id END AS named_id
      FROM (${viewGroups}) AS view_groups WHERE NOT ${isViewerExcluded(viewer)}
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
  const currentViews = selectViews(viewer, subject, bothPeriods[days].startTime);
  const [counts, { viewers, meta }] = await Promise.all([
    countViewsByDay(ctx, viewer, subject, bothPeriods),
    listViewers(ctx, viewer, currentViews, paging),
  ]);
  const series = counts.slice(days);
  const previousTotal = sumCounts(counts.slice(0, days));
  return { data: { total: sumCounts(series), previousTotal, series, viewers }, meta };
}
