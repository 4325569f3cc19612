import { fitOf } from '@levelpitch/domain/finding/fit.js';
import { sql } from '../../db/sql.js';

/** The stored profile that the viewer acts as; null for a page. */
export const actingProfile = async (ctx, { actorId, actorKind }) =>
  actorKind === 'profile' ? ctx.db.one(sql`SELECT * FROM profiles WHERE id = ${actorId}`) : null;

/** An opening's card with its fit for the viewer's own profile, private values included. */
export const withFit = (card, profile) => ({ ...card, fit: profile ? fitOf(profile, card) : null });
