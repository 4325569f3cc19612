import { pageSearchInput } from '@levelpitch/domain/inputs/moderation.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { listOldestFirst, listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { pageCard } from '../pages/reading.js';
import { PAGES_WITH_VERIFICATION, verificationOf } from '../pages/verification.js';
import { getAccountCards } from './accounts.js';

const ACCENTS = '[\u0300-\u036f]';

/** SQL: `text` without case or accents. Unicode does not decompose the letters with a stroke. */
const foldText = (text) => sql`
  lower(translate(regexp_replace(normalize(${text}, NFKD), ${ACCENTS}, '', 'g'), 'ØøŁłĐđÐðı', 'OoLlDdDdi'))`;

export const WAITING_PAGES = sql`
  SELECT id, queued_at AS sort_at FROM pages WHERE verification_status = 'pending'`;

export const wholePage = (ctx, page) => ({
  ...pageCard(ctx, page),
  about: page.about,
  website: page.website,
});

/** Loads the pages that `rows` name by `id`, in their order. */
async function serializePages(ctx, { rows, meta }) {
  const ids = rows.map(({ id }) => id);
  const pages = await ctx.db.many(sql`
    SELECT page.*, (
      SELECT json_agg(json_build_object('accountId', account_id, 'role', role) ORDER BY role, account_id)
      FROM page_members WHERE page_id = page.id
    ) AS members
    FROM unnest(${ids}::uuid[]) WITH ORDINALITY AS input (id),
      -- OFFSET 0 keeps this an index lookup per page, not a scan of every request.
      LATERAL (${PAGES_WITH_VERIFICATION} WHERE pages.id = input.id OFFSET 0) AS page
    ORDER BY ordinality`);
  const accountIds = pages.flatMap(({ members }) => members.map(({ accountId }) => accountId));
  const accounts = await getAccountCards(ctx, accountIds);

  const data = pages.map((page) => ({
    ...wholePage(ctx, page),
    requestId: page.requestId,
    verification: verificationOf(page),
    members: page.members.map(({ accountId, role }) => ({
      role,
      asked: accountId === page.requesterId,
      account: accounts.get(accountId),
    })),
  }));
  return { data, meta };
}

export const listPageRequests = async (ctx, paging) =>
  serializePages(ctx, await listOldestFirst(ctx, WAITING_PAGES, paging));

/** Every page, listed or not, by a part of its name or by its id. */
export async function searchPages(ctx, query) {
  const { q } = accept(pageSearchInput, query);
  const matches = sql`strpos(${foldText(sql`name`)}, ${foldText(q)}) > 0 OR pages.id::text = ${q}`;
  const pages = sql`${PAGES_WITH_VERIFICATION} WHERE ${matches}`;
  return serializePages(ctx, await listNewestFirst(ctx, pages, query));
}
