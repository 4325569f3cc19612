import { OPENING } from '../../support/cast.js';
import { dataOf } from '../../support/client.js';
import { CLUB_MEMBERS } from '../viewers.js';

export async function createFixtures({ viewers, markers, opening }) {
  const draft = await viewers.unlockingPage.publish({
    status: 'draft',
    title: markers.createText('draft.title', CLUB_MEMBERS),
    description: markers.createText('draft.description', CLUB_MEMBERS),
  });
  markers.addValue('draft.id', draft.id, CLUB_MEMBERS);
  await dataOf(viewers.owner.put(`/saved-openings/${opening.id}`));
  return { draft };
}

const OWN_DRAFT = { request: ({ draft }) => ({ params: draft }), allowed: CLUB_MEMBERS };

export const ROUTES = {
  'POST /pages/{id}/openings': {
    request: ({ viewers }) => ({ params: viewers.unlockingPage, body: OPENING }),
    allowed: CLUB_MEMBERS,
  },
  'GET /pages/{id}/openings': {
    request: ({ viewers }) => [
      { params: viewers.unlockingPage },
      { params: viewers.unlockingPage, query: { status: 'draft' } },
    ],
  },
  'GET /openings/{id}': OWN_DRAFT,
  'PATCH /openings/{id}': {
    request: ({ opening }) => ({ params: opening, body: { status: 'closed' } }),
    allowed: CLUB_MEMBERS,
  },
  'DELETE /openings/{id}': OWN_DRAFT,
  'GET /saved-openings': { getCount: ({ data }) => data.length, expectedCounts: { owner: 1 } },
  'PUT /saved-openings/{id}': OWN_DRAFT,
  'DELETE /saved-openings/{id}': {
    request: ({ opening }) => ({ params: opening }),
    allowed: ['owner'],
  },
};
