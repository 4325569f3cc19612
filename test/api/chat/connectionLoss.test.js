import { setTimeout } from 'node:timers/promises';
import { SimpleFaker } from '@faker-js/faker';
import { expect, test } from '@jest/globals';
import { createOutboxSender } from '@levelpitch/domain/chat/outbox.js';
import {
  findMessageAfterGap,
  mergeMessages,
  selectVisibleMessages,
  syncThread,
} from '@levelpitch/domain/chat/thread.js';
import { dataOf } from '../../support/client.js';
import { createSocket, openConversation } from '../../support/sockets.js';
import { useWorld } from '../../support/useWorld.js';
import { waitUntil } from '../../support/waitUntil.js';

const SEED = 20_270_108;
const MESSAGE_COUNT = 1000;
const DROPS_PER_KIND = 25;
const MAX_OFFLINE_MS = 40;

const world = useWorld();
const random = new SimpleFaker({ seed: SEED });
const BODIES = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index}`);

const pickBodies = () => new Set(random.helpers.arrayElements(BODIES, DROPS_PER_KIND));

async function dropConnection(socket) {
  socket.disconnect();
  await setTimeout(random.number.int(MAX_OFFLINE_MS));
  socket.connect();
}

/** A recipient's device. `shownBodies` logs each message when it first becomes visible. */
function startDevice(user, conversationId) {
  const socket = createSocket(world.origin, user.token);
  const dropOnDelivery = pickBodies();
  const shownBodies = [];
  const syncs = [];
  let thread = [];

  function addMessages(messages) {
    thread = mergeMessages(thread, messages);
    const visible = selectVisibleMessages(thread, user.id);
    shownBodies.push(...visible.slice(shownBodies.length).map(({ body }) => body));
  }
  const fetchPage = (cursor) =>
    dataOf(user.get(`/conversations/${conversationId}/messages?limit=5&cursor=${cursor ?? ''}`));
  const startSync = () =>
    syncs.push(syncThread({ getThread: () => thread, addMessages, fetchPage }));

  socket.on('connect', startSync);
  socket.on('message:new', (message) => {
    if (dropOnDelivery.delete(message.body)) return void dropConnection(socket);
    const hadGap = findMessageAfterGap(thread);
    addMessages([message]);
    if (!hadGap && findMessageAfterGap(thread)) startSync();
  });
  return { socket, shownBodies, syncs };
}

/** Sends `BODIES` through the app's outbox, and resolves to the number of lost acknowledgements. */
async function sendWithDrops(user, conversationId) {
  const socket = createSocket(world.origin, user.token);
  const [dropBeforeSend, dropInFlight, dropAcknowledgement] = [
    pickBodies(),
    pickBodies(),
    pickBodies(),
  ];
  let lostAcknowledgementCount = 0;

  function failAttempt() {
    dropConnection(socket);
    throw new Error('socket has been disconnected');
  }
  const unreliableSocket = {
    get connected() {
      return socket.connected;
    },
    async emitWithAck(event, message) {
      if (dropBeforeSend.delete(message.body)) failAttempt();
      const pendingResponse = socket.emitWithAck(event, message);
      if (dropInFlight.delete(message.body)) dropConnection(socket);
      const response = await pendingResponse;
      // The server has stored the message, and the outbox never learns it.
      if (dropAcknowledgement.delete(message.body)) {
        lostAcknowledgementCount += 1;
        failAttempt();
      }
      return response;
    },
  };

  const queue = BODIES.map((body) => ({ conversationId, body, clientId: body }));
  await new Promise((resolve, reject) => {
    const sender = createOutboxSender(unreliableSocket, {
      getNextMessage: () => queue[0],
      onRefused: (_message, error) => reject(new Error(error.code)),
      onSent() {
        queue.shift();
        if (queue.length === 0) resolve();
      },
    });
    socket.on('connect', sender.flush);
  });
  return lostAcknowledgementCount;
}

test('1,000 messages over dropping connections arrive once, in order, on two devices', async () => {
  const [club, person] = [await world.club(), await world.person()];
  const conversationId = await openConversation(club, person);
  const devices = [startDevice(person, conversationId), startDevice(person, conversationId)];
  await waitUntil(() => devices.every(({ socket }) => socket.connected));

  expect(await sendWithDrops(club, conversationId)).toBe(DROPS_PER_KIND);

  for (const { socket, shownBodies, syncs } of devices) {
    await waitUntil(() => socket.connected && shownBodies.at(-1) === BODIES.at(-1));
    await Promise.all(syncs);
    expect(shownBodies).toEqual(BODIES);
  }
});
