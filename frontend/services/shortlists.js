import { encodePath } from './client';

const getEntryPath = (id, profileId) => encodePath`/shortlists/${id}/entries/${profileId}`;

export const createShortlistService = (client) => ({
  list: (pageId) => client.get(encodePath`/pages/${pageId}/shortlists`),
  create: (pageId, input, idempotencyKey) =>
    client.create(encodePath`/pages/${pageId}/shortlists`, input, idempotencyKey),
  get: (id) => client.get(encodePath`/shortlists/${id}`),
  rename: (id, input) => client.patch(encodePath`/shortlists/${id}`, input),
  delete: (id) => client.delete(encodePath`/shortlists/${id}`),
  listEntries: (id, query) => client.list(encodePath`/shortlists/${id}/entries`, query),
  compareEntries: (id, profileIds) =>
    client.get(encodePath`/shortlists/${id}/comparison`, { profileIds }),
  addEntry: (id, profileId) => client.put(getEntryPath(id, profileId)),
  setNote: (id, profileId, input) => client.patch(getEntryPath(id, profileId), input),
  removeEntry: (id, profileId) => client.delete(getEntryPath(id, profileId)),
});
