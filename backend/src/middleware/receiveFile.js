import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { VIDEO } from '@levelpitch/domain/limits.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import multer from 'multer';

const MAX_OTHER_FIELDS = 8;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const createSizeRefusal = () => new Refusal('too_large', { limit: VIDEO.maxBytes });

/** A file-system error is the server's fault, so it is returned unchanged. */
function convertUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return createSizeRefusal();
  return error.syscall ? error : new Refusal('unreadable_request');
}

/** Middleware that streams the multipart field `file` into `directory` and sets `req.file`. */
export function createFileReceiver(directory) {
  const parseMultipart = promisify(
    multer({
      storage: multer.diskStorage({
        destination: directory,
        filename: (req, _file, done) => done(null, req.id),
      }),
      limits: { fileSize: VIDEO.maxBytes, files: 1, fields: MAX_OTHER_FIELDS },
    }).single('file'),
  );

  return async (req, res, next) => {
    const contentLength = Number(req.get('Content-Length'));
    if (contentLength > VIDEO.maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) throw createSizeRefusal();
    try {
      await parseMultipart(req, res);
    } catch (error) {
      // multer keeps the partial file when a write fails, as on a full disk.
      await rm(join(directory, req.id), { force: true });
      throw convertUploadError(error);
    }
    next();
  };
}
