import { answerConfirmation, listConfirmations } from '../services/confirmations/answering.js';
import { askForConfirmation } from '../services/confirmations/asking.js';
import { created, ok, paged } from './answers.js';

export const addConfirmationRoutes = (router, ctx) =>
  router
    .post(
      '/profiles/:id/experience/:entryId/confirmation',
      created(({ viewer, params, body }) => askForConfirmation(ctx, viewer, params, body)),
    )
    .get(
      '/pages/:id/confirmations',
      paged(({ viewer, params, query }) => listConfirmations(ctx, viewer, params.id, query)),
    )
    .patch(
      '/pages/:id/confirmations/:requestId',
      ok(({ viewer, params, body }) => answerConfirmation(ctx, viewer, params, body)),
    );
