import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { beforeAll, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { SERVICE_BY_EVENT } from '@levelpitch/backend/src/realtime/connection.js';
import { MAX_JSON_BYTES } from '@levelpitch/domain/limits.js';
import { REFUSALS } from '@levelpitch/domain/refusals.js';
import { SOCKET_EVENTS } from '../support/contract.js';
import { connectSocket, openConversation, sendMessage } from '../support/sockets.js';
import { useWorld } from '../support/useWorld.js';
import { createValueGenerator, listFields, setAtPath } from './values.js';

const CHAT_STATE = sql`
  SELECT ARRAY(SELECT messages::text FROM messages ORDER BY 1) AS messages,
    ARRAY(SELECT conversations::text FROM conversations ORDER BY 1) AS conversations,
    ARRAY(SELECT participants::text FROM participants ORDER BY 1) AS participants`;

const world = useWorld();
let person, club, conversationId, socket;

beforeAll(async () => {
  [person, club] = await Promise.all([world.person(), world.club()]);
  conversationId = await openConversation(club, person);
  await sendMessage(await connectSocket(world.origin, club), conversationId, 'Hello');
  socket = await connectSocket(world.origin, person);
});

const createValidInput = () => ({ conversationId, body: 'Hello', clientId: randomUUID() });

test('the API reference lists every event that the server handles', () => {
  expect(Object.keys(SOCKET_EVENTS).sort()).toEqual([...SERVICE_BY_EVENT.keys()].sort());
});

test.each(Object.entries(SOCKET_EVENTS))(
  'malformed input to %s causes no server error, and no write when it is refused',
  async (event, eventSchema) => {
    const generateValues = createValueGenerator([person.id, club.id, conversationId]);
    const inputs = listFields(eventSchema).flatMap(({ path, schema }) =>
      generateValues(schema).map((value) => setAtPath(createValidInput(), path, value)),
    );

    for (const input of inputs) {
      const stateBefore = await world.ctx.db.one(CHAT_STATE);
      const { error } = await socket.emitWithAck(event, input);
      if (!error) continue;

      const [status] = REFUSALS[error.code];
      expect(status).toBeLessThan(500);
      expect(await world.ctx.db.one(CHAT_STATE)).toEqual(stateBefore);
    }
  },
);

test.each(['unknown', 'constructor', 'error', 7])('the event name %p is refused', async (event) => {
  const { error } = await socket.emitWithAck(event, createValidInput());

  expect(error.code).toBe('not_found');
});

test.each([undefined, '', 'a.b.c', 7, {}, [['a']]])('the token %p is refused', async (token) => {
  await expect(connectSocket(world.origin, { token })).rejects.toMatchObject({
    data: { code: 'signed_out' },
  });
});

test('an event over the size limit closes that socket alone', async () => {
  const otherSocket = await connectSocket(world.origin, person);

  otherSocket.emit('message:send', { ...createValidInput(), body: 'a'.repeat(MAX_JSON_BYTES) });
  await once(otherSocket, 'disconnect');

  expect(await socket.emitWithAck('message:send', createValidInput())).toHaveProperty('data');
});
