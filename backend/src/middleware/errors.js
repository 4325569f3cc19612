import { Refusal } from '@levelpitch/domain/refusals.js';
import { reportError } from '../errors.js';

export function handleNotFound() {
  throw new Refusal('not_found');
}

/** Express and its parsers mark a client error with a 4xx `status`. Other errors are unchanged. */
function convertClientError(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 404) return new Refusal('not_found');
  if (error.status === 413) return new Refusal('too_large', { limit: error.limit });
  return error.status < 500 ? new Refusal('unreadable_request') : error;
}

export const createErrorHandler = (log) => (error, req, res, _next) => {
  const refusal = reportError(log, convertClientError(error), req.id);
  if (res.headersSent) res.destroy();
  else res.status(refusal.status).type('json').json({ error: refusal });
};
