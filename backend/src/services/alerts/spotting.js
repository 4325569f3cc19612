import { setImmediate } from 'node:timers/promises';
import { sql } from '../../db/sql.js';
import { findText } from '../finding/matching.js';
import { withView } from '../finding/views.js';
import { createMatchDetector } from './history.js';

export const CHANGE_BATCH_SIZE = 2000;
const SEARCH_BATCH_SIZE = 500;
// About a millisecond of work, after which requests get the event loop.
const SEARCHES_PER_TURN = 20;

// All of an owner's listings go together, because a club matches by any of its openings.
const CHANGED_LISTINGS = sql`
  SELECT list, id, owner_id, entry, (
    SELECT coalesce(json_agg(json_build_object('until', number, 'entry', entry) ORDER BY number), '[]')
    FROM listing_changes WHERE listing_id = listings.id
  ) AS changes
  FROM listings WHERE owner_id = ANY(ARRAY(
    SELECT (SELECT owner_id FROM listings WHERE id = listing_id)
    FROM listing_changes ORDER BY number LIMIT ${CHANGE_BATCH_SIZE}
  ))`;

async function* searchesOf(ctx, list) {
  for (let after = 0; ;) {
    const searches = await ctx.db.many(sql`
      SELECT id, account_id, actor_id, list, criteria, since FROM saved_searches
      WHERE list = ${list} AND since > ${after} ORDER BY since LIMIT ${SEARCH_BATCH_SIZE}`);
    if (searches.length === 0) return;
    yield searches;
    after = searches.at(-1).since;
  }
}

/** Like the searcher's list, stops tolerating typos once the text has an exact match. */
async function compareForgivingSearch(ctx, search, compare) {
  const { accountId, actorId, list, criteria } = search;
  const changes = compare(search);
  if (changes.entered.length === 0) return changes;
  const { forgiving } = await withView(ctx, { accountId, actorId }, list, ({ table, scope }) =>
    findText(table, scope, criteria.text),
  );
  const { entered } = compare({ ...search, criteria: { ...criteria, forgiving } });
  return { ...changes, entered };
}

/** What leaves the results is recorded too: it was there already, so its return is no news. */
async function recordMatches(ctx, searches, compare) {
  const matches = [];
  for (const [index, search] of searches.entries()) {
    if (index % SEARCHES_PER_TURN === 0) await setImmediate();
    const { entered, left } = search.criteria.forgiving
      ? await compareForgivingSearch(ctx, search, compare)
      : compare(search);
    for (const listing of entered) matches.push({ saved: search.id, listing, state: 'found' });
    for (const listing of left) matches.push({ saved: search.id, listing, state: 'past' });
  }
  if (matches.length === 0) return;

  await ctx.db.run(sql`
    INSERT INTO search_matches (search_id, listing_id, state)
    SELECT * FROM json_to_recordset(${JSON.stringify(matches)}) AS (saved uuid, listing uuid, state text)
    WHERE EXISTS (SELECT FROM saved_searches WHERE id = saved FOR NO KEY UPDATE)
      AND EXISTS (SELECT FROM listings WHERE id = listing FOR KEY SHARE)
    ON CONFLICT (search_id, listing_id) DO UPDATE SET state = 'past'
    WHERE excluded.state = 'past' AND search_matches.state <> 'past'`);
}

/** Gives the numbers of the changes that it dealt with. Doing the same ones again changes nothing. */
async function matchChanges(ctx) {
  const changed = await ctx.db.many(CHANGED_LISTINGS);
  for (const list of new Set(changed.map((listing) => listing.list))) {
    const listings = changed.filter((listing) => listing.list === list);
    const compare = createMatchDetector(list, listings, ctx.now());
    for await (const searches of searchesOf(ctx, list)) await recordMatches(ctx, searches, compare);
  }
  return changed.flatMap(({ changes }) => changes.map(({ until }) => until));
}

/** Runs every saved search over the oldest changes, and returns whether they filled a batch. */
export async function detectMatches(ctx) {
  const numbers = await matchChanges(ctx);
  await ctx.db.run(sql`DELETE FROM listing_changes WHERE number = ANY(${numbers})`);
  return numbers.length >= CHANGE_BATCH_SIZE;
}
