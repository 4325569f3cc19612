import { isVerifiedClub } from '@levelpitch/domain/pages.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { GUEST } from '../accounts/viewer.js';
import { getOpening, listPageOpenings } from '../openings/reading.js';
import { getPage } from '../pages/reading.js';

/** Without an account, only an open opening exists. */
export async function getPublicOpening(ctx, id) {
  const opening = await getOpening(ctx, GUEST, id);
  if (opening.status !== 'open') throw new Refusal('not_found');
  return opening;
}

/** Without an account, only a verified club's page exists. */
export async function getPublicClub(ctx, id) {
  const page = await getPage(ctx, GUEST, id);
  if (!isVerifiedClub(page)) throw new Refusal('not_found');
  return page;
}

export async function listPublicClubOpenings(ctx, id, paging) {
  await getPublicClub(ctx, id);
  return listPageOpenings(ctx, GUEST, id, paging);
}
