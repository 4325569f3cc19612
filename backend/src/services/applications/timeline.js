import { sql } from '../../db/sql.js';

/** Appends an event of `kind` to each application. A repeated `messageId` is ignored. */
export const addTimelineEvents = (ctx, applicationIds, kind, messageId = null) =>
  ctx.db.run(sql`
    INSERT INTO application_events (application_id, kind, message_id, created_at)
    SELECT unnest(${applicationIds}::uuid[]), ${kind}, ${messageId}, ${ctx.now()}
    ON CONFLICT (message_id) DO NOTHING`);

/** The number of events of `kind` by application id, for each of `applicationIds` that has any. */
export async function countTimelineEvents(ctx, applicationIds, kind) {
  const rows = await ctx.db.many(sql`
    SELECT application_id, count(*) FROM application_events
    WHERE application_id = ANY(${applicationIds}) AND kind = ${kind} GROUP BY application_id`);
  return new Map(rows.map(({ applicationId, count }) => [applicationId, count]));
}

export const getTimeline = (ctx, applicationId) =>
  ctx.db.many(sql`
    SELECT kind, event.created_at, body, conversation_id
    FROM application_events AS event LEFT JOIN messages ON messages.id = message_id
    WHERE application_id = ${applicationId} ORDER BY event.sequence`);
