import { encodePath } from './client';

export const createPageService = (client) => ({
  create: (input, idempotencyKey) => client.create('/pages', input, idempotencyKey),
  find: (query) => client.list('/pages', query),
  get: (id) => client.get(encodePath`/pages/${id}`, { skipView: true }),
  update: (id, changes) => client.patch(encodePath`/pages/${id}`, changes),
  getVerification: (id) => client.get(encodePath`/pages/${id}/verification`),
  requestVerification: (id, input) => client.post(encodePath`/pages/${id}/verification`, input),
  listConfirmations: (id, query) => client.list(encodePath`/pages/${id}/confirmations`, query),
  answerConfirmation: (id, requestId, status) =>
    client.patch(encodePath`/pages/${id}/confirmations/${requestId}`, { status }),
});
