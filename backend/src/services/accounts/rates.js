import { RATES } from '@levelpitch/domain/limits.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { later, MINUTE } from '@levelpitch/domain/time.js';
import { sql } from '../../db/sql.js';
import { digest } from '../../digest.js';

const REFUSAL_OF = {
  failedSignIns: 'too_many_sign_ins',
  codesSent: 'too_many_codes',
  signUps: 'too_many_sign_ups',
  pageRequests: 'too_many_today',
  memberInvitations: 'too_many_today',
  openingInvitations: 'too_many_today',
  reports: 'too_many_today',
  contactRequests: 'too_many_today',
  wrongPasswords: 'too_many_passwords',
  newConversations: 'too_many_conversations',
};

/** Adds `amount` to the counter at `key`. A new or expired counter starts at 0 and lasts until `expiresAt`. */
export function incrementCounter(ctx, key, amount, expiresAt) {
  const isCurrent = sql`counter.expires_at > ${ctx.now()}`;
  return ctx.db.one(sql`
    INSERT INTO rate_counters AS counter VALUES (${key}, ${amount}, ${expiresAt})
    ON CONFLICT (digest) DO UPDATE SET
      count = excluded.count + CASE WHEN ${isCurrent} THEN counter.count ELSE 0 END,
      expires_at = CASE WHEN ${isCurrent} THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING count, expires_at`);
}

/** One of `RATES`, for whoever `subject` names. It is counted in PostgreSQL, for all processes. */
export function createRateLimiter(ctx, rate, ...subject) {
  const { limit, window } = RATES[rate];
  const key = digest(ctx, rate, ...subject);

  const refusal = ({ expiresAt }) =>
    new Refusal(REFUSAL_OF[rate], {
      limit,
      retryInMinutes: Math.ceil((expiresAt - ctx.now()) / MINUTE),
    });

  return {
    async requireQuota() {
      const spent = await ctx.db.one(sql`
        SELECT expires_at FROM rate_counters
        WHERE digest = ${key} AND count >= ${limit} AND expires_at > ${ctx.now()}`);
      if (spent) throw refusal(spent);
    },

    async consumeQuota() {
      const counter = await incrementCounter(ctx, key, 1, later(ctx.now(), window));
      if (counter.count > limit) throw refusal(counter);
    },
  };
}
