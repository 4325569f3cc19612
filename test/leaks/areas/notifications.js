import { dataOf } from '../../support/client.js';

export async function createFixtures({ viewers }) {
  const [notification] = await dataOf(viewers.owner.get('/notifications'));
  return { notification };
}

export const ROUTES = {
  // The unread count must not include a notification that the list withholds.
  'GET /notifications': {
    request: () => ({ query: { limit: 100 } }),
    getCount: ({ data, meta }) => meta.unread - data.filter(({ readAt }) => !readAt).length,
    expectedCounts: {},
  },
  'GET /notifications/settings': {},
  'PATCH /notifications/settings': { request: () => ({ body: { messages: 'app' } }) },
  'POST /notifications/read': {},
  'POST /notifications/{id}/read': {
    request: ({ notification }) => ({ params: notification }),
    allowed: ['owner'],
  },
};
