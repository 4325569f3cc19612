import { transaction } from '../../db/database.js';
import { MIN_UUID, sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { sendNotifications } from '../notifications/notify.js';
import { IS_CURRENT, MAY_BE_TOLD, STILL_THEIRS, UNSEEN_MATCHES } from './matches.js';
import { detectMatches } from './spotting.js';

const KIND = 'saved_search_matches';
const SEARCHES_AT_ONCE = 500;
const SECONDS_OF_RUNS = [0, 20, 40];

/** One notification for each search: an unread one is brought up to date. */
async function notifySearchers(ctx, searchIds) {
  const notifications = await ctx.db.many(sql`
    WITH due AS MATERIALIZED (
      SELECT id AS subject_id, account_id, actor_id,
        jsonb_build_object('title', name, 'count', (SELECT count(*) ${UNSEEN_MATCHES})) AS details,
        (
          SELECT id FROM notifications
          WHERE account_id = saved_searches.account_id AND read_at IS NULL AND subject_id = saved_searches.id
        ) AS unread_id
      FROM saved_searches WHERE id = ANY(${searchIds})
    ), updated AS (
      UPDATE notifications SET details = due.details, created_at = ${ctx.now()}, read_at = NULL
      FROM due WHERE id = unread_id AND due.details -> 'count' <> '0'
    )
    SELECT * FROM due WHERE details -> 'count' <> '0'`);
  const added = notifications.filter(({ unreadId }) => !unreadId);
  const updatedAccountIds = notifications
    .filter(({ unreadId }) => unreadId)
    .map(({ accountId }) => accountId);
  await sendNotifications(
    ctx,
    added.map((notification) => ({ ...notification, kind: KIND })),
  );
  emitToAccounts(ctx, updatedAccountIds, 'notification:new', { kind: KIND });
}

/** Tells of what was found for the next few searches. Gives the id to go on after, if any. */
const tellSome = (ctx, after) =>
  transaction(ctx, async (ctx) => {
    const searches = await ctx.db.many(sql`
      SELECT id FROM saved_searches WHERE id = ANY(ARRAY(
        SELECT search_id FROM search_matches WHERE state = 'found' AND search_id > ${after}
        ORDER BY search_id LIMIT ${SEARCHES_AT_ONCE}
      ))
      ORDER BY since FOR NO KEY UPDATE`);
    if (searches.length === 0) return null;

    const ids = searches.map(({ id }) => id).sort();
    const told = await ctx.db.many(sql`
      WITH settled AS (
        UPDATE search_matches SET state = (
          SELECT CASE WHEN ${STILL_THEIRS} AND ${MAY_BE_TOLD} THEN 'told' ELSE 'past' END
          FROM saved_searches WHERE id = search_id
        )
        WHERE search_id = ANY(${ids}) AND state = 'found' AND ${IS_CURRENT}
        RETURNING search_id, state
      )
      SELECT DISTINCT search_id FROM settled WHERE state = 'told'`);
    await notifySearchers(
      ctx,
      told.map(({ searchId }) => searchId),
    );
    return ids.at(-1);
  });

/**
 * Changes that arrive during a run wait for the next one, unless there is a backlog. Each pass reads
 * every saved search, so following a steady stream of changes would keep a process busy.
 */
export async function sendAlerts(ctx) {
  for (let hasBacklog = true; hasBacklog;) {
    hasBacklog = await detectMatches(ctx);
    for (let after = MIN_UUID; after;) after = await tellSome(ctx, after);
  }
}

/** Cron counts in minutes, which is too coarse for an alert that is due within one. */
export const planAlerts = (ctx) =>
  ctx.db.run(sql`
    SELECT graphile_worker.add_job('sendAlerts', run_at => now() + make_interval(secs => delay))
    FROM unnest(${SECONDS_OF_RUNS}::integer[]) AS delay`);
