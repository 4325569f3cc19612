import { Refusal } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';

/** SQL: the actor in `column` is neither hidden from the viewer nor in a block with them. */
export const notHiddenFrom = ({ accountId, actorId }, column) => sql`
  NOT EXISTS (SELECT FROM hidden_actors(${accountId}, ${actorId}) AS hidden WHERE hidden.id = ${column})`;

/** A profile cannot approach a page from which it hides. */
export async function requireNotHiding(ctx, profileId, pageId) {
  const hiding = await ctx.db.one(sql`
    SELECT FROM hidden_from WHERE profile_id = ${profileId} AND page_id = ${pageId}`);
  if (hiding) throw new Refusal('hidden_from_page');
}
