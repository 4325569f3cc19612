import { earliestToday } from '@levelpitch/domain/time.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { updateApplicants } from '../applications/openingChanges.js';
import { sendNotifications } from '../notifications/notify.js';
import { lockPage } from '../pages/revise.js';
import { writeOpening } from './store.js';

export async function closeExpiredOpenings(ctx) {
  const expired = sql`
    SELECT id, page_id, title FROM openings WHERE status = 'open' AND closes_on < ${earliestToday(ctx.now())}`;

  for (const { id, pageId, title } of await ctx.db.many(expired)) {
    await transaction(ctx, async (ctx) => {
      const page = await lockPage(ctx, pageId);
      // A member may have moved the date since the list was read.
      if (!(await ctx.db.one(sql`${expired} AND id = ${id}`))) return;

      await writeOpening(ctx, page, update('openings', id, { status: 'closed' }));
      await updateApplicants(ctx, { openingId: id, pageId, closedAt: ctx.now() });
      await sendNotifications(ctx, {
        kind: 'opening_expired',
        actorId: pageId,
        subjectId: id,
        details: { title },
      });
    });
  }
}
