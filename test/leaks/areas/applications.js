import { dataOf } from '../../support/client.js';
import { CLUB_MEMBERS } from '../viewers.js';

const BOTH_SIDES = ['owner', ...CLUB_MEMBERS];

export async function createFixtures({ viewers, markers, profiles, unsearchableProfile, opening }) {
  const submitApplication = ({ id }, profile, note) =>
    dataOf(viewers.owner.post(`/openings/${id}/applications`, { profileId: profile.id, note }));

  const note = markers.createText('application.note', BOTH_SIDES);
  const application = await submitApplication(opening, profiles.anonymous, note);
  await submitApplication(opening, unsearchableProfile);

  // Applying unlocks nothing, for a verified page or any other.
  for (const page of [viewers.unverifiedPage, viewers.verifiedPage, viewers.revokedPage]) {
    await submitApplication(await page.publish(), profiles.anonymous);
  }

  const excludedNote = markers.createText('excludedApplication.note', ['owner']);
  const excludedApplications = [];
  for (const page of [viewers.hiddenFromPage, viewers.blockedPage]) {
    const pageOpening = await page.publish();
    excludedApplications.push(
      await submitApplication(pageOpening, profiles.anonymous, excludedNote),
    );
  }
  return { application, excludedApplications };
}

export const ROUTES = {
  'POST /openings/{id}/applications': {
    request: ({ opening, profiles }) => ({
      params: opening,
      body: { profileId: profiles.hiddenFields.id },
    }),
    allowed: ['owner'],
  },
  'GET /openings/{id}/applications': [
    { request: ({ opening }) => ({ params: opening }), allowed: CLUB_MEMBERS },
    {
      request: ({ excludedApplications }) =>
        excludedApplications.map(({ openingId }) => ({ params: { id: openingId } })),
    },
  ],
  'GET /openings/{id}': [
    {
      request: ({ opening }) => ({ params: opening }),
      getCount: ({ data }) => data.applicantCount,
      expectedCounts: { unlockingPage: 2, unlockingMember: 2 },
    },
    {
      request: ({ excludedApplications }) =>
        excludedApplications.map(({ openingId }) => ({ params: { id: openingId } })),
      getCount: ({ data }) => data.applicantCount,
      expectedCounts: {},
    },
  ],
  'GET /applications': {},
  'GET /applications/{id}': [
    { request: ({ application }) => ({ params: application }), allowed: BOTH_SIDES },
    { request: ({ excludedApplications }) => excludedApplications.map((params) => ({ params })) },
  ],
  'PATCH /applications/{id}': [
    {
      request: ({ application }) => ({ params: application, body: { status: 'offered' } }),
      allowed: CLUB_MEMBERS,
    },
    {
      request: ({ application }) => ({ params: application, body: { status: 'withdrawn' } }),
      allowed: ['owner'],
    },
    {
      request: ({ excludedApplications }) =>
        excludedApplications.map((params) => ({ params, body: { status: 'rejected' } })),
      allowed: [],
    },
  ],
};
