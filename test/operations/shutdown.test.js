import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { PASSWORD } from '../support/cast.js';
import { connectSocket } from '../support/sockets.js';
import { lockTable } from './tableLock.js';
import { startTcpProxy } from './tcpProxy.js';
import { useDeployment } from './useDeployment.js';

const deployment = useDeployment({ processCount: 0 });

const createSignUpBody = (email) => ({ email, password: PASSWORD, acceptTerms: true });

async function beginShutdown(server) {
  server.sendSignal('SIGTERM');
  await server.waitForLog('is shutting down');
}

test('SIGTERM finishes the request on a keep-alive connection, and accepts no other', async () => {
  const server = await deployment.addServer();
  const lock = await lockTable(deployment.ctx, 'accounts');
  const signUp = request(`${server.origin}/api/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    agent: new Agent({ keepAlive: true }),
  }).end(JSON.stringify(createSignUpBody('request@example.test')));
  const responseEvent = once(signUp, 'response');
  await lock.waitForBlockedWrite();

  await beginShutdown(server);
  await expect(server.guest.get('/healthz')).rejects.toThrow(/ECONNREFUSED|ECONNRESET/);
  await lock.release();

  const [response] = await responseEvent;
  expect(response.statusCode).toBe(201);
  expect(await server.exitCode).toBe(0);
});

test('SIGTERM finishes a running job and records it as done', async () => {
  const server = await deployment.addServer();
  await deployment.waitForJobs('mailCode');
  const lock = await lockTable(deployment.ctx, 'codes');
  await server.guest.post('/auth/signup', createSignUpBody('job@example.test'));
  await lock.waitForBlockedWrite();

  await beginShutdown(server);
  await lock.release();

  expect(await server.exitCode).toBe(0);
  expect(deployment.getMails('job@example.test')).toHaveLength(1);
  const mailJobs = sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'mailCode'`;
  expect(await deployment.ctx.db.many(mailJobs)).toEqual([]);
});

test('SIGTERM closes sockets in the way after which a client reconnects', async () => {
  const server = await deployment.addServer();
  const { data } = await server.guest.post('/auth/signup', createSignUpBody('chat@example.test'));
  const disconnectEvent = once(await connectSocket(server.origin, data), 'disconnect');

  await beginShutdown(server);

  const [reason] = await disconnectEvent;
  expect(reason).toBe('transport close');
  expect(await server.exitCode).toBe(0);
});

test('SIGTERM stops a server whose WebSocket client does not respond', async () => {
  const server = await deployment.addServer();
  const { data } = await server.guest.post('/auth/signup', createSignUpBody('idle@example.test'));
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(server.origin).port });
  await connectSocket(`http://127.0.0.1:${proxy.port}`, data);
  proxy.dropPackets();

  await beginShutdown(server);

  expect(await server.exitCode.finally(proxy.close)).toBe(0);
});

test('SIGTERM stops a server whose database is down', async () => {
  const server = await deployment.addServer();
  deployment.databaseProxy.refuseConnections();
  await server.waitForLog('Database connection lost');

  await beginShutdown(server);

  expect(await server.exitCode).toBe(0);
});
