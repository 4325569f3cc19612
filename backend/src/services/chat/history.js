import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { invalidField } from '@levelpitch/domain/refusals.js';
import { empty, sql } from '../../db/sql.js';
import { requireReader } from './participants.js';

const SEQUENCE_CURSOR = /^\d{1,9}$/;

export const MESSAGE_ROWS = sql`
  SELECT id, conversation_id, sequence, sender_id, client_id, body, created_at, read_at FROM messages`;

/** The newest message of each conversation that has one, by conversation id. */
export async function findLastMessages(ctx, conversationIds) {
  const messages = await ctx.db.many(sql`
    SELECT latest.* FROM unnest(${conversationIds}::uuid[]) AS target (target_id),
      LATERAL (${MESSAGE_ROWS} WHERE conversation_id = target_id ORDER BY sequence DESC LIMIT 1) AS latest`);
  return new Map(messages.map((message) => [message.conversationId, message]));
}

/** One page of a conversation's messages, newest first. `cursor` is an exclusive `sequence`. */
export async function listMessages(ctx, viewer, conversationId, paging = {}) {
  const { cursor, limit = PAGE_SIZE.usual } = paging;
  if (cursor && !SEQUENCE_CURSOR.test(cursor)) throw invalidField('cursor', 'invalid');
  await requireReader(ctx, viewer, conversationId);

  const messages = await ctx.db.many(sql`
    ${MESSAGE_ROWS}
    WHERE conversation_id = ${conversationId} ${cursor ? sql`AND sequence < ${cursor}` : empty}
    ORDER BY sequence DESC LIMIT ${limit}`);
  const oldestSequence = messages.at(-1)?.sequence ?? 1;
  return {
    data: messages,
    meta: { nextCursor: oldestSequence > 1 ? String(oldestSequence) : null },
  };
}
