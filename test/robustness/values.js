import fc from 'fast-check';

export const SEED = Number(process.env.FUZZ_SEED ?? 10);
export const SAMPLE_SIZE = Number(process.env.FUZZ_SAMPLE_SIZE ?? 3);

const WRONG_TYPES = [
  null,
  true,
  0,
  'text',
  [],
  [null],
  [[]],
  {},
  { toString: null },
  { length: 1e9 },
  JSON.parse('{"__proto__": {"moderator": true}}'),
];

const STRINGS = [
  '',
  ' \r\n\t',
  '\u202e\u200b',
  'ﷺ'.repeat(40),
  '👩‍👩‍👧',
  `'"; -- \\`,
  '%_\\',
  '( & | :* [',
  '{{count}} $t(signature)',
  '__proto__',
  'constructor',
  'https://%',
  'javascript:void(0)',
];

const NUMBERS = [-1, 0, 0.5, 1e-7, 2 ** 15, 2 ** 31, 2 ** 53, 1e21, -1e308];
const DATES = ['0000-01-01', '1900-01-01', '9999-12-31', '2027-02-29', '2027-1-1', 'infinity'];
const UNKNOWN_IDS = [
  '00000000-0000-0000-0000-000000000000',
  '8f14e45f-ceea-467f-a0e6-0b7d2c1a9e55',
];

// PostgreSQL can store neither character.
const UNSTORABLE_TEXT = 'a\0b\ud800';

/** `schema` and the schemas that it is composed of. */
const flattenSchema = (schema) => [
  schema,
  ...[schema.allOf, schema.anyOf, schema.oneOf]
    .flatMap((parts) => parts ?? [])
    .flatMap(flattenSchema),
];

/** Every value that `schema` describes, itself included, as `{ path, schema }`. */
export function listFields(schema, path = []) {
  const parts = flattenSchema(schema);
  const children = parts.flatMap(({ properties = {}, items }) => [
    ...Object.entries(properties),
    ...(items ? [[0, items]] : []),
  ]);
  return [
    { path, schema: Object.assign({}, ...parts.toReversed()) },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

/** A copy of `target` with `value` at `path`. */
export function setAtPath(target, [key, ...rest], value) {
  if (key === undefined) return value;
  const child = setAtPath(target?.[key], rest, value);
  return typeof key === 'number' ? [child] : { ...target, [key]: child };
}

const hasType = ({ type }, ...names) => names.some((name) => [type].flat().includes(name));

function listBoundaryValues(schema) {
  const { minimum, maximum, maxLength, maxItems, items } = schema;
  const values = [];
  if (minimum !== undefined) values.push(minimum, minimum - 1);
  if (maximum !== undefined) values.push(maximum, maximum + 1);
  if (maxLength) values.push('é'.repeat(maxLength), 'é'.repeat(maxLength + 1));
  if (maxItems) values.push(Array(maxItems + 1).fill(items.enum?.[0] ?? UNKNOWN_IDS[1]));
  if (hasType(schema, 'string')) values.push(UNSTORABLE_TEXT);
  return values;
}

function listMalformedValues(schema, resourceIds) {
  if (schema.format === 'uuid') return [...UNKNOWN_IDS, ...resourceIds];
  if (schema.format?.startsWith('date')) return DATES;
  if (schema.enum) return [...schema.enum.slice(0, STRINGS.length), '', 'constructor'];
  if (hasType(schema, 'number', 'integer')) return NUMBERS;
  return STRINGS;
}

/**
 * Returns a function that gives the values to try for a field: all at its documented boundaries,
 * and a seeded sample of malformed ones. `resourceIds` are real ids, mostly of the wrong kind.
 */
export function createValueGenerator(resourceIds) {
  let seed = SEED;

  function takeSample(values) {
    const length = Math.min(SAMPLE_SIZE, values.length);
    seed += 1;
    const subarrays = fc.shuffledSubarray(values, { minLength: length, maxLength: length });
    return fc.sample(subarrays, { seed, numRuns: 1 })[0];
  }

  return (schema) => [
    ...listBoundaryValues(schema),
    ...takeSample([...WRONG_TYPES, ...listMalformedValues(schema, resourceIds)]),
  ];
}
