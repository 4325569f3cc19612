import { LEVELS } from '../vocabulary/levels.js';
import { NEIGHBOURING_POSITIONS } from '../vocabulary/positions.js';

const MOST_OFFERS = 4;

// What a searcher gives up last comes last. Any other filter goes before these.
const DEAREST = ['country', 'level', 'position', 'game', 'role', 'category'];

const cheapestFirst = (filters) =>
  Object.keys(filters).sort((a, b) => DEAREST.indexOf(a) - DEAREST.indexOf(b));

const without = (filters, dropped) =>
  Object.fromEntries(Object.entries(filters).filter(([filter]) => !dropped.includes(filter)));

const step = (reason, search, filter = null, values = []) => ({ reason, filter, values, search });

function singleSteps({ text, filters }) {
  const beside = (filter, neighboursOf) =>
    [...new Set(filters[filter]?.flatMap((value) => neighboursOf(value) ?? []))].filter(
      (value) => !filters[filter].includes(value),
    );
  const levels = (steps) => beside('level', (level) => LEVELS[LEVELS.indexOf(level) + steps]);
  const positions = beside('position', (position) => NEIGHBOURING_POSITIONS[position]);
  const swap = (reason, filter, values) =>
    values.length > 0 &&
    step(reason, { text, filters: { ...filters, [filter]: values } }, filter, values);

  return [
    swap('level_down', 'level', levels(-1)),
    swap('level_up', 'level', levels(1)),
    ...positions.map((position) => swap('position', 'position', [position])),
    ...cheapestFirst(filters).map((filter) =>
      step('any', { text, filters: without(filters, [filter]) }, filter),
    ),
    text && step('without_text', { text: '', filters }),
  ].filter(Boolean);
}

/** Ever fewer filters: first with the text, then without it. */
function broaderSteps({ text, filters }) {
  const order = cheapestFirst(filters);
  return [...new Set([text, ''])].flatMap((kept) =>
    order.map((_filter, at) =>
      step('broader', { text: kept, filters: without(filters, order.slice(0, at + 1)) }),
    ),
  );
}

/** The searches with results that are closest to an empty `{ text, filters }`. */
export function nearestSearches(search, totalOf) {
  const withResults = (steps) =>
    steps.map((each) => ({ ...each, total: totalOf(each.search) })).filter(({ total }) => total);

  const offers = withResults(singleSteps(search));
  if (offers.length === 0) return withResults(broaderSteps(search)).slice(0, 1);

  // Each kind of step gets a place before any kind gets a second.
  const isRepeat = (offer) => offers.find(({ reason }) => reason === offer.reason) !== offer;
  const kept = [...offers].sort((a, b) => isRepeat(a) - isRepeat(b)).slice(0, MOST_OFFERS);
  return offers.filter((offer) => kept.includes(offer));
}
