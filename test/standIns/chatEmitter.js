import { EventEmitter } from 'node:events';

export const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * An in-process replacement for Socket.IO, with the client methods that the app calls.
 * `authenticateToken(token)` returns the account or throws, and `handleEvent(token, event, input)`
 * returns an acknowledgement.
 */
export function createChatEmitter({ authenticateToken, handleEvent }) {
  const clients = new Set();
  let isReachable = true;

  function completeHandshake(client) {
    if (!isReachable || !clients.has(client) || client.socket.connected) return;
    try {
      client.account = authenticateToken(client.token);
    } catch (refusal) {
      clients.delete(client);
      client.events.emit('connect_error', { data: cloneAsJson(refusal) });
      return;
    }
    client.socket.connected = true;
    client.events.emit('connect');
  }

  function closeTransport(client, reason) {
    if (!client.socket.connected) return;
    client.socket.connected = false;
    client.events.emit('disconnect', reason);
  }

  function connectChat(token) {
    const events = new EventEmitter();
    const client = { token, events };
    const makeChainable =
      (method) =>
      (...args) => {
        method(...args);
        return client.socket;
      };

    async function emitWithAck(event, input) {
      if (!client.socket.connected) throw new Error('socket has been disconnected');
      return cloneAsJson(handleEvent(token, event, input));
    }
    client.socket = {
      connected: false,
      emitWithAck,
      emit: makeChainable(emitWithAck),
      on: makeChainable(events.on.bind(events)),
      once: makeChainable(events.once.bind(events)),
      removeAllListeners: makeChainable(() => events.removeAllListeners()),
      connect: makeChainable(() => {
        clients.add(client);
        Promise.resolve(client).then(completeHandshake);
      }),
      disconnect: makeChainable(() => {
        clients.delete(client);
        closeTransport(client, 'io client disconnect');
      }),
    };
    return client.socket.connect();
  }

  return {
    connectChat,
    countSockets: () => clients.size,

    emitToAccounts(accountIds, event, payload) {
      for (const { socket, account, events } of clients) {
        if (socket.connected && accountIds.includes(account.id)) {
          events.emit(event, cloneAsJson(payload));
        }
      }
    },

    disconnectSession(token) {
      for (const client of [...clients].filter((candidate) => candidate.token === token)) {
        clients.delete(client);
        closeTransport(client, 'io server disconnect');
      }
    },

    setReachable(value) {
      isReachable = value;
      for (const client of [...clients]) {
        if (isReachable) completeHandshake(client);
        else closeTransport(client, 'transport close');
      }
    },
  };
}
