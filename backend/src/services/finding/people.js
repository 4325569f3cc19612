import { fitFrom, GATES } from '@levelpitch/domain/finding/fit.js';
import { STANDINGS } from '@levelpitch/domain/finding/listings.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { requireOwnOpening } from '../openings/reading.js';
import { getProfileCards } from '../profiles/reading.js';
import { pageOf, pagingOf } from './cursors.js';
import { Ranking } from './engine/ranking.js';
import { scoreByFit } from './fitRanking.js';
import { runSearch } from './search.js';
import { withView } from './views.js';

// Their checks are slow or rule out few candidates.
const DEFERRED_TRAITS = ['category', 'game', 'licences', 'country', 'regions'];

/** How listed people fit an opening, as far as the viewer may know. */
function candidatesFor(opening, viewer, table) {
  const sideOf = ({ trait, demand, judge }) => ({
    field: trait === 'salary' && !viewer.isVerifiedPage ? 'salaryForAnyone' : trait,
    verdictOn: (value) => judge(value, opening[demand]),
  });
  const passing = ({ field, verdictOn }) =>
    table.where(field, (value) => verdictOn(value) !== 'miss');
  const verdictAt = (row, { field, verdictOn }) => verdictOn(table.valueAt(row, field));

  return {
    among: (scope) => GATES.reduce((rows, gate) => rows.and(passing(sideOf(gate))), scope),
    score: (ranking) => scoreByFit(ranking, sideOf, { weight: STANDINGS, deferredTraits: DEFERRED_TRAITS }),
    fitAt: (row) => fitFrom((check) => verdictAt(row, sideOf(check))),
  };
}

export async function findPeople(ctx, viewer, { openingId, ...query }) {
  requireConfirmedEmail(viewer);
  const opening = openingId && (await requireOwnOpening(ctx, viewer, openingId));
  const sort = opening ? (query.sort ?? 'fit') : 'ready';
  const paging = pagingOf(ctx, ['people', sort], query);

  const { found, meta } = await withView(ctx, viewer, 'people', (view) => {
    const candidates = opening ? candidatesFor(opening, viewer, view.table) : null;
    const scope = candidates?.among(view.scope) ?? view.scope;
    const { rows, meta } = runSearch({ ...view, scope }, query);

    const ranking = new Ranking(view.table, rows);
    if (sort === 'fit') candidates.score(ranking);
    const { places, nextCursor } = pageOf(ranking.add('standing', Number), paging);
    return {
      found: places.map(({ id, row }) => ({
        id,
        ...(candidates && { fit: candidates.fitAt(row) }),
      })),
      meta: { ...meta, sort, nextCursor },
    };
  });

  const cards = await getProfileCards(
    ctx,
    viewer,
    found.map(({ id }) => id),
  );
  const stillThere = found.filter(({ id }) => cards.has(id));
  return { data: stillThere.map((person) => ({ ...cards.get(person.id), ...person })), meta };
}
