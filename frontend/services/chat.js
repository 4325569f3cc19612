import { encodePath } from './client';

export const createChatService = (client) => ({
  open: (recipientId) => client.post('/conversations', { recipientId }),
  list: (query) => client.list('/conversations', query),
  get: (id) => client.get(encodePath`/conversations/${id}`),
  listMessages: (id, query) => client.get(encodePath`/conversations/${id}/messages`, query),
  getUnreadCounts: () => client.get('/conversations/unread'),
});
