import { pageCards } from '../pages/reading.js';
import { pageOf, pagingOf } from './cursors.js';
import { Ranking } from './engine/ranking.js';
import { findText } from './matching.js';
import { ofKind, withView } from './views.js';

/** Any active page by its name, verified ones first. */
export async function findPages(ctx, viewer, { q = '', type, verified, ...query }) {
  const paging = pagingOf(ctx, ['pages'], query);
  const { places, nextCursor } = await withView(ctx, viewer, 'board', ({ table, visibleRows }) => {
    const scope = visibleRows
      .and(ofKind(table, 'club', 'page'))
      .and(table.where('type', (value) => !type || type.includes(value)))
      .and(table.where('verified', (value) => !verified || value));
    const { rows } = findText(table, scope, q.trim(), ['name']);
    return pageOf(new Ranking(table, rows.toArray()).add('verified', Number), paging);
  });
  const ids = places.map(({ id }) => id);
  const cards = await pageCards(ctx, ids);
  return { data: ids.flatMap((id) => cards.get(id) ?? []), meta: { nextCursor } };
}
