export const getAccountRoom = (accountId) => `account:${accountId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;

/**
 * Emits `event` to every socket of `accountIds`, on every process, after the current transaction
 * commits. `ctx.io` is undefined outside a server, as in a command-line script.
 */
export function emitToAccounts(ctx, accountIds, event, payload) {
  if (!ctx.io || accountIds.length === 0) return;
  ctx.db.afterCommit(() => ctx.eventRelay.emit({ accountIds, event, payload }));
}

/**
 * Resolves when the events emitted so far have been published. Await it before acknowledging a chat
 * message: if this process dies before it publishes, the client gets no response and retries.
 */
export const flushEvents = (ctx) => ctx.eventRelay?.flush();

/**
 * Closes the sockets of `sessionId` or, without one, of `accountId`, on every process, after the
 * current transaction commits. A client whose session is still valid reconnects and refetches.
 */
export function disconnectSockets(ctx, { accountId, sessionId }) {
  const room = sessionId ? getSessionRoom(sessionId) : getAccountRoom(accountId);
  ctx.db.afterCommit(() => ctx.io?.in(room).disconnectSockets(true));
}
