import { encodePath } from './client';

export const createOpeningService = (client) => ({
  create: (pageId, input, idempotencyKey) =>
    client.create(encodePath`/pages/${pageId}/openings`, input, idempotencyKey),
  listForPage: (pageId, query) => client.list(encodePath`/pages/${pageId}/openings`, query),
  get: (id) => client.get(encodePath`/openings/${id}`),
  update: (id, changes) => client.patch(encodePath`/openings/${id}`, changes),
  deleteDraft: (id) => client.delete(encodePath`/openings/${id}`),
  listSaved: (query) => client.list('/saved-openings', query),
  setSaved: (id, saved) => client[saved ? 'put' : 'delete'](encodePath`/saved-openings/${id}`),
});
