import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { deleteExpiredData } from '@levelpitch/backend/src/jobs/expiredData.js';
import { emitToAccounts } from '@levelpitch/backend/src/realtime/events.js';
import { startServer } from '@levelpitch/backend/src/server.js';
import { MAX_LENGTH, RATES } from '@levelpitch/domain/limits.js';
import { DAY } from '@levelpitch/domain/time.js';
import { PASSWORD } from '../../support/cast.js';
import { dataOf } from '../../support/client.js';
import { addMember } from '../../support/hiring.js';
import { moderatorIn } from '../../support/moderator.js';
import { reservePort } from '../../support/ports.js';
import { connectSocket, openConversation, sendMessage, startChat } from '../../support/sockets.js';
import { useWorld } from '../../support/useWorld.js';
import { waitUntil } from '../../support/waitUntil.js';

const world = useWorld();

describe('live events', () => {
  test('an event of a rolled-back transaction is never emitted', async () => {
    const { person } = await startChat(world);
    const emitProbe = (ctx, payload) => emitToAccounts(ctx, [person.accountId], 'probe', payload);

    const rollback = transaction(world.ctx, (ctx) => {
      emitProbe(ctx, 'rolled back');
      throw new Error('rollback');
    });
    await expect(rollback).rejects.toThrow('rollback');
    await transaction(world.ctx, (ctx) => emitProbe(ctx, 'committed'));

    await waitUntil(() => person.socket.events.length > 0);
    expect(person.socket.getEvents('probe')).toEqual(['committed']);
  });

  test('a member of a page that the sender hides from gets no event of any kind', async () => {
    const [club, member, person] = [await world.club(), await world.person(), await world.person()];
    await addMember(club, member);
    // The invitation's own notification is emitted by a job.
    await world.jobsDone();
    await dataOf(person.put(`/profiles/${person.id}/hidden-from/${club.id}`));
    const conversationId = await openConversation(person, member);
    const memberSocket = await connectSocket(world.origin, member);

    await dataOf(sendMessage(await connectSocket(world.origin, person), conversationId, 'Hello'));
    emitToAccounts(world.ctx, [member.accountId], 'probe', {});

    await waitUntil(() => memberSocket.getEvents('probe').length > 0);
    expect(memberSocket.events.map(({ name }) => name)).toEqual(['probe']);
  });

  test('messages sent without a callback are stored although the client disconnects', async () => {
    const { club, person, conversationId } = await startChat(world);
    const bodies = ['One', 'Two', 'Three'];

    for (const body of bodies)
      club.socket.emit('message:send', { conversationId, body, clientId: body });
    club.socket.disconnect();

    await waitUntil(() => person.socket.getEvents('message:new').length === bodies.length);
    expect(person.socket.getEvents('message:new').map(({ body }) => body)).toEqual(bodies);
  });

  test('a retry of a stored message succeeds after its sender hides from the page', async () => {
    const { club, person } = await startChat(world);
    const { id } = await dataOf(person.send('Hello', { clientId: 'a' }));
    await dataOf(person.put(`/profiles/${person.id}/hidden-from/${club.id}`));

    expect(await person.send('Hello', { clientId: 'a' })).toMatchObject({ data: { id } });
  });

  test('a repeated clientId prompts a refetch instead of a second delivery', async () => {
    const { club, person } = await startChat(world);

    await club.send('Hello', { clientId: 'a' });
    await club.send('Hello', { clientId: 'a' });

    await waitUntil(() => person.socket.getEvents('conversation:changed').length > 0);
    expect(person.socket.getEvents('message:new')).toHaveLength(1);
  });
});

describe('invalid use', () => {
  test.each([undefined, 'not a token', { length: 1 }])(
    'the token %p cannot connect',
    async (token) => {
      await expect(connectSocket(world.origin, { token })).rejects.toMatchObject({
        data: { code: 'signed_out' },
      });
    },
  );

  test('a malformed event gets an error and leaves the socket usable', async () => {
    const { club } = await startChat(world);
    const payloads = [null, 7, 'text', [], {}, { conversationId: 'x' }, Buffer.from('bytes')];

    for (const event of ['message:send', 'message:read', 'identity:reveal']) {
      club.socket.emit(event);
      for (const payload of payloads) {
        expect((await club.socket.emitWithAck(event, payload)).error.code).toBe('invalid_input');
      }
    }

    expect((await club.send('Hello')).data.sequence).toBe(1);
  });

  test('an unknown event gets an error', async () => {
    const { club } = await startChat(world);
    expect((await club.socket.emitWithAck('message:new', {})).error.code).toBe('not_found');
  });

  test('events count towards the account’s request limit', async () => {
    const { club } = await startChat(world);
    world.clock.freeze();
    for (let count = 0; count < RATES.requests.limit; count++) {
      await world.ctx.requestCounts.increment(club.accountId);
    }
    expect((await club.send('Hello')).error.code).toBe('too_many_requests');
  });
});

describe('with a second server on the same database', () => {
  let secondServer, secondOrigin;

  beforeAll(async () => {
    const { config, log } = world.ctx;
    const port = await reservePort();
    secondServer = await startServer({ ...config, port }, { log });
    secondOrigin = `http://127.0.0.1:${port}`;
    await waitUntil(async () => (await secondServer.ctx.io.of('/').adapter.serverCount()) === 2);
  });
  afterAll(() => secondServer.close());

  async function connectPerson() {
    const person = await world.person();
    return { ...person, socket: await connectSocket(secondOrigin, person) };
  }
  const waitForDisconnect = ({ socket }) =>
    new Promise((resolve) => socket.once('disconnect', resolve));

  test('a message too long for one NOTIFY crosses', async () => {
    const { club, person } = await startChat(world);
    const socket = await connectSocket(secondOrigin, person);

    const { data } = await club.send('€'.repeat(MAX_LENGTH.message));

    await waitUntil(() => socket.getEvents('message:new').length > 0);
    expect(socket.getEvents('message:new')).toEqual([data]);
  });

  test('sign-out closes the socket of that session alone', async () => {
    const person = await connectPerson();
    const credentials = { email: person.email, password: PASSWORD };
    const otherSession = await dataOf(world.guest.post('/auth/login', credentials));
    const otherSocket = await connectSocket(secondOrigin, otherSession);

    await person.post('/auth/logout');

    await waitUntil(() => person.socket.disconnected);
    expect(otherSocket.connected).toBe(true);
  });

  test('a password reset closes the account’s sockets', async () => {
    const person = await connectPerson();
    const disconnection = waitForDisconnect(person);
    const { email } = person;

    await world.guest.post('/auth/password/code', { email });
    const code = await world.getCode(email, 'reset');
    await dataOf(
      world.guest.post('/auth/password/reset', { email, code, password: 'a new password' }),
    );

    expect(await disconnection).toBe('io server disconnect');
  });

  test('deleting expired data closes the socket of an expired session', async () => {
    const person = await connectPerson();
    const disconnection = waitForDisconnect(person);

    world.clock.advance(91 * DAY);
    await deleteExpiredData(world.ctx);

    expect(await disconnection).toBe('io server disconnect');
  });

  test('a suspension closes the account’s sockets', async () => {
    const person = await connectPerson();
    const disconnection = waitForDisconnect(person);
    const moderator = await moderatorIn(world);

    await dataOf(
      moderator.post(`/admin/accounts/${person.accountId}/suspension`, { note: 'Spam' }),
    );

    expect(await disconnection).toBe('io server disconnect');
  });
});

test('a server that closes first handles the events that it has received', async () => {
  const { club, conversationId } = await startChat(world);
  const { config, log } = world.ctx;
  const port = await reservePort();
  const server = await startServer({ ...config, port }, { log });
  const socket = await connectSocket(`http://127.0.0.1:${port}`, club);
  const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);

  for (const body of bodies) socket.emit('message:send', { conversationId, body, clientId: body });
  socket.disconnect();
  await waitUntil(() => server.ctx.io.of('/').sockets.size === 0);
  await server.close();

  expect(await dataOf(club.get(`/conversations/${conversationId}/messages`))).toHaveLength(
    bodies.length,
  );
});
