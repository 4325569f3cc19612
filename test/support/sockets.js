import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { dataOf } from './client.js';

/** Resolves with `socket` once connected, or rejects with the `connect_error`. */
export const waitForConnection = (socket) =>
  new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });

export const createSocket = (origin, token) =>
  io(origin, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });

/** A connected socket of `user`. `getEvents(name)` returns the payloads received so far. */
export function connectSocket(origin, user) {
  const socket = createSocket(origin, user.token);
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const getEvents = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  return waitForConnection(Object.assign(socket, { events, getEvents }));
}

export async function openConversation(sender, recipient) {
  const { id } = await dataOf(sender.post('/conversations', { recipientId: recipient.id }));
  return id;
}

/** Resolves with the acknowledgement, `{ data }` or `{ error }`. */
export const sendMessage = (socket, conversationId, body, overrides) =>
  socket.emitWithAck('message:send', {
    conversationId,
    body,
    clientId: randomUUID(),
    ...overrides,
  });

/** A club and a person with an empty conversation, each with a `socket` and `send(body)`. */
export async function startChat(world) {
  const [club, person] = [await world.club(), await world.person()];
  const conversationId = await openConversation(club, person);
  for (const user of [club, person]) {
    user.socket = await connectSocket(world.origin, user);
    user.send = (body, overrides) => sendMessage(user.socket, conversationId, body, overrides);
  }
  return { club, person, conversationId };
}
