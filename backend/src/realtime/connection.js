import { RATES } from '@levelpitch/domain/limits.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { reportError } from '../errors.js';
import { authenticateToken } from '../services/accounts/sessions.js';
import { revealIdentity } from '../services/chat/reveal.js';
import { sendMessage } from '../services/chat/sending.js';
import { markMessagesRead } from '../services/chat/unread.js';
import { flushEvents, getAccountRoom, getSessionRoom } from './events.js';

export const SERVICE_BY_EVENT = new Map([
  ['message:send', sendMessage],
  ['message:read', markMessagesRead],
  ['identity:reveal', revealIdentity],
]);

const getViewer = (ctx, socket) => authenticateToken(ctx, socket.handshake.auth.token);

async function consumeRequestQuota(ctx, accountId) {
  const { limit } = RATES.requests;
  const { totalHits } = await ctx.requestCounts.increment(accountId);
  if (totalHits > limit) throw new Refusal('too_many_requests', { limit });
}

/** Socket.IO middleware. A refusal reaches the client as the `data` of `connect_error`. */
export async function authenticateSocket(ctx, socket, next) {
  try {
    const { accountId, sessionId } = await getViewer(ctx, socket);
    await consumeRequestQuota(ctx, accountId);
    socket.data = { accountId, sessionId };
    next();
  } catch (error) {
    const refusal = reportError(ctx.log, error, socket.id);
    next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
  }
}

/** Returns the event's acknowledgement, `{ data }` or `{ error }`. Never rejects. */
async function handleEvent(ctx, socket, event, input) {
  try {
    await consumeRequestQuota(ctx, socket.data.accountId);
    const service = SERVICE_BY_EVENT.get(event);
    if (!service) throw new Refusal('not_found');
    return { data: await service(ctx, await getViewer(ctx, socket), input) };
  } catch (error) {
    return { error: reportError(ctx.log, error, socket.id).toJSON() };
  }
}

/** Adds a promise to the set `pendingEvents` for each event, until it has been handled. */
export function handleConnection(ctx, socket, pendingEvents) {
  socket.join([getAccountRoom(socket.data.accountId), getSessionRoom(socket.data.sessionId)]);
  // A session that ended after the handshake's check found no socket in its room to close.
  getViewer(ctx, socket).catch(() => socket.disconnect(true));

  // Events run one at a time, so they keep their order even if the client awaits no acknowledgement.
  let eventQueue = Promise.resolve();
  socket.onAny((event, ...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    const completion = eventQueue.then(async () => {
      // A client that awaits an acknowledgement sends the event again. Any other would lose it.
      if (!socket.connected && acknowledge) return;
      const response = await handleEvent(ctx, socket, event, args[0]);
      if (!response.error) await flushEvents(ctx);
      acknowledge?.(response);
    });
    pendingEvents.add(completion);
    eventQueue = completion.finally(() => pendingEvents.delete(completion));
  });
}
