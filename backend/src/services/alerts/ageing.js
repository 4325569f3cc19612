import { oldestCountingDay } from '@levelpitch/domain/badges.js';
import { DAY, later } from '@levelpitch/domain/time.js';
import { sql } from '../../db/sql.js';
import { sendNotifications } from '../notifications/notify.js';
import { reviseProfile } from '../profiles/revise.js';

const READINESS_LASTS = 60 * DAY;

/** Asks those who said long ago that they are open whether it still holds. */
export async function checkReadiness(ctx) {
  const isStale = sql`
    active AND readiness = 'open' AND NOT readiness_in_doubt
    AND readiness_stated_at <= ${later(ctx.now(), -READINESS_LASTS)}`;

  for (const { id } of await ctx.db.many(sql`SELECT id FROM profiles WHERE ${isStale}`)) {
    await reviseProfile(ctx, id, async (ctx) => {
      // The person may have answered since the list was read.
      const doubted = await ctx.db.one(sql`
        UPDATE profiles SET readiness_in_doubt = true WHERE id = ${id} AND ${isStale} RETURNING id`);
      if (doubted)
        await sendNotifications(ctx, { kind: 'readiness_check', actorId: id, subjectId: id });
    });
  }
}

/** Revises the profiles whose latest confirmed spell has become too old to count. */
export async function lapseConfirmations(ctx) {
  const profiles = await ctx.db.many(
    sql`SELECT id FROM profiles WHERE confirmed_to_date < ${oldestCountingDay(ctx.now())}`,
  );
  for (const { id } of profiles) await reviseProfile(ctx, id);
}
