import { Refusal } from '@levelpitch/domain/refusals.js';

export function answerNotFound() {
  throw new Refusal('not_found');
}

/** Express and its parsers mark a client's mistake with a 4xx `status`. */
function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 404) return new Refusal('not_found');
  if (error.status === 413) return new Refusal('too_large', { limit: error.limit });
  return new Refusal(error.status < 500 ? 'unreadable_request' : 'server_fault');
}

/** The one error shape. An exception's own text goes to the log and never to the client. */
export const answerError = (log) => (error, _req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = asRefusal(error);
  if (refusal.code === 'server_fault') log.error(error.stack);
  res.status(refusal.status).type('json').json({ error: refusal });
};
