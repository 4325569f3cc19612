import { filterValues } from '../finding/filters.js';
import { PITCH_POSITIONS } from '../vocabulary/positions.js';
import { CATEGORIES } from '../vocabulary/roles.js';
import { ALL_FILTERS } from './lexicon.js';
import { isMeaningful, isText } from './parts.js';

// When words disagree, the one that names the job wins: a "goalkeeper scout" is a scout.
const WEIGHT = { role: 4, category: 3, pitchPosition: 2, position: 1 };

const PLACE_FILTERS = ['country', 'movesTo'];

const VALUES_BY_CATEGORY = CATEGORIES.map((category) =>
  Object.fromEntries(
    ALL_FILTERS.map((filter) => [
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

const isPitchPosition = (value) => PITCH_POSITIONS.includes(value);

/** The `position` filter holds both, but "attacking left back" does not ask for attacking coaches. */
const mixesPlayersAndStaff = ({ position = [] }) =>
  position.some(isPitchPosition) && !position.every(isPitchPosition);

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
  return senses.find((sense) => {
    const filters = withSense(understood, sense);
    return canAllHold(Object.entries(filters)) && !mixesPlayersAndStaff(filters);
  });
}

const placeIn = ({ senses }) => senses.find(({ filter }) => PLACE_FILTERS.includes(filter));

/** Whether `neighbours`, nearest first, reach `cue` through only places and filler, except "from". */
function reachesCue(neighbours, cue) {
  const stop = neighbours.find(
    (part) =>
      isText(part) ||
      part.phrase[cue] ||
      part.phrase.marksOrigin ||
      (isMeaningful(part) && !placeIn(part.phrase)),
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

function getWeight({ senses: [{ filter, values }] }) {
  if (filter === 'position' && values.every(isPitchPosition)) return WEIGHT.pitchPosition;
  return WEIGHT[filter] ?? 0;
}

/** The filters that the parts ask for, less any phrase that would leave nobody to find. */
export function understand(parts) {
  return parts
    .filter(isMeaningful)
    .map(({ phrase }) => phrase)
    .sort((a, b) => hasChoice(a) - hasChoice(b) || getWeight(b) - getWeight(a))
    .reduce((understood, phrase) => {
      const sense = suitableSense(phrase, understood);
      return sense ? withSense(understood, sense) : understood;
    }, {});
}
