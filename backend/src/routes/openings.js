import { OPENING_STATUSES } from '@levelpitch/domain/statuses.js';
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { viewOpening } from '../services/analytics/recording.js';
import { createOpening, deleteDraft, updateOpening } from '../services/openings/editing.js';
import { getOpening, listPageOpenings } from '../services/openings/reading.js';
import { listSavedOpenings, saveOpening, unsaveOpening } from '../services/openings/saved.js';
import { createdOnce, listQuery, ok, paged } from './answers.js';

export const addOpeningRoutes = (router, ctx) =>
  router
    .post(
      '/pages/:id/openings',
      createdOnce(ctx, getOpening, (ctx, { viewer, params, body }) =>
        createOpening(ctx, viewer, params.id, body),
      ),
    )
    .get(
      '/pages/:id/openings',
      paged(
        ({ viewer, params, query }) => listPageOpenings(ctx, viewer, params.id, query),
        [listQuery('status', OPENING_STATUSES), listQuery('level', LEVELS)],
      ),
    )
    .get(
      '/openings/:id',
      ok(({ viewer, params }) => viewOpening(ctx, viewer, params.id)),
    )
    .patch(
      '/openings/:id',
      ok(({ viewer, params, body }) => updateOpening(ctx, viewer, params.id, body)),
    )
    .delete(
      '/openings/:id',
      ok(({ viewer, params }) => deleteDraft(ctx, viewer, params.id)),
    )
    .get(
      '/saved-openings',
      paged(({ viewer, query }) => listSavedOpenings(ctx, viewer, query)),
    )
    .put(
      '/saved-openings/:id',
      ok(({ viewer, params }) => saveOpening(ctx, viewer, params.id)),
    )
    .delete(
      '/saved-openings/:id',
      ok(({ viewer, params }) => unsaveOpening(ctx, viewer, params.id)),
    );
