import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';

/**
 * Stores the file that `writeFile(path)` creates, with the metadata that it returns. If any step
 * fails, neither a file nor a row is left.
 */
export const storeMedia = (ctx, { accountId }, writeFile) =>
  ctx.mediaFiles.withTemporaryPath(async (path) => {
    const row = { ...(await writeFile(path)), accountId, createdAt: ctx.now() };
    return transaction(ctx, async (ctx) => {
      const { id } = await ctx.db.one(sql`${insert('media', row)} RETURNING id`);
      await ctx.mediaFiles.move(path, id);
      return { url: ctx.mediaUrl(id) };
    });
  });
