import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { toYouthCard } from '@levelpitch/domain/youth.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { findYouth, isVisibleToPage, selectYouth } from './store.js';

export function requireVerifiedPage(viewer) {
  if (!viewer.isVerifiedPage) throw new Refusal('verified_pages_only');
}

export async function requireNotYouth(ctx, id) {
  const isYouth = await ctx.db.one(sql`SELECT FROM youth_profiles WHERE id = ${id}`);
  if (isYouth) throw new Refusal('youth_not_messageable');
}

/** The cards that the viewer's page may see, by id, each with its stopped or else latest request. */
export async function getYouthCards(ctx, viewer, ids) {
  const rows = await ctx.db.many(sql`
    SELECT youth.id, alias, birth_year, positions, level, game, country, height_cm, dominant_foot,
      sprint_seconds, request.id AS request_id, request.status, request.stopped, request.answered_at,
      request.conversation_id
    FROM ${selectYouth(ctx)}
    LEFT JOIN LATERAL (
      SELECT * FROM contact_requests WHERE youth_profile_id = youth.id AND page_id = ${viewer.actorId}
      ORDER BY stopped DESC, created_at DESC LIMIT 1
    ) AS request ON true
    WHERE youth.id = ANY(${ids}) AND ${isVisibleToPage(viewer)}`);

  return new Map(
    rows.map((row) => {
      const { requestId, status, stopped, answeredAt, conversationId } = row;
      const request = requestId && { id: requestId, status, stopped, answeredAt, conversationId };
      return [row.id, Object.assign(toYouthCard(row), { request })];
    }),
  );
}

export const toOwnYouth = (youth) => ({
  representativeProfileId: youth.representativeProfileId,
  relation: youth.relation,
  academyPageId: youth.academyPageId,
  paused: youth.paused,
  state: youth.state,
  consentedAt: youth.consentedAt,
  ...toYouthCard(youth),
});

export async function requireOwnYouth(ctx, viewer, id) {
  const youth = await findYouth(ctx, id);
  return found(youth?.accountId === viewer.accountId && youth);
}

export async function getYouth(ctx, viewer, id) {
  const youth = found(await findYouth(ctx, id));
  if (youth.accountId === viewer.accountId) return toOwnYouth(youth);
  return found(viewer.isVerifiedPage && (await getYouthCards(ctx, viewer, [id])).get(id));
}

/** Lists the youth profiles that any profile of the account represents. */
export async function listOwnYouth(ctx, viewer, paging) {
  const ownYouth = sql`
    SELECT *, created_at AS sort_at, count(*) OVER () AS total
    FROM ${selectYouth(ctx)} WHERE account_id = ${viewer.accountId}`;
  const { rows, meta } = await listNewestFirst(ctx, ownYouth, paging);
  return { data: rows.map(toOwnYouth), meta: { ...meta, total: rows[0]?.total ?? 0 } };
}
