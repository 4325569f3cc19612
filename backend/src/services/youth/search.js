import { sql } from '../../db/sql.js';
import { pageOf, pagingOf } from '../finding/cursors.js';
import { Ranking } from '../finding/engine/ranking.js';
import { runSearch } from '../finding/search.js';
import { withView } from '../finding/views.js';
import { selectBlockers } from '../privacy/hidden.js';
import { getYouthCards, requireVerifiedPage } from './reading.js';

async function listBlockedSlots(ctx, viewer) {
  const listings = await ctx.db.many(sql`
    SELECT slot FROM listings WHERE list = 'youth' AND owner_id IN (${selectBlockers(viewer)})`);
  return listings.map(({ slot }) => slot);
}

export async function searchYouth(ctx, viewer, query) {
  requireVerifiedPage(viewer);
  const paging = pagingOf(ctx, ['youth'], query);
  // Blocks apply in one direction only, as in `allowsViewer`, so the view gets no `actorId`.
  const blockedSlots = await listBlockedSlots(ctx, viewer);

  const { ids, meta } = await withView(ctx, { ...viewer, actorId: null }, 'youth', (view) => {
    const blockedRows = blockedSlots.map((slot) => view.table.getRow(slot));
    const { rows, meta } = runSearch({ ...view, scope: view.scope.without(blockedRows) }, query);
    const { places, nextCursor } = pageOf(new Ranking(view.table, rows), paging);
    return { ids: places.map(({ id }) => id), meta: { ...meta, sort: 'newest', nextCursor } };
  });

  const cards = await getYouthCards(ctx, viewer, ids);
  return { data: ids.flatMap((id) => cards.get(id) ?? []), meta };
}
