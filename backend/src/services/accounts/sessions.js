import { id as uuid } from '@levelpitch/domain/inputs/fields.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { DAY, later } from '@levelpitch/domain/time.js';
import jwt from 'jsonwebtoken';
import { insert, sql } from '../../db/sql.js';
import { disconnectSockets } from '../../realtime/events.js';
import { parseUserAgent } from './devices.js';
import { findViewer } from './viewer.js';

const LIFETIME = 90 * DAY;

/** The token only references a session row, so deleting the row revokes it immediately. */
export async function startSession(ctx, account, userAgent) {
  if (account.suspended) throw new Refusal('suspended');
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

function sessionIdIn(ctx, token) {
  try {
    return jwt.verify(token, ctx.key, { algorithms: ['HS256'] }).jti;
  } catch {
    throw new Refusal('signed_out');
  }
}

/** Who holds a token, acting as `actorId` or else as their active profile or page. */
export async function viewerOf(ctx, token, actorId) {
  const sessionId = sessionIdIn(ctx, token);
  const actor = uuid.safeParse(actorId);
  const holder = sql`(SELECT account_id FROM sessions WHERE id = ${sessionId} AND expires_at > ${ctx.now()})`;

  const viewer = await findViewer(ctx, holder, actor.data);
  if (!viewer) throw new Refusal('signed_out');
  if (actorId && viewer.actorId !== actor.data) throw new Refusal('unknown_actor');
  return { ...viewer, sessionId };
}

export async function endSession(ctx, viewer) {
  await ctx.db.run(sql`DELETE FROM sessions WHERE id = ${viewer.sessionId}`);
  disconnectSockets(ctx, { sessionId: viewer.sessionId });
}

export async function endAllSessions(ctx, accountId) {
  await ctx.db.run(sql`DELETE FROM sessions WHERE account_id = ${accountId}`);
  disconnectSockets(ctx, { accountId });
}
