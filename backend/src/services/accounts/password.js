import { passwordChangeInput } from '@levelpitch/domain/inputs/account.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { update } from '../../db/sql.js';
import { enqueue } from '../../jobs/queue.js';
import { createRateLimiter } from './rates.js';
import { endOtherSessions } from './sessions.js';
import { findAccount, lockAccount } from './store.js';

const createWrongPasswordRefusal = () =>
  new Refusal('wrong_password', { fields: { password: { code: 'wrong_password' } } });

/**
 * Verifies `password`, then runs `change(ctx, account)` in a transaction that holds the account's
 * lock. Failures are rate-limited, so that a stolen session cannot be used to guess the password.
 */
export async function runWithPassword(ctx, { accountId }, password, change) {
  const failures = createRateLimiter(ctx, 'wrongPasswords', accountId);
  await failures.requireQuota();
  const passwordHash = (await findAccount(ctx, accountId))?.passwordHash;
  if (!(await ctx.passwords.matches(password, passwordHash))) {
    await failures.consumeQuota();
    throw createWrongPasswordRefusal();
  }
  // Concurrent guesses all pass the first check.
  await failures.requireQuota();

  return transaction(ctx, async (ctx) => {
    const account = await lockAccount(ctx, accountId);
    if (account?.passwordHash !== passwordHash) throw createWrongPasswordRefusal();
    return change(ctx, account);
  });
}

export async function changePassword(ctx, viewer, input) {
  const { password, newPassword } = accept(passwordChangeInput, input);
  await runWithPassword(ctx, viewer, password, async (ctx, { id }) => {
    const passwordHash = await ctx.passwords.hash(newPassword);
    await ctx.db.run(update('accounts', id, { passwordHash }));
    await endOtherSessions(ctx, viewer);
    await enqueue(ctx, 'mailPasswordChange', { accountId: id });
  });
}
