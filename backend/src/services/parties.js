import { listNewestFirst } from '../db/paging.js';
import { sql } from '../db/sql.js';
import { pageCards, reachPage } from './pages/reading.js';
import { getProfileCards, requireReachableProfile } from './profiles/reading.js';

/** Refuses unless the viewer may know that this profile or page exists. Returns its kind. */
export async function reachParty(ctx, viewer, id) {
  const { kind = 'profile' } =
    (await ctx.db.one(sql`SELECT kind FROM actors WHERE id = ${id}`)) ?? {};
  await (kind === 'page' ? reachPage : requireReachableProfile)(ctx, viewer, id);
  return kind;
}

/**
 * Profiles and pages by id, named as the viewer may see them. The caller has found that they may.
 * A party says who and no more: whether someone is looking for work stays on their card.
 */
export async function partiesOf(ctx, viewer, ids) {
  const [profiles, pages] = await Promise.all([
    getProfileCards(ctx, viewer, ids),
    pageCards(ctx, ids),
  ]);
  return new Map(
    [...profiles, ...pages].map(([id, { kind, name, photoUrl, verified }]) => [
      id,
      { id, kind, name, photoUrl, verified },
    ]),
  );
}

/** One page of a query whose `id` is a party's and whose `sort_at` is when the row was made. */
export async function listParties(ctx, viewer, query, paging) {
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  const parties = await partiesOf(
    ctx,
    viewer,
    rows.map(({ id }) => id),
  );
  return {
    data: rows.map(({ sortAt, ...row }) => ({ ...parties.get(row.id), ...row, since: sortAt })),
    meta,
  };
}
