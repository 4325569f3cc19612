import { MINUTE } from '@levelpitch/domain/time.js';
import { useApiQuery, useApiList } from './useApiQuery';
import { useApiMutation } from './useApiMutation';

export const useNotifications = () =>
  useApiList(['notifications'], (api, page) => api.notifications.list(page));

export const useUnreadCount = () =>
  useApiQuery(['unread'], async (api) => (await api.notifications.list({ limit: 1 })).meta.unread, {
    refetchInterval: MINUTE,
  }).data;

export const useMarkRead = () => useApiMutation((api, id) => api.notifications.markRead(id));
export const useMarkAllRead = () => useApiMutation((api) => api.notifications.markAllRead());
