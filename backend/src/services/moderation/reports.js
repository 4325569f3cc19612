import { randomUUID } from 'node:crypto';
import { reportInput } from '@levelpitch/domain/inputs/report.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { createRateLimiter } from '../accounts/rates.js';
import { lockAccount } from '../accounts/store.js';
import { getPublicParties } from './audit.js';
import { findCurrentContent, insertReport, serializeContent } from './content.js';
import { listQueue } from './queues.js';
import { TARGETS } from './targets.js';

export async function fileReport(ctx, viewer, input) {
  const report = accept(reportInput, input);
  const { reach, author } = TARGETS[report.targetType];
  const authorId = (await reach(ctx, viewer, report.targetId))[author];
  const reporterId = viewer.accountId;

  return transaction(ctx, async (ctx) => {
    const [, filed, contentById] = await Promise.all([
      lockAccount(ctx, reporterId),
      ctx.db.one(sql`
        SELECT id, status FROM reports
        WHERE status = 'open' AND reporter_id = ${reporterId} AND target_id = ${report.targetId}
          AND reason = ${report.reason} AND details IS NOT DISTINCT FROM ${report.details}`),
      findCurrentContent(ctx, [report]),
    ]);
    if (filed) return filed;

    await createRateLimiter(ctx, 'reports', reporterId).consumeQuota();
    const row = { ...report, id: randomUUID(), authorId, reporterId, createdAt: ctx.now() };
    await insertReport(ctx, row, contentById.get(report.targetId));
    return { id: row.id, status: 'open' };
  });
}

const selectReports = (condition) => sql`
  SELECT *, coalesce(resolved_at, created_at) AS sort_at,
    EXISTS (SELECT FROM report_suspensions WHERE report_id = reports.id) AS restorable
  FROM reports WHERE ${condition}`;

/** SQL for each list. */
export const REPORTS = {
  open: selectReports(sql`status = 'open'`),
  resolved: selectReports(sql`status = 'resolved'`),
};

/** Who reported is kept from the desk: the content is judged, not the reporter. */
export async function listReports(ctx, { status = 'open', ...paging }) {
  const { rows, meta } = await listQueue(ctx, REPORTS[status], status, paging);
  const [content, authors] = await Promise.all([
    findCurrentContent(ctx, rows),
    getPublicParties(
      ctx,
      rows.map(({ authorId }) => authorId),
    ),
  ]);
  const data = rows.map((row) => ({
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    reason: row.reason,
    details: row.details,
    status: row.status,
    author: authors.get(row.authorId),
    ...serializeContent(ctx, row, content.get(row.targetId)),
    removed: row.removed,
    suspended: row.suspended,
    restorable: row.restorable,
    createdAt: row.createdAt,
    resolvedAt: row.resolvedAt,
  }));
  return { data, meta };
}
