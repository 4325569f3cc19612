import { encodePath } from './client';

const buildEntryPath = (id, entryId) => encodePath`/profiles/${id}/experience/${entryId}`;

export const createProfileService = (client) => ({
  create: (input, idempotencyKey) => client.create('/profiles', input, idempotencyKey),
  get: (id) => client.get(encodePath`/profiles/${id}`, { skipView: true }),
  update: (id, changes) => client.patch(encodePath`/profiles/${id}`, changes),
  addEntry: (id, entry, idempotencyKey) =>
    client.create(encodePath`/profiles/${id}/experience`, entry, idempotencyKey),
  updateEntry: (id, entryId, entry) => client.patch(buildEntryPath(id, entryId), entry),
  removeEntry: (id, entryId) => client.delete(buildEntryPath(id, entryId)),
  requestConfirmation: (id, entryId, pageId) =>
    client.post(`${buildEntryPath(id, entryId)}/confirmation`, { pageId }),
});
