import { codeInput } from '@levelpitch/domain/inputs/account.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { getAccount } from './account.js';
import { askForCode, redeemCode } from './codes.js';
import { changeStanding } from './standing.js';

export async function confirmEmail(ctx, { accountId }, input) {
  await redeemCode(ctx, 'confirm', accountId, accept(codeInput, input).code);
  await changeStanding(ctx, accountId, { emailVerified: true });
  return getAccount(ctx, accountId);
}

export async function resendConfirmation(ctx, { email, emailVerified }) {
  if (!emailVerified) await askForCode(ctx, 'confirm', { email });
}
