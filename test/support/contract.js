import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';
import addFormats from 'ajv-formats';
import { Ajv2020 } from 'ajv/dist/2020.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const spec = await dereference(fileURLToPath(new URL('../../docs/openapi.yaml', import.meta.url)));
const ajv = addFormats(new Ajv2020({ strict: false, allErrors: true }));

/** Every route of `docs/openapi.yaml`, those with no path parameter first. */
export const OPERATIONS = Object.entries(spec.paths)
  .sort(([a], [b]) => a.split('{').length - b.split('{').length)
  .flatMap(([path, item]) =>
    METHODS.filter((method) => item[method]).map((method) => ({
      method,
      path,
      pattern: new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`),
      ...item[method],
    })),
  );

/** The schema of each Socket.IO event that a client can send, by name. */
export const SOCKET_EVENTS = spec['x-socket-events'];

/** The schema with undocumented fields forbidden. Parts of an `allOf` are closed as a whole. */
function closed(schema, isPart = false) {
  if (typeof schema !== 'object') return schema;
  const { properties, allOf, anyOf, oneOf, items, additionalProperties } = schema;
  return {
    ...((properties || allOf) && !isPart && { type: 'object', unevaluatedProperties: false }),
    ...schema,
    properties:
      properties &&
      Object.fromEntries(Object.entries(properties).map(([name, value]) => [name, closed(value)])),
    allOf: allOf?.map((part) => closed(part, true)),
    anyOf: anyOf?.map((choice) => closed(choice)),
    oneOf: oneOf?.map((choice) => closed(choice)),
    items: closed(items),
    additionalProperties: closed(additionalProperties),
  };
}

/** Throws unless the response is as documented, to the last field. */
export function checkAgainstContract(method, url, { status, type, body }) {
  const [path] = url.split('?');
  const call = `${method.toUpperCase()} ${path} → ${status}`;
  const { responses } =
    OPERATIONS.find((route) => route.method === method && route.pattern.test(path)) ?? {};
  const content = responses?.[status < 400 ? status : 'default']?.content?.[type];
  if (!content) throw new Error(`${call} (${type}) is not in docs/openapi.yaml`);
  if (!content.schema) return;

  content.validate ??= ajv.compile(closed(content.schema));
  if (!content.validate(body)) {
    const faults = content.validate.errors.map(
      ({ instancePath, message, params }) =>
        `${instancePath} ${message} ${params.unevaluatedProperty ?? ''}`,
    );
    throw new Error(`${call} differs from docs/openapi.yaml:\n${[...new Set(faults)].join('\n')}`);
  }
}
