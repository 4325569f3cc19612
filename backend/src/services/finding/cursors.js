import { createCipheriv, createDecipheriv, createSecretKey, randomBytes } from 'node:crypto';
import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { memoize } from '@levelpitch/domain/memoize.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import { digest } from '../../digest.js';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG = { authTagLength: 16 };
// Longer than what any cursor holds, so that not even its length tells anything.
const PADDED_LENGTH = 240;

const getCursorKey = memoize((key) => createSecretKey(digest({ key }, 'cursor'), 'base64url'));

/**
 * The paging of a request, in the order that `order` names. A place holds when someone last edited
 * their profile, which could link two profiles of an account, so cursors are encrypted.
 */
export function pagingOf(ctx, order, { cursor, limit = PAGE_SIZE.usual }) {
  const key = getCursorKey(ctx.key);
  const associatedData = Buffer.from(order.join());

  function seal(place) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, key, iv, TAG).setAAD(associatedData);
    const sealed = [cipher.update(JSON.stringify(place).padEnd(PADDED_LENGTH)), cipher.final()];
    return Buffer.concat([iv, ...sealed, cipher.getAuthTag()]).toString('base64url');
  }

  function open(bytes) {
    try {
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES), TAG);
      decipher.setAAD(associatedData).setAuthTag(bytes.subarray(-TAG.authTagLength));
      const sealed = bytes.subarray(IV_BYTES, -TAG.authTagLength);
      return JSON.parse(Buffer.concat([decipher.update(sealed), decipher.final()]));
    } catch {
      throw invalidField('cursor', 'invalid');
    }
  }

  return { limit, seal, after: cursor ? open(Buffer.from(cursor, 'base64url')) : undefined };
}

/** One page of a ranking. */
export function pageOf(ranking, { limit, after, seal }) {
  const places = ranking.first(limit + 1, after);
  return {
    places: places.slice(0, limit),
    nextCursor: places.length > limit ? seal(places[limit - 1]) : null,
  };
}
