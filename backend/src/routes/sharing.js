import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { Router } from 'express';
import { createAddressLimiter } from '../middleware/requestLimits.js';
import { renderClubHead, renderOpeningHead } from '../services/sharing/linkPreview.js';
import {
  getPublicClub,
  getPublicOpening,
  listPublicClubOpenings,
} from '../services/sharing/reading.js';
import { ok, paged, readRequest } from './answers.js';

const TITLE_ELEMENT = /<title>[^<]*<\/title>/;

/** The API routes that need no session. */
export const addPublicRoutes = (router, ctx) =>
  router
    .get(
      '/public/openings/:id',
      ok(({ params }) => getPublicOpening(ctx, params.id)),
    )
    .get(
      '/public/pages/:id',
      ok(({ params }) => getPublicClub(ctx, params.id)),
    )
    .get(
      '/public/pages/:id/openings',
      paged(({ params, query }) => listPublicClubOpenings(ctx, params.id, query)),
    );

/** Serves the web app with the tags from `renderHead(ctx, id)` in place of its title. */
const createPreviewHandler = (ctx, renderHead) => async (req, res, next) => {
  try {
    const { params } = await readRequest(req);
    const headTags = await renderHead(ctx, params.id);
    const html = await readFile(join(ctx.config.webDir, 'index.html'), 'utf8');
    // A replacer function, because `$&` in a replacement string would be expanded.
    res.set('Cache-Control', 'no-cache').send(html.replace(TITLE_ELEMENT, () => headTags));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // It is not public, but a signed-in user may still open it in the plain app.
    next();
  }
};

export function createLinkPreviewRouter(ctx) {
  const limiter = createAddressLimiter(ctx);
  return Router()
    .get('{/public}/openings/:id', limiter, createPreviewHandler(ctx, renderOpeningHead))
    .get('{/public}/pages/:id', limiter, createPreviewHandler(ctx, renderClubHead))
    .get('/pages/:id/logo', limiter, async (req, res) => {
      const { params } = await readRequest(req);
      const club = await getPublicClub(ctx, params.id);
      res.redirect(found(club.photoUrl));
    });
}
