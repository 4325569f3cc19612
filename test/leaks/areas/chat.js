import { connectSocket, openConversation, sendMessage } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';
import { CLUB_MEMBERS, EXCLUDED_VIEWERS, SIGNED_IN_VIEWERS } from '../viewers.js';

const PARTICIPANTS = ['owner', ...CLUB_MEMBERS];

export async function createFixtures({ world, viewers, markers, profiles }) {
  const { owner } = viewers;
  const socket = await connectSocket(world.origin, owner);

  const conversationId = await openConversation(owner, viewers.unlockingPage);
  await sendMessage(socket, conversationId, markers.createText('message.body', PARTICIPANTS));

  const excludedBody = markers.createText('excludedMessage.body', ['owner']);
  const excludedConversationIds = [];
  for (const viewerName of EXCLUDED_VIEWERS) {
    const id = await openConversation(owner, viewers[viewerName]);
    await sendMessage(socket, id, excludedBody);
    excludedConversationIds.push(id);
  }

  const blockedSocket = await connectSocket(world.origin, viewers.blockedPerson);
  await sendMessage(
    blockedSocket,
    await openConversation(owner, viewers.blockedPerson),
    markers.createText('blockedMessage.body', ['owner']),
  );
  markers.allowViewers('blockedMessage.body', ['blockedPerson'], /\/account\/export/);
  blockedSocket.close();

  // A reveal shows a hidden name and photo in that conversation, and nowhere else.
  const revealedId = await openConversation(owner.as(profiles.hiddenFields.id), viewers.stranger);
  await sendMessage(socket, revealedId, 'Hello');
  await socket.emitWithAck('identity:reveal', { conversationId: revealedId });
  markers.allowViewers('hiddenFields.realName', ['stranger'], /\/conversations/);
  markers.allowViewers('hiddenFields.photo', ['stranger'], /\/conversations/);

  socket.close();
  return { conversationId, excludedConversationIds };
}

/** Every viewer sends every event to the owner's conversations, while all of them listen. */
export async function collectEvents(fixture) {
  const { world, viewers, markers, conversationId, excludedConversationIds } = fixture;
  const sockets = {};
  for (const name of SIGNED_IN_VIEWERS)
    sockets[name] = await connectSocket(world.origin, viewers[name]);

  const events = [];
  const outsiderBody = markers.createText('outsiderMessage.body', []);
  for (const viewerName of SIGNED_IN_VIEWERS.filter((name) => !PARTICIPANTS.includes(name))) {
    for (const id of [conversationId, ...excludedConversationIds]) {
      for (const source of ['message:send', 'message:read', 'identity:reveal']) {
        const input = { conversationId: id, body: outsiderBody, clientId: id };
        const payload = await sockets[viewerName].emitWithAck(source, input);
        if (!payload.error) throw new Error(`${source} by ${viewerName} was not refused`);
        events.push({ viewerName, source, payload });
      }
    }
  }

  const excludedBody = markers.createText('excludedLiveMessage.body', ['owner']);
  for (const id of excludedConversationIds) await sendMessage(sockets.owner, id, excludedBody);
  await sendMessage(
    sockets.owner,
    conversationId,
    markers.createText('liveMessage.body', PARTICIPANTS),
  );

  // Broadcasts keep their order, so every earlier event has arrived once this one has.
  world.ctx.io.emit('test:end');
  for (const [viewerName, socket] of Object.entries(sockets)) {
    await waitUntil(() => socket.getEvents('test:end').length > 0);
    events.push(
      ...socket.events.map(({ name, payload = null }) => ({ viewerName, source: name, payload })),
    );
    socket.close();
  }
  return events;
}

const CONVERSATION_CASES = [
  { request: ({ conversationId }) => ({ params: { id: conversationId } }), allowed: PARTICIPANTS },
  {
    request: ({ excludedConversationIds }) =>
      excludedConversationIds.map((id) => ({ params: { id } })),
  },
];

export const ROUTES = {
  'POST /conversations': {
    request: ({ profiles }) => ({ body: { recipientId: profiles.anonymous.id } }),
  },
  'GET /conversations': {},
  'GET /conversations/unread': {
    getCount: ({ data }) => Object.keys(data).length,
    expectedCounts: { unlockingPage: 1, unlockingMember: 1, stranger: 1 },
  },
  'GET /conversations/{id}': CONVERSATION_CASES,
  'GET /conversations/{id}/messages': CONVERSATION_CASES,
  'GET /blocks/{id}/messages': {
    request: ({ profiles, viewers }) => [
      { params: viewers.blockedPerson },
      { params: profiles.anonymous },
    ],
  },
};
