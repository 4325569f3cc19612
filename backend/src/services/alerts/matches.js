import { sql } from '../../db/sql.js';
import { notHiddenFrom } from '../privacy/hidden.js';

const SEARCHER = {
  accountId: sql`saved_searches.account_id`,
  actorId: sql`saved_searches.actor_id`,
};

const mayActAs = (actor) => sql`
  EXISTS (SELECT FROM actor_accounts WHERE actor_id = ${actor} AND account_id = ${SEARCHER.accountId})`;

/** SQL: the account can still act as the profile or page that saved the row of `saved_searches`. */
export const STILL_THEIRS = sql`(${SEARCHER.actorId} IS NULL OR ${mayActAs(SEARCHER.actorId)})`;

/** SQL: the row of `search_matches` is listed, and neither the searcher's own nor hidden from them. */
export const MAY_BE_TOLD = sql`
  EXISTS (
    SELECT FROM listings WHERE listings.id = listing_id AND entry IS NOT NULL
      AND NOT ${mayActAs(sql`owner_id`)} AND ${notHiddenFrom(SEARCHER, sql`owner_id`)}
  )`;

/** SQL: the listing has not changed since it was last matched, so the match still holds. */
export const IS_CURRENT = sql`
  NOT EXISTS (SELECT FROM listing_changes WHERE listing_id = search_matches.listing_id)`;

/** SQL: the unseen matches of the row of `saved_searches`. Add `AND …`. */
export const UNSEEN_MATCHES = sql`
  FROM search_matches WHERE search_id = saved_searches.id AND state IN ('told', 'mailed')
    AND ${IS_CURRENT} AND ${MAY_BE_TOLD}`;
