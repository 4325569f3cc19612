import { noteInput, reportDecisionInput } from '@levelpitch/domain/inputs/moderation.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { sendNotifications } from '../notifications/notify.js';
import { audit } from './audit.js';
import { deleteSnapshots } from './content.js';
import { requireImpartial } from './moderators.js';
import { applySuspension, liftSuspension } from './suspension.js';
import { TARGETS } from './targets.js';

const selectAuthorId = (reportId) => sql`(SELECT author_id FROM reports WHERE id = ${reportId})`;

/** Locks the report's author, because one decision can resolve several of their reports. */
async function lockReport(ctx, viewer, id) {
  const authorId = selectAuthorId(id);
  const [, report] = await Promise.all([
    ctx.db.run(sql`SELECT FROM actors WHERE id = ${authorId} FOR NO KEY UPDATE`),
    ctx.db.one(sql`SELECT * FROM reports WHERE id = ${id}`),
    requireImpartial(ctx, viewer, authorId),
  ]);
  return found(report);
}

const lockAccounts = (ctx, ids) =>
  ctx.db.many(
    sql`SELECT id, suspended FROM accounts WHERE id IN (${ids}) ORDER BY id FOR NO KEY UPDATE`,
  );

const selectAuthorAccountIds = (reportId) => sql`
  SELECT account_id FROM profiles WHERE id = ${selectAuthorId(reportId)}
  UNION SELECT account_id FROM page_members WHERE page_id = ${selectAuthorId(reportId)} AND role = 'admin'`;

const findReportSuspension = (ctx, accountId) =>
  ctx.db.one(sql`SELECT FROM report_suspensions WHERE account_id = ${accountId}`);

/** The audit row names the author and no account, or it would tie an alias to an e-mail. */
async function suspendAuthor(ctx, viewer, { id: reportId, authorId }, accounts, note) {
  const auditId = await audit(ctx, viewer, 'author_suspended', { actorId: authorId, note });
  for (const { id: accountId, suspended } of accounts) {
    const isSuspendedDirectly = suspended && !(await findReportSuspension(ctx, accountId));
    if (isSuspendedDirectly) continue;
    await ctx.db.run(insert('report_suspensions', { accountId, reportId }));
    await applySuspension(ctx, accountId, auditId);
  }
}

/** Returns the notifications for the author: none if the content is already gone. */
async function removeContent(ctx, viewer, report, note) {
  const { targetType, targetId, authorId } = report;
  const kind = `${targetType}_removed`;
  const { rows, remove } = TARGETS[targetType];
  const [target] = await Promise.all([
    ctx.db.one(sql`SELECT FROM (${rows}) AS target WHERE id = ${targetId}`),
    audit(ctx, viewer, kind, { actorId: authorId, note }),
    deleteSnapshots(ctx, sql`target_id = ${targetId}`),
  ]);
  if (!target) return [];

  const details = { ...(await remove(ctx, targetId)), note };
  return [{ kind, actorId: authorId, subjectId: authorId, details }];
}

async function dismissReport(ctx, viewer, { id, authorId }, note) {
  await audit(ctx, viewer, 'report_dismissed', { actorId: authorId, note });
  await deleteSnapshots(ctx, sql`id = ${id}`);
}

/** Returns the notifications for the author. `accounts` are the locked ones to suspend. */
async function applyDecision(ctx, viewer, report, accounts, { remove, suspend, note }) {
  if (suspend) await suspendAuthor(ctx, viewer, report, accounts, note);
  if (!remove && !suspend) await dismissReport(ctx, viewer, report, note);
  return remove ? removeContent(ctx, viewer, report, note) : [];
}

/** A removal also resolves the other reports of its target. Returns one notification per reporter. */
async function resolveReports(ctx, { id, targetId }, { remove, suspend }) {
  const rows = await ctx.db.many(sql`
    UPDATE reports
    SET status = 'resolved', resolved_at = ${ctx.now()}, removed = ${remove}, suspended = ${suspend}
    WHERE status = 'open' AND ${remove ? sql`target_id = ${targetId}` : sql`id = ${id}`}
    RETURNING reporter_id`);
  const kind = remove || suspend ? 'report_upheld' : 'report_dismissed';
  const reporterIds = new Set(rows.map(({ reporterId }) => reporterId));
  return [...reporterIds].map((accountId) => ({ kind, accountId }));
}

/** With neither `remove` nor `suspend`, the report is dismissed. */
export async function decideReport(ctx, viewer, id, input) {
  const decision = accept(reportDecisionInput, input);

  await transaction(ctx, async (ctx) => {
    const [report, accounts] = await Promise.all([
      lockReport(ctx, viewer, id),
      decision.suspend ? lockAccounts(ctx, selectAuthorAccountIds(id)) : [],
    ]);
    if (report.status !== 'open') throw new Refusal('already_decided');
    const notifications = await Promise.all([
      applyDecision(ctx, viewer, report, accounts, decision),
      resolveReports(ctx, report, decision),
    ]);
    await sendNotifications(ctx, notifications.flat());
  });
}

/** Lifts the suspensions that a report's decision made, unless another report also holds them. */
export async function restoreAuthor(ctx, viewer, id, input) {
  const { note } = accept(noteInput, input);

  await transaction(ctx, async (ctx) => {
    const accountIds = sql`SELECT account_id FROM report_suspensions WHERE report_id = ${id}`;
    const [{ authorId }, , suspensions] = await Promise.all([
      lockReport(ctx, viewer, id),
      lockAccounts(ctx, accountIds),
      ctx.db.many(sql`
        DELETE FROM report_suspensions AS deleted WHERE report_id = ${id}
        RETURNING account_id, EXISTS (
          SELECT FROM report_suspensions WHERE account_id = deleted.account_id AND report_id <> ${id}
        ) AS has_other_report`),
    ]);
    if (suspensions.length === 0) throw new Refusal('already_decided');

    await deleteSnapshots(ctx, sql`id = ${id}`);
    const auditId = await audit(ctx, viewer, 'author_restored', { actorId: authorId, note });
    for (const { accountId, hasOtherReport } of suspensions) {
      if (!hasOtherReport) await liftSuspension(ctx, accountId, auditId);
    }
  });
}
