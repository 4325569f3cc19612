import { contactRequestInput } from '@levelpitch/domain/inputs/youth.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { getContactFlags, getContactRefusal } from '@levelpitch/domain/youth.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { createRateLimiter } from '../accounts/rates.js';
import { alertModerators } from '../moderation/mailing.js';
import { sendNotifications } from '../notifications/notify.js';
import { reachPage } from '../pages/reading.js';
import { getYouthCards, requireVerifiedPage } from './reading.js';
import { toContactRequest } from './requestLists.js';
import { findYouth } from './store.js';

export async function requestContact(ctx, viewer, youthProfileId, input) {
  requireVerifiedPage(viewer);
  const { message } = accept(contactRequestInput, input);

  return transaction(ctx, async (ctx) => {
    await ctx.db.run(
      sql`SELECT FROM youth_profiles WHERE id = ${youthProfileId} FOR NO KEY UPDATE`,
    );
    const [page, cards, youth] = await Promise.all([
      reachPage(ctx, viewer, viewer.actorId),
      getYouthCards(ctx, viewer, [youthProfileId]),
      findYouth(ctx, youthProfileId),
    ]);
    const card = found(cards.get(youthProfileId));
    if (youth.accountId === viewer.accountId) throw new Refusal('not_oneself');
    const refusalCode = getContactRefusal(card.request, ctx.now());
    if (refusalCode) throw new Refusal(refusalCode);
    await createRateLimiter(ctx, 'contactRequests', page.id).consumeQuota();

    const row = {
      youthProfileId,
      pageId: page.id,
      authorAccountId: viewer.accountId,
      message,
      flags: getContactFlags(page, youth),
      createdAt: ctx.now(),
    };
    const request = await ctx.db.one(sql`${insert('contact_requests', row)} RETURNING *`);
    await Promise.all([
      alertModerators(ctx, 'mailContactRequest', { requestId: request.id }),
      sendNotifications(ctx, {
        kind: 'contact_requested',
        actorId: youth.representativeProfileId,
        sourceId: page.id,
        subjectId: request.id,
        details: { title: youth.alias },
      }),
    ]);
    return toContactRequest({ ...request, alias: youth.alias });
  });
}
