import { AUDIENCES } from '@levelpitch/domain/visibility.js';

const OWN_PROFILE = {
  request: ({ profiles }) => ({ params: profiles.anonymous }),
  allowed: ['owner'],
};

export const ROUTES = {
  'GET /profiles/{id}/preview': {
    request: ({ profiles }) =>
      AUDIENCES.map((as) => ({ params: profiles.anonymous, query: { as } })),
    allowed: ['owner'],
  },
  'GET /profiles/{id}/unlocks': OWN_PROFILE,
  // An unlock of this profile discloses nothing, so `verifiedPage` stays a page that sees no marker.
  'POST /profiles/{id}/unlocks': {
    request: ({ profiles }) => ({ params: profiles.hiddenFields }),
    allowed: ['verifiedPage', 'unlockingPage'],
  },
  'DELETE /profiles/{id}/unlocks': {
    request: ({ profiles, viewers }) => ({
      params: profiles.anonymous,
      query: { pageId: viewers.unlockingPage.id },
    }),
    allowed: ['owner'],
  },
  'GET /profiles/{id}/hidden-from': OWN_PROFILE,
  'PUT /profiles/{id}/hidden-from/{pageId}': {
    request: ({ profiles, viewers }) => ({
      params: { id: profiles.anonymous.id, pageId: viewers.verifiedPage.id },
    }),
    allowed: ['owner'],
  },
  'DELETE /profiles/{id}/hidden-from/{pageId}': {
    request: ({ profiles, viewers }) => ({
      params: { id: profiles.anonymous.id, pageId: viewers.hiddenFromPage.id },
    }),
    allowed: ['owner'],
  },
  'GET /blocks': { getCount: ({ data }) => data.length, expectedCounts: { owner: 2 } },
  'PUT /blocks/{id}': { request: ({ profiles }) => ({ params: profiles.anonymous }) },
  'DELETE /blocks/{id}': {
    request: ({ profiles, viewers }) => [
      { params: viewers.blockedPerson },
      { params: profiles.anonymous },
    ],
    allowed: ['owner'],
  },
};
