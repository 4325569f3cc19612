import { beforeEach, describe, expect, test } from '@jest/globals';
import { dataOf } from '../../support/client.js';
import { useWorld } from '../../support/useWorld.js';
import {
  createGuardian,
  createYouthProfile,
  GUARDIAN,
  sendContactRequest,
} from '../../support/youth.js';

const world = useWorld();
let guardian, club, request;

beforeEach(async () => {
  guardian = await createGuardian(world);
  club = await world.club({ verified: true });
  request = await dataOf(sendContactRequest(club, await createYouthProfile(guardian)));
});

const answerRequest = (status) =>
  dataOf(guardian.patch(`/contact-requests/${request.id}`, { status }));

const listAcceptedRequests = (page, profile) =>
  dataOf(page.get(`/contact-requests/sent?acceptedBy=${profile.id}`));

describe('the guardian’s profile', () => {
  test('is not found while the request is pending', async () => {
    expect((await club.get(`/profiles/${guardian.id}`)).status).toBe(404);
  });

  test('opens under its alias once the request is accepted', async () => {
    await answerRequest('accepted');
    const profile = await dataOf(club.get(`/profiles/${guardian.id}`));
    expect(profile).toMatchObject({ name: GUARDIAN.alias, realName: null });
  });

  test('is not found by another page after the acceptance', async () => {
    await answerRequest('accepted');
    const otherClub = await world.club({ verified: true });
    expect((await otherClub.get(`/profiles/${guardian.id}`)).status).toBe(404);
  });
});

describe('acceptedBy', () => {
  test('matches the accepted request and not a sibling’s pending one', async () => {
    await dataOf(sendContactRequest(club, await createYouthProfile(guardian)));
    await answerRequest('accepted');
    expect(await listAcceptedRequests(club, guardian)).toMatchObject([{ id: request.id }]);
  });

  test('does not match a declined request', async () => {
    await answerRequest('declined');
    expect(await listAcceptedRequests(club, guardian)).toEqual([]);
  });

  test('does not match another page’s request', async () => {
    await answerRequest('accepted');
    expect(await listAcceptedRequests(await world.club({ verified: true }), guardian)).toEqual([]);
  });

  test('does not match another profile of the guardian’s account', async () => {
    const input = { category: 'player', role: 'player', alias: 'Carril 17', country: 'ES' };
    const otherProfile = await dataOf(guardian.post('/profiles', input));
    await answerRequest('accepted');
    expect(await listAcceptedRequests(club, otherProfile)).toEqual([]);
  });
});
