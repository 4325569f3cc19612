import { sql } from '../../db/sql.js';

/** A stored profile with its experience, latest first. Nothing here is fit to leave the server. */
export const WHOLE_PROFILE = sql`
  profiles.*,
  (
    SELECT coalesce(
      json_agg(
        json_build_object(
          'id', spell.id, 'title', title, 'organization', organization, 'level', spell.level,
          'fromDate', from_date, 'toDate', to_date, 'confirmation', confirmations.status
        )
        ORDER BY to_date DESC NULLS FIRST, from_date DESC, spell.id
      ),
      '[]'
    )
    FROM experiences AS spell
    LEFT JOIN confirmations ON confirmations.experience_id = spell.id
    WHERE spell.profile_id = profiles.id
  ) AS experience`;

export const findAccountProfiles = (ctx, accountId) =>
  ctx.db.many(
    sql`SELECT ${WHOLE_PROFILE} FROM profiles WHERE account_id = ${accountId} ORDER BY id`,
  );

export const findProfile = (ctx, id) =>
  ctx.db.one(sql`SELECT ${WHOLE_PROFILE} FROM profiles WHERE id = ${id}`);
