import { randomUUID } from 'node:crypto';
import morgan from 'morgan';

// Longer than any fixed segment of a route, so it is an id or a token.
const LONG_SEGMENT = /[^/]{22,}/g;

morgan.token('id', (req) => req.id);
// A query string can hold search text or a signature, so it is never logged.
morgan.token('path', (req) => req.originalUrl.split('?')[0].replace(LONG_SEGMENT, '*'));

export function assignRequestId(req, res, next) {
  req.id = randomUUID();
  res.set('X-Request-Id', req.id);
  next();
}

export const logRequests = (log) =>
  morgan(':id :method :path :status :response-time ms', {
    stream: { write: (line) => log.info(line.trimEnd()) },
  });
