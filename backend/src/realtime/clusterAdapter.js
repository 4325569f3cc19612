import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@levelpitch/domain/time.js';
import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../db/pool.js';

// NOTIFY rejects a payload of 8,000 bytes, which the adapter's default threshold lets through.
const MAX_NOTIFY_BYTES = 7999;
const RESYNC_EVENT = 'resync';
const RESYNC_DELAY = SECOND;

/**
 * Relays the events of `io` between processes through PostgreSQL. NOTIFY keeps no backlog, so
 * whenever an event may have been lost, the sockets that could have missed it are closed. Their
 * clients reconnect, which checks the session again, and refetch.
 */
export function attachClusterAdapter({ config, log }, io) {
  // One connection each, so a process publishes its events in order.
  const poolOptions = { ...config.databasePool, size: 1 };
  const listenerPool = createPool(config.databaseUrl, log, poolOptions);
  const publisherPool = createPool(config.databaseUrl, log, poolOptions);
  let hasLostListener = false;
  let resyncTimer;
  let lastQuery;

  // Unlike `socket.disconnect`, closing the transport makes a client reconnect by itself.
  const closeLocalSockets = () => io.of('/').sockets.forEach((socket) => socket.conn.close());

  // A standby accepts a connection but not LISTEN, after which the adapter would never release it.
  async function checkListenSupport() {
    try {
      await listenerPool.query('LISTEN connection_check');
    } catch (error) {
      hasLostListener = true;
      log.warn(`Socket.IO adapter cannot listen: ${error.message}`);
      throw error;
    }
  }

  async function connectListener() {
    await checkListenSupport();
    const client = await listenerPool.connect();
    // The first notification, a heartbeat at the latest, shows that this process listens again.
    if (hasLostListener) client.once('notification', closeLocalSockets);
    client.once('end', () => {
      hasLostListener = true;
      closeLocalSockets();
      // The adapter connects again, but never releases the client that it lost.
      client.release(true);
    });
    return client;
  }

  // If this emit fails too, `runQuery` schedules the next attempt.
  function resyncAllProcesses() {
    resyncTimer = undefined;
    closeLocalSockets();
    if (!publisherPool.ending) io.serverSideEmit(RESYNC_EVENT);
  }

  function scheduleResync() {
    resyncTimer ??= setTimeout(resyncAllProcesses, RESYNC_DELAY).unref();
  }

  // The adapter's `errorHandler` is not called for an event that is too long for NOTIFY.
  async function runQuery(text, values) {
    try {
      lastQuery = publisherPool.query(text, values);
      return await lastQuery;
    } catch (error) {
      log.warn(`Socket.IO adapter query failed: ${error.message}`);
      scheduleResync();
      throw error;
    }
  }

  const pool = { connect: connectListener, query: runQuery };
  io.adapter(
    createAdapter(pool, { payloadThreshold: MAX_NOTIFY_BYTES, errorHandler: scheduleResync }),
  );
  io.on(RESYNC_EVENT, closeLocalSockets);

  async function waitForQueries() {
    await Promise.allSettled([lastQuery]);
    // An event that is too long for NOTIFY starts a second query when its first has finished.
    await setImmediate();
    await Promise.allSettled([lastQuery]);
  }

  /** Discards queued queries, so call `waitForQueries` first. */
  const close = () => Promise.all([publisherPool.end(), listenerPool.end()]);
  return { waitForQueries, close };
}
