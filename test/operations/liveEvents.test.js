import { beforeAll, describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { dataOf } from '../support/client.js';
import { connectSocket, openConversation, sendMessage } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';
import { lockTable } from './tableLock.js';
import { useDeployment } from './useDeployment.js';

const LONGER_THAN_NOTIFY = '€'.repeat(MAX_LENGTH.message);

const deployment = useDeployment({ processCount: 2 });

const LISTENERS = sql`
  FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`;

/** A club on the first process, and a person on the second. */
async function createChat() {
  const [club, person] = await Promise.all([deployment.club(), deployment.person()]);
  return {
    club,
    person,
    conversationId: await openConversation(club, person),
    connectSender: () => connectSocket(deployment.servers[0].origin, club),
    connectRecipient: () => connectSocket(deployment.servers[1].origin, person),
  };
}

const getMessage = (socket) => socket.getEvents('message:new')[0];

const waitForListeners = () =>
  waitUntil(async () => (await deployment.ctx.db.many(sql`SELECT ${LISTENERS}`)).length === 2);

/** Sends from the club, on a new socket each time that the server closes one. */
const sendWithRetry = ({ conversationId, connectSender }, body) =>
  waitUntil(async () =>
    sendMessage(await connectSender(), conversationId, body).catch(() => false),
  );

beforeAll(waitForListeners);

test('a message too long for one NOTIFY reaches a socket on the other process', async () => {
  const chat = await createChat();
  const recipient = await chat.connectRecipient();

  await sendWithRetry(chat, LONGER_THAN_NOTIFY);

  const message = await waitUntil(() => getMessage(recipient));
  expect(message.body).toBe(LONGER_THAN_NOTIFY);
});

test('a notification reaches a socket on the other process', async () => {
  const { club, person } = await createChat();
  const opening = await club.publish();
  const socket = await connectSocket(deployment.servers[1].origin, club);

  await person.post(`/openings/${opening.id}/applications`, { profileId: person.id });

  await waitUntil(() => socket.getEvents('notification:new').length === 1);
});

test('a message is not acknowledged if its process dies before publishing it', async () => {
  const { club, conversationId } = await createChat();
  const server = await deployment.addServer();
  const sender = await connectSocket(server.origin, club);
  const lock = await lockTable(deployment.ctx, 'socket_io_attachments');

  const acknowledgement = sendMessage(sender, conversationId, LONGER_THAN_NOTIFY).catch(() => null);
  await lock.waitForBlockedWrite();
  await server.kill();
  await lock.release();

  expect(await acknowledgement).toBeNull();
});

test('a message that is retried after its process died still notifies the recipient', async () => {
  const { club, person, conversationId, connectSender } = await createChat();
  const server = await deployment.addServer();
  const sendGreeting = (socket) => sendMessage(socket, conversationId, 'Hello', { clientId: '1' });
  const lock = await lockTable(deployment.ctx, 'notifications');
  sendGreeting(await connectSocket(server.origin, club)).catch(() => {});
  await lock.waitForBlockedWrite();
  await server.kill();
  await lock.release();

  await sendGreeting(await connectSender());

  expect(await dataOf(person.get('/notifications'))).toMatchObject([{ kind: 'message_received' }]);
});

test('a reply to an applicant gets no response if its process dies before publishing it', async () => {
  const { club, person } = await createChat();
  const opening = await club.publish();
  const application = await dataOf(
    person.post(`/openings/${opening.id}/applications`, { profileId: person.id }),
  );
  const server = await deployment.addServer();
  const sender = server.guest.withHeaders({ Authorization: `Bearer ${club.token}` });
  const lock = await lockTable(deployment.ctx, 'socket_io_attachments');

  const response = sender
    .post(`/applications/${application.id}/replies`, { body: LONGER_THAN_NOTIFY, clientId: '1' })
    .catch(() => null);
  await lock.waitForBlockedWrite();
  await server.kill();
  await lock.release();

  expect(await response).toBeNull();
});

test('an event that cannot be published closes the sockets of the other process', async () => {
  const { conversationId, connectSender, connectRecipient } = await createChat();
  const [sender, recipient] = await Promise.all([connectSender(), connectRecipient()]);
  await deployment.ctx.db.run(sql`ALTER TABLE socket_io_attachments ADD CHECK (false) NOT VALID`);

  await sendMessage(sender, conversationId, LONGER_THAN_NOTIFY);

  await waitUntil(() => recipient.disconnected);
});

describe('after a database outage', () => {
  let chat;
  let recipient;

  beforeAll(async () => {
    chat = await createChat();
    recipient = await chat.connectRecipient();
    deployment.databaseProxy.refuseConnections();
  });

  test('a socket that was open is closed, so that its client refetches', async () => {
    await waitUntil(() => recipient.disconnected);
  });

  test('a message sent before listening resumes either arrives or closes the socket', async () => {
    const socket = await chat.connectRecipient();

    await sendWithRetry(chat, 'Sent in the gap');

    await waitUntil(() => socket.disconnected || getMessage(socket));
  });

  test('messages cross processes again, without a restart', async () => {
    await waitUntil(async () => {
      const socket = await chat.connectRecipient();
      await sendWithRetry(chat, 'Sent after the outage');
      await waitUntil(() => socket.disconnected || getMessage(socket));
      return getMessage(socket);
    });
  });
});

test('a process whose LISTEN was rejected, as by a standby, listens once it is accepted', async () => {
  await waitForListeners();
  deployment.databaseProxy.replaceText('LISTEN', 'REJECT');
  await deployment.ctx.db.run(sql`SELECT pg_terminate_backend(pid) ${LISTENERS}`);
  await deployment.servers[0].waitForLog('cannot listen');

  deployment.databaseProxy.resumeForwarding();

  expect(await waitForListeners()).toBe(true);
});
