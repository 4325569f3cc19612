import { listFields, setAtPath } from './values.js';

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const NESTING_DEPTH = 20_000;

const MALFORMED_BODIES = ['{"a":', `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`];

const toUrlText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

function setQueryParameter(request, name, values) {
  const [pathname, search] = request.path.split('?');
  const parameters = new URLSearchParams(search);
  parameters.delete(name);
  for (const value of values) parameters.append(name, toUrlText(value));
  return { ...request, path: `${pathname}?${parameters}` };
}

function setPathSegment(request, index, value) {
  const [pathname, search = ''] = request.path.split('?');
  const segments = pathname.split('/').with(index, encodeURIComponent(toUrlText(value)));
  return { ...request, path: `${segments.join('/')}?${search}` };
}

const setRawBody = (request, body) => ({
  ...request,
  body,
  file: undefined,
  headers: JSON_HEADERS,
});

/**
 * Every input of an operation of the API reference, as `{ name, schema, setValue }`.
 * `setValue(request, value)` returns a copy of `request` with that one input changed.
 */
export function listInputs({ path, parameters = [], requestBody }) {
  const pathInputs = path
    .split('/')
    .map((segment, index) => ({
      name: segment,
      schema: { type: 'string', format: 'uuid' },
      setValue: (request, value) => setPathSegment(request, index, value),
    }))
    .filter(({ name }) => name.startsWith('{'));

  const queryInputs = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => ({
      name,
      schema: schema.items ?? schema,
      // An array stands for a repeated parameter.
      setValue: (request, value) =>
        setQueryParameter(request, name, Array.isArray(value) ? ['a', ...value] : [value]),
    }));

  const bodySchema = requestBody?.content['application/json']?.schema;
  const bodyInputs = (bodySchema ? listFields(bodySchema) : []).map((field) => ({
    name: field.path.join('.') || 'body',
    schema: field.schema,
    setValue: (request, value) =>
      setRawBody(request, JSON.stringify(setAtPath(request.body, field.path, value))),
  }));

  return [...pathInputs, ...queryInputs, ...bodyInputs];
}

/** Copies of the valid `request`, each with one malformed or boundary input. */
export function listMutations(operation, request, generateValues) {
  const rawBodies = operation.requestBody ? MALFORMED_BODIES : [];
  return [
    ...listInputs(operation).flatMap(({ schema, setValue }) =>
      generateValues(schema).map((value) => setValue(request, value)),
    ),
    ...rawBodies.map((body) => setRawBody(request, body)),
    { method: request.method, path: request.path.split('?')[0] },
  ];
}
