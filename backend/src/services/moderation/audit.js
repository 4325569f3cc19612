import { randomUUID } from 'node:crypto';
import { listNewestFirst } from '../../db/paging.js';
import { insert, sql } from '../../db/sql.js';
import { GUEST } from '../accounts/viewer.js';
import { partiesOf } from '../parties.js';

/** Profiles and pages as anyone sees them, whatever the moderator's own page has unlocked. */
export const getPublicParties = (ctx, ids) => partiesOf(ctx, GUEST, ids);

/** Call it in the decision's own transaction. `moderator` is null for the operator's command. */
export async function audit(ctx, moderator, action, { accountId, actorId, note }) {
  const id = randomUUID();
  const moderatorId = moderator?.accountId;
  const entry = { id, moderatorId, action, accountId, actorId, note, createdAt: ctx.now() };
  await ctx.db.run(insert('audit_log', entry));
  return id;
}

export async function listAudit(ctx, paging) {
  const entries = sql`
    SELECT *, created_at AS sort_at,
      (SELECT email FROM accounts WHERE id = moderator_id) AS moderator_email,
      -- Beside the row of its suspension, that e-mail would be tied to an alias.
      (SELECT email FROM accounts WHERE id = account_id AND action <> 'author_restored') AS account_email
    FROM audit_log`;
  const { rows, meta } = await listNewestFirst(ctx, entries, paging);
  const parties = await getPublicParties(
    ctx,
    rows.flatMap(({ actorId }) => actorId ?? []),
  );
  const data = rows.map((row) => ({
    id: row.id,
    action: row.action,
    moderatorEmail: row.moderatorEmail,
    accountEmail: row.accountEmail,
    party: parties.get(row.actorId) ?? null,
    note: row.note,
    createdAt: row.createdAt,
  }));
  return { data, meta };
}
