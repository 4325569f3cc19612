import { found } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { memberRoleOf, pageShownTo } from '../pages/reading.js';
import { lockPage } from '../pages/revise.js';
import { notHiddenFrom } from '../privacy/hidden.js';

/** SQL: a member may see the row of `applications`. Blocks are the page's, whoever they act as. */
export const isApplicantVisible = ({ accountId, pageId }) => sql`
  applications.profile_active
  AND ${notHiddenFrom({ accountId, actorId: pageId }, sql`applications.profile_id`)}`;

/** SQL: the applications that the viewer sent, or that a page of theirs received. Add `AND …`. */
export function selectApplications(viewer) {
  const member = { accountId: viewer.accountId, pageId: sql`pages.id` };
  const candidate = { accountId: viewer.accountId, actorId: sql`applications.profile_id` };
  const isCandidate = sql`(profiles.account_id = ${viewer.accountId} AND ${pageShownTo(candidate)})`;
  const isMember = sql`(${memberRoleOf(viewer)} IS NOT NULL AND ${isApplicantVisible(member)})`;
  return sql`
    SELECT applications.*, applications.created_at AS sort_at, openings.page_id, openings.title,
      is_candidate, is_member
    FROM applications
    JOIN openings ON openings.id = opening_id
    JOIN profiles ON profiles.id = profile_id
    JOIN pages ON pages.id = openings.page_id
    -- OFFSET 0 keeps one copy of each condition in the plan.
    CROSS JOIN LATERAL (SELECT ${isCandidate} AS is_candidate, ${isMember} AS is_member OFFSET 0) AS sides
    WHERE (is_candidate OR is_member)`;
}

/** Returns `page` or `candidate`. An account on both sides gets the side that it acts as. */
export function getSide(viewer, { isCandidate, isMember, pageId }) {
  return isMember && (!isCandidate || viewer.actorId === pageId) ? 'page' : 'candidate';
}

export const requireApplication = async (ctx, viewer, id) =>
  found(await ctx.db.one(sql`${selectApplications(viewer)} AND applications.id = ${id}`));

/** Locks the page, then its applications that match `condition` and that the viewer may see. */
export async function lockApplications(ctx, viewer, pageId, condition) {
  const [, rows] = await Promise.all([
    lockPage(ctx, pageId),
    ctx.db.many(sql`
      ${selectApplications(viewer)} AND ${condition}
      ORDER BY applications.id FOR NO KEY UPDATE OF applications`),
  ]);
  return rows;
}

/** `requireApplication` that also locks the application and its page. */
export async function lockApplication(ctx, viewer, id) {
  const condition = sql`applications.id = ${id}`;
  const pageId = sql`(
    SELECT page_id FROM applications JOIN openings ON openings.id = opening_id WHERE ${condition}
  )`;
  const [row] = await lockApplications(ctx, viewer, pageId, condition);
  return found(row);
}
