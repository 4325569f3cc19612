import { rm } from 'node:fs/promises';
import { PHOTO } from '@levelpitch/domain/limits.js';
import { invalidField, Refusal } from '@levelpitch/domain/refusals.js';
import { fileTypeFromFile } from 'file-type';
import { storePhoto } from './photos.js';
import { storeVideo } from './videos.js';

/** The bytes decide what a file is. Its name and declared type are ignored. */
async function storeByFileType(ctx, viewer, { path, size }) {
  if (size === 0) throw invalidField('file', 'required');
  const { mime = '' } = (await fileTypeFromFile(path)) ?? {};
  if (mime.startsWith('video/')) return storeVideo(ctx, viewer, path);
  if (!mime.startsWith('image/')) throw invalidField('file', 'unsupported_file');
  if (size > PHOTO.maxBytes) throw new Refusal('too_large', { limit: PHOTO.maxBytes });
  return storePhoto(ctx, viewer, path);
}

/** Stores a cleaned copy of the temporary `file`, and deletes the original. */
export async function storeUpload(ctx, viewer, file) {
  if (!file) throw invalidField('file', 'required');
  try {
    return await storeByFileType(ctx, viewer, file);
  } finally {
    await rm(file.path, { force: true });
  }
}
