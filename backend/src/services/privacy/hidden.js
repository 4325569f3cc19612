import { Refusal } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';

/** SQL: the actor in `column` is neither hidden from the viewer nor in a block with them. */
export const notHiddenFrom = ({ accountId, actorId }, column) => sql`
  NOT EXISTS (SELECT FROM hidden_actors(${accountId}, ${actorId}) AS hidden WHERE hidden.id = ${column})`;

/** SQL: the ids of the actors that hide from `actorId` itself, or are in a block with it. */
export const selectHiddenActorIds = (actorId) => sql`
  SELECT id FROM hidden_actors(NULL, ${actorId}) UNION SELECT profile_id FROM hidden_from WHERE page_id = ${actorId}`;

/** SQL: `active` of the profile or page in the table-qualified `column`; null if there is none. */
export const isActorActive = (column) => sql`
  coalesce(
    (SELECT active FROM profiles WHERE profiles.id = ${column}),
    (SELECT active FROM pages WHERE pages.id = ${column})
  )`;

/** SQL: the ids of the actors that have blocked the viewer's acting actor. */
export const selectBlockers = ({ actorId }) =>
  sql`SELECT blocker_id FROM blocks WHERE blocked_id = ${actorId}`;

/**
 * SQL: `notHiddenFrom` without the viewer's own blocks, for a row that must not be traced to the
 * actor in `column`. Otherwise the viewer could block profiles in turn until the row disappears.
 */
export const allowsViewer = (viewer, column) => sql`
  ${notHiddenFrom({ ...viewer, actorId: null }, column)} AND ${column} NOT IN (${selectBlockers(viewer)})`;

/** A profile cannot approach a page from which it hides. */
export async function requireNotHiding(ctx, profileId, pageId) {
  const hiding = await ctx.db.one(sql`
    SELECT FROM hidden_from WHERE profile_id = ${profileId} AND page_id = ${pageId}`);
  if (hiding) throw new Refusal('hidden_from_page');
}
