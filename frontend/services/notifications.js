import { encodePath } from './client';

export const createNotificationService = (client) => ({
  list: (query) => client.list('/notifications', query),
  markRead: (id) => client.post(encodePath`/notifications/${id}/read`),
  markAllRead: () => client.post('/notifications/read'),
  getSettings: () => client.get('/notifications/settings'),
  updateSettings: (changes) => client.patch('/notifications/settings', changes),
});
