import { Router } from 'express';
import { apply } from '../services/applications/applying.js';
import { listApplicants, listApplications } from '../services/applications/reading.js';
import { openApplication, setApplicationStatus } from '../services/applications/status.js';
import { created, ok, paged } from './answers.js';

export const applicationRoutes = (ctx) =>
  Router()
    .post(
      '/openings/:id/applications',
      created(({ viewer, params, body }) => apply(ctx, viewer, params.id, body)),
    )
    .get(
      '/openings/:id/applications',
      paged(({ viewer, params, query }) => listApplicants(ctx, viewer, params.id, query)),
    )
    .get(
      '/applications',
      paged(({ viewer, query }) => listApplications(ctx, viewer, query)),
    )
    .get(
      '/applications/:id',
      ok(({ viewer, params }) => openApplication(ctx, viewer, params.id)),
    )
    .patch(
      '/applications/:id',
      ok(({ viewer, params, body }) => setApplicationStatus(ctx, viewer, params.id, body)),
    );
