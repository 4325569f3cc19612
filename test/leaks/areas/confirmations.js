import { dataOf } from '../../support/client.js';
import { CLUB_MEMBERS } from '../viewers.js';

/**
 * A request discloses the checked name, so it comes from a person of its own. That profile is
 * unsearchable, and the request must not lead anyone to it.
 */
export async function createFixtures({ world, viewers, markers }) {
  const requester = await world.person({
    verified: true,
    searchable: false,
    alias: markers.createText('confirmation.alias', []),
    realName: markers.createText('confirmation.checkedName', CLUB_MEMBERS),
  });
  markers.addValue('confirmation.profileId', requester.id, []);
  const { experience } = await dataOf(
    requester.post(`/profiles/${requester.id}/experience`, {
      title: markers.createText('confirmation.title', CLUB_MEMBERS),
      organization: 'CD Ribeira',
      level: 'semi_pro',
      fromDate: '2020-07-01',
    }),
  );

  const club = viewers.unlockingPage;
  const path = `/profiles/${requester.id}/experience/${experience[0].id}/confirmation`;
  await dataOf(requester.post(path, { pageId: club.id }));
  const [confirmation] = await dataOf(club.get(`/pages/${club.id}/confirmations`));
  return { confirmation };
}

const buildAnswer = (page, confirmation) => ({
  params: { id: page.id, requestId: confirmation.id },
  body: { status: 'confirmed' },
});

export const ROUTES = {
  'POST /profiles/{id}/experience/{entryId}/confirmation': {
    request: ({ profiles: { anonymous }, viewers }) => ({
      params: { id: anonymous.id, entryId: anonymous.experience[0].id },
      body: { pageId: viewers.verifiedPage.id },
    }),
    allowed: ['owner'],
  },
  'GET /pages/{id}/confirmations': {
    request: ({ viewers }) => ({ params: viewers.unlockingPage }),
    allowed: CLUB_MEMBERS,
  },
  'PATCH /pages/{id}/confirmations/{requestId}': [
    {
      request: ({ viewers, confirmation }) => buildAnswer(viewers.unlockingPage, confirmation),
      allowed: CLUB_MEMBERS,
    },
    {
      request: ({ viewers, confirmation }) => buildAnswer(viewers.verifiedPage, confirmation),
      allowed: [],
    },
  ],
};
