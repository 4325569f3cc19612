import { transaction } from '@levelpitch/backend/src/db/database.js';
import { signUp } from '@levelpitch/backend/src/services/accounts/signIn.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { findViewer } from '@levelpitch/backend/src/services/accounts/viewer.js';
import { DAY, later } from '@levelpitch/domain/time.js';
import { PASSWORD } from '../logins.js';
import { createChance } from './chance.js';

const LANES = 8;

/** Maps `items` through `work`, a few at a time, keeping their order. */
export async function inLanes(items, work) {
  const results = [];
  const waiting = items.entries();
  async function lane() {
    for (const [index, item] of waiting) results[index] = await work(item);
  }
  await Promise.all(Array.from({ length: LANES }, lane));
  return results;
}

/** What every step works with. An `age` is a number of days before now. */
export async function createStage(ctx, scale) {
  const now = ctx.now();
  const passwordHash = await ctx.passwords.hash(PASSWORD);
  const passwords = { hash: async () => passwordHash };
  const moment = (age) => later(now, -age * DAY);
  const at = (age) => ({ ...ctx, passwords, now: () => moment(age) });

  return {
    chance: createChance(),
    /** The context of the services, as it was `age` days ago. */
    at,
    dateAt: (age) => moment(age).toISOString().slice(0, 10),
    year: now.getUTCFullYear(),
    scaled: (count) => Math.ceil(count * scale),

    /** Signs someone up and has `create(ctx, viewer)` make the profile or page that they act as. */
    async createActor({ email, age, checkedName }, create) {
      const ctx = at(age);
      // Each signs up from a network of their own, so the limit per address is never met.
      const { account } = await signUp(
        ctx,
        { email, password: PASSWORD, acceptTerms: true },
        email,
      );
      return transaction(ctx, async (ctx) => {
        await changeStanding(ctx, account.id, {
          emailVerified: true,
          ...(checkedName && { kycStatus: 'verified', checkedName }),
        });
        const actor = await create(ctx, await findViewer(ctx, account.id));
        return { ...actor, age, viewer: await findViewer(ctx, account.id) };
      });
    },
  };
}
