import { randomUUID } from 'node:crypto';
import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsInput,
} from '@levelpitch/domain/notificationSettings.js';
import { accept } from '@levelpitch/domain/refusals.js';

const getSettings = (account) => ({ ...DEFAULT_NOTIFICATION_SETTINGS, ...account.settings });

/** The notification routes of the in-memory server, and its `sendNotification`. */
export function createMemoryNotifications({ actors, now, emitToActors }) {
  function sendNotification({ kind, actorId, sourceId, subjectId = null, details = {} }) {
    const { account } = actors.get(actorId);
    if (getSettings(account)[NOTIFICATIONS[kind].topic] === 'off') return;
    const source = actors.get(sourceId)?.party ?? null;
    const content = { kind, actorId, source, subjectId, details };
    account.notifications.unshift({ id: randomUUID(), ...content, readAt: null, createdAt: now() });
    emitToActors([actorId], 'notification:new', { kind });
  }

  function markRead({ account, id }) {
    for (const notification of account.notifications) {
      if (!id || notification.id === id) notification.readAt ??= now();
    }
    return { data: null };
  }

  const routes = {
    'GET /notifications': ({ account: { notifications } }) => ({
      data: notifications,
      meta: { nextCursor: null, unread: notifications.filter(({ readAt }) => !readAt).length },
    }),
    'POST /notifications/read': markRead,
    'POST /notifications/{id}/read': markRead,
    'GET /notifications/settings': ({ account }) => ({ data: getSettings(account) }),
    'PATCH /notifications/settings'({ account, body }) {
      account.settings = { ...account.settings, ...accept(notificationSettingsInput, body) };
      return { data: getSettings(account) };
    },
  };
  return { routes, sendNotification };
}
