import { Router } from 'express';
import { createPage, updatePage } from '../services/pages/editing.js';
import { getPage } from '../services/pages/reading.js';
import { created, ok } from './answers.js';

export const pageRoutes = (ctx) =>
  Router()
    .post(
      '/pages',
      created(({ viewer, body }) => createPage(ctx, viewer, body)),
    )
    .get(
      '/pages/:id',
      ok(({ viewer, params }) => getPage(ctx, viewer, params.id)),
    )
    .patch(
      '/pages/:id',
      ok(({ viewer, params, body }) => updatePage(ctx, viewer, params.id, body)),
    );
