import { viewPage } from '../services/analytics/recording.js';
import { createPage, updatePage } from '../services/pages/editing.js';
import { created, ok, optionalQuery } from './answers.js';

export const addPageRoutes = (router, ctx) =>
  router
    .post(
      '/pages',
      created(({ viewer, body }) => createPage(ctx, viewer, body)),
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
