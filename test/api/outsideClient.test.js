import { beforeAll, expect, test } from '@jest/globals';
import { OPENING, PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { takeIdentityCheck } from '../support/identity.js';
import { moderatorIn } from '../support/moderator.js';
import { connectSocket, openConversation, sendMessage } from '../support/sockets.js';
import { useWorld } from '../support/useWorld.js';
import { CURRENT_YEAR } from '../support/youth.js';

// These clients send only the required fields and no X-Acting-As, and get their badges through the API.
const world = useWorld();
let person, club;

async function signUpAndVerify(email, checkedName) {
  const input = { email, password: PASSWORD, language: 'en', acceptTerms: true };
  const { token } = await dataOf(world.guest.post('/auth/signup', input));
  const client = world.guest.withHeaders({ Authorization: `Bearer ${token}` });
  await dataOf(
    client.post('/account/email/confirm', { code: await world.getCode(email, 'confirm') }),
  );
  await takeIdentityCheck(client, { name: checkedName });
  return { ...client, token };
}

async function createPerson() {
  const client = await signUpAndVerify('iria@example.test', 'Iria Couto');
  const profile = { category: 'player', role: 'player', alias: 'Overlap 3', country: 'ES' };
  const { id } = await dataOf(client.post('/profiles', profile));
  await dataOf(client.patch(`/profiles/${id}`, { realName: 'Iria Couto', level: 'pro' }));
  return { ...client, id };
}

async function createClub() {
  const client = await signUpAndVerify('nuria@example.test', 'Nuria Valcarce');
  const page = { type: 'club', name: 'Ribamar', country: 'ES', level: 'pro' };
  const { id } = await dataOf(client.post('/pages', page));
  await dataOf(client.post(`/pages/${id}/verification`, { evidence: 'Federation licence 12.' }));
  const moderator = await moderatorIn(world);
  await dataOf(moderator.post(`/admin/pages/${id}/decision`, { approve: true, note: 'Checked.' }));
  return { ...client, id };
}

beforeAll(async () => {
  [person, club] = [await createPerson(), await createClub()];
});

test('a search returns its total, its facets and the filters that it understood', async () => {
  const { meta } = await club.get('/people?q=pro');

  expect(meta).toMatchObject({
    total: 1,
    facets: { level: { pro: 1 } },
    understood: { level: ['pro'] },
    nextCursor: null,
  });
});

test('reading a profile records a view', async () => {
  await dataOf(club.get(`/profiles/${person.id}`));

  expect(await dataOf(person.get('/analytics/views?days=7'))).toMatchObject({
    total: 1,
    viewers: [{ id: club.id, kind: 'page', name: 'Ribamar' }],
  });
});

test('an unlock needs no body', async () => {
  expect((await club.post(`/profiles/${person.id}/unlocks`)).data.realName).toBe('Iria Couto');
});

test('a reply to an application is a message from the page', async () => {
  const opening = await dataOf(club.post(`/pages/${club.id}/openings`, OPENING));
  const { id } = await dataOf(
    person.post(`/openings/${opening.id}/applications`, { profileId: person.id }),
  );

  const { data } = await club.post(`/applications/${id}/replies`, { body: 'Hello', clientId: '1' });

  expect(data).toMatchObject({ senderId: club.id, body: 'Hello', readAt: null });
});

test.each(['message:read', 'identity:reveal'])('%s needs only a conversationId', async (event) => {
  const conversationId = await openConversation(club, person);
  await sendMessage(await connectSocket(world.origin, club), conversationId, 'Hello');
  const socket = await connectSocket(world.origin, person);

  expect(await socket.emitWithAck(event, { conversationId })).toMatchObject({
    data: { conversationId },
  });
});

test('a youth profile with no game or metrics can be asked about', async () => {
  const youth = await dataOf(
    person.post('/youth', {
      birthYear: CURRENT_YEAR - 14,
      positions: ['LB'],
      level: 'amateur',
      country: 'ES',
      metrics: {},
      relation: 'guardian',
      consent: true,
    }),
  );

  const { data } = await club.post(`/youth/${youth.id}/contact-requests`, { message: 'A trial?' });

  expect(data).toMatchObject({ youthProfileId: youth.id, pageId: club.id, status: 'pending' });
});
