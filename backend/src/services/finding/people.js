import { fitFrom, GATES } from '@levelpitch/domain/finding/fit.js';
import { STANDINGS } from '@levelpitch/domain/finding/listings.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { requireOwnOpening } from '../openings/reading.js';
import { getProfileCards } from '../profiles/reading.js';
import { pageOf, pagingOf } from './cursors.js';
import { Ranking } from './engine/ranking.js';
import { scoreByFit } from './fitRanking.js';
import { runSearch, searchList } from './search.js';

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
    score: (ranking) => scoreByFit(ranking, sideOf, { weight: STANDINGS, usesUpperBound: true }),
    fitAt: (row) => fitFrom((check) => verdictAt(row, sideOf(check))),
  };
}

/** The cards of `people`, each `{ id, fit? }`, without any who were deleted meanwhile. */
async function loadCards(ctx, viewer, people) {
  const ids = people.map(({ id }) => id);
  const cards = await getProfileCards(ctx, viewer, ids);
  return people
    .filter(({ id }) => cards.has(id))
    .map((person) => Object.assign(cards.get(person.id), person));
}

export async function findPeople(ctx, viewer, { openingId, ...query }) {
  requireConfirmedEmail(viewer);
  const opening = openingId && (await requireOwnOpening(ctx, viewer, openingId));
  const sort = opening ? (query.sort ?? 'fit') : 'ready';
  const paging = pagingOf(ctx, ['people', sort], query);

  return searchList(ctx, viewer, { list: 'people' }, (view) => {
    const candidates = opening ? candidatesFor(opening, viewer, view.table) : null;
    const scope = candidates?.among(view.scope) ?? view.scope;
    const { rows, buildMeta } = runSearch({ ...view, scope }, query);

    const ranking = new Ranking(view.table, rows);
    if (sort === 'fit') candidates.score(ranking);
    const { places, nextCursor } = pageOf(ranking.add('standing', Number), paging);
    const people = places.map(({ id, row }) =>
      candidates ? { id, fit: candidates.fitAt(row) } : { id },
    );
    return {
      pendingData: loadCards(ctx, viewer, people),
      buildMeta,
      pageMeta: { sort, nextCursor },
    };
  });
}
