import { fitOf } from '@levelpitch/domain/finding/fit.js';
import { sql } from '../../db/sql.js';

/** SQL: the columns of `profiles` that fit reads. */
export const FIT_COLUMNS = sql`category, game, level, role, licences, positions, country, expectations`;

/** SQL: `FIT_COLUMNS` of the profile that the viewer acts as; no row for a page. */
export const selectActingProfile = ({ actorId }) => sql`
  SELECT ${FIT_COLUMNS} FROM profiles WHERE id = ${actorId}`;

/** The row of `selectActingProfile`; null for a page. */
export const actingProfile = async (ctx, viewer) =>
  viewer.actorKind === 'profile' ? ctx.db.one(selectActingProfile(viewer)) : null;

/** An opening's card with its fit for the viewer's own profile, private values included. */
export const withFit = (card, profile) => ({ fit: profile ? fitOf(profile, card) : null, ...card });
