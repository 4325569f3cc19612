import { pageVerificationInput } from '@levelpitch/domain/inputs/page.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { createRateLimiter } from '../accounts/rates.js';
import { alertModerators } from '../moderation/mailing.js';
import { requireAdmin, requireMember } from './reading.js';
import { lockPage, refreshPage } from './revise.js';

/** SQL: pages with their latest request and their latest decision. Add `WHERE …`. */
export const PAGES_WITH_VERIFICATION = sql`
  SELECT pages.*, request.id AS request_id, requester_id, evidence,
    request.created_at AS requested_at, decision.created_at AS decided_at,
    CASE WHEN decision.action <> 'page_verified' THEN decision.note END AS note,
    coalesce(request.created_at, pages.created_at) AS sort_at
  FROM pages
  LEFT JOIN page_requests AS request ON request.page_id = pages.id
  LEFT JOIN LATERAL (
    SELECT action, note, created_at FROM audit_log
    WHERE actor_id = pages.id AND action IN ('page_verified', 'page_rejected', 'page_unverified')
    ORDER BY position DESC LIMIT 1
  ) AS decision ON true`;

export const verificationOf = (page) => ({
  status: page.verificationStatus,
  evidence: page.evidence,
  note: page.note,
  requestedAt: page.requestedAt,
  decidedAt: page.verificationStatus === 'pending' ? null : page.decidedAt,
});

export const findPageWithVerification = (ctx, id) =>
  ctx.db.one(sql`${PAGES_WITH_VERIFICATION} WHERE pages.id = ${id}`);

export async function getVerification(ctx, viewer, pageId) {
  await requireMember(ctx, viewer, pageId);
  return verificationOf(await findPageWithVerification(ctx, pageId));
}

function requireReadyToAsk({ verificationStatus, type, level }) {
  if (verificationStatus === 'verified') throw new Refusal('already_verified');
  if (verificationStatus === 'pending') throw new Refusal('already_requested');
  if (type === 'club' && !level) throw new Refusal('level_needed');
}

export async function requestVerification(ctx, viewer, pageId, input) {
  await requireAdmin(ctx, viewer, pageId);
  if (viewer.kycStatus !== 'verified') throw new Refusal('identity_unchecked');
  const { evidence } = accept(pageVerificationInput, input);

  return transaction(ctx, async (ctx) => {
    const page = await lockPage(ctx, pageId);
    requireReadyToAsk(page);
    await createRateLimiter(ctx, 'pageRequests', viewer.accountId).consumeQuota();

    const request = { pageId, requesterId: viewer.accountId, evidence, createdAt: ctx.now() };
    await ctx.db.run(sql`DELETE FROM page_requests WHERE page_id = ${pageId}`);
    await ctx.db.run(insert('page_requests', request));
    await alertModerators(ctx, 'mailPageRequest', { pageId });
    await refreshPage(ctx, page, 'pending');
    return verificationOf(await findPageWithVerification(ctx, pageId));
  });
}
