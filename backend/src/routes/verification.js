import { getVerification, requestVerification } from '../services/pages/verification.js';
import { ok } from './answers.js';

export const addVerificationRoutes = (router, ctx) =>
  router
    .post(
      '/pages/:id/verification',
      ok(({ viewer, params, body }) => requestVerification(ctx, viewer, params.id, body)),
    )
    .get(
      '/pages/:id/verification',
      ok(({ viewer, params }) => getVerification(ctx, viewer, params.id)),
    );
