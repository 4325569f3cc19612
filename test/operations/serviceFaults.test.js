import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { dataOf } from '../support/client.js';
import { waitUntil } from '../support/waitUntil.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment({ settings: { SMTP_TIMEOUT_SECONDS: '1' } });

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

test('the e-mail of a notification is delivered once after an SMTP outage', async () => {
  const club = await deployment.club({ verified: true });
  const person = await deployment.person({ verified: true, realName: 'Iria Couto' });
  deployment.smtpProxy.refuseConnections();
  await dataOf(club.post(`/profiles/${person.id}/unlocks`));
  await waitUntil(() =>
    deployment.ctx.db.one(sql`SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL`),
  );

  deployment.smtpProxy.resumeForwarding();
  await deployment.waitForJobs('mailNotification');

  expect(deployment.getMails(person.email)).toHaveLength(1);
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
});

test('an SMTP server that never answers times out', async () => {
  const [server] = deployment.servers;
  deployment.smtpProxy.dropPackets();

  await deployment.account({ confirmed: false });

  await waitUntil(() => /Greeting never received|Timeout/.test(server.getLog()));
});
