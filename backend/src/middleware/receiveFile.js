import { PHOTO } from '@levelpitch/domain/limits.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import multer from 'multer';

const MAX_OTHER_FIELDS = 8;

const receive = multer({
  limits: { fileSize: PHOTO.maxBytes, files: 1, fields: MAX_OTHER_FIELDS },
}).single('file');

export const receiveFile = (req, res, next) =>
  receive(req, res, (error) => {
    if (!error) return next();
    const tooLarge = error.code === 'LIMIT_FILE_SIZE';
    next(
      tooLarge
        ? new Refusal('too_large', { limit: PHOTO.maxBytes })
        : new Refusal('unreadable_request'),
    );
  });
