import { PHOTO } from '@levelpitch/domain/limits.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import sharp from 'sharp';
import { insert, sql } from '../../db/sql.js';
import { mediaIdIn } from './links.js';

const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MEGAPIXEL = 1_000_000;

function notAPhoto() {
  throw invalidField('file', 'not_a_photo');
}

/** Draws the picture anew, upright: location and device metadata do not survive that. */
async function redraw(bytes) {
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(notAPhoto);
  if (!FORMATS.includes(format)) notAPhoto();
  if (width * height > PHOTO.maxPixels)
    throw invalidField('file', 'too_many_pixels', PHOTO.maxPixels / MEGAPIXEL);

  return sharp(bytes)
    .autoOrient()
    .resize(PHOTO.side, PHOTO.side, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(notAPhoto);
}

export async function storePhoto(ctx, { accountId }, bytes) {
  if (!bytes?.length) throw invalidField('file', 'required');
  const photo = await redraw(bytes);
  const row = { accountId, contentType: 'image/webp', createdAt: ctx.now() };
  const { id } = await ctx.db.one(sql`${insert('media', row)} RETURNING id`);
  await ctx.mediaFiles.write(id, photo);
  return { url: ctx.mediaUrl(id) };
}

/** Gives an actor the viewer's upload at `url`, or none, in place of its photo. Returns its id. */
export async function replacePhoto(ctx, viewer, actor, url) {
  const id = url && mediaIdIn(url);
  if (id && id === actor.photoId) return id;

  if (url) {
    const claimed = await ctx.db.one(sql`
      UPDATE media SET actor_id = ${actor.id}
      WHERE id = ${id} AND account_id = ${viewer.accountId} AND actor_id IS NULL
        AND content_type LIKE 'image/%'
      RETURNING id`);
    if (!claimed) throw invalidField('photoUrl', 'unknown_upload');
  }
  if (actor.photoId) await ctx.db.run(sql`DELETE FROM media WHERE id = ${actor.photoId}`);
  return id;
}
