import { WAITING_STATUSES } from '@levelpitch/domain/statuses.js';
import { transaction } from '../../db/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { MIN_UUID, sql } from '../../db/sql.js';
import { enqueue } from '../../jobs/queue.js';
import { sendNotifications } from '../notifications/notify.js';
import { emitHiringChange } from './events.js';
import { updateApplicationFitRanks } from './fit.js';
import { addTimelineEvents } from './timeline.js';

const MAX_INLINE_APPLICANTS = 10;
export const APPLICANT_BATCH_SIZE = 500;

/** Skips those already notified since `closedAt`, so that the job can safely run twice. */
async function notifyWaitingApplicants(ctx, applicationIds, closedAt) {
  const waiting = await ctx.db.many(sql`
    SELECT applications.id, profile_id, page_id, title
    FROM applications JOIN openings ON openings.id = opening_id
    WHERE applications.id = ANY(${applicationIds}) AND openings.status = 'closed'
      AND applications.status = ANY(${WAITING_STATUSES})
      AND NOT EXISTS (
        SELECT FROM application_events AS event
        WHERE application_id = applications.id AND kind = 'closed' AND event.created_at >= ${closedAt}
      )`);
  if (waiting.length === 0) return;

  const waitingIds = waiting.map(({ id }) => id);
  const notifications = waiting.map(({ id, profileId, pageId, title }) => ({
    kind: 'opening_closed',
    actorId: profileId,
    sourceId: pageId,
    subjectId: id,
    details: { title },
  }));
  await addTimelineEvents(ctx, waitingIds, 'closed');
  await sendNotifications(ctx, notifications);
}

const findApplicationBatch = (ctx, openingId, afterProfileId, batchSize) =>
  ctx.db.many(sql`
    SELECT id, profile_id FROM applications
    WHERE opening_id = ${openingId} AND profile_id > ${afterProfileId}
    ORDER BY profile_id LIMIT ${batchSize}`);

async function applyChange(ctx, change, applications) {
  const ids = applications.map(({ id }) => id);
  const profileIds = applications.map(({ profileId }) => profileId);

  if (ids.length > 0 && change.closedAt) await notifyWaitingApplicants(ctx, ids, change.closedAt);
  if (ids.length > 0 && change.affectsFit) await updateApplicationFitRanks(ctx, ids);
  await emitHiringChange(ctx, change.pageId, profileIds);
}

/**
 * Notifies and ranks the applicants of an opening after its `change`, which is
 * `{ openingId, pageId, closedAt?, affectsFit? }`. Call it in the transaction that wrote the
 * opening. With more than `MAX_INLINE_APPLICANTS`, a job does the work.
 */
export async function updateApplicants(ctx, change) {
  const applications = await findApplicationBatch(
    ctx,
    change.openingId,
    MIN_UUID,
    MAX_INLINE_APPLICANTS + 1,
  );
  if (applications.length > MAX_INLINE_APPLICANTS)
    await enqueue(ctx, 'updateApplicantsInBatches', change);
  else await applyChange(ctx, change, applications);
}

export async function updateApplicantsInBatches(ctx, change, afterProfileId = MIN_UUID) {
  const batch = await transaction(ctx, async (ctx) => {
    // Two concurrent jobs for one opening would both notify.
    await acquireAdvisoryLock(ctx, change.openingId);
    const applications = await findApplicationBatch(
      ctx,
      change.openingId,
      afterProfileId,
      APPLICANT_BATCH_SIZE,
    );
    await applyChange(ctx, change, applications);
    return applications;
  });
  if (batch.length === APPLICANT_BATCH_SIZE)
    await updateApplicantsInBatches(ctx, change, batch.at(-1).profileId);
}
