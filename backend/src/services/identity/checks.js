import { randomBytes } from 'node:crypto';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { HOUR, later } from '@levelpitch/domain/time.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { digest } from '../../digest.js';
import { IdentityProviderError } from '../../errors.js';
import { changeStanding } from '../accounts/standing.js';
import { lockAccount } from '../accounts/store.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { sendNotifications } from '../notifications/notify.js';
import { getVerdict } from './verdict.js';

const LIFETIME = HOUR;
const STATE_BYTES = 32;

/** Derived from the state with the server's key, so the database holds none of them. */
const deriveSecrets = (ctx, state) => ({
  state,
  nonce: digest(ctx, 'identity nonce', state),
  verifier: digest(ctx, 'identity verifier', state),
});

const stateDigest = (ctx, state) => digest(ctx, 'identity state', state);

function throwProviderError(cause) {
  throw new IdentityProviderError(cause);
}

export async function startCheck(ctx, viewer) {
  requireConfirmedEmail(viewer);
  if (viewer.kycStatus === 'verified') throw new Refusal('already_verified');

  const state = randomBytes(STATE_BYTES).toString('base64url');
  const url = await ctx.identity
    .begin(deriveSecrets(ctx, state), viewer.language)
    .catch(throwProviderError);

  // An earlier check may have passed while the provider was answering.
  const check = await ctx.db.one(sql`
    WITH account AS (
      UPDATE accounts SET kyc_status = 'pending'
      WHERE id = ${viewer.accountId} AND kyc_status <> 'verified' RETURNING id
    )
    INSERT INTO identity_checks
    SELECT id, ${stateDigest(ctx, state)}, ${later(ctx.now(), LIFETIME)} FROM account
    ON CONFLICT (account_id)
    DO UPDATE SET state_digest = excluded.state_digest, expires_at = excluded.expires_at
    RETURNING account_id`);
  if (!check) throw new Refusal('already_verified');
  return { url };
}

async function saveResult(ctx, accountId, answer) {
  const now = ctx.now();
  const { assuranceLevels } = ctx.config.identity;
  const { outcome, checkedName = null } = getVerdict(answer, assuranceLevels, now);
  const passed = outcome === 'passed';
  const kycStatus = passed ? 'verified' : 'rejected';
  const subjectDigest = passed ? digest(ctx, 'identity subject', answer.subject) : null;

  await ctx.db.run(
    insert('identity_results', { accountId, outcome, subjectDigest, createdAt: now }),
  );
  await Promise.all([
    changeStanding(ctx, accountId, { kycStatus, checkedName }),
    sendNotifications(ctx, { kind: `identity_${kycStatus}`, accountId }),
  ]);
}

/** Takes the provider's callback. Anything but the result of a live check changes nothing. */
export async function finishCheck(ctx, parameters) {
  const state = parameters.get('state');
  const live = sql`
    identity_checks WHERE state_digest = ${stateDigest(ctx, state)} AND expires_at > ${ctx.now()}`;
  const check = await ctx.db.one(sql`SELECT account_id FROM ${live}`);
  if (!check) return;

  const answer = await ctx.identity
    .finish(deriveSecrets(ctx, state), parameters)
    .catch(throwProviderError);

  await transaction(ctx, async (ctx) => {
    const [, isFirst] = await Promise.all([
      lockAccount(ctx, check.accountId),
      ctx.db.one(sql`DELETE FROM ${live} RETURNING account_id`),
    ]);
    if (isFirst) await saveResult(ctx, check.accountId, answer);
  });
}
