import { pageOf, pagingOf } from '../finding/cursors.js';
import { Ranking } from '../finding/engine/ranking.js';
import { runSearch } from '../finding/search.js';
import { withView } from '../finding/views.js';
import { getYouthCards, requireVerifiedPage } from './reading.js';

export async function searchYouth(ctx, viewer, query) {
  requireVerifiedPage(viewer);
  const paging = pagingOf(ctx, ['youth'], query);
  const { ids, meta } = await withView(ctx, viewer, 'youth', (view) => {
    const { rows, meta } = runSearch(view, query);
    const { places, nextCursor } = pageOf(new Ranking(view.table, rows), paging);
    return { ids: places.map(({ id }) => id), meta: { ...meta, sort: 'newest', nextCursor } };
  });

  const cards = await getYouthCards(ctx, viewer, ids);
  return { data: ids.flatMap((id) => cards.get(id) ?? []), meta };
}
