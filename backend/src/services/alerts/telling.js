import { awaitInOrder, transaction } from '../../db/database.js';
import { MIN_UUID, sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { sendNotifications } from '../notifications/notify.js';
import { IS_CURRENT, MAY_BE_TOLD, STILL_THEIRS, UNSEEN_MATCHES } from './matches.js';
import { detectMatches } from './spotting.js';

const KIND = 'saved_search_matches';
const SEARCHES_AT_ONCE = 500;
const SECONDS_OF_RUNS = [0, 15, 30, 45];
// Search ids are random, so each range holds a third of the searches. They are notified in parallel.
const SEARCH_ID_RANGES = [
  [MIN_UUID, '55555555-0000-0000-0000-000000000000'],
  ['55555555-0000-0000-0000-000000000000', 'aaaaaaaa-0000-0000-0000-000000000000'],
  ['aaaaaaaa-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
];

/** Without a join, whose plan from an empty `notifications` would read all of it for each batch. */
async function updateUnreadNotifications(ctx, notifications) {
  const detailsById = Object.fromEntries(
    notifications.map(({ unreadId, details }) => [unreadId, details]),
  );
  await ctx.db.run(sql`
    UPDATE notifications SET details = ${detailsById}::jsonb -> id::text, created_at = ${ctx.now()}, read_at = NULL
    WHERE id = ANY(${Object.keys(detailsById)})`);
  const accountIds = notifications.map(({ accountId }) => accountId);
  emitToAccounts(ctx, accountIds, 'notification:new', { kind: KIND });
}

/** One notification for each search: an unread one is brought up to date. */
async function notifySearchers(ctx, searchIds) {
  const searches = await ctx.db.many(sql`
    SELECT id AS subject_id, account_id, actor_id,
      jsonb_build_object('title', name, 'count', (SELECT count(*) ${UNSEEN_MATCHES})) AS details,
      (
        SELECT id FROM notifications
        WHERE account_id = saved_searches.account_id AND read_at IS NULL AND subject_id = saved_searches.id
      ) AS unread_id
    FROM saved_searches WHERE id = ANY(${searchIds})`);
  const notifications = searches
    .filter(({ details }) => details.count > 0)
    .map((search) => ({ ...search, kind: KIND }));
  const unreadNotifications = notifications.filter(({ unreadId }) => unreadId);
  const newNotifications = notifications.filter(({ unreadId }) => !unreadId);
  await updateUnreadNotifications(ctx, unreadNotifications);
  await sendNotifications(ctx, newNotifications);
}

/** Notifies one batch of searches with ids in `(afterId, maxId]`. Returns its last id, or null. */
const notifyBatch = (ctx, afterId, maxId) =>
  transaction(ctx, async (ctx) => {
    const searches = await ctx.db.many(sql`
      SELECT id FROM saved_searches WHERE id = ANY(ARRAY(
        SELECT search_id FROM search_matches WHERE state = 'found' AND search_id > ${afterId} AND search_id <= ${maxId}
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

async function notifyRange(ctx, [minId, maxId]) {
  for (let afterId = minId; afterId;) afterId = await notifyBatch(ctx, afterId, maxId);
}

/**
 * Changes that arrive during a pass wait for the next run, unless there is a backlog. Each pass reads
 * every saved search, so following a steady stream of changes would keep a process busy.
 */
async function matchAndNotify(ctx) {
  const hasBacklog = await detectMatches(ctx);
  await awaitInOrder(SEARCH_ID_RANGES.map((range) => notifyRange(ctx, range)));
  if (hasBacklog) await matchAndNotify(ctx);
}

/** The transaction only keeps other runs out. The work is outside it, so no user waits for its locks. */
export const sendAlerts = (ctx) =>
  transaction(ctx, async ({ db }) => {
    // This transaction is idle during the work, which can outlast the pool's timeout.
    await db.run(sql`SET LOCAL idle_in_transaction_session_timeout = '1h'`);
    const { hasLock } = await db.one(
      sql`SELECT pg_try_advisory_xact_lock(hashtext('alerts')) AS has_lock`,
    );
    if (hasLock) await matchAndNotify(ctx);
  });

/** Cron counts in minutes, which is too coarse for an alert that is due within one. */
export const planAlerts = (ctx) =>
  ctx.db.run(sql`
    SELECT graphile_worker.add_job('sendAlerts', run_at => now() + make_interval(secs => delay))
    FROM unnest(${SECONDS_OF_RUNS}::integer[]) AS delay`);
