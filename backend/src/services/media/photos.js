import { writeFile } from 'node:fs/promises';
import { PHOTO } from '@levelpitch/domain/limits.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import sharp from 'sharp';
import { replaceAttachment } from './attachments.js';
import { storeMedia } from './store.js';

const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MEGAPIXEL = 1_000_000;

// Each upload is read once, and the cache would keep its deleted file open.
sharp.cache(false);

function rejectPhoto() {
  throw invalidField('file', 'not_a_photo');
}

/** Re-encodes the picture upright, which drops its location and device metadata. */
async function encodePhoto(source) {
  const { format, width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(rejectPhoto);
  if (!FORMATS.includes(format)) rejectPhoto();
  if (width * height > PHOTO.maxPixels)
    throw invalidField('file', 'too_many_pixels', PHOTO.maxPixels / MEGAPIXEL);

  return sharp(source)
    .autoOrient()
    .resize(PHOTO.side, PHOTO.side, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectPhoto);
}

/** `source` is a file path or a buffer. */
export const storePhoto = (ctx, viewer, source) =>
  storeMedia(ctx, viewer, async (outputPath) => {
    const { data, info } = await encodePhoto(source);
    await writeFile(outputPath, data);
    return { contentType: 'image/webp', width: info.width, height: info.height };
  });

/** Replaces the photo of `actor` with the viewer's upload at `url`, or none. Returns its id. */
export const replacePhoto = (ctx, viewer, actor, url) =>
  replaceAttachment(ctx, viewer, {
    field: 'photoUrl',
    url,
    actorId: actor.id,
    currentId: actor.photoId,
  });
