import { viewProfile } from '../services/analytics/recording.js';
import { createProfile, updateProfile } from '../services/profiles/editing.js';
import {
  addExperience,
  removeExperience,
  updateExperience,
} from '../services/profiles/experience.js';
import { getProfile } from '../services/profiles/reading.js';
import { createdOnce, ok, optionalQuery } from './answers.js';

export const addProfileRoutes = (router, ctx) =>
  router
    .post(
      '/profiles',
      createdOnce(ctx, getProfile, (ctx, { viewer, body }) => createProfile(ctx, viewer, body)),
    )
    .get(
      '/profiles/:id',
      ok(
        ({ viewer, params, query }) => viewProfile(ctx, viewer, params.id, query),
        [optionalQuery('skipView').isBoolean().toBoolean()],
      ),
    )
    .patch(
      '/profiles/:id',
      ok(({ viewer, params, body }) => updateProfile(ctx, viewer, params.id, body)),
    )
    .post(
      '/profiles/:id/experience',
      createdOnce(ctx, getProfile, (ctx, { viewer, params, body }) =>
        addExperience(ctx, viewer, params.id, body),
      ),
    )
    .patch(
      '/profiles/:id/experience/:entryId',
      ok(({ viewer, params, body }) => updateExperience(ctx, viewer, params, body)),
    )
    .delete(
      '/profiles/:id/experience/:entryId',
      ok(({ viewer, params }) => removeExperience(ctx, viewer, params)),
    );
