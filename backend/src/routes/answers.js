import { id as uuid, normalizeCode } from '@levelpitch/domain/inputs/fields.js';
import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { matchedData, query, validationResult } from 'express-validator';
import { createOnce } from '../services/idempotency.js';

const INVALID = { code: 'invalid' };

const parameterNameByRule = new WeakMap();

function createQueryRule(name) {
  const rule = query(name, INVALID);
  parameterNameByRule.set(rule, name);
  return rule;
}

/** A query parameter that may be left out, and may not be repeated. */
export const optionalQuery = (name) =>
  createQueryRule(name).optional({ values: 'falsy' }).isString().bail();

/** A query parameter that holds any of `values`, separated by commas. */
export const listQuery = (name, values) =>
  createQueryRule(name)
    .customSanitizer((given) =>
      [given ?? []]
        .flat()
        .join()
        .match(/[^\s,]+/g)
        ?.map((value) => normalizeCode(values, value)),
    )
    .optional()
    .custom((given) => given.every((value) => values.includes(value)));

const PAGING = [
  optionalQuery('cursor'),
  optionalQuery('limit')
    .isInt({ min: 1 })
    .isInt({ max: PAGE_SIZE.max })
    .withMessage({ code: 'too_big', limit: PAGE_SIZE.max })
    .toInt(),
];

/** Every path parameter is an id. */
const parsePathIds = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, found(uuid.safeParse(value).data)]),
  );

async function parseQuery(query, queryRules) {
  // Every rule is optional, and slow even without a value.
  const applicableRules = queryRules.filter(
    (rule) => query[parameterNameByRule.get(rule)] !== undefined,
  );
  if (applicableRules.length === 0) return {};

  const request = { query };
  for (const rule of applicableRules) await rule.run(request);
  const errors = validationResult(request).array({ onlyFirstError: true });
  if (errors.length > 0) {
    const fields = Object.fromEntries(errors.map(({ path, msg }) => [path, msg]));
    throw new Refusal('invalid_input', { fields });
  }
  return matchedData(request);
}

/** Validates path and query parameters. Services validate bodies, with the schemas of the forms. */
export async function readRequest(req, queryRules = []) {
  const { viewer, body, ip, file } = req;
  const params = parsePathIds(req.params);
  const query = await parseQuery(req.query, queryRules);
  return { viewer, params, query, body, ip, file, userAgent: req.get('User-Agent') };
}

const answering = (status) => (serve, queryRules) => async (req, res) => {
  const data = await serve(await readRequest(req, queryRules));
  res.status(status).json({ data: data ?? null });
};

export const ok = answering(200);
export const created = answering(201);

/**
 * `created` for a route that takes an `Idempotency-Key`. `create(ctx, request)` must use the context
 * that it is given. `read(ctx, viewer, id)` answers a repeated request.
 */
export const createdOnce = (ctx, read, create) => async (req, res) => {
  const request = await readRequest(req);
  const { viewer, params, body } = request;
  const key = req.get('Idempotency-Key');
  const data = await createOnce(
    ctx,
    { accountId: viewer.accountId, key, request: [req.route.path, params, body] },
    { create: (ctx) => create(ctx, request), read: (id) => read(ctx, viewer, id) },
  );
  res.status(201).json({ data });
};

/** For a service that returns `{ data, meta }`; its query gains `cursor` and `limit`. */
export const paged =
  (serve, queryRules = []) =>
  async (req, res) =>
    res.json(await serve(await readRequest(req, [...PAGING, ...queryRules])));
