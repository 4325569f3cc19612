import { dataOf } from '../../support/client.js';
import { CLUB_MEMBERS } from '../viewers.js';

export async function createFixtures({ viewers, markers }) {
  const club = viewers.unlockingPage;
  const inviteMember = (email) =>
    dataOf(club.post(`/pages/${club.id}/member-invitations`, { email }));
  await inviteMember(`${markers.createText('memberInvitation.email', CLUB_MEMBERS)}@example.test`);

  const { members } = await dataOf(club.get(`/pages/${club.id}/members`));
  return {
    memberInvitation: await inviteMember(viewers.stranger.email),
    memberParams: { id: club.id, memberId: members.find(({ isSelf }) => !isSelf).id },
  };
}

const OWN_INVITATION = {
  request: ({ memberInvitation }) => ({ params: memberInvitation }),
  allowed: ['stranger'],
};

export const ROUTES = {
  'GET /pages/{id}/members': {
    request: ({ viewers }) => ({ params: viewers.unlockingPage }),
    allowed: CLUB_MEMBERS,
  },
  'PATCH /pages/{id}/members/{memberId}': {
    request: ({ memberParams }) => ({ params: memberParams, body: { role: 'admin' } }),
    allowed: ['unlockingPage'],
  },
  'DELETE /pages/{id}/members/{memberId}': {
    request: ({ memberParams }) => ({ params: memberParams }),
    allowed: CLUB_MEMBERS,
  },
  'POST /pages/{id}/member-invitations': {
    request: ({ viewers }) => ({
      params: viewers.unlockingPage,
      body: { email: 'new@example.test' },
    }),
    allowed: ['unlockingPage'],
  },
  'DELETE /pages/{id}/member-invitations/{invitationId}': {
    request: ({ viewers, memberInvitation }) => ({
      params: { id: viewers.unlockingPage.id, invitationId: memberInvitation.id },
    }),
    allowed: ['unlockingPage'],
  },
  'GET /member-invitations': {
    getCount: ({ data }) => data.length,
    expectedCounts: { stranger: 1 },
  },
  'POST /member-invitations/{id}/acceptance': OWN_INVITATION,
  'DELETE /member-invitations/{id}': OWN_INVITATION,
};
