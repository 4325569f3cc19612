import { once } from 'node:events';
import { expect, test } from '@jest/globals';
import { createMailer } from '@levelpitch/backend/src/adapters/mail.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { SMTPServer } from 'smtp-server';
import { PASSWORD } from '../support/cast.js';
import { connectSocket, openConversation, sendMessage } from '../support/sockets.js';
import { useDeployment } from './useDeployment.js';

const PRIVATE_TEXT = 'Zubizarreta';

const deployment = useDeployment();

/** The log, once it holds the lines of every request made so far. */
async function readLog() {
  const [server] = deployment.servers;
  const { headers } = await server.guest.get('/healthz');
  await server.waitForLog(headers['x-request-id']);
  return server.getLog();
}

/** Makes PostgreSQL reject a profile edit, with the whole row in the error's `detail`. */
async function causeServerError() {
  const person = await deployment.person();
  await deployment.ctx.db.run(sql`ALTER TABLE profiles ADD CHECK (bio IS NULL)`);
  const { headers } = await person.patch(`/profiles/${person.id}`, { bio: PRIVATE_TEXT });
  await deployment.servers[0].waitForLog(`${headers['x-request-id']} error`);
  return headers['x-request-id'];
}

test("a request's line and its error carry the id in the X-Request-Id header", async () => {
  const requestId = await causeServerError();

  const log = await readLog();
  expect(log).toContain(`${requestId} PATCH /api/profiles/* 500`);
  expect(log).toContain(`${requestId} error: new row for relation "profiles" violates`);
});

test('a failed write logs none of its values', async () => {
  await causeServerError();

  expect(await readLog()).not.toContain(PRIVATE_TEXT);
});

test('signing up and confirming logs no address, password, token or code', async () => {
  const account = await deployment.account({ confirmed: false });
  const code = await deployment.waitForCode(account.email);
  await account.post('/account/email/confirm', { code });

  const log = await readLog();
  for (const secret of [account.email, PASSWORD, account.token, code]) {
    expect(log).not.toContain(secret);
  }
});

test('search text is not logged', async () => {
  const person = await deployment.person();
  await person.get(`/people?q=${PRIVATE_TEXT}`);

  const log = await readLog();
  expect(log).toContain('GET /api/people 200');
  expect(log).not.toContain(PRIVATE_TEXT);
});

test('a chat message that fails to be stored is not logged', async () => {
  const sender = await deployment.club();
  const conversationId = await openConversation(sender, await deployment.person());
  const socket = await connectSocket(deployment.servers[0].origin, sender);
  await deployment.ctx.db.run(sql`ALTER TABLE messages ADD CHECK (body IS NULL)`);

  await sendMessage(socket, conversationId, PRIVATE_TEXT);

  await deployment.servers[0].waitForLog(`${socket.id} error`);
  expect(await readLog()).not.toContain(PRIVATE_TEXT);
});

test('a body that is not valid JSON is not logged', async () => {
  const client = deployment.servers[0].guest.withHeaders({ 'Content-Type': 'application/json' });
  await client.post('/auth/login', `{"password": ${PRIVATE_TEXT}}`);

  expect(await readLog()).not.toContain(PRIVATE_TEXT);
});

test('the error for a value that PostgreSQL cannot parse omits the value', async () => {
  const error = await deployment.ctx.db.one(sql`SELECT ${PRIVATE_TEXT}::uuid`).catch((e) => e);

  expect(error.stack).toContain('22P02');
  expect(error.stack).not.toContain(PRIVATE_TEXT);
});

test("the error for a rejected e-mail omits the SMTP server's reply", async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox for ${address}`)),
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const url = `smtp://127.0.0.1:${socket.address().port}`;
  const mailer = createMailer({ ...deployment.ctx.config.mail, url });

  const delivery = mailer.send({ to: 'nuria@example.test' }).finally(() => smtp.close());

  await expect(delivery).rejects.toThrow(/^SMTP RCPT TO failed: reply code 550$/);
});
