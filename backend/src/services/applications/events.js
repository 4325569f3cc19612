import { sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { notHiddenFrom } from '../privacy/hidden.js';

const RECIPIENT = { accountId: sql`recipient.account_id`, actorId: sql`recipient.actor_id` };

/** The event has no content: clients refetch what they may see. */
export const emitHiringChangeToAccounts = (ctx, accountIds) =>
  emitToAccounts(ctx, accountIds, 'hiring:changed', {});

/** Emits to the accounts of `sourceId`, the actor that made a change, and of `recipientIds`. */
export function emitHiringChange(ctx, sourceId, recipientIds = []) {
  const query = sql`
    SELECT DISTINCT account_id FROM actor_accounts AS recipient
    WHERE actor_id = ANY(${sourceId}::uuid || ${recipientIds}::uuid[])
      AND ${notHiddenFrom(RECIPIENT, sourceId)}`;
  return ctx.db.run(query, (recipients) => {
    const accountIds = recipients.map(({ accountId }) => accountId);
    emitHiringChangeToAccounts(ctx, accountIds);
  });
}
