import { noteInput, reportDecisionInput } from '@levelpitch/domain/inputs/moderation.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { sendNotifications } from '../notifications/notify.js';
import { audit } from './audit.js';
import { deleteSnapshots, findCurrentContent } from './content.js';
import { requireImpartial } from './moderators.js';
import { letBackIn, shutOut } from './suspension.js';
import { TARGETS } from './targets.js';

/** Decisions on one author take turns, because one of them can settle several reports. */
async function takeUp(ctx, viewer, id) {
  const authorId = sql`(SELECT author_id FROM reports WHERE id = ${id})`;
  await ctx.db.run(sql`SELECT FROM actors WHERE id = ${authorId} FOR NO KEY UPDATE`);
  const [report] = await Promise.all([
    ctx.db.one(sql`SELECT * FROM reports WHERE id = ${id}`),
    requireImpartial(ctx, viewer, authorId),
  ]);
  return found(report);
}

const lockAccounts = (ctx, ids) =>
  ctx.db.many(
    sql`SELECT id, suspended FROM accounts WHERE id IN (${ids}) ORDER BY id FOR NO KEY UPDATE`,
  );

/** The audit row names the author and no account, or it would tie an alias to an e-mail. */
async function suspendAuthor(ctx, viewer, { id: reportId, authorId }, note) {
  const answerable = await lockAccounts(
    ctx,
    sql`
      SELECT account_id FROM profiles WHERE id = ${authorId}
      UNION SELECT account_id FROM page_members WHERE page_id = ${authorId} AND role = 'admin'`,
  );
  const auditId = await audit(ctx, viewer, 'author_suspended', { actorId: authorId, note });
  for (const { id: accountId } of answerable.filter(({ suspended }) => !suspended)) {
    await shutOut(ctx, accountId, auditId);
    await ctx.db.run(insert('report_suspensions', { accountId, reportId }));
  }
}

async function removeContent(ctx, viewer, report, note) {
  const { targetType, targetId, authorId } = report;
  const kind = `${targetType}_removed`;
  await audit(ctx, viewer, kind, { actorId: authorId, note });
  await deleteSnapshots(ctx, sql`target_id = ${targetId}`);
  if (!(await findCurrentContent(ctx, [report])).has(targetId)) return;

  const details = { ...(await TARGETS[targetType].remove(ctx, targetId)), note };
  await sendNotifications(ctx, { kind, actorId: authorId, subjectId: authorId, details });
}

async function dismissReport(ctx, viewer, { id, authorId }, note) {
  await audit(ctx, viewer, 'report_dismissed', { actorId: authorId, note });
  await deleteSnapshots(ctx, sql`id = ${id}`);
}

/** With neither `remove` nor `suspend`, the report is dismissed. */
export async function decideReport(ctx, viewer, id, input) {
  const { remove, suspend, note } = accept(reportDecisionInput, input);

  await transaction(ctx, async (ctx) => {
    const report = await takeUp(ctx, viewer, id);
    if (report.status !== 'open') throw new Refusal('already_decided');

    const upheld = remove || suspend;
    if (suspend) await suspendAuthor(ctx, viewer, report, note);
    if (remove) await removeContent(ctx, viewer, report, note);
    if (!upheld) await dismissReport(ctx, viewer, report, note);

    const settled = await ctx.db.many(sql`
      UPDATE reports
      SET status = 'resolved', resolved_at = ${ctx.now()}, removed = ${remove}, suspended = ${suspend}
      WHERE status = 'open' AND ${remove ? sql`target_id = ${report.targetId}` : sql`id = ${id}`}
      RETURNING reporter_id`);
    const kind = upheld ? 'report_upheld' : 'report_dismissed';
    const reporters = new Set(settled.map(({ reporterId }) => reporterId));
    await sendNotifications(
      ctx,
      [...reporters].map((accountId) => ({ kind, accountId })),
    );
  });
}

/** Lifts the suspensions that a report's decision made. */
export async function restoreAuthor(ctx, viewer, id, input) {
  const { note } = accept(noteInput, input);

  await transaction(ctx, async (ctx) => {
    const { authorId } = await takeUp(ctx, viewer, id);
    const held = sql`SELECT account_id FROM report_suspensions WHERE report_id = ${id}`;
    const accounts = (await lockAccounts(ctx, held)).filter(({ suspended }) => suspended);
    if (accounts.length === 0) throw new Refusal('already_decided');

    const auditId = await audit(ctx, viewer, 'author_restored', { actorId: authorId, note });
    for (const account of accounts) await letBackIn(ctx, account.id, auditId);
  });
}
