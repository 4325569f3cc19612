import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createMailer } from '@levelpitch/backend/src/adapters/mail.js';
import { ensureDatabase, withPool } from '../../dev/databases.js';
import { startMailbox } from '../../dev/mailbox.js';
import { startMailboxPage } from '../../dev/mailboxPage.js';
import { findHost, LOOPBACK, requireFreePorts } from '../../dev/network.js';
import { readOptions } from '../../dev/options.js';
import { prepareDatabase } from '../../dev/prepareDatabase.js';
import { reservePort } from '../support/ports.js';
import { startStandIns } from './standIns.js';

async function holdPort() {
  const server = createServer().listen(await reservePort(), LOOPBACK);
  await once(server, 'listening');
  return { port: server.address().port, release: () => once(server.close(), 'close') };
}

test('an unreachable database server is named, with how to start it and without its password', async () => {
  const port = await reservePort();
  const databaseUrl = `postgres://coach:offside-trap@${LOOPBACK}:${port}/levelpitch_dev`;

  const { message } = await prepareDatabase({ databaseUrl }, {}).catch((error) => error);
  expect(message).toContain(`PostgreSQL does not answer at ${LOOPBACK}:${port}`);
  expect(message).toContain('sudo service postgresql start');
  expect(message).not.toContain('offside-trap');
});

test.each(['localhost:5432', 'postgres://localhost', 'postgres://localhost:port/dev'])(
  'the address %s gets an example of a good one',
  (databaseUrl) =>
    expect(prepareDatabase({ databaseUrl }, {})).rejects.toThrow('DATABASE_URL=postgres://USER'),
);

test('a taken port is named, with how to move it', async () => {
  const { port, release } = await holdPort();
  const refusal = await requireFreePorts({ app: port }, LOOPBACK).catch((error) => error);
  await release();

  expect(refusal.message).toContain(`Port ${port}, which the app needs, is taken`);
  expect(refusal.message).toContain('PORT_OFFSET');
  await expect(requireFreePorts({ app: port }, LOOPBACK)).resolves.toBeUndefined();
});

test('PORT_OFFSET moves every port, and a bad offset or flag is refused', () => {
  expect(readOptions([], {})).toMatchObject({ lan: false, ports: { api: 3000, app: 8081 } });
  expect(readOptions(['--reset'], { PORT_OFFSET: '100' })).toMatchObject({
    reset: true,
    ports: { api: 3100, identity: 3101, mailbox: 8125, app: 8181 },
  });
  expect(() => readOptions([], { PORT_OFFSET: 'ten' })).toThrow('PORT_OFFSET must be');
  expect(() => readOptions(['--rest'], {})).toThrow('Usage');
});

test('--lan picks the address that a phone can reach, and never a public one', () => {
  const having = (addresses) => () => ({ all: addresses.map((address) => ({ address })) });
  const laptop = having([LOOPBACK, '172.17.0.1', '192.168.1.20']);
  expect(findHost({ lan: false }, laptop).host).toBe(LOOPBACK);
  expect(findHost({ lan: true }, laptop).host).toBe('192.168.1.20');
  expect(() => findHost({ lan: true }, having(['203.0.113.7']))).toThrow('no private network');
});

test('the mailbox page shows mail as text, with its links', async () => {
  const mailbox = await startMailbox();
  const port = await reservePort();
  const page = await startMailboxPage(mailbox, port);
  await createMailer({ url: mailbox.url, from: 'hello@levelpitch.test' }).send({
    to: 'nuria@example.test',
    subject: '<i>News</i>',
    text: '<b>CD Puentealbo</b> wrote. See https://example.com/a?b=1&c=2.',
  });
  const html = await (await fetch(`http://${LOOPBACK}:${port}`)).text();
  await Promise.all([page.close(), mailbox.close()]);

  expect(html).toContain('&lt;i&gt;News&lt;/i&gt;');
  expect(html).toContain('&lt;b&gt;CD Puentealbo&lt;/b&gt;');
  expect(html).toContain('<a href="https://example.com/a?b=1&amp;c=2"');
});

describe('the database', () => {
  let dev;
  beforeEach(async () => void (dev = await startStandIns()));
  afterEach(() => dev.close());

  const query = (text) => withPool(dev.config.databaseUrl, (pool) => pool.query(text));
  // It fails on a database that still holds an earlier run's table.
  const filling = () => jest.fn(({ pool }) => pool.query('CREATE TABLE squad ()'));

  test('is seeded once, and afresh on a reset', async () => {
    const fill = filling();
    await dev.prepare({ fill });
    await dev.prepare({ fill });
    expect(fill).toHaveBeenCalledTimes(1);

    await dev.prepare({ fill, reset: true });
    expect(fill).toHaveBeenCalledTimes(2);
  });

  test('is seeded afresh after a seed that did not finish', async () => {
    const fill = filling();
    const interrupted = (ctx) => fill(ctx).then(() => Promise.reject(new Error('Interrupted')));
    await expect(dev.prepare({ fill: interrupted })).rejects.toThrow('Interrupted');

    expect(await dev.prepare({ fill })).toBe('seeded');
    expect(fill).toHaveBeenCalledTimes(2);
  });

  test('is neither seeded nor reset if something else filled it', async () => {
    await ensureDatabase(dev.database);
    await query("CREATE TABLE members AS SELECT 'Nuria' AS name");
    const fill = filling();

    expect(await dev.prepare({ fill })).toBe('foreign');
    await expect(dev.prepare({ fill, reset: true })).rejects.toThrow('leaves it alone');
    expect(fill).not.toHaveBeenCalled();
    expect((await query('SELECT * FROM members')).rows).toEqual([{ name: 'Nuria' }]);
  });
});
