import { addActorParam } from '@levelpitch/domain/actorLinks.js';
import { notificationPath } from '@levelpitch/domain/notifications.js';

/** The URL at which `accountId` opens `notification`, as the actor that it is for. */
export function getNotificationUrl(ctx, accountId, notification) {
  const { actorId } = notification;
  const path = notificationPath(notification);
  return ctx.config.appUrl + (actorId ? addActorParam(path, accountId, actorId) : path);
}
