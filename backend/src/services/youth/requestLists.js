import { getContactFlags, toYouthCard } from '@levelpitch/domain/youth.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { pageCards } from '../pages/reading.js';
import { notHiddenFrom } from '../privacy/hidden.js';
import { getYouthCards, requireVerifiedPage } from './reading.js';
import { selectYouth } from './store.js';

/** SQL: contact requests with their youth profile's code and representative. Add `WHERE …`. */
export const selectContactRequests = (ctx) => sql`
  SELECT contact_requests.*, contact_requests.created_at AS sort_at,
    youth.alias, youth.state, youth.representative_profile_id
  FROM contact_requests JOIN ${selectYouth(ctx)} ON youth.id = youth_profile_id`;

/** SQL: the requests to the account's youth profiles, except from blocked pages. Add `AND …`. */
export const selectReceivedRequests = (ctx, { accountId }) => sql`
  ${selectContactRequests(ctx)} WHERE youth.account_id = ${accountId}
  AND ${notHiddenFrom({ accountId, actorId: sql`youth.representative_profile_id` }, sql`contact_requests.page_id`)}`;

/** The values that the page, the representative and moderators all see. */
export const toContactRequest = (request) => ({
  id: request.id,
  youthProfileId: request.youthProfileId,
  youthAlias: request.alias,
  pageId: request.pageId,
  message: request.message,
  flags: request.flags,
  status: request.status,
  stopped: request.stopped,
  createdAt: request.createdAt,
  answeredAt: request.answeredAt,
});

/** Adds the cards of the page and the youth profile, for the representative or a moderator. */
export async function presentWithCards(ctx, requests) {
  const youthIds = requests.map(({ youthProfileId }) => youthProfileId);
  const pageIds = requests.map(({ pageId }) => pageId);
  const [youthRows, pages] = await Promise.all([
    ctx.db.many(sql`SELECT * FROM youth_profiles WHERE id = ANY(${youthIds})`),
    pageCards(ctx, pageIds),
  ]);
  const youthCards = new Map(youthRows.map((youth) => [youth.id, toYouthCard(youth)]));
  return requests.map((request) => {
    const youth = youthCards.get(request.youthProfileId);
    const page = pages.get(request.pageId);
    // Either side's type or country can have changed since the request was sent.
    const currentFlags = request.status === 'pending' ? getContactFlags(page, youth) : [];
    const flags = [...new Set([...request.flags, ...currentFlags])];
    return { ...toContactRequest(request), flags, youth, page };
  });
}

export async function listReceivedRequests(ctx, viewer, paging) {
  const received = selectReceivedRequests(ctx, viewer);
  const [{ rows, meta }, { pending }] = await Promise.all([
    listNewestFirst(ctx, received, paging),
    ctx.db.one(
      sql`SELECT count(*) AS pending FROM (${received} AND status = 'pending') AS received`,
    ),
  ]);
  const requests = await presentWithCards(ctx, rows);
  const data = rows.map(({ message, stopped, conversationId, representativeProfileId }, index) => ({
    ...requests[index],
    // A stopped message may hold a way to make contact elsewhere.
    message: stopped ? null : message,
    conversationId,
    representativeProfileId,
  }));
  return { data, meta: { ...meta, pending } };
}

/**
 * `youth` is null once the page may no longer see the profile. `acceptedBy` is a profile id, and
 * matches accepted requests only, because the representative is unknown to the page until then.
 */
export async function listSentRequests(ctx, viewer, { acceptedBy, ...paging }) {
  requireVerifiedPage(viewer);
  const filter = acceptedBy
    ? sql`status = 'accepted' AND youth.representative_profile_id = ${acceptedBy}`
    : sql`true`;
  const sent = sql`${selectContactRequests(ctx)} WHERE page_id = ${viewer.actorId} AND ${filter}`;
  const { rows, meta } = await listNewestFirst(ctx, sent, paging);
  const youthIds = rows.map(({ youthProfileId }) => youthProfileId);
  const cards = await getYouthCards(ctx, viewer, youthIds);
  const data = rows.map((request) => ({
    ...toContactRequest(request),
    youth: cards.get(request.youthProfileId) ?? null,
    conversationId: request.conversationId,
  }));
  return { data, meta };
}
