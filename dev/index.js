import { SECOND } from '@levelpitch/domain/time.js';
import { startServer } from '@levelpitch/backend/src/server.js';
import { createDevConfig } from './config.js';
import { DATABASE_URL } from './databases.js';
import { startIdentityProvider } from './identity/index.js';
import { startMailbox } from './mailbox.js';
import { startMailboxPage } from './mailboxPage.js';
import { startMetro } from './metro.js';
import { findHost, requireFreePorts } from './network.js';
import { Obstacle } from './obstacle.js';
import { readOptions } from './options.js';
import { prepareDatabase } from './prepareDatabase.js';
import { welcome } from './welcome.js';

const GRACE = 3 * SECOND;

// A line for each request would push the addresses and logins out of sight.
const log = { info() {}, warn: console.warn, error: console.error };

const running = [];
let stopping = false;

function keep(part) {
  running.push(part);
  return part;
}

async function stop(fault) {
  // Ctrl-C arrives twice, from the terminal and from npm, and ends Metro by itself too.
  if (stopping) return;
  stopping = true;
  if (fault) console.error(fault instanceof Obstacle ? `\n${fault.message}\n` : fault);
  process.exitCode = fault ? 1 : 0;

  setTimeout(() => process.exit(), GRACE);
  for (const part of running.toReversed()) await part.close();
  process.exit();
}

async function fill(ctx) {
  console.log('Seeding an invented football world…');
  // Loaded only now, since most runs do not seed and its name lists are large.
  const { seed } = await import('./seed/index.js');
  await seed(ctx);
}

async function run() {
  const { lan, reset, ports } = readOptions(process.argv.slice(2), process.env);
  const { host, hostname } = findHost({ lan });
  await requireFreePorts(ports, host);
  const urls = {
    app: `http://${hostname}:${ports.app}`,
    api: `http://${hostname}:${ports.api}`,
    mailbox: `http://localhost:${ports.mailbox}`,
  };

  const mailbox = keep(await startMailbox());
  keep(await startMailboxPage(mailbox, ports.mailbox));
  const redirectUri = `${urls.api}/api/kyc/callback`;
  const identity = keep(await startIdentityProvider({ host, port: ports.identity, redirectUri }));

  const config = createDevConfig({ databaseUrl: DATABASE_URL, host, urls, mailbox, identity });
  const state = await prepareDatabase(config, { fill, log, reset });
  keep(await startServer(config, { log }));

  console.log('Building the app…');
  const metro = keep(startMetro({ lan, port: ports.app, urls }));
  const built = await metro.built;
  metro.showLog({ fromStart: !built });
  console.log(welcome({ urls, lan, built, seeded: state === 'seeded' }));
  await metro.failure;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop());
await run().catch(stop);
