import { dataOf } from '../../support/client.js';

/** The owner's named profile looks at people who are later hidden from or blocked. */
export async function createFixtures({ viewers, profiles }) {
  const namedOwner = viewers.owner.as(profiles.unlockedOnly.id);
  for (const { id } of [viewers.stranger, viewers.hiddenFromMember, viewers.blockedPerson]) {
    await dataOf(namedOwner.get(`/profiles/${id}`));
  }
}

const countNamedPeople = ({ data }) =>
  data.viewers.filter(({ kind, anonymous }) => kind === 'profile' && !anonymous).length;

const countUnlistedViews = ({ data }) =>
  data.viewers.reduce((remainder, { viewCount }) => remainder - viewCount, data.total);

export const ROUTES = {
  'GET /analytics/views': [
    { getCount: countNamedPeople, expectedCounts: { stranger: 1 } },
    { getCount: countUnlistedViews, expectedCounts: {} },
  ],
  'GET /analytics/posts': {},
  'GET /analytics/openings': {},
  'POST /impressions': { request: ({ post }) => ({ body: { postIds: [post.id] } }) },
};
