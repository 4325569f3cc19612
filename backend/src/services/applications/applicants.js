import { APPLICANT_SORTS } from '@levelpitch/domain/hiring.js';
import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import { APPLICATION_STATUSES } from '@levelpitch/domain/statuses.js';
import { empty, sql } from '../../db/sql.js';
import { getOwnOpeningPageId } from '../openings/reading.js';
import { isApplicantVisible } from './access.js';
import { buildFunnel, countApplications } from './counts.js';
import { serializeApplications } from './reading.js';

const CURSOR_PATTERN = /^(\d{1,4})_(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

const ORDER_BY_SORT = {
  newest: sql`applications.created_at DESC, applications.id DESC`,
  fit: sql`fit_rank DESC, applications.created_at DESC, applications.id DESC`,
};

const encodeCursor = ({ fitRank, createdAt, id }) => `${fitRank}_${createdAt.getTime()}_${id}`;

function buildCursorCondition(sort, cursor) {
  const [, fitRank, time, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!id) throw invalidField('cursor', 'invalid');
  const createdAt = new Date(Number(time));
  return sort === 'fit'
    ? sql`AND (fit_rank, created_at, id) < (${fitRank}, ${createdAt}, ${id})`
    : sql`AND (created_at, id) < (${createdAt}, ${id})`;
}

/** Reads at most one page per opening and status from an index, and merges those pages. */
async function findApplicantRows(ctx, member, condition, query) {
  const {
    status = APPLICATION_STATUSES,
    sort = APPLICANT_SORTS[0],
    limit = PAGE_SIZE.usual,
    cursor,
  } = query;
  const rows = await ctx.db.many(sql`
    SELECT applications.*, openings.page_id, true AS is_member
    FROM openings JOIN application_counts AS counts ON counts.opening_id = openings.id,
      LATERAL (
        SELECT * FROM applications
        WHERE opening_id = counts.opening_id AND status = counts.status
          AND ${isApplicantVisible(member)} ${cursor ? buildCursorCondition(sort, cursor) : empty}
        ORDER BY ${ORDER_BY_SORT[sort]} LIMIT ${limit + 1}
      ) AS applications
    WHERE ${condition} AND counts.status = ANY(${status}) AND total_count > 0
    ORDER BY ${ORDER_BY_SORT[sort]} LIMIT ${limit + 1}`);
  return {
    rows: rows.slice(0, limit),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]) : null,
  };
}

/** Lists the applicants of the `openings` that match `condition`, which all belong to `pageId`. */
async function listApplicants(ctx, viewer, { pageId, condition }, query) {
  const member = { accountId: viewer.accountId, pageId };
  const [{ rows, nextCursor }, countRows] = await Promise.all([
    findApplicantRows(ctx, member, condition, query),
    countApplications(ctx, member, condition),
  ]);
  return {
    data: await serializeApplications(ctx, viewer, rows),
    meta: { nextCursor, funnel: buildFunnel(countRows) },
  };
}

export async function listOpeningApplicants(ctx, viewer, openingId, query) {
  const pageId = await getOwnOpeningPageId(ctx, viewer, openingId);
  return listApplicants(ctx, viewer, { pageId, condition: sql`openings.id = ${openingId}` }, query);
}

/** The viewer must be acting as a page. */
export function listPageApplicants(ctx, viewer, query) {
  const pageId = viewer.actorId;
  const condition = sql`openings.page_id = ${pageId}`;
  return listApplicants(ctx, viewer, { pageId, condition }, query);
}
