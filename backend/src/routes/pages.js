import { Router } from 'express';
import { viewPage } from '../services/analytics/recording.js';
import { createPage, updatePage } from '../services/pages/editing.js';
import { created, ok } from './answers.js';

export const pageRoutes = (ctx) =>
  Router()
    .post(
      '/pages',
      created(({ viewer, body }) => createPage(ctx, viewer, body)),
    )
    .get(
      '/pages/:id',
      ok(({ viewer, params }) => viewPage(ctx, viewer, params.id)),
    )
    .patch(
      '/pages/:id',
      ok(({ viewer, params, body }) => updatePage(ctx, viewer, params.id, body)),
    );
