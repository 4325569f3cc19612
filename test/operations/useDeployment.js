import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { readConfig } from '@levelpitch/backend/src/config.js';
import { closeContext, openContext } from '@levelpitch/backend/src/context.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import pg from 'pg';
import { castOf } from '../support/cast.js';
import { startEnvironment } from '../support/environment.js';
import { pauseSchedule } from '../support/schedule.js';
import { waitUntil } from '../support/waitUntil.js';
import { startServerProcess } from './serverProcess.js';
import { startTcpProxy } from './tcpProxy.js';

async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return { ...proxy, url: url.href };
}

async function startSmtpProxy(smtpUrl) {
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(smtpUrl).port });
  return { ...proxy, url: `smtp://127.0.0.1:${proxy.port}` };
}

async function startDeployment({ processCount = 1, settings: overrides, ...processOptions }) {
  const environment = await startEnvironment();
  const databaseProxy = await startDatabaseProxy(environment.settings.DATABASE_URL);
  const smtpProxy = await startSmtpProxy(environment.settings.SMTP_URL);
  const settings = {
    ...environment.settings,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    ...overrides,
  };

  const servers = [];
  async function addServer(ownSettings) {
    const server = await startServerProcess({ ...settings, ...ownSettings }, processOptions);
    servers.push(server);
    return server;
  }
  await Promise.all(Array.from({ length: processCount }, () => addServer()));

  // The test's own connections bypass the proxy, so they work during an outage.
  const ctx = await openContext(readConfig(environment.settings), { log: console });
  await pauseSchedule(ctx);
  const getMails = (email) => environment.mailbox.messages.filter(({ to }) => to === email);
  const findJob = (task) =>
    ctx.db.one(sql`SELECT FROM graphile_worker.jobs WHERE task_identifier = ${task}`);

  return {
    ...castOf({ ctx, guest: servers[0]?.guest }),
    ctx,
    servers,
    addServer,
    databaseProxy,
    smtpProxy,
    getMails,
    waitForCode: (email) => waitUntil(() => getMails(email).at(-1)?.subject.match(/\d{6}/)[0]),
    waitForJobs: (task) => waitUntil(async () => !(await findJob(task))),

    async reset() {
      databaseProxy.resumeForwarding();
      smtpProxy.resumeForwarding();
      await Promise.all(servers.splice(processCount).map((server) => server.kill()));
      await ctx.db.run(sql`DELETE FROM graphile_worker._private_jobs`);
    },

    async close() {
      await Promise.all(servers.map((server) => server.kill()));
      await Promise.all([databaseProxy.close(), smtpProxy.close(), closeContext(ctx)]);
      await environment.close();
    },
  };
}

/**
 * Production server processes for one test file, which reach PostgreSQL and SMTP through proxies.
 * After each test the proxies forward again, servers that it added are killed, and jobs are deleted.
 */
export function useDeployment(options = {}) {
  const deployment = {};
  beforeAll(async () => {
    Object.assign(deployment, await startDeployment(options));
  });
  afterEach(() => deployment.reset());
  afterAll(() => deployment.close());
  return deployment;
}
