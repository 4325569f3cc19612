import { isVerifiedClub } from '@levelpitch/domain/pages.js';
import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { notHiddenFrom } from '../privacy/hidden.js';

/** SQL: the viewer's role in the row of `pages`; null for an outsider. */
export const memberRoleOf = ({ accountId }) => sql`
  (SELECT role FROM page_members WHERE page_id = pages.id AND account_id = ${accountId})`;

/** SQL: the viewer may know that the row of `pages` exists. */
export const pageShownTo = (viewer) => sql`
  (${memberRoleOf(viewer)} IS NOT NULL OR (pages.active AND ${notHiddenFrom(viewer, sql`pages.id`)}))`;

/** SQL: the row of `pages` as an argument for `pageCard`. */
export const PAGE_CARD_JSON = sql`
  json_build_object(
    'id', pages.id, 'name', pages.name, 'photoId', pages.photo_id, 'type', pages.type,
    'country', pages.country, 'city', pages.city, 'level', pages.level, 'verified', pages.verified
  )`;

export const pageCard = (ctx, page) => ({
  id: page.id,
  kind: 'page',
  name: page.name,
  photoUrl: page.photoId && ctx.mediaUrl(page.photoId),
  type: page.type,
  country: page.country,
  city: page.city,
  level: page.level,
  verified: page.verified,
});

/** Cards by id, for pages that the caller has already found the viewer may see. */
export async function pageCards(ctx, ids) {
  if (ids.length === 0) return new Map();
  const pages = await ctx.db.many(sql`SELECT * FROM pages WHERE id = ANY(${ids})`);
  return new Map(pages.map((page) => [page.id, pageCard(ctx, page)]));
}

export async function ownPageCards(ctx, accountId) {
  const pages = await ctx.db.many(sql`
    SELECT pages.* FROM pages JOIN page_members ON page_id = id
    WHERE account_id = ${accountId} ORDER BY pages.created_at, id`);
  return pages.map((page) => pageCard(ctx, page));
}

export const reachPage = async (ctx, viewer, id) =>
  found(
    await ctx.db.one(sql`
      SELECT *, ${memberRoleOf(viewer)} AS member_role FROM pages WHERE id = ${id} AND ${pageShownTo(viewer)}`),
  );

export async function requireMember(ctx, viewer, id) {
  const page = await reachPage(ctx, viewer, id);
  if (!page.memberRole) throw new Refusal('not_yours');
  return page;
}

export async function requireAdmin(ctx, viewer, id) {
  const page = await requireMember(ctx, viewer, id);
  if (page.memberRole !== 'admin') throw new Refusal('admins_only');
  return page;
}

/** The same account acting as `page`. The caller has checked that it is a member. */
export const actAsPage = (viewer, page) => ({
  ...viewer,
  actorId: page.id,
  actorKind: 'page',
  isVerifiedPage: page.verified,
});

/** `page` is a stored row with the viewer's `memberRole`. */
export function serializePage(ctx, page) {
  const { id, about, website, memberRole, verificationStatus, browsesAnonymously } = page;
  return {
    ...pageCard(ctx, page),
    about,
    website,
    shareUrl: isVerifiedClub(page) ? `${ctx.config.appUrl}/pages/${id}` : null,
    ...(memberRole && { memberRole, verificationStatus, browsesAnonymously }),
  };
}

export const getPage = async (ctx, viewer, id) =>
  serializePage(ctx, await reachPage(ctx, viewer, id));
