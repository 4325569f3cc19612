// The reference implementation of search: brute force over the source tables. It imports no product
// code, and covers only the part of the vocabulary that `arbitraries.js` generates.

export const OPTIONS = {
  category: ['player', 'coaching'],
  level: ['amateur', 'semi_pro', 'pro', 'elite'],
  role: ['player', 'head_coach', 'other'],
  position: ['LB', 'LWB', 'GK', 'attacking', 'defending'],
  licence: ['uefa_c', 'uefa_b', 'uefa_a', 'safeguarding'],
  contractType: ['full_time', 'part_time'],
  country: ['ES', 'DK', 'AR'],
  game: ['men', 'women', 'both'],
  verified: ['true'],
  confirmed: ['true'],
  readiness: ['open', 'available_soon', 'not_looking'],
  movesTo: ['ES', 'DK', 'AR', 'UEFA', 'CONMEBOL'],
  ageBand: ['18_21', '22_25', '26_29', '30_33', '34_plus'],
  foot: ['left', 'right', 'both'],
};

export const CONFEDERATION_BY_COUNTRY = { ES: 'UEFA', DK: 'UEFA', AR: 'CONMEBOL' };

const SUFFICIENT_LICENCES = {
  uefa_c: ['uefa_c', 'uefa_b', 'uefa_a'],
  uefa_b: ['uefa_b', 'uefa_a'],
};
const INAPPLICABLE_FILTERS = { player: ['licence'], coaching: ['ageBand', 'foot'] };
const MIN_TYPO_WORD_LENGTH = 5;

export const hasLicence = (licences, required) =>
  (SUFFICIENT_LICENCES[required] ?? [required]).some((licence) => licences.includes(licence));

const matchField = (field) => (row, value) => String(row[field]) === value;
const matchFieldOrBoth = (field) => (row, value) => [value, 'both'].includes(row[field]);

const OPENING_PREDICATES = {
  category: matchField('category'),
  level: matchField('level'),
  role: matchField('role'),
  position: matchField('position'),
  licence: ({ licence }, value) => hasLicence([licence], value),
  contractType: matchField('contractType'),
  country: matchField('country'),
  game: matchFieldOrBoth('game'),
  verified: matchField('verified'),
};

const PERSON_PREDICATES = {
  ...OPENING_PREDICATES,
  position: ({ positions }, value) => positions.includes(value),
  licence: ({ licences }, value) => hasLicence(licences, value),
  contractType: ({ contractTypes }, value) => contractTypes.includes(value),
  confirmed: matchField('confirmed'),
  readiness: matchField('readiness'),
  movesTo: ({ regions }, value) =>
    regions.some(
      (region) =>
        region === value ||
        region === CONFEDERATION_BY_COUNTRY[value] ||
        value === CONFEDERATION_BY_COUNTRY[region],
    ),
  ageBand({ age }, value) {
    const [minAge, maxAge] = value.replace('plus', 'Infinity').split('_').map(Number);
    return age !== null && age >= minAge && age <= maxAge;
  },
  foot: matchFieldOrBoth('foot'),
};

const PREDICATES = { people: PERSON_PREDICATES, board: OPENING_PREDICATES };

export const getFilterNames = (list) => Object.keys(PREDICATES[list]);

export const applyFilters = (list, rows, filters) =>
  rows.filter((row) =>
    Object.entries(filters).every(([filter, values]) =>
      values.some((value) => PREDICATES[list][filter](row, value)),
    ),
  );

/** For every option, the number of rows that `findRows` returns with it as the filter's only value. */
export function countFacets(list, filters, findRows) {
  const inapplicable =
    filters.category?.length === 1 ? INAPPLICABLE_FILTERS[filters.category[0]] : [];
  const countOptions = (filter) =>
    OPTIONS[filter]
      .map((value) => [value, findRows({ ...filters, [filter]: [value] }).length])
      .filter(([, count]) => count > 0 || filter === 'level');
  return Object.fromEntries(
    getFilterNames(list)
      .filter((filter) => !inapplicable.includes(filter))
      .map((filter) => [filter, Object.fromEntries(countOptions(filter))]),
  );
}

function isWithinOneEdit(a, b) {
  if (!a || !b) return a.length + b.length <= 1;
  if (a[0] === b[0]) return isWithinOneEdit(a.slice(1), b.slice(1));
  const isTransposition = a[0] === b[1] && a[1] === b[0] && a.slice(2) === b.slice(2);
  return isTransposition || a.slice(1) === b.slice(1) || a.slice(1) === b || a === b.slice(1);
}

const isEqual = (term, prefix) => term === prefix;
const isEqualWithTypo = (term, prefix) =>
  term.length >= MIN_TYPO_WORD_LENGTH ? isWithinOneEdit(term, prefix) : term === prefix;

function hasAllTerms(row, q, isMatch) {
  const words = row.texts.join(' ').split(' ');
  const prefixes = words.flatMap((word) => [...word].map((_, index) => word.slice(0, index + 1)));
  return q.split(' ').every((term) => prefixes.some((prefix) => isMatch(term, prefix)));
}

/** The rows whose `texts` have every term of `q`. Typos are tolerated only if there are none. */
export function applyText(rows, q) {
  if (!q) return rows;
  const exactMatches = rows.filter((row) => hasAllTerms(row, q, isEqual));
  if (exactMatches.length > 0) return exactMatches;
  return rows.filter((row) => hasAllTerms(row, q, isEqualWithTypo));
}
