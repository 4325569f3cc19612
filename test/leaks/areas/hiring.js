import { dataOf } from '../../support/client.js';
import { submitApplication } from '../../support/hiring.js';
import { connectSocket } from '../../support/sockets.js';
import { CLUB_MEMBERS, ALL_VIEWERS } from '../viewers.js';

const SHARED_MARKERS = [
  'bio',
  'highlightTitle',
  'highlightUrl',
  'experienceTitle',
  'experienceOrganization',
  'licences',
];

async function createSharingApplications({ viewers, markers, profiles }) {
  const applyWithDetails = async (profile, page) =>
    submitApplication(viewers.owner, await page.publish(), {
      profileId: profile.id,
      shareDetails: true,
    });

  const shared = await applyWithDetails(profiles.unlockedOnly, viewers.unverifiedPage);
  for (const name of SHARED_MARKERS)
    markers.allowViewers(`unlockedOnly.${name}`, ['unverifiedPage'], /\/(applications|profiles)/);

  // Neither of these two discloses anything.
  const hidden = await applyWithDetails(profiles.hiddenFields, viewers.unverifiedPage);
  const withdrawn = await applyWithDetails(profiles.unlockedOnly, viewers.verifiedPage);
  await dataOf(viewers.owner.patch(`/applications/${withdrawn.id}`, { status: 'withdrawn' }));
  return [shared, hidden, withdrawn];
}

export async function createFixtures(fixture) {
  const { viewers, markers, profiles, opening, application } = fixture;
  const club = viewers.unlockingPage;
  const body = markers.createText('reply.body', ['owner', ...CLUB_MEMBERS]);
  await dataOf(club.post(`/applications/${application.id}/replies`, { body, clientId: 'first' }));
  // Read straight away, so that the owner's unread count stays as the chat area expects.
  const socket = await connectSocket(fixture.world.origin, viewers.owner);
  await socket.emitWithAck('message:read', { conversationId: fixture.conversationId });
  socket.close();

  await dataOf(
    club.post(`/openings/${opening.id}/invitations`, { profileId: profiles.unlockedOnly.id }),
  );
  const [openingInvitation] = await dataOf(viewers.owner.get('/invitations'));
  return { openingInvitation, sharingApplications: await createSharingApplications(fixture) };
}

const REPLY = { body: 'Hello', clientId: 'second' };

export const ROUTES = {
  'GET /applications/{id}': {
    request: ({ sharingApplications }) => sharingApplications.map((params) => ({ params })),
  },
  'PATCH /openings/{id}/applications': [
    {
      request: ({ opening, application }) => ({
        params: opening,
        body: { ids: [application.id], status: 'rejected' },
      }),
      allowed: CLUB_MEMBERS,
    },
    {
      request: ({ excludedApplications }) =>
        excludedApplications.map(({ id, openingId }) => ({
          params: { id: openingId },
          body: { ids: [id], status: 'rejected' },
        })),
      allowed: [],
    },
  ],
  'POST /applications/{id}/replies': [
    { request: ({ application }) => ({ params: application, body: REPLY }), allowed: CLUB_MEMBERS },
    {
      request: ({ excludedApplications }) =>
        excludedApplications.map((params) => ({ params, body: REPLY })),
      allowed: [],
    },
  ],
  'GET /openings/{id}/application-preview': {
    request: ({ opening, profiles }) => ({
      params: opening,
      query: { profileId: profiles.anonymous.id, shareDetails: true },
    }),
    allowed: ['owner'],
  },
  'POST /openings/{id}/invitations': [
    {
      request: ({ opening, profiles }) => ({
        params: opening,
        body: { profileId: profiles.hiddenFields.id },
      }),
      allowed: CLUB_MEMBERS,
    },
    {
      request: ({ excludedApplications }) =>
        excludedApplications.map(({ openingId, profileId }) => ({
          params: { id: openingId },
          body: { profileId },
        })),
      allowed: [],
    },
  ],
  'GET /pages/{id}/invitation-options': [
    {
      request: ({ viewers, profiles }) => ({
        params: viewers.unlockingPage,
        query: { profileId: profiles.anonymous.id },
      }),
      allowed: CLUB_MEMBERS,
    },
    {
      request: ({ excludedApplications }) =>
        excludedApplications.map(({ opening, profileId }) => ({
          params: opening.page,
          query: { profileId },
        })),
      allowed: [],
    },
  ],
  'GET /invitations': { getCount: ({ data }) => data.length, expectedCounts: { owner: 1 } },
  'DELETE /invitations/{id}': {
    request: ({ openingInvitation }) => ({ params: openingInvitation }),
    allowed: ['owner'],
  },
  'GET /public/openings/{id}': [
    { request: ({ opening }) => ({ params: opening }), allowed: ALL_VIEWERS },
    { request: ({ draft }) => ({ params: draft }), allowed: [] },
  ],
  'GET /public/pages/{id}': [
    { request: ({ viewers }) => ({ params: viewers.unlockingPage }), allowed: ALL_VIEWERS },
    {
      request: ({ ownerPage, profiles }) => [{ params: ownerPage }, { params: profiles.anonymous }],
      allowed: [],
    },
  ],
  'GET /public/pages/{id}/openings': {
    request: ({ viewers }) => ({ params: viewers.unlockingPage }),
    allowed: ALL_VIEWERS,
  },
};
