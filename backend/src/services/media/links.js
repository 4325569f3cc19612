import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { MINUTE, SECOND } from '@levelpitch/domain/time.js';
import { sql } from '../../db/sql.js';
import { digest, isDigestOf } from '../../digest.js';

const WINDOW = 5 * MINUTE;
const MEDIA_PATH = /\/api\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\?|$)/;

/** Lasts one to two windows. It is the same throughout a window, so that clients can cache it. */
export function signedMediaUrl(ctx, id) {
  const expires = (Math.floor(ctx.now() / WINDOW) + 2) * WINDOW;
  const signature = digest(ctx, 'media', id, expires);
  return `${ctx.config.publicUrl}/api/media/${id}?expires=${expires}&signature=${signature}`;
}

export const mediaIdIn = (url) => MEDIA_PATH.exec(url)?.[1] ?? null;

export async function openMedia(ctx, id, { expires, signature }) {
  const secondsLeft = Math.floor((expires - ctx.now()) / SECOND);
  const permitted = secondsLeft > 0 && isDigestOf(ctx, signature, 'media', id, expires);
  if (!permitted) throw new Refusal('not_found');

  const { contentType } = found(
    await ctx.db.one(sql`SELECT content_type FROM media WHERE id = ${id}`),
  );
  return { contentType, secondsLeft };
}
