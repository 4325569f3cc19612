import { filterValues } from '../finding/filters.js';
import { CATEGORIES } from '../vocabulary/roles.js';
import { FILTERS } from './lexicon.js';
import { isMeaningful, isText } from './parts.js';

// When words disagree, the one that names the job wins: a "goalkeeper scout" is a scout.
const WEIGHT = { role: 3, category: 2, position: 1 };

const PLACE_FILTERS = ['country', 'movesTo'];

const VALUES_BY_CATEGORY = CATEGORIES.map((category) =>
  Object.fromEntries(
    FILTERS.map((filter) => [
      filter,
      new Set(filter === 'category' ? [category] : filterValues(filter, [category])),
    ]),
  ),
);

/** Whether someone of some category could meet every `[filter, values]` at once. */
const canAllHold = (conditions) =>
  VALUES_BY_CATEGORY.some((possible) =>
    conditions.every(([filter, values]) => values.some((value) => possible[filter].has(value))),
  );

const withSense = (understood, { filter, values }) => ({
  ...understood,
  [filter]: [...new Set([...(understood[filter] ?? []), ...values])],
});

/**
 * The sense of a phrase that suits what is understood so far, if any. One that describes the same
 * person comes first ("academy physio"), then one that adds an alternative ("physio or scout").
 */
export function suitableSense({ senses, isFiller }, understood) {
  const conditions = Object.entries(understood);
  const agreeing = senses.find(({ filter, values }) =>
    canAllHold([...conditions, [filter, values]]),
  );
  if (agreeing || isFiller) return agreeing;
  return senses.find((sense) => canAllHold(Object.entries(withSense(understood, sense))));
}

const placeIn = ({ senses }) => senses.find(({ filter }) => PLACE_FILTERS.includes(filter));

/** Whether `neighbours`, nearest first, reach the cue through nothing but places and filler. */
function reachesCue(neighbours, cue) {
  const stop = neighbours.find(
    (part) => isText(part) || part.phrase[cue] || (isMeaningful(part) && !placeIn(part.phrase)),
  );
  return Boolean(stop?.phrase?.[cue]);
}

/**
 * A phrase as it reads between the parts `before` and `after` it, in a list with these `filters`:
 * only their senses are left, and a place beside "would move to" is a destination.
 */
export function inContext(phrase, { before, after, filters }) {
  const place = placeIn(phrase);
  const isDestination =
    place &&
    filters.includes('movesTo') &&
    (reachesCue(before.toReversed(), 'precedesDestination') ||
      reachesCue(after, 'followsDestination'));
  const senses = isDestination ? [{ ...place, filter: 'movesTo' }] : phrase.senses;
  return { ...phrase, senses: senses.filter(({ filter }) => filters.includes(filter)) };
}

const hasChoice = ({ senses, isFiller }) => senses.length > 1 || isFiller;
const weightOf = ({ senses }) => WEIGHT[senses[0].filter] ?? 0;

/** The filters that the parts ask for, less any phrase that would leave nobody to find. */
export function understand(parts) {
  return parts
    .filter(isMeaningful)
    .map(({ phrase }) => phrase)
    .sort((a, b) => hasChoice(a) - hasChoice(b) || weightOf(b) - weightOf(a))
    .reduce((understood, phrase) => {
      const sense = suitableSense(phrase, understood);
      return sense ? withSense(understood, sense) : understood;
    }, {});
}
