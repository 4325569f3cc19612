import { Refusal } from '@levelpitch/domain/refusals.js';

/** Express skips a body of another type, so a PATCH would succeed without changing anything. */
export function requireJsonBody(req, _res, next) {
  const hasOtherType = req.is(['json', 'multipart']) === false;
  if (hasOtherType && req.get('Content-Length') !== '0') throw new Refusal('unreadable_request');
  next();
}
