import { memoize } from '@levelpitch/domain/memoize.js';
import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { DAY, later } from '@levelpitch/domain/time.js';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { insert, sql } from '../../db/sql.js';
import { disconnectSockets } from '../../realtime/events.js';
import { parseUserAgent } from './devices.js';
import { findViewer } from './viewer.js';

const LIFETIME = 90 * DAY;
const TOKEN_CACHE_SIZE = 10_000;

/** The token only references a session row, so deleting the row revokes it immediately. */
export async function startSession(ctx, account, userAgent) {
  if (account.suspended) throw new Refusal('suspended', { contact: ctx.config.operator.contact });
  const now = ctx.now();
  const session = {
    accountId: account.id,
    ...parseUserAgent(userAgent),
    createdAt: now,
    expiresAt: later(now, LIFETIME),
  };
  const { id } = await ctx.db.one(sql`${insert('sessions', session)} RETURNING id`);
  return jwt.sign({}, ctx.key, { subject: account.authId, jwtid: id });
}

function verifyToken(key, token) {
  try {
    return jwt.verify(token, key, { algorithms: ['HS256'] }).jti;
  } catch {
    throw new Refusal('signed_out');
  }
}

/** Session ids by verified token. It saves the signature check only: every request reads the row. */
const getSessionIdCache = memoize(
  (key) => new LRUCache({ max: TOKEN_CACHE_SIZE, memoMethod: (token) => verifyToken(key, token) }),
);

/**
 * Who holds `token`, acting as `actorId` or else as their active profile or page. The viewer has no
 * actor if `actorId` is not theirs.
 */
export async function authenticateToken(ctx, token, actorId) {
  const sessionId = getSessionIdCache(ctx.key).memo(token);
  const holder = sql`(SELECT account_id FROM sessions WHERE id = ${sessionId} AND expires_at > ${ctx.now()})`;

  const viewer = await findViewer(ctx, holder, actorId);
  if (!viewer) throw new Refusal('signed_out');
  return { ...viewer, sessionId };
}

/** Deletes the sessions that match `condition`, closes their sockets, and returns their rows. */
async function endSessionsWhere(ctx, condition) {
  const sessions = await ctx.db.many(sql`DELETE FROM sessions WHERE ${condition} RETURNING id`);
  for (const { id } of sessions) disconnectSockets(ctx, { sessionId: id });
  return sessions;
}

export async function endSession(ctx, { sessionId }) {
  await endSessionsWhere(ctx, sql`id = ${sessionId}`);
}

export async function endOwnSession(ctx, { accountId }, id) {
  const [session] = await endSessionsWhere(ctx, sql`account_id = ${accountId} AND id = ${id}`);
  found(session);
}

export async function endOtherSessions(ctx, { accountId, sessionId }) {
  await endSessionsWhere(ctx, sql`account_id = ${accountId} AND id <> ${sessionId}`);
}

export const endExpiredSessions = (ctx) => endSessionsWhere(ctx, sql`expires_at <= ${ctx.now()}`);

export async function endAllSessions(ctx, accountId) {
  await ctx.db.run(sql`DELETE FROM sessions WHERE account_id = ${accountId}`);
  disconnectSockets(ctx, { accountId });
}
