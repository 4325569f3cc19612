import { pageOf, pagingOf } from '../finding/cursors.js';
import { Ranking } from '../finding/engine/ranking.js';
import { runSearch, searchList } from '../finding/search.js';
import { getYouthCards, requireVerifiedPage } from './reading.js';

async function loadCards(ctx, viewer, ids) {
  const cards = await getYouthCards(ctx, viewer, ids);
  return ids.flatMap((id) => cards.get(id) ?? []);
}

export async function searchYouth(ctx, viewer, query) {
  requireVerifiedPage(viewer);
  const paging = pagingOf(ctx, ['youth'], query);

  return searchList(ctx, viewer, { list: 'youth' }, (view) => {
    const { rows, buildMeta } = runSearch(view, query);
    const { places, nextCursor } = pageOf(new Ranking(view.table, rows), paging);
    const ids = places.map(({ id }) => id);
    const pageMeta = { sort: 'newest', nextCursor };
    return { pendingData: loadCards(ctx, viewer, ids), buildMeta, pageMeta };
  });
}
