import { transaction } from '@levelpitch/backend/src/db/database.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { signUp } from '@levelpitch/backend/src/services/accounts/signIn.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { dataOf } from './client.js';
import { setVerificationStatus } from './pages.js';

export const PASSWORD = 'correct horse battery';

const PLAYER = { category: 'player', role: 'player', country: 'ES' };
const CLUB = { type: 'club', country: 'ES', level: 'pro' };

export const OPENING = {
  ...PLAYER,
  title: 'First-team left-back',
  level: 'semi_pro',
  contractType: 'full_time',
  description: 'Five sessions a week.',
  status: 'open',
};

/** Discards the job that mails the code, which would otherwise run at any time during the test. */
const signUpWithoutMail = (ctx, input) =>
  transaction(ctx, async (ctx) => {
    // The e-mail serves as the network address, so that no two sign-ups share a rate limit.
    const session = await signUp(ctx, input, input.email);
    await ctx.db.run(sql`
      SELECT FROM graphile_worker.complete_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE created_at = transaction_timestamp())
      )`);
    return session;
  });

/** Makers of accounts, each an API client that also carries its `email`, `token` and ids. */
export function castOf(world) {
  let made = 0;

  async function account({ confirmed = true, checkedName, language } = {}) {
    const email = `user${(made += 1)}@example.test`;
    const input = { email, password: PASSWORD, language, acceptTerms: true };
    const { token, account } = confirmed
      ? await signUpWithoutMail(world.ctx, input)
      : await dataOf(world.guest.post('/auth/signup', input));
    await changeStanding(world.ctx, account.id, {
      emailVerified: confirmed,
      ...(checkedName && { kycStatus: 'verified', checkedName }),
    });
    const client = world.guest.withHeaders({ Authorization: `Bearer ${token}` });
    return { ...client, email, token, accountId: account.id };
  }

  /** An account with one profile, whose id is `id`. `verified` needs a `realName`. */
  async function person({ verified, ...profile } = {}, standing = {}) {
    const owner = await account({ checkedName: verified && profile.realName, ...standing });
    const { id } = await dataOf(
      owner.post('/profiles', { ...PLAYER, alias: `Alias ${made}`, ...profile }),
    );
    return { ...owner, id };
  }

  /** An account with one page, whose id is `id`. */
  async function club({ verified, ...page } = {}, standing = {}) {
    const admin = await account({ checkedName: verified && 'Nuria Valcarce', ...standing });
    const { id } = await dataOf(admin.post('/pages', { ...CLUB, name: `Club ${made}`, ...page }));
    if (verified) await setVerificationStatus(world.ctx, id, 'verified');
    const publish = (opening) =>
      dataOf(admin.post(`/pages/${id}/openings`, { ...OPENING, ...opening }));
    return { ...admin, id, publish };
  }

  return { account, person, club };
}
