import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { matchedData, param, query, validationResult } from 'express-validator';

const INVALID = { code: 'invalid' };

/** A query parameter that may be left out, and may not be repeated. */
export const optionalQuery = (name) =>
  query(name, INVALID).optional({ values: 'falsy' }).isString().bail();

/** A query parameter that holds any of `values`, separated by commas. */
export const listQuery = (name, values) =>
  query(name, INVALID)
    .customSanitizer(
      (given) =>
        [given ?? []]
          .flat()
          .join()
          .match(/[^\s,]+/g) ?? undefined,
    )
    .optional()
    .isIn(values);

const PATH_IDS = param('*').isUUID().toLowerCase();

const PAGING = [
  optionalQuery('cursor'),
  optionalQuery('limit')
    .isInt({ min: 1 })
    .isInt({ max: PAGE_SIZE.max })
    .withMessage({ code: 'too_big', limit: PAGE_SIZE.max })
    .toInt(),
];

/** Validates path and query parameters. Services validate bodies, with the schemas of the forms. */
export async function readRequest(req, queryRules = []) {
  // Express parses `req.query` again on every access, so it is read once.
  const url = { params: req.params, query: req.query };
  for (const rule of [PATH_IDS, ...queryRules]) await rule.run(url);

  const errors = validationResult(url).array({ onlyFirstError: true });
  if (errors.some(({ location }) => location === 'params')) throw new Refusal('not_found');
  if (errors.length > 0) {
    const fields = Object.fromEntries(errors.map(({ path, msg }) => [path, msg]));
    throw new Refusal('invalid_input', { fields });
  }
  const { viewer, params, body, ip, file } = req;
  const userAgent = req.get('User-Agent');
  return {
    viewer,
    params,
    body,
    ip,
    file,
    userAgent,
    query: matchedData(url, { locations: ['query'] }),
  };
}

const answering = (status) => (serve, queryRules) => async (req, res) => {
  const data = await serve(await readRequest(req, queryRules));
  res.status(status).json({ data: data ?? null });
};

export const ok = answering(200);
export const created = answering(201);

/** For a service that returns `{ data, meta }`; its query gains `cursor` and `limit`. */
export const paged =
  (serve, queryRules = []) =>
  async (req, res) =>
    res.json(await serve(await readRequest(req, [...PAGING, ...queryRules])));
