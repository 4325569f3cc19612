import {
  acceptedValues,
  BOARD_KINDS,
  isApplicable,
  LISTS,
  overrideFilters,
} from '@levelpitch/domain/finding/filters.js';
import { isGuardianProfile } from '@levelpitch/domain/youth.js';

const LIST_PATHS = { board: '/openings', people: '/people', youth: '/youth' };
const FIXED_FILTERS = { youth: { category: ['player'] } };
const NON_FILTER_PARAMS = ['q', 'literal', 'sort', 'kind', 'openingId'];

const keepIfAllowed = (values, input) => (values.includes(input) ? input : undefined);

/** Parses URL `params` into a search with an array per filter. Unknown values are dropped. */
export function parseSearchParams(list, params) {
  const filters = LISTS[list].filters.map((filter) => {
    const input = String(params[filter] ?? '').split(',');
    return [filter, input.filter((value) => value && acceptedValues(filter).includes(value))];
  });
  return {
    ...Object.fromEntries(filters),
    ...FIXED_FILTERS[list],
    q: String(params.q ?? ''),
    // Set by a nearest or saved search whose `q` must not be parsed into filters.
    literal: params.literal === 'true' ? true : undefined,
    sort: keepIfAllowed(LISTS[list].sorts, params.sort),
    kind: keepIfAllowed(BOARD_KINDS, params.kind),
    openingId: params.openingId,
  };
}

/** Empty params are set to undefined, which makes `setParams` remove them from the URL. */
export const toSearchParams = (list, search) =>
  Object.fromEntries(
    [...NON_FILTER_PARAMS, ...LISTS[list].filters].map((name) => [
      name,
      search[name]?.toString() || undefined,
    ]),
  );

export const canSaveSearch = (list, search) => list !== 'youth' && !search.openingId;

export const buildSearchHref = (list, search) => {
  const input = Object.entries(toSearchParams(list, search)).filter(([, value]) => value);
  return `${LIST_PATHS[list]}?${new URLSearchParams(input)}`;
};

/** Moves the filters that the server parsed from the text (`understood`) into `search`. */
export const mergeParsedFilters = (list, search, { understood, text }) =>
  Object.keys(understood).length === 0
    ? search
    : { ...search, ...overrideFilters(list, search, understood), q: text };

/** Sets the `category` filter and removes the values that apply to none of `categories`. */
export function restrictToCategories(list, search, categories) {
  const isKept = (filter, value) =>
    categories.length === 0 || categories.some((category) => isApplicable(category, filter, value));
  const applicableFilters = LISTS[list].filters.map((filter) => [
    filter,
    search[filter].filter((value) => isKept(filter, value)),
  ]);
  return { ...search, ...Object.fromEntries(applicableFilters), category: categories };
}

/**
 * The default board search: everything for a page, clubs for a guardian, and otherwise the
 * profile's category and level.
 */
export function getDefaultSearch(actor) {
  if (actor.kind === 'page') return { sort: 'newest' };
  if (isGuardianProfile(actor)) return { sort: 'newest', kind: 'club' };
  return { sort: 'fit', category: actor.category, level: actor.level };
}
