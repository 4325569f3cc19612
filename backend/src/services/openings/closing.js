import { WAITING_STATUSES } from '@levelpitch/domain/statuses.js';
import { earliestToday } from '@levelpitch/domain/time.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { emitOpeningChange } from '../applications/events.js';
import { addTimelineEvents } from '../applications/timeline.js';
import { sendNotifications } from '../notifications/notify.js';
import { lockPage } from '../pages/revise.js';
import { writeOpening } from './store.js';

/** Call it just before the opening is marked closed. It does nothing if it already is. */
export async function notifyWaitingApplicants(ctx, openingId) {
  const waiting = await ctx.db.many(sql`
    SELECT applications.id, profile_id, page_id, title
    FROM applications JOIN openings ON openings.id = opening_id
    WHERE opening_id = ${openingId} AND openings.status = 'open'
      AND applications.status = ANY(${WAITING_STATUSES})`);
  if (waiting.length === 0) return;

  const applicationIds = waiting.map(({ id }) => id);
  await addTimelineEvents(ctx, applicationIds, 'closed');
  await sendNotifications(
    ctx,
    waiting.map(({ id, profileId, pageId, title }) => ({
      kind: 'opening_closed',
      actorId: profileId,
      sourceId: pageId,
      subjectId: id,
      details: { title },
    })),
  );
}

export async function closeExpiredOpenings(ctx) {
  const expired = sql`
    SELECT id, page_id, title FROM openings WHERE status = 'open' AND closes_on < ${earliestToday(ctx.now())}`;

  for (const { id, pageId, title } of await ctx.db.many(expired)) {
    await transaction(ctx, async (ctx) => {
      const page = await lockPage(ctx, pageId);
      // A member may have moved the date since the list was read.
      if (!(await ctx.db.one(sql`${expired} AND id = ${id}`))) return;

      await notifyWaitingApplicants(ctx, id);
      await writeOpening(ctx, page, update('openings', id, { status: 'closed' }));
      await emitOpeningChange(ctx, pageId, id);
      await sendNotifications(ctx, {
        kind: 'opening_expired',
        actorId: pageId,
        subjectId: id,
        details: { title },
      });
    });
  }
}
