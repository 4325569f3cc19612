import { encodePath } from './client';

export const createPrivacyService = (client) => ({
  getPreview: (id, audience) => client.get(encodePath`/profiles/${id}/preview`, { as: audience }),
  unlock: (id) => client.post(encodePath`/profiles/${id}/unlocks`),
  listUnlocks: (id, query) => client.list(encodePath`/profiles/${id}/unlocks`, query),
  revoke: (id, pageId) => client.delete(encodePath`/profiles/${id}/unlocks?pageId=${pageId}`),
  listHiddenFrom: (id, query) => client.list(encodePath`/profiles/${id}/hidden-from`, query),
  hide: (id, pageId) => client.put(encodePath`/profiles/${id}/hidden-from/${pageId}`),
  stopHiding: (id, pageId) => client.delete(encodePath`/profiles/${id}/hidden-from/${pageId}`),
  listBlocked: (query) => client.list('/blocks', query),
  listBlockedMessages: (id, query) => client.list(encodePath`/blocks/${id}/messages`, query),
  block: (id) => client.put(encodePath`/blocks/${id}`),
  unblock: (id) => client.delete(encodePath`/blocks/${id}`),
  report: (input) => client.post('/reports', input),
});
