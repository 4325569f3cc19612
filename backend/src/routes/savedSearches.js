import { unsubscribe } from '../services/alerts/dailyMail.js';
import {
  deleteSavedSearch,
  getSavedSearch,
  listSavedSearches,
  parseSavedSearch,
  saveSearch,
  updateSavedSearch,
} from '../services/alerts/savedSearches.js';
import { createdOnce, ok, optionalQuery, paged } from './answers.js';

export const addSavedSearchRoutes = (router, ctx) =>
  router
    .post('/saved-searches', async (req, res) => {
      const values = await parseSavedSearch(ctx, req.viewer, req.body);
      const create = (ctx, { viewer }) => saveSearch(ctx, viewer, values);
      await createdOnce(ctx, getSavedSearch, create)(req, res);
    })
    .get(
      '/saved-searches',
      paged(({ viewer, query }) => listSavedSearches(ctx, viewer, query)),
    )
    .get(
      '/saved-searches/:id',
      ok(({ viewer, params }) => getSavedSearch(ctx, viewer, params.id)),
    )
    .patch(
      '/saved-searches/:id',
      ok(({ viewer, params, body }) => updateSavedSearch(ctx, viewer, params.id, body)),
    )
    .delete(
      '/saved-searches/:id',
      ok(({ viewer, params }) => deleteSavedSearch(ctx, viewer, params.id)),
    );

export const addUnsubscribeRoute = (router, ctx) =>
  router.post(
    '/unsubscribe',
    ok(({ query }) => unsubscribe(ctx, query.token), [optionalQuery('token')]),
  );
