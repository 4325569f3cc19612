import { transaction } from '../../db/database.js';
import { lockPage, refreshPage } from './revise.js';

/** For a caller that does not hold the page's lock. */
export const setVerificationStatus = (ctx, id, verificationStatus) =>
  transaction(ctx, async (ctx) => refreshPage(ctx, await lockPage(ctx, id), verificationStatus));
