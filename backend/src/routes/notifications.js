import { listNotifications, markNotificationsRead } from '../services/notifications/reading.js';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../services/notifications/settings.js';
import { ok, paged } from './answers.js';

export const addNotificationRoutes = (router, ctx) =>
  router
    .get(
      '/notifications',
      paged(({ viewer, query }) => listNotifications(ctx, viewer, query)),
    )
    .get(
      '/notifications/settings',
      ok(({ viewer }) => getNotificationSettings(ctx, viewer)),
    )
    .patch(
      '/notifications/settings',
      ok(({ viewer, body }) => updateNotificationSettings(ctx, viewer, body)),
    )
    .post(
      '/notifications/read',
      ok(({ viewer }) => markNotificationsRead(ctx, viewer)),
    )
    .post(
      '/notifications/:id/read',
      ok(({ viewer, params }) => markNotificationsRead(ctx, viewer, params.id)),
    );
