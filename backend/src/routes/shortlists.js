import {
  addEntry,
  compareEntries,
  listEntries,
  removeEntry,
  setEntryNote,
} from '../services/shortlists/entries.js';
import {
  createShortlist,
  deleteShortlist,
  getShortlist,
  listShortlists,
  renameShortlist,
} from '../services/shortlists/shortlists.js';
import { createdOnce, ok, optionalQuery, paged } from './answers.js';

export const addShortlistRoutes = (router, ctx) =>
  router
    .get(
      '/pages/:id/shortlists',
      ok(({ viewer, params }) => listShortlists(ctx, viewer, params.id)),
    )
    .post(
      '/pages/:id/shortlists',
      createdOnce(ctx, getShortlist, (ctx, { viewer, params, body }) =>
        createShortlist(ctx, viewer, params.id, body),
      ),
    )
    .get(
      '/shortlists/:id',
      ok(({ viewer, params }) => getShortlist(ctx, viewer, params.id)),
    )
    .patch(
      '/shortlists/:id',
      ok(({ viewer, params, body }) => renameShortlist(ctx, viewer, params.id, body)),
    )
    .delete(
      '/shortlists/:id',
      ok(({ viewer, params }) => deleteShortlist(ctx, viewer, params.id)),
    )
    .get(
      '/shortlists/:id/entries',
      paged(({ viewer, params, query }) => listEntries(ctx, viewer, params.id, query)),
    )
    .put(
      '/shortlists/:id/entries/:profileId',
      ok(({ viewer, params }) => addEntry(ctx, viewer, params)),
    )
    .patch(
      '/shortlists/:id/entries/:profileId',
      ok(({ viewer, params, body }) => setEntryNote(ctx, viewer, params, body)),
    )
    .delete(
      '/shortlists/:id/entries/:profileId',
      ok(({ viewer, params }) => removeEntry(ctx, viewer, params)),
    )
    .get(
      '/shortlists/:id/comparison',
      ok(
        ({ viewer, params, query }) => compareEntries(ctx, viewer, params.id, query),
        [optionalQuery('profileIds').customSanitizer((ids) => ids.split(','))],
      ),
    );
