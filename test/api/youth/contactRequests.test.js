import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { DAY } from '@levelpitch/domain/time.js';
import { dataOf } from '../../support/client.js';
import { moderatorIn } from '../../support/moderator.js';
import { tablesHolding } from '../../support/tables.js';
import { useWorld } from '../../support/useWorld.js';
import {
  createGuardian,
  createYouthProfile,
  GUARDIAN,
  REQUEST_MESSAGE,
  sendContactRequest,
} from '../../support/youth.js';

const world = useWorld();
let moderator, guardian, youth, club, request;

beforeAll(async () => {
  moderator = await moderatorIn(world);
});

beforeEach(async () => {
  guardian = await createGuardian(world);
  youth = await createYouthProfile(guardian);
  club = await world.club({ verified: true });
  request = await dataOf(sendContactRequest(club, youth));
});

const answerRequest = (status, client = guardian) =>
  client.patch(`/contact-requests/${request.id}`, { status });
const getSentRequest = async () => (await club.get('/contact-requests/sent')).data[0];
const getLatestNotification = async (client) => (await client.get('/notifications')).data[0];

describe('a new request', () => {
  test('is pending for both sides', async () => {
    const expected = { id: request.id, status: 'pending', message: REQUEST_MESSAGE, flags: [] };
    const received = await guardian.get('/contact-requests');
    expect(received).toMatchObject({ data: [expected], meta: { pending: 1 } });
    expect(await getSentRequest()).toMatchObject(expected);
  });

  test('notifies and e-mails the representative', async () => {
    expect(await getLatestNotification(guardian)).toMatchObject({
      kind: 'contact_requested',
      source: { id: club.id },
      subjectId: request.id,
    });
    expect(await world.findMails(guardian.email, youth.alias)).toHaveLength(1);
  });

  test('is flagged if it comes from an agency or from abroad', async () => {
    const agency = await world.club({ verified: true, type: 'agency', level: null, country: 'PT' });
    expect((await sendContactRequest(agency, youth)).data.flags).toEqual(['agency', 'abroad']);
  });

  test('is flagged once the player’s country differs from the page’s', async () => {
    await dataOf(guardian.patch(`/youth/${youth.id}`, { country: 'PT' }));
    expect((await guardian.get('/contact-requests')).data).toMatchObject([{ flags: ['abroad'] }]);
  });

  test('is in its author’s export without the player or the answer', async () => {
    const { contactRequests } = await dataOf(club.get('/account/export'));
    expect(contactRequests).toMatchObject([
      { message: REQUEST_MESSAGE, youthProfileId: null, status: null },
    ]);
  });

  test('is refused to an unverified page', async () => {
    const { error } = await sendContactRequest(await world.club(), youth);
    expect(error.code).toBe('verified_pages_only');
  });

  test('is stored once when sent concurrently', async () => {
    const page = await world.club({ verified: true });
    const responses = await Promise.all([1, 2, 3].map(() => sendContactRequest(page, youth)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });
});

describe('answering', () => {
  test('is not open to the requesting page', async () => {
    expect((await answerRequest('accepted', club)).status).toBe(404);
  });

  test('an acceptance opens a conversation with the representative’s alias', async () => {
    const { conversationId } = await dataOf(answerRequest('accepted'));
    expect(await getSentRequest()).toMatchObject({ status: 'accepted', conversationId });
    const conversation = JSON.stringify(await club.get(`/conversations/${conversationId}`));
    expect(conversation).toContain(GUARDIAN.alias);
    expect(conversation).not.toContain(GUARDIAN.realName);
  });

  test('happens once', async () => {
    await dataOf(answerRequest('declined'));
    expect((await answerRequest('accepted')).error.code).toBe('already_answered');
  });

  test('a decline notifies the page without naming the representative', async () => {
    await dataOf(answerRequest('declined'));
    const notification = await getLatestNotification(club);
    expect(notification).toMatchObject({ kind: 'contact_declined', source: null });
  });

  test('a declined page must wait 30 days to ask again', async () => {
    await dataOf(answerRequest('declined'));
    world.clock.advance(29 * DAY);
    expect((await sendContactRequest(club, youth)).error.code).toBe('contact_declined');
    world.clock.advance(DAY);
    expect((await sendContactRequest(club, youth)).status).toBe(201);
  });

  test('a page that has lost its verification cannot be accepted', async () => {
    await dataOf(club.patch(`/pages/${club.id}`, { name: 'Renamed FC' }));
    expect((await answerRequest('accepted')).error.code).toBe('request_outdated');
  });
});

test('the page no longer sees the data of a paused player in its requests', async () => {
  await dataOf(guardian.patch(`/youth/${youth.id}`, { paused: true }));
  expect(await getSentRequest()).toMatchObject({ youthAlias: youth.alias, youth: null });
});

test('deleting the youth profile removes its requests and their notifications', async () => {
  await dataOf(answerRequest('declined'));
  await dataOf(guardian.delete(`/youth/${youth.id}`));
  expect(await tablesHolding(world, youth.alias)).toEqual([]);
  expect(await getSentRequest()).toBeUndefined();
});

describe('moderators', () => {
  const stopRequest = () =>
    moderator.post(`/admin/contact-requests/${request.id}/stop`, { note: 'Asks for a fee.' });
  const getQueueIds = async (status) =>
    (await moderator.get(`/admin/contact-requests?status=${status}`)).data.map(({ id }) => id);

  function reportRequest() {
    const input = { targetType: 'contact_request', targetId: request.id, reason: 'child_safety' };
    return dataOf(guardian.post('/reports', input));
  }

  // A new moderator, because these tests advance the clock past the end of a session.
  async function upholdReport({ id }) {
    const decision = { remove: true, suspend: false, note: 'Not appropriate.' };
    await dataOf((await moderatorIn(world)).post(`/admin/reports/${id}/decision`, decision));
  }

  test('get an e-mail that leads to the queue', async () => {
    const { name } = await dataOf(club.get(`/pages/${club.id}`));
    const [mail] = await world.findMails(moderator.email, `${name} asked`);
    expect(mail.text).toContain('/admin/contact-requests');
    expect(await getQueueIds('open')).toContain(request.id);
  });

  test('leave a reviewed request pending', async () => {
    await dataOf(moderator.post(`/admin/contact-requests/${request.id}/review`));
    expect(await getQueueIds('resolved')).toContain(request.id);
    expect((await getSentRequest()).status).toBe('pending');
  });

  test('stop a request, which notifies both sides', async () => {
    await dataOf(stopRequest());
    expect(await getSentRequest()).toMatchObject({ status: 'declined', stopped: true });
    expect((await getLatestNotification(club)).details.note).toBe('Asks for a fee.');
    expect((await getLatestNotification(guardian)).kind).toBe('contact_intercepted');
  });

  test('withhold a stopped message from the representative', async () => {
    await dataOf(stopRequest());
    expect((await guardian.get('/contact-requests')).data).toMatchObject([{ message: null }]);
  });

  test('stop a request permanently', async () => {
    await dataOf(stopRequest());
    world.clock.advance(60 * DAY);
    expect((await answerRequest('accepted')).error.code).toBe('contact_stopped');
    expect((await sendContactRequest(club, youth)).error.code).toBe('contact_stopped');
  });

  test('stop a request by upholding the report of its representative', async () => {
    const report = await reportRequest();
    const [queued] = await dataOf(moderator.get('/admin/reports'));
    expect(queued.content.texts).toEqual([REQUEST_MESSAGE]);

    await upholdReport(report);
    expect((await getSentRequest()).stopped).toBe(true);
  });

  test('stop a later request by upholding the report of an earlier one', async () => {
    await dataOf(answerRequest('declined'));
    world.clock.advance(30 * DAY);
    const laterRequest = await dataOf(sendContactRequest(club, youth));

    await upholdReport(await reportRequest());
    expect(await getSentRequest()).toMatchObject({ id: laterRequest.id, stopped: true });
  });

  test('stop a page permanently whose later request was declined', async () => {
    await dataOf(answerRequest('declined'));
    world.clock.advance(30 * DAY);
    const { id } = await dataOf(sendContactRequest(club, youth));
    await dataOf(guardian.patch(`/contact-requests/${id}`, { status: 'declined' }));

    await upholdReport(await reportRequest());
    world.clock.advance(30 * DAY);
    expect((await sendContactRequest(club, youth)).error.code).toBe('contact_stopped');
  });
});
