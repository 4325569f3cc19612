import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@jest/globals';
import { createMailer } from '@levelpitch/backend/src/adapters/mail.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { CODE } from '@levelpitch/domain/limits.js';
import { dataOf } from '../support/client.js';
import { waitUntil } from '../support/waitUntil.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment({ settings: { SMTP_TIMEOUT_SECONDS: '1' } });

const FAILED_JOBS = sql`SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL`;

const waitForFailedJob = () => waitUntil(() => deployment.ctx.db.one(FAILED_JOBS));

test('an e-mail is delivered once after an SMTP outage, with a valid code', async () => {
  deployment.smtpProxy.refuseConnections();
  const account = await deployment.account({ confirmed: false });
  await deployment.servers[0].waitForLog('SMTP CONN failed');

  deployment.smtpProxy.resumeForwarding();
  await deployment.waitForJobs('mailCode');

  expect(deployment.getMails(account.email)).toHaveLength(1);
  const code = await deployment.waitForCode(account.email);
  expect((await account.post('/account/email/confirm', { code })).status).toBe(200);
});

test('a code that is requested twice during an SMTP outage is sent once', async () => {
  deployment.smtpProxy.refuseConnections();
  const account = await deployment.account({ confirmed: false });
  await waitForFailedJob();
  await dataOf(account.post('/account/email/resend'));

  deployment.smtpProxy.resumeForwarding();
  await deployment.waitForJobs('mailCode');

  expect(deployment.getMails(account.email)).toHaveLength(1);
});

test("retrying an e-mail does not renew its code's tries", async () => {
  deployment.smtpProxy.refuseConnections();
  const account = await deployment.account({ confirmed: false });
  await waitForFailedJob();
  await deployment.ctx.db.run(sql`UPDATE codes SET tries = ${CODE.tries}`);

  deployment.smtpProxy.resumeForwarding();
  const code = await deployment.waitForCode(account.email);

  const { error } = await account.post('/account/email/confirm', { code });
  expect(error.fields.code.code).toBe('wrong_code');
});

test('the e-mail of a notification is delivered once after an SMTP outage', async () => {
  const club = await deployment.club({ verified: true });
  const person = await deployment.person({ verified: true, realName: 'Iria Couto' });
  deployment.smtpProxy.refuseConnections();
  await dataOf(club.post(`/profiles/${person.id}/unlocks`));
  await waitForFailedJob();

  deployment.smtpProxy.resumeForwarding();
  await deployment.waitForJobs('mailNotification');

  expect(deployment.getMails(person.email)).toHaveLength(1);
});

test('an invitation to join a page is notified during an SMTP outage', async () => {
  const [club, person] = [await deployment.club(), await deployment.person()];
  deployment.smtpProxy.refuseConnections();

  await dataOf(club.post(`/pages/${club.id}/member-invitations`, { email: person.email }));

  const notification = await waitUntil(async () => (await dataOf(person.get('/notifications')))[0]);
  expect(notification.kind).toBe('member_invited');
});

test('an identity provider that never answers times out with 503', async () => {
  const provider = createServer().listen(0, '127.0.0.1');
  await once(provider, 'listening');
  const server = await deployment.addServer({
    KYC_ISSUER: `http://127.0.0.1:${provider.address().port}`,
  });
  const client = server.createClient(await deployment.account());

  const response = await client.post('/account/kyc').finally(() => provider.close());

  expect(response).toMatchObject({ status: 503, error: { code: 'identity_unavailable' } });
  await server.waitForLog(`${response.headers['x-request-id']} Identity provider`);
});

test('an SMTP server that never answers times out', async () => {
  const [server] = deployment.servers;
  deployment.smtpProxy.dropPackets();

  await deployment.account({ confirmed: false });

  await waitUntil(() => /Greeting never received|Timeout/.test(server.getLog()));
});

test('after an SMTP timeout, only one e-mail at a time waits for the server', async () => {
  const { ctx, smtpProxy } = deployment;
  const mailer = createMailer({ ...ctx.config.mail, url: smtpProxy.url, timeout: 100 });
  const sendAndGetError = () =>
    mailer.send({ to: 'a@example.test' }).catch(({ message }) => message);
  smtpProxy.dropPackets();
  await sendAndGetError();

  const errors = await Promise.all([sendAndGetError(), sendAndGetError()]).finally(mailer.close);

  expect(errors).toEqual([
    expect.stringMatching(/^SMTP CONN failed/),
    'SMTP skipped: the server was unreachable',
  ]);
});
