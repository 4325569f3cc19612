import { confirmationAnswerInput } from '@levelpitch/domain/inputs/profile.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { sendNotifications } from '../notifications/notify.js';
import { requireMember } from '../pages/reading.js';
import { allowsViewer } from '../privacy/hidden.js';
import { reviseProfile } from '../profiles/revise.js';
import { requireMayConfirm } from './asking.js';

/** SQL: a page that has lost its badge has none, because they hold checked names. */
const selectRequestsToPage = (pageId, { accountId }) => sql`
  SELECT confirmations.id, status, confirmations.created_at AS sort_at, checked_name, profile_id,
    account_id, title, organization, experiences.level, from_date, to_date
  FROM confirmations
  JOIN experiences ON experiences.id = experience_id
  JOIN profiles ON profiles.id = profile_id
  JOIN accounts ON accounts.id = account_id
  WHERE page_id = ${pageId} AND profiles.active
    AND (SELECT pages.verified FROM pages WHERE pages.id = ${pageId})
    AND ${allowsViewer({ accountId, actorId: pageId }, sql`profile_id`)}`;

/** The checked name and the entry: never the alias, nor anything that leads to the profile. */
const present = ({
  id,
  status,
  sortAt,
  checkedName,
  title,
  organization,
  level,
  fromDate,
  toDate,
}) => ({
  id,
  status,
  createdAt: sortAt,
  checkedName,
  entry: { title, organization, level, fromDate, toDate },
});

export async function listConfirmations(ctx, viewer, pageId, paging) {
  await requireMember(ctx, viewer, pageId);
  const requests = selectRequestsToPage(pageId, viewer);
  const [{ rows, meta }, { pending }] = await Promise.all([
    listNewestFirst(ctx, requests, paging),
    ctx.db.one(
      sql`SELECT count(*) AS pending FROM (${requests} AND status = 'pending') AS waiting`,
    ),
  ]);
  return { data: rows.map(present), meta: { ...meta, pending } };
}

export async function answerConfirmation(ctx, viewer, { id: pageId, requestId }, input) {
  const [page, request] = await Promise.all([
    requireMember(ctx, viewer, pageId),
    ctx.db.one(sql`${selectRequestsToPage(pageId, viewer)} AND confirmations.id = ${requestId}`),
  ]);
  const { status } = accept(confirmationAnswerInput, input);
  found(request);
  if (request.accountId === viewer.accountId) throw new Refusal('not_oneself');
  if (status === 'confirmed') requireMayConfirm(page, request.level);

  const { profileId, title } = request;
  await reviseProfile(ctx, profileId, async (ctx) => {
    // An edit of the entry deletes its request, so this cannot confirm what the club never saw.
    const answered = await ctx.db.one(sql`
      UPDATE confirmations SET status = ${status} WHERE id = ${requestId} AND status = 'pending' RETURNING id`);
    if (!answered) throw new Refusal('already_answered');
    await sendNotifications(ctx, {
      kind: `confirmation_${status}`,
      actorId: profileId,
      sourceId: pageId,
      details: { title },
    });
  });
  return present({ ...request, status });
}
