import { invalidField } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { mediaIdIn } from './links.js';

/**
 * Assigns the viewer's unused upload at `url` to `actorId` and deletes the file `currentId` that it
 * replaces. Returns the new media id, or null if `url` is null. `field` names the input at fault.
 */
export async function replaceAttachment(ctx, viewer, options) {
  const { field, url, actorId, currentId, allowVideo = false } = options;
  const id = url && mediaIdIn(url);
  if (id && id === currentId) return id;

  if (url) {
    const assigned = await ctx.db.one(sql`
      UPDATE media SET actor_id = ${actorId}
      WHERE id = ${id} AND account_id = ${viewer.accountId} AND actor_id IS NULL
        AND (${allowVideo} OR content_type LIKE 'image/%')
      RETURNING id`);
    if (!assigned) throw invalidField(field, 'unknown_upload');
  }
  if (currentId) await ctx.db.run(sql`DELETE FROM media WHERE id = ${currentId}`);
  return id;
}
