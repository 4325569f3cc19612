import { applicationStatusInput, bulkStatusInput } from '@levelpitch/domain/inputs/hiring.js';
import { accept, invalidField, Refusal } from '@levelpitch/domain/refusals.js';
import { DECISION_STATUSES, isStatusAllowed } from '@levelpitch/domain/statuses.js';
import { transaction } from '../../db/database.js';
import { buildAssignments, empty, sql } from '../../db/sql.js';
import { digest } from '../../digest.js';
import { flushEvents } from '../../realtime/events.js';
import { sendNotifications } from '../notifications/notify.js';
import { getOwnOpeningPageId } from '../openings/reading.js';
import { getSide, lockApplication, lockApplications, requireApplication } from './access.js';
import { emitHiringChange } from './events.js';
import { loadApplication } from './reading.js';
import { sendReply, setFirstAnswer } from './replies.js';
import { addTimelineEvents, countTimelineEvents } from './timeline.js';

function buildNotification({ id, pageId, profileId, title }, status) {
  const isFromCandidate = status === 'withdrawn';
  return {
    kind: `application_${status}`,
    sourceId: isFromCandidate ? profileId : pageId,
    actorId: isFromCandidate ? pageId : profileId,
    subjectId: id,
    details: { title },
  };
}

/**
 * Stores `status` on locked `applications` of one opening, skipping those that already have it.
 * Returns the rows that it changed.
 */
async function writeStatus(ctx, applications, status) {
  const changed = applications.filter((application) => application.status !== status);
  if (changed.length === 0) return [];
  const ids = changed.map(({ id }) => id);
  const changes = {
    status,
    updatedAt: ctx.now(),
    // A rejected candidate cannot withdraw, so would have no way to stop sharing.
    ...(['withdrawn', 'rejected'].includes(status) && { shareDetails: false }),
  };
  const isAnswer = DECISION_STATUSES.includes(status);
  await ctx.db.run(sql`
    UPDATE applications SET ${buildAssignments(changes)}
      ${isAnswer ? sql`, ${setFirstAnswer(ctx, changed[0].pageId)}` : empty}
    WHERE id = ANY(${ids})`);
  await addTimelineEvents(ctx, ids, status);

  const notifications = changed.map((application) => buildNotification(application, status));
  const recipientIds = notifications.map(({ actorId }) => actorId);
  await sendNotifications(ctx, notifications);
  await emitHiringChange(ctx, notifications[0].sourceId, recipientIds);
  return changed.map((application) => ({ ...application, ...changes }));
}

async function sendStatusMessages(ctx, viewer, applications, { status, message }) {
  const ids = applications.map(({ id }) => id);
  const decisionCounts = await countTimelineEvents(ctx, ids, status);
  for (const application of applications) {
    const { id } = application;
    // The same for a retry, but not for a decision that was reversed and then made again.
    const clientId = digest(ctx, 'status_message', id, status, decisionCounts.get(id), message);
    await sendReply(ctx, viewer, application, { body: message, clientId });
  }
}

/** Returns the application. A member's first read marks it viewed. */
export async function openApplication(ctx, viewer, id) {
  const row = await requireApplication(ctx, viewer, id);
  const isFirstView = getSide(viewer, row) === 'page' && row.status === 'submitted';
  if (!isFirstView) return loadApplication(ctx, viewer, row);

  return transaction(ctx, async (ctx) => {
    const current = await lockApplication(ctx, viewer, id);
    if (current.status !== 'submitted') return loadApplication(ctx, viewer, current);
    const [viewedRow] = await writeStatus(ctx, [current], 'viewed');
    return loadApplication(ctx, viewer, viewedRow);
  });
}

export async function setApplicationStatus(ctx, viewer, id, input) {
  const { status, message } = accept(applicationStatusInput, input);

  const application = await transaction(ctx, async (ctx) => {
    const current = await lockApplication(ctx, viewer, id);
    const side = getSide(viewer, current);
    if (!isStatusAllowed(current.status, status, side)) throw new Refusal('status_not_allowed');
    if (message && side !== 'page') throw invalidField('message', 'invalid');

    const [changedRow] = await writeStatus(ctx, [current], status);
    if (message) await sendStatusMessages(ctx, viewer, [current], { status, message });
    return loadApplication(ctx, viewer, changedRow ?? current);
  });
  if (message) await flushEvents(ctx);
  return application;
}

/** Sets one decision on many applicants. Withdrawn, hidden and unknown ids are skipped alike. */
export async function setApplicantStatuses(ctx, viewer, openingId, input) {
  const pageId = await getOwnOpeningPageId(ctx, viewer, openingId);
  const { ids, status, message } = accept(bulkStatusInput, input);

  const updatedCount = await transaction(ctx, async (ctx) => {
    const condition = sql`opening_id = ${openingId} AND applications.id = ANY(${ids})`;
    const rows = await lockApplications(ctx, viewer, pageId, condition);
    const allowedRows = rows.filter((row) => isStatusAllowed(row.status, status, 'page'));
    await writeStatus(ctx, allowedRows, status);
    if (message) await sendStatusMessages(ctx, viewer, allowedRows, { status, message });
    return allowedRows.length;
  });
  if (message) await flushEvents(ctx);
  return { updatedCount, skippedCount: new Set(ids).size - updatedCount };
}
