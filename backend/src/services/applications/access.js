import { found } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { memberRoleOf, pageShownTo } from '../pages/reading.js';
import { notHiddenFrom } from '../privacy/hidden.js';

/** SQL: a member may see the row of `applications`. Blocks are the page's, whoever they act as. */
export const isApplicantVisible = ({ accountId, pageId }) => sql`
  applications.profile_active
  AND ${notHiddenFrom({ accountId, actorId: pageId }, sql`applications.profile_id`)}`;

/** SQL: the applications that the viewer sent, or that a page of theirs received. Add `AND …`. */
export function selectApplications(viewer) {
  const member = { accountId: viewer.accountId, pageId: sql`pages.id` };
  const isCandidate = sql`(profiles.account_id = ${viewer.accountId} AND ${pageShownTo(viewer)})`;
  const isMember = sql`(${memberRoleOf(viewer)} IS NOT NULL AND ${isApplicantVisible(member)})`;
  return sql`
    SELECT applications.*, applications.created_at AS sort_at, openings.page_id, openings.title,
      ${isCandidate} AS is_candidate, ${isMember} AS is_member
    FROM applications
    JOIN openings ON openings.id = opening_id
    JOIN profiles ON profiles.id = profile_id
    JOIN pages ON pages.id = openings.page_id
    WHERE (${isCandidate} OR ${isMember})`;
}

/** Returns `page` or `candidate`. An account on both sides gets the side that it acts as. */
export function getSide(viewer, { isCandidate, isMember, pageId }) {
  return isMember && (!isCandidate || viewer.actorId === pageId) ? 'page' : 'candidate';
}

export const requireApplication = async (ctx, viewer, id) =>
  found(await ctx.db.one(sql`${selectApplications(viewer)} AND applications.id = ${id}`));
