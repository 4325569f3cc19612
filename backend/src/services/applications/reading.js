import { found } from '@levelpitch/domain/refusals.js';
import { newestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { openingCards, requireOwnOpening } from '../openings/reading.js';
import { memberRoleOf, pageShownTo } from '../pages/reading.js';
import { profileCards } from '../profiles/reading.js';
import { applicantShownTo, APPLICATIONS } from './applicants.js';

/** SQL: the applications that the viewer sent, or that a page of theirs received. Add `AND …`. */
function applicationsShownTo(viewer) {
  const isCandidate = sql`(profiles.account_id = ${viewer.accountId} AND ${pageShownTo(viewer)})`;
  const isMember = sql`(${memberRoleOf(viewer)} IS NOT NULL AND ${applicantShownTo(viewer)})`;
  return sql`
    SELECT applications.*, applications.created_at AS sort_at, openings.page_id, openings.title,
      ${isCandidate} AS is_candidate, ${isMember} AS is_member
    FROM ${APPLICATIONS} WHERE (${isCandidate} OR ${isMember})`;
}

/** Which side of an application the viewer is on. Someone on both is on the one they act as. */
export function sideOf(viewer, { isCandidate, isMember, pageId }) {
  return isMember && (!isCandidate || viewer.actorId === pageId) ? 'page' : 'candidate';
}

async function present(ctx, viewer, rows) {
  const [openings, profiles] = await Promise.all([
    openingCards(
      ctx,
      viewer,
      rows.map(({ openingId }) => openingId),
    ),
    profileCards(
      ctx,
      viewer,
      rows.map(({ profileId }) => profileId),
    ),
  ]);
  return rows.map((row) => ({
    id: row.id,
    openingId: row.openingId,
    profileId: row.profileId,
    note: row.note,
    status: row.status,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    side: sideOf(viewer, row),
    opening: openings.get(row.openingId),
    profile: profiles.get(row.profileId),
  }));
}

export const reachApplication = async (ctx, viewer, id) =>
  found(await ctx.db.one(sql`${applicationsShownTo(viewer)} AND applications.id = ${id}`));

export async function getApplication(ctx, viewer, id) {
  const [application] = await present(ctx, viewer, [await reachApplication(ctx, viewer, id)]);
  return application;
}

async function list(ctx, viewer, condition, paging) {
  const { rows, meta } = await newestFirst(
    ctx,
    sql`${applicationsShownTo(viewer)} AND ${condition}`,
    paging,
  );
  return { data: await present(ctx, viewer, rows), meta };
}

/** What the account's profiles sent or, when it acts as a page, what that page received. */
export function listApplications(ctx, viewer, paging) {
  const received = sql`pages.id = ${viewer.actorId}`;
  const sent = sql`profiles.account_id = ${viewer.accountId}`;
  return list(ctx, viewer, viewer.actorKind === 'page' ? received : sent, paging);
}

export async function listApplicants(ctx, viewer, openingId, paging) {
  await requireOwnOpening(ctx, viewer, openingId);
  return list(ctx, viewer, sql`opening_id = ${openingId}`, paging);
}
