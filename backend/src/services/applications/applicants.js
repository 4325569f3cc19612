import { sql } from '../../db/sql.js';
import { notHiddenFrom } from '../privacy/hidden.js';

export const APPLICATIONS = sql`
  applications
  JOIN openings ON openings.id = opening_id
  JOIN profiles ON profiles.id = profile_id
  JOIN pages ON pages.id = openings.page_id`;

/** SQL: a member may see this row of `APPLICATIONS`. Blocks are the page's, whoever they act as. */
export const applicantShownTo = ({ accountId }) => sql`
  profiles.active AND ${notHiddenFrom({ accountId, actorId: sql`pages.id` }, sql`profiles.id`)}`;

/** How many people stand as applicants for each of a member's openings. */
export async function countApplicants(ctx, viewer, openingIds) {
  const counts = await ctx.db.many(sql`
    SELECT opening_id, count(*) FROM ${APPLICATIONS}
    WHERE opening_id = ANY(${openingIds}) AND applications.status <> 'withdrawn'
      AND ${applicantShownTo(viewer)}
    GROUP BY opening_id`);
  return new Map(counts.map(({ openingId, count }) => [openingId, count]));
}
