import { beforeEach, describe, expect, test } from '@jest/globals';
import { MINUTE } from '@levelpitch/domain/time.js';
import axios from 'axios';
import { OPENING } from '../support/cast.js';
import { checkAgainstContract } from '../support/contract.js';
import { createSocket, sendMessage, waitForConnection } from '../support/sockets.js';
import { useWorld } from '../support/useWorld.js';
import { createMemoryServer } from './memoryServer.js';

const world = useWorld();

const getRealServer = () => ({
  connections: {
    http: axios.create({ baseURL: `${world.origin}/api`, proxy: false }),
    connectChat: (token) => createSocket(world.origin, token),
  },
  clock: world.clock,
  addPerson: world.person,
  addClub: world.club,
});

const waitForEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

describe.each([
  ['the real server', getRealServer],
  ['the in-memory server', createMemoryServer],
])('%s', (_name, createServer) => {
  let server, person, club, conversationId;

  async function sendRequest(user, method, url, { data, params } = {}) {
    const headers = { Authorization: `Bearer ${user.token}` };
    const { status, data: body } = await server.connections.http
      .request({ method, url, data, params, headers })
      .catch((error) => error.response ?? Promise.reject(error));
    checkAgainstContract(method, url, { status, type: 'application/json', body });
    return { status, ...body };
  }

  async function connectUser(user) {
    return {
      id: user.id,
      socket: await waitForConnection(server.connections.connectChat(user.token)),
      get: (url, params) => sendRequest(user, 'get', url, { params }),
      post: (url, data) => sendRequest(user, 'post', url, { data }),
      put: (url) => sendRequest(user, 'put', url),
      patch: (url, data) => sendRequest(user, 'patch', url, { data }),
    };
  }

  beforeEach(async () => {
    server = createServer();
    person = await connectUser(await server.addPerson({ alias: 'Overlap', realName: 'Ana Ruiz' }));
    club = await connectUser(await server.addClub({ name: 'Ribamar' }));
    conversationId = (await club.post('/conversations', { recipientId: person.id })).data.id;
  });

  test('lists the account’s actors', async () => {
    expect((await person.get('/account')).data).toMatchObject({
      activeProfileId: person.id,
      actors: [{ id: person.id, kind: 'profile', name: 'Overlap', realName: null }],
    });
  });

  test('shows a profile’s real name to its owner alone', async () => {
    expect((await person.get(`/profiles/${person.id}`)).data.realName).toBe('Ana Ruiz');
    expect((await club.get(`/profiles/${person.id}`)).data.realName).toBeNull();
  });

  test('keeps one conversation per pair of actors', async () => {
    const { data } = await person.post('/conversations', { recipientId: club.id });
    expect(data.id).toBe(conversationId);
  });

  test('keeps an empty conversation out of its recipient’s inbox', async () => {
    expect((await club.get('/conversations')).data).toHaveLength(1);
    expect((await person.get('/conversations')).data).toEqual([]);
  });

  test('delivers the message that it acknowledges', async () => {
    const delivery = waitForEvent(person.socket, 'message:new');
    const { data } = await sendMessage(club.socket, conversationId, ' Hola\r\n ', {
      clientId: 'a',
    });

    expect(data).toEqual({
      id: expect.any(String),
      conversationId,
      sequence: 1,
      senderId: club.id,
      clientId: 'a',
      body: 'Hola',
      createdAt: expect.any(String),
      readAt: null,
    });
    expect(await delivery).toEqual(data);
  });

  test('lists a conversation with its last message and unread count', async () => {
    const { data: message } = await sendMessage(club.socket, conversationId, 'Hola');

    expect((await person.get('/conversations')).data).toEqual([
      {
        id: conversationId,
        actorId: person.id,
        party: { id: club.id, kind: 'page', name: 'Ribamar', photoUrl: null, verified: false },
        participants: [{ profileId: person.id }, { pageId: club.id }],
        identityRevealed: { [person.id]: false, [club.id]: false },
        unreadCount: 1,
        lastMessage: message,
        lastMessageAt: message.createdAt,
      },
    ]);
    expect((await person.get('/conversations/unread')).data).toEqual({ [person.id]: 1 });
  });

  test('stores a repeated clientId once', async () => {
    const first = await sendMessage(club.socket, conversationId, 'Hola', { clientId: 'a' });
    const second = await sendMessage(club.socket, conversationId, 'Hola', { clientId: 'a' });

    expect(second).toEqual(first);
    expect((await person.get(`/conversations/${conversationId}/messages`)).data).toHaveLength(1);
  });

  test('pages messages newest first', async () => {
    for (const body of ['1', '2', '3']) await sendMessage(club.socket, conversationId, body);
    const url = `/conversations/${conversationId}/messages`;

    const first = await person.get(url, { limit: 2 });
    const second = await person.get(url, { limit: 2, cursor: first.meta.nextCursor });

    expect([...first.data, ...second.data].map(({ body }) => body)).toEqual(['3', '2', '1']);
    expect(second.meta.nextCursor).toBeNull();
  });

  test('marks messages read up to a sequence', async () => {
    for (const body of ['1', '2']) await sendMessage(club.socket, conversationId, body);
    const receipt = waitForEvent(club.socket, 'message:read');

    await person.socket.emitWithAck('message:read', { conversationId, sequence: 1 });

    const readAt = expect.any(String);
    expect(await receipt).toEqual({ conversationId, readerId: person.id, sequence: 1, readAt });
    const { data } = await club.get(`/conversations/${conversationId}/messages`);
    expect(data.map((message) => message.readAt)).toEqual([null, readAt]);
  });

  test('shows the real name after a reveal', async () => {
    const getName = async () =>
      (await club.get(`/conversations/${conversationId}`)).data.party.name;
    expect(await getName()).toBe('Overlap');
    const reveal = waitForEvent(club.socket, 'identity:reveal');

    await person.socket.emitWithAck('identity:reveal', { conversationId });

    expect(await reveal).toEqual({ conversationId, participantId: person.id });
    expect(await getName()).toBe('Ana Ruiz');
  });

  test('refuses a blank message', async () => {
    const { error } = await sendMessage(club.socket, conversationId, ' \n');
    expect(error).toMatchObject({ code: 'invalid_input', fields: { body: { code: 'required' } } });
  });

  test('refuses a message after a block', async () => {
    await person.put(`/blocks/${club.id}`);
    expect((await sendMessage(club.socket, conversationId, 'Hola')).error.code).toBe('not_found');
  });

  test('refuses a senderId that is not the account’s', async () => {
    const { error } = await sendMessage(club.socket, conversationId, 'Hola', {
      senderId: person.id,
    });
    expect(error.code).toBe('not_found');
  });

  test('notifies once for several unread messages', async () => {
    const event = waitForEvent(person.socket, 'notification:new');
    for (const body of ['1', '2']) await sendMessage(club.socket, conversationId, body);

    expect(await event).toEqual({ kind: 'message_received' });
    expect(await person.get('/notifications')).toMatchObject({
      data: [{ kind: 'message_received', subjectId: conversationId, source: { name: 'Ribamar' } }],
      meta: { unread: 1 },
    });
  });

  test('drops the notifications of a topic that is off', async () => {
    const { data } = await person.patch('/notifications/settings', { messages: 'off' });
    await sendMessage(club.socket, conversationId, 'Hola');

    expect(data).toMatchObject({ messages: 'off', applications: 'all' });
    expect((await person.get('/notifications')).data).toEqual([]);
  });

  test('closes the socket on sign-out and refuses its token', async () => {
    const disconnection = waitForEvent(person.socket, 'disconnect');
    await person.post('/auth/logout');

    expect(await disconnection).toBe('io server disconnect');
    await expect(waitForConnection(person.socket.connect())).rejects.toMatchObject({
      data: { code: 'signed_out' },
    });
  });

  test('answers 409 to a second application', async () => {
    const { data: opening } = await club.post(`/pages/${club.id}/openings`, OPENING);
    const submitApplication = () =>
      person.post(`/openings/${opening.id}/applications`, { profileId: person.id });

    expect(await submitApplication()).toMatchObject({ status: 201, data: { status: 'submitted' } });
    expect(await submitApplication()).toMatchObject({
      status: 409,
      error: { code: 'already_applied' },
    });
  });

  test('answers 422 to an application for a closed opening', async () => {
    const { data: opening } = await club.post(`/pages/${club.id}/openings`, OPENING);
    await club.patch(`/openings/${opening.id}`, { status: 'closed' });

    expect(
      await person.post(`/openings/${opening.id}/applications`, { profileId: person.id }),
    ).toMatchObject({ status: 422, error: { code: 'opening_closed' } });
  });

  test('answers 403 to an edit after ten minutes', async () => {
    const { data: post } = await person.post('/posts', { text: 'First' });
    const editPost = () => person.patch(`/posts/${post.id}`, { text: 'Second' });

    expect(await editPost()).toMatchObject({ status: 200, data: { text: 'Second' } });
    server.clock.advance(11 * MINUTE);
    expect(await editPost()).toMatchObject({ status: 403, error: { code: 'edit_window_closed' } });
  });
});
