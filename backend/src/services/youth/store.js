import { getBirthYearRange } from '@levelpitch/domain/youth.js';
import { sql } from '../../db/sql.js';
import { allowsViewer } from '../privacy/hidden.js';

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
        -- OFFSET 0 keeps this an index lookup per row, not a scan of every page.
        OFFSET 0
      ) THEN 'unrepresented'
      WHEN paused THEN 'paused'
      ELSE 'listed'
    END AS state
  FROM youth_profiles JOIN profiles ON profiles.id = representative_profile_id
) AS youth`;

/** SQL: the viewer's page may see the row of `youth`. */
export const isVisibleToPage = (viewer) => sql`
  youth.state = 'listed' AND ${allowsViewer(viewer, sql`representative_profile_id`)}`;

export const findYouth = (ctx, id) =>
  ctx.db.one(sql`SELECT * FROM ${selectYouth(ctx)} WHERE id = ${id}`);
