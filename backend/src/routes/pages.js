import { viewPage } from '../services/analytics/recording.js';
import { createPage, updatePage } from '../services/pages/editing.js';
import { getPage } from '../services/pages/reading.js';
import { createdOnce, ok, optionalQuery } from './answers.js';

export const addPageRoutes = (router, ctx) =>
  router
    .post(
      '/pages',
      createdOnce(ctx, getPage, (ctx, { viewer, body }) => createPage(ctx, viewer, body)),
    )
    .get(
      '/pages/:id',
      ok(
        ({ viewer, params, query }) => viewPage(ctx, viewer, params.id, query),
        [optionalQuery('skipView').isBoolean().toBoolean()],
      ),
    )
    .patch(
      '/pages/:id',
      ok(({ viewer, params, body }) => updatePage(ctx, viewer, params.id, body)),
    );
