import { encodePath } from './client';

export const createYouthService = (client) => ({
  get: (id) => client.get(encodePath`/youth/${id}`),
  listOwn: (query) => client.list('/account/youth', query),
  create: (input, idempotencyKey) => client.create('/youth', input, idempotencyKey),
  update: (id, changes) => client.patch(encodePath`/youth/${id}`, changes),
  delete: (id) => client.delete(encodePath`/youth/${id}`),
  requestContact: (id, input) => client.post(encodePath`/youth/${id}/contact-requests`, input),
  listReceivedRequests: (query) => client.list('/contact-requests', query),
  listSentRequests: (query) => client.list('/contact-requests/sent', query),
  answerRequest: (id, status) => client.patch(encodePath`/contact-requests/${id}`, { status }),
});
