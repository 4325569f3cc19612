import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { dataOf } from './client.js';

/** Resolves with `socket` once connected, or rejects with the `connect_error`. */
export const waitForConnection = (socket) =>
  new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });

/** A connected socket of `user`. `getEvents(name)` returns the payloads received so far. */
export function connectSocket(origin, user) {
  const options = { auth: { token: user.token }, transports: ['websocket'], reconnection: false };
  const socket = io(origin, { ...options, forceNew: true });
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
