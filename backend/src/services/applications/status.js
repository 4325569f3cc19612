import { applicationStatusInput } from '@levelpitch/domain/inputs/opening.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { nextApplicationStatuses } from '@levelpitch/domain/statuses.js';
import { transaction } from '../../db/database.js';
import { sql, update } from '../../db/sql.js';
import { notify } from '../notifications/notify.js';
import { getApplication, reachApplication, sideOf } from './reading.js';

/** Moves an application to what `choose(current, side)` gives, holding it still in between. */
async function move(ctx, viewer, id, choose) {
  await transaction(ctx, async (ctx) => {
    const application = await reachApplication(ctx, viewer, id);
    const side = sideOf(viewer, application);
    const current = await ctx.db.one(
      sql`SELECT status FROM applications WHERE id = ${id} FOR UPDATE`,
    );
    const status = choose(current.status, side);
    if (status === current.status) return;

    await ctx.db.run(update('applications', id, { status, updatedAt: ctx.now() }));
    const { profileId, pageId, title } = application;
    const [sourceId, actorId] = side === 'page' ? [pageId, profileId] : [profileId, pageId];
    await notify(ctx, {
      kind: `application_${status}`,
      actorId,
      sourceId,
      subjectId: id,
      details: { title },
    });
  });
  return getApplication(ctx, viewer, id);
}

/** A member's first look marks the application viewed. */
export async function openApplication(ctx, viewer, id) {
  const application = await getApplication(ctx, viewer, id);
  if (application.side !== 'page' || application.status !== 'submitted') return application;
  return move(ctx, viewer, id, (current) => (current === 'submitted' ? 'viewed' : current));
}

export async function setApplicationStatus(ctx, viewer, id, input) {
  const { status } = accept(applicationStatusInput, input);
  return move(ctx, viewer, id, (current, side) => {
    // Asking again for a status that this side may set changes nothing, and is no fault.
    const allowed = nextApplicationStatuses(current === status ? 'submitted' : current, side);
    if (!allowed.includes(status)) throw new Refusal('status_not_allowed');
    return status;
  });
}
