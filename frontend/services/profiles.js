import { encodePath } from './client';

const buildEntryPath = (id, entryId) => encodePath`/profiles/${id}/experience/${entryId}`;

export const createProfileService = (client) => ({
  create: (input, key) => client.create('/profiles', input, key),
  get: (id) => client.get(encodePath`/profiles/${id}`, { skipView: true }),
  update: (id, changes) => client.patch(encodePath`/profiles/${id}`, changes),
  addEntry: (id, entry, key) => client.create(encodePath`/profiles/${id}/experience`, entry, key),
  updateEntry: (id, entryId, entry) => client.patch(buildEntryPath(id, entryId), entry),
  removeEntry: (id, entryId) => client.delete(buildEntryPath(id, entryId)),
  requestConfirmation: (id, entryId, pageId) =>
    client.post(`${buildEntryPath(id, entryId)}/confirmation`, { pageId }),
});
