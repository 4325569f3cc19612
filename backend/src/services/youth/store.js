import { getBirthYearRange } from '@levelpitch/domain/youth.js';
import { sql } from '../../db/sql.js';
import { notHiddenFrom } from '../privacy/hidden.js';

/**
 * SQL: a table expression named `youth`, with each youth profile, its representative's `account_id`
 * and its `state`. Only the state `listed` is visible to pages.
 */
export const selectYouth = (ctx) => sql`(
  SELECT youth_profiles.*, profiles.account_id,
    CASE
      WHEN youth_profiles.birth_year < ${getBirthYearRange(ctx.now()).min} THEN 'aged_out'
      WHEN NOT profiles.active THEN 'unrepresented'
      WHEN relation = 'academy' AND NOT EXISTS (
        SELECT FROM pages JOIN page_members ON page_id = pages.id
        WHERE pages.id = academy_page_id AND page_members.account_id = profiles.account_id
          AND pages.verified AND pages.type = 'club'
      ) THEN 'unrepresented'
      WHEN paused THEN 'paused'
      ELSE 'listed'
    END AS state
  FROM youth_profiles JOIN profiles ON profiles.id = representative_profile_id
) AS youth`;

/** SQL: the ids of the actors that have blocked the viewer's page. */
export const selectBlockers = ({ actorId }) =>
  sql`SELECT blocker_id FROM blocks WHERE blocked_id = ${actorId}`;

/**
 * SQL: the viewer's page may see the row of `youth`. The page's own blocks are ignored: otherwise
 * it could identify a representative by blocking a profile and seeing which players disappear.
 */
export const isVisibleToPage = (viewer) => sql`
  youth.state = 'listed'
  AND ${notHiddenFrom({ ...viewer, actorId: null }, sql`representative_profile_id`)}
  AND representative_profile_id NOT IN (${selectBlockers(viewer)})`;

export const findYouth = (ctx, id) =>
  ctx.db.one(sql`SELECT * FROM ${selectYouth(ctx)} WHERE id = ${id}`);
