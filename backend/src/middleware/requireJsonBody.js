import { Refusal } from '@levelpitch/domain/refusals.js';

/** Express skips a body of another type, so a PATCH would succeed without changing anything. */
export function requireJsonBody(req, _res, next) {
  // A chunked body has no length, so only its type shows that it has content.
  const length = req.get('Content-Length');
  const hasBody = length ? length !== '0' : req.is('*/*');
  if (hasBody && !req.is('json')) throw new Refusal('unreadable_request');
  next();
}
