import { dataOf } from '../../support/client.js';

export async function createFixtures({ viewers, markers, ownerPage }) {
  const evidence = markers.createText('pageRequest.evidence', ['owner', 'moderator']);
  await dataOf(viewers.owner.post(`/pages/${ownerPage.id}/verification`, { evidence }));
  const input = { type: 'agency', name: 'Atlantic Agency', country: 'ES' };
  return { unrequestedPage: await dataOf(viewers.verifiedPage.post('/pages', input)) };
}

export const ROUTES = {
  'POST /pages': { request: () => ({ body: { type: 'scout', name: 'New', country: 'ES' } }) },
  'GET /pages/{id}': {
    request: ({ viewers, ownerPage }) => [{ params: ownerPage }, { params: viewers.unlockingPage }],
  },
  'PATCH /pages/{id}': [
    {
      request: ({ viewers }) => ({ params: viewers.unlockingPage, body: { city: 'Vigo' } }),
      allowed: ['unlockingPage'],
    },
    {
      request: ({ unrequestedPage }) => ({ params: unrequestedPage, body: { city: 'Vigo' } }),
      allowed: ['verifiedPage'],
    },
  ],
  'POST /pages/{id}/verification': {
    request: ({ unrequestedPage }) => ({ params: unrequestedPage, body: { evidence: 'Licence' } }),
    allowed: ['verifiedPage'],
  },
  'GET /pages/{id}/verification': {
    request: ({ ownerPage }) => ({ params: ownerPage }),
    allowed: ['owner'],
  },
};
