import { CONTRACT_TYPES_BY_CATEGORY } from '../vocabulary/contracts.js';
import { COUNTRIES, REGIONS } from '../vocabulary/countries.js';
import { LEVELS } from '../vocabulary/levels.js';
import { LICENCES_BY_CATEGORY } from '../vocabulary/licences.js';
import { AGE_BANDS, FEET, GAMES, READINESS } from '../vocabulary/people.js';
import { POSITIONS_BY_CATEGORY } from '../vocabulary/positions.js';
import { CATEGORIES, ROLES_BY_CATEGORY, valuesFor } from '../vocabulary/roles.js';
import { listYears, METRIC_RANGES } from '../youth.js';

const BIRTH_YEARS = listYears({ min: 2000, max: 2099 });

const inCategories = (values, categories = CATEGORIES) =>
  Object.fromEntries(
    CATEGORIES.map((category) => [category, categories.includes(category) ? values : []]),
  );

const VALUES_BY_CATEGORY = {
  category: inCategories(CATEGORIES),
  level: inCategories(LEVELS),
  role: ROLES_BY_CATEGORY,
  position: POSITIONS_BY_CATEGORY,
  licence: LICENCES_BY_CATEGORY,
  contractType: CONTRACT_TYPES_BY_CATEGORY,
  readiness: inCategories(READINESS),
  country: inCategories(COUNTRIES),
  movesTo: inCategories(COUNTRIES),
  game: inCategories(GAMES),
  ageBand: inCategories(AGE_BANDS, ['player']),
  foot: inCategories(FEET, ['player']),
  verified: inCategories(['true']),
  confirmed: inCategories(['true']),
  birthYear: inCategories(BIRTH_YEARS, ['player']),
  height: inCategories(Object.keys(METRIC_RANGES.height), ['player']),
  sprint: inCategories(Object.keys(METRIC_RANGES.sprint), ['player']),
};

/** Filters whose values are formatted numbers, and so have no labels or synonyms. */
export const NUMERIC_FILTERS = ['birthYear', 'height', 'sprint'];

const SHARED_FILTERS = [
  'category',
  'level',
  'role',
  'position',
  'licence',
  'contractType',
  'country',
  'game',
  'verified',
];

/** The lists, each with its filters and its orders, the default order first. */
export const LISTS = {
  board: { filters: SHARED_FILTERS, sorts: ['newest', 'fit', 'closing'] },
  people: {
    filters: [...SHARED_FILTERS, 'confirmed', 'readiness', 'movesTo', 'ageBand', 'foot'],
    sorts: ['ready', 'fit'],
  },
  youth: {
    filters: ['level', 'position', 'game', ...NUMERIC_FILTERS, 'foot', 'country'],
    sorts: ['newest'],
  },
};

export const BOARD_KINDS = ['opening', 'club'];

/** A filter's values that apply to any of the chosen categories; all of them when none is chosen. */
export const filterValues = (filter, categories) =>
  valuesFor(VALUES_BY_CATEGORY[filter], categories?.length ? categories : CATEGORIES);

/** What a search may ask of a filter. A destination may also be a whole confederation. */
export const acceptedValues = (filter) => (filter === 'movesTo' ? REGIONS : filterValues(filter));

/** The filters of `list` that have at least one value in `categories`. */
export const getApplicableFilters = (list, categories) =>
  LISTS[list].filters.filter((filter) =>
    (categories?.length ? categories : CATEGORIES).some(
      (category) => VALUES_BY_CATEGORY[filter][category].length > 0,
    ),
  );

/** Whether someone of `category` can have `value`. `movesTo` also takes confederations. */
export const isApplicable = (category, filter, value) =>
  filter === 'category'
    ? value === category
    : filter === 'movesTo' || VALUES_BY_CATEGORY[filter][category].includes(value);

/** Adds the `typed` filters to the `chosen` ones, and returns an array for each filter of `list`. */
export const mergeFilters = (list, chosen, typed) =>
  Object.fromEntries(
    LISTS[list].filters.map((filter) => [
      filter,
      [...new Set([].concat(chosen[filter] ?? [], typed[filter] ?? []))],
    ]),
  );

/** `mergeFilters`, but without the chosen filters that exclude the typed job or category. */
export function overrideFilters(list, chosen, typed) {
  const allowsCategory = (category, filter, values) =>
    values.some((value) => isApplicable(category, filter, value));
  const typedCategories = CATEGORIES.filter((category) =>
    Object.entries(typed).every(([filter, values]) => allowsCategory(category, filter, values)),
  );

  function isKept(filter) {
    if (typed[filter]) return filter !== 'category';
    return typedCategories.some((category) =>
      allowsCategory(category, filter, chosen[filter] ?? []),
    );
  }
  const keptEntries = LISTS[list].filters.filter(isKept).map((filter) => [filter, chosen[filter]]);
  return mergeFilters(list, Object.fromEntries(keptEntries), typed);
}
