import { pageDecisionInput, reasonInput } from '@levelpitch/domain/inputs/moderation.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { sendNotifications } from '../notifications/notify.js';
import { lockPage, refreshPage } from '../pages/revise.js';
import { findPageWithVerification, verificationOf } from '../pages/verification.js';
import { audit } from './audit.js';
import { requireImpartial } from './moderators.js';

/** Each decision, under the name that its notice and its audit row share. */
const MOVES = {
  page_verified: { from: 'pending', to: 'verified' },
  page_rejected: { from: 'pending', to: 'rejected' },
  page_unverified: { from: 'verified', to: 'rejected' },
};

const decide = (ctx, viewer, id, kind, { note, requestId }) =>
  transaction(ctx, async (ctx) => {
    const [, , page] = await awaitInOrder([
      lockPage(ctx, id),
      requireImpartial(ctx, viewer, id),
      findPageWithVerification(ctx, id),
    ]);
    if (page.verificationStatus === 'none' || (requestId && requestId !== page.requestId)) {
      throw new Refusal('request_outdated');
    }
    if (page.verificationStatus !== MOVES[kind].from) throw new Refusal('already_decided');

    await audit(ctx, viewer, kind, { actorId: id, accountId: page.requesterId, note });
    await sendNotifications(ctx, {
      kind,
      actorId: id,
      sourceId: id,
      subjectId: id,
      details: { note },
    });
    await refreshPage(ctx, page, MOVES[kind].to);
    return verificationOf(await findPageWithVerification(ctx, id));
  });

export function decidePageRequest(ctx, viewer, id, input) {
  const { approve, ...decision } = accept(pageDecisionInput, input);
  return decide(ctx, viewer, id, approve ? 'page_verified' : 'page_rejected', decision);
}

export const withdrawVerification = (ctx, viewer, id, input) =>
  decide(ctx, viewer, id, 'page_unverified', accept(reasonInput, input));
