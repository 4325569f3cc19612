import { createFileReceiver } from '../middleware/receiveFile.js';
import { openMedia } from '../services/media/links.js';
import { storeUpload } from '../services/media/uploads.js';
import { created, optionalQuery, readRequest } from './answers.js';

const SIGNED = [optionalQuery('expires').toInt(), optionalQuery('signature')];

export const addUploadRoute = (router, ctx) =>
  router.post(
    '/media',
    createFileReceiver(ctx.mediaFiles.temporaryDirectory),
    created(({ viewer, file }) => storeUpload(ctx, viewer, file)),
  );

/** An image element sends no bearer header, so the signature in the URL is the permission. */
export const addMediaFileRoute = (router, ctx) =>
  router.get('/media/:id', async (req, res) => {
    const { params, query } = await readRequest(req, SIGNED);
    const { contentType, secondsLeft } = await openMedia(ctx, params.id, query);
    res.sendFile(params.id, {
      root: ctx.mediaFiles.root,
      // Both would tell when the file was uploaded, which could link two actors of one account.
      lastModified: false,
      etag: false,
      headers: { 'Content-Type': contentType, 'Cache-Control': `private, max-age=${secondsLeft}` },
    });
  });
