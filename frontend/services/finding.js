import { encodePath } from './client';

export const createFindingService = (client) => ({
  find: (list, search) => client.list(encodePath`/${list}`, search),
  listSavedSearches: (query) => client.list('/saved-searches', query),
  saveSearch: (input, idempotencyKey) => client.create('/saved-searches', input, idempotencyKey),
  updateSearch: (id, changes) => client.patch(encodePath`/saved-searches/${id}`, changes),
  deleteSearch: (id) => client.delete(encodePath`/saved-searches/${id}`),
  unsubscribe: (token) => client.post(encodePath`/unsubscribe?token=${token}`),
});
