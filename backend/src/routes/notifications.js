import { Router } from 'express';
import { listNotifications, markNotificationsRead } from '../services/notifications/reading.js';
import { ok, paged } from './answers.js';

export const notificationRoutes = (ctx) =>
  Router()
    .get(
      '/notifications',
      paged(({ viewer, query }) => listNotifications(ctx, viewer, query)),
    )
    .post(
      '/notifications/read',
      ok(({ viewer }) => markNotificationsRead(ctx, viewer)),
    )
    .post(
      '/notifications/:id/read',
      ok(({ viewer, params }) => markNotificationsRead(ctx, viewer, params.id)),
    );
