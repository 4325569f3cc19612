import { isDeepStrictEqual } from 'node:util';
import { insert, sql, update } from '../../db/sql.js';
import { TARGETS } from './targets.js';

const MEDIA_FIELDS = ['photoUrl', 'videoUrl'];

const listMediaFields = (content) => MEDIA_FIELDS.filter((field) => content[field]);

/**
 * The current content of each report's target, by `targetId`, without those that are deleted. Its
 * media fields hold media ids, because a signed URL expires.
 */
export async function findCurrentContent(ctx, reports) {
  const unsignedContext = { ...ctx, mediaUrl: (mediaId) => mediaId };
  const targetIds = reports.map(({ targetId }) => targetId);
  const contentById = new Map();
  for (const targetType of new Set(reports.map(({ targetType }) => targetType))) {
    const { rows, show } = TARGETS[targetType];
    for (const row of await ctx.db.many(sql`${rows} WHERE id = ANY(${targetIds})`)) {
      const { texts, ...content } = show(unsignedContext, row);
      contentById.set(row.id, { ...content, texts: texts.filter(Boolean) });
    }
  }
  return contentById;
}

/** Gives the report its own media row for the file `mediaId`, and returns that row's id. */
async function retainMedia(ctx, reportId, mediaId) {
  const copy = await ctx.db.one(sql`
    INSERT INTO media (report_id, content_type, created_at)
    SELECT ${reportId}, content_type, ${ctx.now()} FROM media WHERE id = ${mediaId}
    RETURNING id`);
  if (!copy) return null;
  await ctx.mediaFiles.link(mediaId, copy.id);
  return copy.id;
}

/** Inserts `report` with a snapshot of its target's `content`, which an edit then cannot erase. */
export async function insertReport(ctx, report, content) {
  await ctx.db.run(insert('reports', { ...report, snapshot: content && { content } }));
  const mediaFields = content ? listMediaFields(content) : [];
  if (mediaFields.length === 0) return;

  // The originals cannot then be deleted, and no deadlock can follow the first link and orphan it.
  const mediaIds = mediaFields.map((field) => content[field]);
  await ctx.db.run(sql`SELECT FROM media WHERE id = ANY(${mediaIds}) FOR SHARE`);
  const retainedMedia = {};
  for (const field of mediaFields) {
    retainedMedia[field] = await retainMedia(ctx, report.id, content[field]);
  }
  await ctx.db.run(update('reports', report.id, { snapshot: { content, retainedMedia } }));
}

/** Deletes the snapshots, files included, of the reports that match the SQL `condition`. */
export const deleteSnapshots = (ctx, condition) =>
  ctx.db.run(sql`
    WITH cleared AS (
      UPDATE reports SET snapshot = NULL WHERE ${condition} AND snapshot IS NOT NULL RETURNING id
    )
    DELETE FROM media USING cleared WHERE report_id = cleared.id`);

function signMediaFields(ctx, content) {
  const urls = listMediaFields(content).map((field) => [field, ctx.mediaUrl(content[field])]);
  return { ...content, ...Object.fromEntries(urls) };
}

/** A report's `content` as it is now, and its `snapshot` if that differs. Either can be null. */
export function serializeContent(ctx, { removed, snapshot }, currentContent) {
  const hasChanged = snapshot && !isDeepStrictEqual(snapshot.content, currentContent);
  return {
    content: currentContent && !removed ? signMediaFields(ctx, currentContent) : null,
    snapshot: hasChanged
      ? signMediaFields(ctx, { ...snapshot.content, ...snapshot.retainedMedia })
      : null,
  };
}
