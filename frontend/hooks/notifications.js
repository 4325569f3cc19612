import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';

const QUERY_NAMES = ['notifications', 'unread'];

export const useNotifications = () =>
  useApiList(['notifications'], (api, page) => api.notifications.list(page));

export const useUnreadCount = () =>
  useApiQuery(['unread'], async (api) => (await api.notifications.list({ limit: 1 })).meta.unread)
    .data;

export const useMarkRead = () =>
  useApiMutation((api, id) => api.notifications.markRead(id), QUERY_NAMES);
export const useMarkAllRead = () =>
  useApiMutation((api) => api.notifications.markAllRead(), QUERY_NAMES);

export const useNotificationSettings = () =>
  useApiQuery(['notificationSettings'], (api) => api.notifications.getSettings());
export const useUpdateNotificationSettings = () =>
  useApiMutation(
    (api, changes) => api.notifications.updateSettings(changes),
    ['notificationSettings'],
  );
