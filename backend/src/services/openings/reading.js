import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { OPENING_STATUSES } from '@levelpitch/domain/statuses.js';
import { earliestToday } from '@levelpitch/domain/time.js';
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { listNewestFirst } from '../../db/paging.js';
import { empty, sql } from '../../db/sql.js';
import { buildFunnel, countApplications, getAnswerRate } from '../applications/counts.js';
import { actingProfile, withFit } from '../finding/ownFit.js';
import {
  memberRoleOf,
  PAGE_CARD_JSON,
  pageCard,
  pageShownTo,
  reachPage,
} from '../pages/reading.js';

/** SQL: an opening is closed once its closing date has passed, before any job has marked it so. */
const selectCurrentStatus = (ctx) => sql`
  CASE WHEN openings.status = 'open' AND closes_on < ${earliestToday(ctx.now())}
    THEN 'closed' ELSE openings.status END`;

/**
 * SQL: the openings that the viewer may see, drafts of their own pages included, with the columns of
 * a card. Add `AND …`.
 */
export const openingsShownTo = (ctx, viewer, { includesDescription = false } = {}) => sql`
  SELECT openings.id, page_id, title, category, openings.role, position, openings.level, game,
    licence, openings.country, openings.city, contract_type, pay, closes_on, published_at,
    openings.created_at, ${selectCurrentStatus(ctx)} AS status, ${memberRoleOf(viewer)} AS member_role,
    EXISTS (
      SELECT FROM saved_openings WHERE opening_id = openings.id AND account_id = ${viewer.accountId}
    ) AS saved,
    ${PAGE_CARD_JSON} AS page ${includesDescription ? sql`, description` : empty}
  FROM openings JOIN pages ON pages.id = page_id
  WHERE ${pageShownTo(viewer)} AND (status <> 'draft' OR ${memberRoleOf(viewer)} IS NOT NULL)`;

/** The card for a row of `openingsShownTo`. */
export function toOpeningCard(ctx, row) {
  const { memberRole, sortAt, description, ...opening } = row;
  return { kind: 'opening', ...opening, page: pageCard(ctx, opening.page) };
}

/** Cards by id, of those among `ids` that the viewer may see. */
export async function getOpeningCards(ctx, viewer, ids) {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db.many(
    sql`${openingsShownTo(ctx, viewer)} AND openings.id = ANY(${ids})`,
  );
  return new Map(rows.map((row) => [row.id, toOpeningCard(ctx, row)]));
}

export const reachOpening = async (ctx, viewer, id) =>
  found(
    await ctx.db.one(sql`
      ${openingsShownTo(ctx, viewer, { includesDescription: true })} AND openings.id = ${id}`),
  );

export async function requireOwnOpening(ctx, viewer, id) {
  const opening = await reachOpening(ctx, viewer, id);
  if (!opening.memberRole) throw new Refusal('not_yours');
  return opening;
}

/** The `pageId` of `requireOwnOpening`, which a member gets from a much smaller query. */
export async function getOwnOpeningPageId(ctx, viewer, id) {
  const membership = await ctx.db.one(sql`
    SELECT page_id FROM openings JOIN page_members USING (page_id)
    WHERE id = ${id} AND account_id = ${viewer.accountId}`);
  const { pageId } = membership ?? (await requireOwnOpening(ctx, viewer, id));
  return pageId;
}

/** Adds `funnel` and `applicantCount` to `cards` of one page, for a member of it. */
async function addFunnels(ctx, { accountId }, pageId, cards) {
  const condition = sql`openings.id = ANY(${cards.map(({ id }) => id)})`;
  const countRows = await countApplications(ctx, { accountId, pageId }, condition);
  return cards.map((card) => {
    const funnel = buildFunnel(countRows.filter(({ openingId }) => openingId === card.id));
    const totalCount = Object.values(funnel).reduce((sum, count) => sum + count);
    return { ...card, funnel, applicantCount: totalCount - funnel.withdrawn };
  });
}

export async function getOpening(ctx, viewer, id) {
  const opening = await reachOpening(ctx, viewer, id);
  const { pageId, memberRole, description } = opening;
  const cards = [toOpeningCard(ctx, opening)];
  const [[card], answerRate, profile, ownApplications] = await Promise.all([
    memberRole ? addFunnels(ctx, viewer, pageId, cards) : cards,
    getAnswerRate(ctx, pageId),
    actingProfile(ctx, viewer),
    ctx.db.many(sql`
      SELECT applications.id, profile_id, status FROM applications JOIN profiles ON profiles.id = profile_id
      WHERE opening_id = ${id} AND account_id = ${viewer.accountId}`),
  ]);
  const shareUrl = opening.status === 'open' ? `${ctx.config.appUrl}/openings/${id}` : null;
  return { ...withFit(card, profile), description, answerRate, shareUrl, ownApplications };
}

/** A page's openings, with how many there are at each level. Outsiders get the open ones only. */
export async function listPageOpenings(
  ctx,
  viewer,
  pageId,
  { status = OPENING_STATUSES, level = LEVELS, ...paging },
) {
  const { memberRole } = await reachPage(ctx, viewer, pageId);
  const ofPage = sql`
    (${openingsShownTo(ctx, viewer)}) AS shown
    WHERE page_id = ${pageId} AND status = ANY(${memberRole ? status : ['open']})`;

  const [{ rows, meta }, counts] = await Promise.all([
    listNewestFirst(
      ctx,
      sql`SELECT *, created_at AS sort_at FROM ${ofPage} AND level = ANY(${level})`,
      paging,
    ),
    ctx.db.many(sql`SELECT level, count(*) FROM ${ofPage} GROUP BY level`),
  ]);
  const cards = rows.map((row) => toOpeningCard(ctx, row));
  return {
    data: memberRole ? await addFunnels(ctx, viewer, pageId, cards) : cards,
    meta: { ...meta, levels: Object.fromEntries(counts.map((row) => [row.level, row.count])) },
  };
}
