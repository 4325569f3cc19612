import { GUARDIAN_PROFILE } from '@levelpitch/domain/youth.js';
import { dataOf } from '../../support/client.js';
import { createYouthProfile, YOUTH_INPUT } from '../../support/youth.js';
import { VERIFIED_PAGES } from '../viewers.js';

const YOUTH_VIEWERS = ['owner', 'moderator', ...VERIFIED_PAGES];
const ALL_VERIFIED_PAGES = [...VERIFIED_PAGES, 'hiddenFromPage', 'blockedPage'];
const SPRINT_SECONDS = 7.77;

/** The owner represents a player through a guardian profile, and has accepted no request. */
export async function createFixtures({ viewers, markers, identityGroups }) {
  const { owner, hiddenFromPage, blockedPage } = viewers;
  const alias = markers.createText('guardian.alias', ['owner']);
  const profile = await dataOf(
    owner.post('/profiles', { ...GUARDIAN_PROFILE, alias, country: 'ES' }),
  );
  markers.addValue('guardian.id', profile.id, ['owner']);
  const guardian = owner.as(profile.id);
  await dataOf(guardian.put(`/profiles/${profile.id}/hidden-from/${hiddenFromPage.id}`));
  await dataOf(guardian.put(`/blocks/${blockedPage.id}`));

  const youth = await createYouthProfile(guardian, { metrics: { sprint30mSec: SPRINT_SECONDS } });
  markers.addValue('youth.id', youth.id, YOUTH_VIEWERS);
  markers.addValue('youth.alias', youth.alias, YOUTH_VIEWERS);
  markers.addValue('youth.sprint', `"sprint30mSec":${SPRINT_SECONDS}`, YOUTH_VIEWERS);
  identityGroups.push([youth.id, youth.alias]);

  function requestContact(viewerName) {
    const readers = ['owner', 'moderator', viewerName];
    const message = markers.createText(`contactRequest.${viewerName}`, readers);
    return dataOf(viewers[viewerName].post(`/youth/${youth.id}/contact-requests`, { message }));
  }
  const declinedRequest = await requestContact('revokedPage');
  await dataOf(owner.patch(`/contact-requests/${declinedRequest.id}`, { status: 'declined' }));
  return { youth, contactRequest: await requestContact('verifiedPage') };
}

const toYouth = (body) => (fixture) => ({ params: fixture.youth, body });
const toContactRequest = (body) => (fixture) => ({ params: fixture.contactRequest, body });

export const ROUTES = {
  'POST /youth': { request: () => ({ body: YOUTH_INPUT }), allowed: ['owner'] },
  'GET /youth': {
    allowed: ALL_VERIFIED_PAGES,
    getCount: ({ meta }) => meta.total,
    expectedCounts: Object.fromEntries(VERIFIED_PAGES.map((name) => [name, 1])),
  },
  'GET /account/youth': { getCount: ({ meta }) => meta.total, expectedCounts: { owner: 1 } },
  'GET /youth/{id}': { request: toYouth(), allowed: ['owner', ...VERIFIED_PAGES] },
  'PATCH /youth/{id}': { request: toYouth({ paused: true }), allowed: ['owner'] },
  'DELETE /youth/{id}': { request: toYouth(), allowed: ['owner'] },
  'POST /youth/{id}/contact-requests': {
    request: toYouth({ message: 'May we talk?' }),
    allowed: ['unlockingPage'],
  },
  'GET /contact-requests': { getCount: ({ meta }) => meta.pending, expectedCounts: { owner: 1 } },
  'GET /contact-requests/sent': { allowed: ALL_VERIFIED_PAGES },
  'PATCH /contact-requests/{id}': {
    request: toContactRequest({ status: 'accepted' }),
    allowed: ['owner'],
  },
  'GET /admin/contact-requests': { allowed: ['moderator'] },
  'POST /admin/contact-requests/{id}/review': {
    request: toContactRequest(),
    allowed: ['moderator'],
  },
  'POST /admin/contact-requests/{id}/stop': {
    request: toContactRequest({ note: 'Asks for a fee.' }),
    allowed: ['moderator'],
  },
  'POST /reports': {
    request: ({ contactRequest }) => ({
      body: { targetType: 'contact_request', targetId: contactRequest.id, reason: 'child_safety' },
    }),
    allowed: ['owner'],
  },
};
