import { DAY, later } from '@levelpitch/domain/time.js';
import { sql } from '../db/sql.js';
import { endExpiredSessions } from '../services/accounts/sessions.js';

/** Deletes what has expired, and uploads that were never used. */
export async function deleteExpiredData(ctx) {
  const now = ctx.now();
  await endExpiredSessions(ctx);
  await ctx.db.run(sql`DELETE FROM codes WHERE expires_at <= ${now}`);
  await ctx.db.run(sql`DELETE FROM idempotency_keys WHERE expires_at <= ${now}`);
  await ctx.db.run(sql`DELETE FROM member_invitations WHERE expires_at <= ${now}`);
  await ctx.db.run(sql`DELETE FROM rate_counters WHERE expires_at <= ${now}`);
  await ctx.db.run(
    sql`DELETE FROM media WHERE actor_id IS NULL AND report_id IS NULL AND created_at < ${later(now, -DAY)}`,
  );
  await ctx.mediaFiles.removeStaleTemporaryFiles(later(now, -DAY));
}
