import { getAccountRoom } from './events.js';

const RELAY_EVENT = 'relay';

/**
 * Emits events on every process. This process's sockets get one at once. The other processes get
 * all of those from one turn of the event loop in one NOTIFY.
 */
export function createEventRelay(io, clusterAdapter) {
  const unpublishedEvents = [];

  function emitToLocalSockets({ accountIds, event, payload }) {
    const rooms = accountIds
      .map(getAccountRoom)
      .filter((room) => io.of('/').adapter.rooms.has(room));
    // Socket.IO broadcasts to every socket when the list of rooms is empty.
    if (rooms.length > 0) io.local.to(rooms).emit(event, payload);
  }

  function publishEvents() {
    if (unpublishedEvents.length > 0) io.serverSideEmit(RELAY_EVENT, unpublishedEvents.splice(0));
  }

  io.on(RELAY_EVENT, (events) => events.forEach(emitToLocalSockets));

  return {
    emit(event) {
      emitToLocalSockets(event);
      if (unpublishedEvents.length === 0) setImmediate(publishEvents);
      unpublishedEvents.push(event);
    },

    /** Resolves when every event emitted so far has been published, or has failed. */
    flush() {
      publishEvents();
      return clusterAdapter.waitForQueries();
    },
  };
}
