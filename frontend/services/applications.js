import { encodePath } from './client';

export const createApplicationService = (client) => ({
  create: (openingId, input) => client.post(encodePath`/openings/${openingId}/applications`, input),
  listForOpening: (openingId, query) =>
    client.list(encodePath`/openings/${openingId}/applications`, query),
  list: (query) => client.list('/applications', query),
  get: (id) => client.get(encodePath`/applications/${id}`),
  setStatus: (id, status) => client.patch(encodePath`/applications/${id}`, { status }),
});
