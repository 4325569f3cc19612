import { traitsOf } from '@levelpitch/domain/finding/fit.js';
import { DAY } from '@levelpitch/domain/time.js';
import { getOpeningCards } from '../openings/reading.js';
import { pageCards } from '../pages/reading.js';
import { pagingOf } from './cursors.js';
import { Ranking } from './engine/ranking.js';
import { RowSet } from './engine/rowSet.js';
import { scoreByFit } from './fitRanking.js';
import { selectActingProfile, withFit } from './ownFit.js';
import { createGroupCounter, createRowCounter, runSearch, searchList } from './search.js';
import { ofClubs, ofKind } from './views.js';

const OPENINGS_PER_CLUB = 4;
// In days since 1970: after any closing date, and so above any score of an order.
const END_OF_TIME = Date.UTC(10_000, 0) / DAY;

const ORDERS = {
  newest: (ranking) => ranking,
  closing: (ranking) =>
    ranking.add('closesOn', (day) => (day ? END_OF_TIME - Date.parse(day) / DAY : 0)),
  fit(ranking, profile) {
    const traits = traitsOf(profile);
    return scoreByFit(ranking, ({ trait, demand, judge }) => ({
      field: demand,
      verdictOn: (value) => judge(traits[trait], value),
    }));
  },
};

const verifiedFirst = (ranking) => ranking.add('verified', (verified) => verified * END_OF_TIME);

/** The clubs that match by themselves or by an opening, those with such an opening first. */
function clubsAmong({ table, scope }, matches, openingRows) {
  const column = table.columns.clubId;
  const matchCounts = column.countCodes(matches.toArray());
  const openingCounts = column.countCodes(openingRows);
  const everyClub = scope.and(ofKind(table, 'club')).toArray();
  const rows = everyClub.filter((row) => matchCounts[column.codes[row]] > 0);
  return {
    total: rows.length,
    ranking: new Ranking(table, rows).add('clubId', (_id, code) => Math.sign(openingCounts[code])),
    openingCountAt: (row) => openingCounts[column.codes[row]],
  };
}

/** A page from the next places of each kind: a club after every few openings while both remain. */
function weave(waiting, { limit, after = { run: 0 }, seal }) {
  const taken = [];
  const reached = { ...after };
  const isLeft = (kind) => waiting[kind].length > 0;
  const anyLeft = () => isLeft('opening') || isLeft('club');

  while (taken.length < limit && anyLeft()) {
    const isClubsTurn = reached.run >= OPENINGS_PER_CLUB || !isLeft('opening');
    const kind = isClubsTurn && isLeft('club') ? 'club' : 'opening';
    reached[kind] = waiting[kind].shift();
    reached.run = kind === 'club' ? 0 : reached.run + 1;
    taken.push({ kind, ...reached[kind] });
  }
  return { taken, nextCursor: anyLeft() ? seal(reached) : null };
}

function searchBoard(view, query, { sort, profile, paging }) {
  const { table } = view;
  const everyOpening = ofKind(table, 'opening');
  const counter =
    query.kind === 'club'
      ? createGroupCounter(ofClubs(table), table.columns.clubId)
      : createRowCounter(everyOpening);
  const { conditions, buildMeta } = runSearch(view, query, counter);
  const matches = RowSet.intersection(conditions);
  const openingRows = matches.and(everyOpening).toArray();
  const openings = verifiedFirst(ORDERS[sort](new Ranking(table, openingRows), profile));
  const clubs = clubsAmong(view, matches, openingRows);

  const next = (kind, ranking) =>
    (query.kind ?? kind) === kind ? ranking.first(paging.limit + 1, paging.after?.[kind]) : [];
  const waiting = { opening: next('opening', openings), club: next('club', clubs.ranking) };
  const { taken, nextCursor } = weave(waiting, paging);
  return {
    found: taken.map(({ kind, id, row }) => ({
      kind,
      id,
      openingCount: clubs.openingCountAt(row),
    })),
    buildMeta,
    pageMeta: { sort, nextCursor, totals: { openings: openingRows.length, clubs: clubs.total } },
  };
}

async function loadCards(ctx, viewer, items, profile) {
  const listIds = (kind) => items.filter((item) => item.kind === kind).map(({ id }) => id);
  const [openings, clubs] = await Promise.all([
    getOpeningCards(ctx, viewer, listIds('opening')),
    pageCards(ctx, listIds('club')),
  ]);
  return items.flatMap((item) => {
    if (openings.has(item.id)) return withFit(openings.get(item.id), profile);
    return clubs.has(item.id) ? Object.assign(clubs.get(item.id), item) : [];
  });
}

export async function findOnBoard(ctx, viewer, query) {
  const canSortByFit = viewer.actorKind === 'profile';
  const sort = !query.sort || (query.sort === 'fit' && !canSortByFit) ? 'newest' : query.sort;
  const paging = pagingOf(ctx, ['board', sort], query);
  const source = { list: 'board', extraQuery: selectActingProfile(viewer) };

  return searchList(ctx, viewer, source, (view, profile) => {
    const { found, buildMeta, pageMeta } = searchBoard(view, query, { sort, profile, paging });
    return { pendingData: loadCards(ctx, viewer, found, profile), buildMeta, pageMeta };
  });
}
