import { describe, expect, test } from '@jest/globals';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { emitToAccounts } from '@levelpitch/backend/src/realtime/events.js';
import { PASSWORD } from '../../support/cast.js';
import { dataOf } from '../../support/client.js';
import { connectSocket, openConversation, sendMessage } from '../../support/sockets.js';
import { useWorld } from '../../support/useWorld.js';
import { waitUntil } from '../../support/waitUntil.js';

const world = useWorld();

describe('live events', () => {
  test('an event of a rolled-back transaction is never emitted', async () => {
    const person = await world.person();
    const socket = await connectSocket(world.origin, person);

    const rollback = transaction(world.ctx, (ctx) => {
      emitToAccounts(ctx, [person.accountId], 'probe', 'rolled back');
      throw new Error('rollback');
    });
    await expect(rollback).rejects.toThrow('rollback');
    await transaction(world.ctx, (ctx) =>
      emitToAccounts(ctx, [person.accountId], 'probe', 'committed'),
    );

    await waitUntil(() => socket.events.length > 0);
    expect(socket.getEvents('probe')).toEqual(['committed']);
  });

  test('a message reaches its recipient with a notification', async () => {
    const [club, person] = [await world.club(), await world.person()];
    const conversationId = await openConversation(club, person);
    const socket = await connectSocket(world.origin, person);

    const { data } = await sendMessage(
      await connectSocket(world.origin, club),
      conversationId,
      'Hello',
    );

    await waitUntil(() => socket.events.length === 2);
    expect(socket.getEvents('message:new')).toEqual([data]);
    expect(socket.getEvents('notification:new')).toEqual([{ kind: 'message_received' }]);
    expect((await person.get('/conversations')).data).toMatchObject([{ lastMessage: data }]);
  });
});

describe('ending access', () => {
  test('sign-out closes the socket of that session alone', async () => {
    const person = await world.person();
    const credentials = { email: person.email, password: PASSWORD };
    const otherSession = await dataOf(world.guest.post('/auth/login', credentials));
    const socket = await connectSocket(world.origin, person);
    const otherSocket = await connectSocket(world.origin, otherSession);

    await person.post('/auth/logout');

    await waitUntil(() => socket.disconnected);
    expect(otherSocket.connected).toBe(true);
  });
});
