import { getRemainingEditMs } from '@levelpitch/domain/editWindow.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { partiesOf } from '../parties.js';
import {
  allowsViewer,
  isActorActive,
  notHiddenFrom,
  selectHiddenActorIds,
} from '../privacy/hidden.js';

/** SQL: the actor in the table-qualified `column` is not suspended, hidden or blocked. */
export const isActorVisible = (viewer, column) =>
  sql`${isActorActive(column)} AND ${notHiddenFrom(viewer, column)}`;

/**
 * SQL: the viewer may see the row of `comments` under the row of `posts`. Only its author sees one
 * that is hidden from the post's author, who could neither delete nor report it.
 */
export const isCommentVisible = (viewer) => sql`
  ${isActorVisible(viewer, sql`comments.author_id`)}
  AND (
    comments.author_id NOT IN (${selectHiddenActorIds(sql`posts.author_id`)})
    OR ${isOwnActor(viewer, sql`comments.author_id`)}
  )`;

/** SQL: a like or follow by the actor in `column` is in the counts that the viewer sees. */
export const isActorCounted = (viewer, column) =>
  sql`${isActorActive(column)} AND ${allowsViewer(viewer, column)}`;

/** SQL: the viewer's account may act as the actor in the table-qualified `column`. */
export const isOwnActor = ({ accountId }, column) => sql`
  ${column} IN (SELECT actor_id FROM actor_accounts WHERE account_id = ${accountId})`;

/** Throws unless the viewer may edit the post or comment `row` now. */
export function requireEditable(ctx, row) {
  if (!row.isOwn) throw new Refusal('not_yours');
  if (getRemainingEditMs(row.createdAt, ctx.now()) === null)
    throw new Refusal('edit_window_closed');
}

export const loadAuthors = (ctx, viewer, rows) =>
  partiesOf(ctx, viewer, [...new Set(rows.map(({ authorId }) => authorId))]);

/** The response fields that posts and comments share. */
export const serializeAuthoredRow = (ctx, row, author) => ({
  id: row.id,
  author,
  authorProfileId: author.kind === 'profile' ? author.id : null,
  authorPageId: author.kind === 'page' ? author.id : null,
  text: row.text,
  createdAt: row.createdAt,
  editedAt: row.editedAt,
  isOwn: row.isOwn,
  // A duration, not a timestamp, so that it holds on a device whose clock is wrong.
  editableForMs: row.isOwn ? getRemainingEditMs(row.createdAt, ctx.now()) : null,
});
