import { dataOf } from '../../support/client.js';
import { CLUB_MEMBERS, EXCLUDED_VIEWERS, ONE_PER_PROFILE_VIEWER } from '../viewers.js';

const GOALKEEPERS = { list: 'people', search: { position: ['GK'] }, dailyEmail: true };

/** Saved searches that the anonymous profile then starts to match, which raises alerts. */
export async function createFixtures({ viewers, markers, profiles }) {
  for (const viewerName of EXCLUDED_VIEWERS) {
    await dataOf(viewers[viewerName].post('/saved-searches', { ...GOALKEEPERS, name: 'Keepers' }));
  }
  const name = markers.createText('savedSearch.name', ['verifiedPage']);
  const savedSearch = await dataOf(
    viewers.verifiedPage.post('/saved-searches', { ...GOALKEEPERS, name }),
  );
  await dataOf(viewers.owner.patch(`/profiles/${profiles.anonymous.id}`, { positions: ['GK'] }));
  return { savedSearch };
}

const getTotal = ({ meta }) => meta.total;

const OWN_SEARCH = {
  request: ({ savedSearch }) => ({ params: savedSearch }),
  allowed: ['verifiedPage'],
};

export const ROUTES = {
  'GET /people': [
    { request: () => ({ query: { limit: 100 } }) },
    { request: ({ opening }) => ({ query: { openingId: opening.id } }), allowed: CLUB_MEMBERS },
    {
      request: ({ profiles }) => ({ query: { q: profiles.anonymous.alias } }),
      getCount: getTotal,
      expectedCounts: ONE_PER_PROFILE_VIEWER,
    },
    { getCount: ({ meta }) => meta.facets.country.IS, expectedCounts: ONE_PER_PROFILE_VIEWER },
    // A value that is not public matches no filter, and nor does an unsearchable profile.
    {
      request: ({ profiles: { unlockedOnly, hiddenFields }, unsearchableProfile }) => [
        { query: { country: [unlockedOnly.country, hiddenFields.country] } },
        { query: { licence: unlockedOnly.licences } },
        { query: { ageBand: hiddenFields.ageBand } },
        { query: { movesTo: hiddenFields.expectations.regions } },
        { query: { role: unsearchableProfile.role } },
      ],
      getCount: getTotal,
      expectedCounts: {},
    },
  ],
  'GET /board': { request: () => ({ query: { limit: 100 } }) },
  'GET /pages': { request: () => ({ query: { limit: 100 } }) },
  'POST /saved-searches': { request: () => ({ body: { ...GOALKEEPERS, name: 'Keepers' } }) },
  'GET /saved-searches': {
    getCount: ({ data }) => data[0]?.newCount,
    expectedCounts: { verifiedPage: 1 },
  },
  'GET /saved-searches/{id}': OWN_SEARCH,
  'PATCH /saved-searches/{id}': {
    request: ({ savedSearch }) => ({ params: savedSearch, body: { name: 'Renamed' } }),
    allowed: ['verifiedPage'],
  },
  'DELETE /saved-searches/{id}': OWN_SEARCH,
  'POST /unsubscribe': {
    request: ({ viewers }) => ({ query: { token: `${viewers.verifiedPage.accountId}.incorrect` } }),
    allowed: [],
  },
};
