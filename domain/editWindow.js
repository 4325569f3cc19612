import { MINUTE } from './time.js';

export const EDIT_WINDOW_MS = 10 * MINUTE;

/** Milliseconds for which a post or comment stays editable (0 is still editable), or null. */
export function getRemainingEditMs(createdAt, now) {
  const remainingMs = EDIT_WINDOW_MS - (now - createdAt);
  return remainingMs >= 0 ? remainingMs : null;
}
