import { CLUB_MEMBERS, PROFILE_VIEWERS } from '../viewers.js';

const EXPERIENCE = { title: 'Captain', organization: 'CD Ribeira', fromDate: '2018-07-01' };

const getEntryParams = ({ profiles: { anonymous } }) => ({
  id: anonymous.id,
  entryId: anonymous.experience[0].id,
});

export const ROUTES = {
  'POST /profiles': {
    request: () => ({ body: { category: 'player', role: 'player', alias: 'New', country: 'ES' } }),
  },
  'GET /profiles/{id}': [
    {
      request: ({ profiles }) => Object.values(profiles).map(({ id }) => ({ params: { id } })),
      allowed: PROFILE_VIEWERS,
    },
    {
      request: ({ unsearchableProfile }) => ({ params: unsearchableProfile }),
      allowed: ['owner', ...CLUB_MEMBERS],
    },
  ],
  'PATCH /profiles/{id}': [
    {
      request: ({ profiles }) => ({ params: profiles.anonymous, body: { anonymous: false } }),
      allowed: ['owner'],
    },
    {
      request: ({ viewers }) => ({ params: viewers.unconfirmed, body: { level: 'pro' } }),
      allowed: ['unconfirmed'],
    },
  ],
  'POST /profiles/{id}/experience': {
    request: ({ profiles }) => ({ params: profiles.anonymous, body: EXPERIENCE }),
    allowed: ['owner'],
  },
  'PATCH /profiles/{id}/experience/{entryId}': [
    {
      request: (fixture) => ({ params: getEntryParams(fixture), body: EXPERIENCE }),
      allowed: ['owner'],
    },
    {
      request: (fixture) => ({
        params: { ...getEntryParams(fixture), id: fixture.viewers.stranger.id },
        body: EXPERIENCE,
      }),
      allowed: [],
    },
  ],
  'DELETE /profiles/{id}/experience/{entryId}': [
    { request: (fixture) => ({ params: getEntryParams(fixture) }), allowed: ['owner'] },
    {
      request: (fixture) => ({
        params: { ...getEntryParams(fixture), id: fixture.viewers.stranger.id },
      }),
      allowed: [],
    },
  ],
};
