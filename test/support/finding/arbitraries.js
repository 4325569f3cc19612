import { DAY } from '@levelpitch/domain/time.js';
import fc from 'fast-check';
import { getFilterNames, OPTIONS } from './referenceFilters.js';

const NAME_WORDS = ['marta', 'maria', 'martin', 'ribamar', 'ribomar', 'norte', 'sur', 'ondara'];
const PREFIXES_AND_TYPOS = [
  'm',
  'mar',
  'rib',
  'marte',
  'amrta',
  'ribmar',
  'nortte',
  'xndara',
  'sor',
];
const SEARCHED_GUARDED_FIELDS = [
  'realName',
  'licences',
  'country',
  'age',
  'expectations',
  'salary',
];

const CATEGORY_VOCABULARIES = [
  { category: 'player', roles: ['player', 'other'], positions: ['LB', 'LWB', 'GK'], licences: [] },
  {
    category: 'coaching',
    roles: ['head_coach', 'other'],
    positions: ['attacking', 'defending'],
    licences: OPTIONS.licence,
  },
];

/** Contains every generated name, so that profiles can get the identity badge. */
export const CHECKED_NAME = NAME_WORDS.join(' ');

export const generateRecord = (fields) => fc.record(fields, { noNullPrototype: true });

/** Generates `usualValue` four times as often as each of `otherValues`. */
export const generateBiased = (usualValue, ...otherValues) =>
  fc.constantFrom(...Array(4).fill(usualValue), ...otherValues);

const generateNullable = (values) => fc.constantFrom(null, ...values);

const generateText = (vocabulary) =>
  fc
    .array(fc.constantFrom(...vocabulary), { minLength: 1, maxLength: 2 })
    .map((words) => words.join(' '));

const generateByKey = (keys, generateValue) =>
  generateRecord(Object.fromEntries(keys.map((key) => [key, generateValue(key)])));

const generateByCategory = (getFields) =>
  fc.oneof(...CATEGORY_VOCABULARIES.map((vocabulary) => generateRecord(getFields(vocabulary))));

const formatFutureDate = (dayCount) =>
  new Date(Date.now() + dayCount * DAY).toISOString().slice(0, 10);

const nameArbitrary = generateText(NAME_WORDS);

export const profileArbitrary = generateByCategory(({ category, roles, positions, licences }) => ({
  category: fc.constant(category),
  role: fc.constantFrom(...roles),
  positions: fc.subarray(positions),
  licences: fc.subarray(licences),
  level: generateNullable(OPTIONS.level),
  readiness: generateNullable(OPTIONS.readiness),
  game: generateNullable(OPTIONS.game),
  foot: generateNullable(OPTIONS.foot),
  birthYear: generateNullable([21, 22, 29, 33, 34].map((age) => new Date().getUTCFullYear() - age)),
  country: fc.constantFrom(...OPTIONS.country),
  alias: nameArbitrary,
  realName: fc.option(nameArbitrary),
  area: fc.option(nameArbitrary),
  expectations: generateRecord({
    regions: fc.subarray(OPTIONS.movesTo, { maxLength: 2 }),
    contractTypes: fc.subarray(OPTIONS.contractType),
    salaryMin: generateNullable([1000, 2000, 3000]),
    currency: generateBiased('EUR', 'DKK'),
  }),
  searchable: generateBiased(true, false),
  anonymous: fc.boolean(),
  fieldVisibility: generateByKey(SEARCHED_GUARDED_FIELDS, () =>
    generateBiased('public', 'unlocked', 'hidden'),
  ),
}));

export const pageArbitrary = generateRecord({
  type: generateBiased('club', 'agency'),
  name: nameArbitrary,
  city: fc.option(nameArbitrary),
  country: fc.constantFrom(...OPTIONS.country),
  level: fc.constantFrom(...OPTIONS.level),
}).map((page) => (page.type === 'club' ? page : { ...page, level: null }));

export const openingArbitrary = generateByCategory(({ category, roles, positions, licences }) => ({
  category: fc.constant(category),
  role: fc.constantFrom(...roles),
  position: generateNullable(positions),
  licence: generateNullable(licences),
  level: fc.constantFrom(...OPTIONS.level),
  game: generateNullable(OPTIONS.game),
  country: fc.constantFrom(...OPTIONS.country),
  contractType: fc.constantFrom(...OPTIONS.contractType),
  title: nameArbitrary,
  description: nameArbitrary,
  city: fc.option(nameArbitrary),
  closesOn: generateNullable([2, 10, 20].map(formatFutureDate)),
  pay: fc.option(
    generateRecord({
      unpaid: generateBiased(false, true),
      min: fc.constantFrom(1000, 2000),
      max: generateNullable([24_000]),
      currency: fc.constant('EUR'),
      period: fc.constantFrom('month', 'year', 'match'),
    }),
  ),
}));

const generateSearch = (list, extraFields) =>
  generateRecord({
    list: fc.constant(list),
    q: fc.oneof(
      { arbitrary: fc.constant(''), weight: 2 },
      generateText([...NAME_WORDS, ...PREFIXES_AND_TYPOS]),
    ),
    filters: fc
      .subarray(getFilterNames(list), { maxLength: 3 })
      .chain((filters) =>
        generateByKey(filters, (filter) => fc.subarray(OPTIONS[filter], { minLength: 1 })),
      ),
    limit: fc.integer({ min: 2, max: 12 }),
    ...extraFields,
  });

export const searchArbitrary = fc.oneof(
  generateSearch('people'),
  generateSearch('board', {
    kind: fc.constantFrom(undefined, undefined, 'opening', 'club'),
    sort: fc.constantFrom('newest', 'fit', 'closing'),
  }),
);
