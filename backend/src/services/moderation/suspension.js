import { noteInput, reasonInput } from '@levelpitch/domain/inputs/moderation.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { addOutboxJob } from '../../jobs/outbox.js';
import { endAllSessions } from '../accounts/sessions.js';
import { changeStanding } from '../accounts/standing.js';
import { lockAccount } from '../accounts/store.js';
import { audit } from './audit.js';

/** Returns the `kind` of the author of each report that had suspended the account. */
async function deleteReportSuspensions(ctx, accountId) {
  const authors = await ctx.db.many(sql`
    DELETE FROM report_suspensions USING reports JOIN actors ON actors.id = author_id
    WHERE account_id = ${accountId} AND reports.id = report_id RETURNING kind`);
  return authors.map(({ kind }) => kind);
}

export async function applySuspension(ctx, accountId, auditId) {
  await Promise.all([
    changeStanding(ctx, accountId, { suspended: true }),
    endAllSessions(ctx, accountId),
    addOutboxJob(ctx, 'mailStanding', { accountId, auditId, change: 'suspended' }),
  ]);
}

export async function liftSuspension(ctx, accountId, auditId) {
  await Promise.all([
    changeStanding(ctx, accountId, { suspended: false }),
    addOutboxJob(ctx, 'mailStanding', { accountId, auditId, change: 'restored' }),
  ]);
}

export async function suspendAccount(ctx, viewer, accountId, input) {
  const { note } = accept(reasonInput, input);
  if (accountId === viewer.accountId) throw new Refusal('own_case');

  await transaction(ctx, async (ctx) => {
    const { suspended } = found(await lockAccount(ctx, accountId));
    // This takes over from a report's suspension, so that undoing the report does not lift it.
    if (suspended && (await deleteReportSuspensions(ctx, accountId)).length === 0)
      throw new Refusal('already_decided');
    const auditId = await audit(ctx, viewer, 'account_suspended', { accountId, note });
    await applySuspension(ctx, accountId, auditId);
  });
}

export async function restoreAccount(ctx, viewer, accountId, input) {
  const { note } = accept(noteInput, input);

  await transaction(ctx, async (ctx) => {
    if (!found(await lockAccount(ctx, accountId)).suspended) throw new Refusal('already_decided');
    const authorKinds = await deleteReportSuspensions(ctx, accountId);
    const action = authorKinds.includes('profile') ? 'author_restored' : 'account_restored';
    const auditId = await audit(ctx, viewer, action, { accountId, note });
    await liftSuspension(ctx, accountId, auditId);
  });
}
