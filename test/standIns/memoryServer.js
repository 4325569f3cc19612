import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { createClock } from '../support/clock.js';
import { cloneAsJson, createChatEmitter } from './chatEmitter.js';
import { createMemoryAccounts } from './memoryAccounts.js';
import { createMemoryChat } from './memoryChat.js';
import { createMemoryNotifications } from './memoryNotifications.js';
import { createMemoryPublishing } from './memoryPublishing.js';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

function catchRefusal(handler) {
  try {
    return handler();
  } catch (error) {
    if (error instanceof Refusal) return { error };
    throw error;
  }
}

/**
 * An in-memory server on the rules in `domain/`. `connections` replaces the app's real ones. A
 * route that it lacks answers 404. `contract.test.js` holds it to the real server's behaviour.
 */
export function createMemoryServer() {
  const clock = createClock();
  const actors = new Map();
  const blockedPairs = new Set();
  const getPairKey = (actorIds) => [...actorIds].sort().join();
  const isBlocked = (actorIds) => blockedPairs.has(getPairKey(actorIds));
  let isReachable = true;

  const emitter = createChatEmitter({
    authenticateToken: (token) => accounts.authenticateToken(token),
    handleEvent: (token, event, input) =>
      catchRefusal(() => ({
        data: found(chat.events[event])(accounts.authenticateToken(token), input),
      })),
  });

  function emitToActors(actorIds, event, payload) {
    const accountIds = actorIds.map((id) => actors.get(id).account.id);
    emitter.emitToAccounts(accountIds, event, payload);
  }
  const context = { actors, now: clock.now, emitToActors };
  const accounts = createMemoryAccounts({ ...context, onSignOut: emitter.disconnectSession });
  const notifications = createMemoryNotifications(context);
  const chat = createMemoryChat({
    ...context,
    sendNotification: notifications.sendNotification,
    isBlocked,
  });
  const routes = {
    ...accounts.routes,
    ...notifications.routes,
    ...chat.routes,
    ...createMemoryPublishing(context).routes,
    'PUT /blocks/{id}'({ actorId, id }) {
      blockedPairs.add(getPairKey([actorId, id]));
      return { data: null };
    },
  };

  function callRoute({ method = 'get', url, params = {}, data, headers }) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const account = accounts.authenticateToken(token);
    const actorId = headers['X-Acting-As'] ?? account.activeProfileId;
    if (!account.actorIds.includes(actorId)) throw new Refusal('unknown_actor');
    const route = found(routes[`${method.toUpperCase()} ${url.replace(UUID, '{id}')}`]);
    return route({ token, account, actorId, id: UUID.exec(url)?.[0], query: params, body: data });
  }

  /** Resolves and rejects as axios does. */
  async function request(config) {
    if (!isReachable) throw Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' });
    const { status = 200, ...body } = catchRefusal(() => callRoute(config));
    const response = { status: body.error?.status ?? status, data: cloneAsJson(body) };
    if (body.error) throw Object.assign(new Error(body.error.message), { response });
    return response;
  }

  return {
    connections: { http: { request }, connectChat: emitter.connectChat },
    clock,
    addPerson: accounts.addPerson,
    addClub: accounts.addClub,
    getSession: accounts.getSession,
    sendNotification: notifications.sendNotification,
    countSockets: emitter.countSockets,
    setReachable(value) {
      isReachable = value;
      emitter.setReachable(value);
    },
  };
}
