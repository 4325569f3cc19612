import { listOldestFirst, listNewestFirst } from '../../db/paging.js';

/** One page of a moderation queue: waiting rows oldest first, or resolved rows newest first. */
export const listQueue = (ctx, query, status, paging) =>
  status === 'resolved' ? listNewestFirst(ctx, query, paging) : listOldestFirst(ctx, query, paging);
