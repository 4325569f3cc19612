import {
  createComment,
  deleteComment,
  getComment,
  listComments,
  updateComment,
} from '../services/feed/comments.js';
import { createPost, deletePost, updatePost } from '../services/feed/editing.js';
import {
  followActor,
  getActorStats,
  listFolloweeIds,
  listFollowees,
  unfollowActor,
} from '../services/feed/follows.js';
import { addReaction, removeReaction } from '../services/feed/reactions.js';
import { getPost, listAuthorPosts } from '../services/feed/reading.js';
import { listFeed } from '../services/feed/timeline.js';
import { createdOnce, ok, paged } from './answers.js';

export const addFeedRoutes = (router, ctx) =>
  router
    .get(
      '/feed',
      paged(({ viewer, query }) => listFeed(ctx, viewer, query)),
    )
    .post(
      '/posts',
      createdOnce(ctx, getPost, (ctx, { viewer, body }) => createPost(ctx, viewer, body)),
    )
    .get(
      '/posts/:id',
      ok(({ viewer, params }) => getPost(ctx, viewer, params.id)),
    )
    .patch(
      '/posts/:id',
      ok(({ viewer, params, body }) => updatePost(ctx, viewer, params.id, body)),
    )
    .delete(
      '/posts/:id',
      ok(({ viewer, params }) => deletePost(ctx, viewer, params.id)),
    )
    .put(
      '/posts/:id/reaction',
      ok(({ viewer, params }) => addReaction(ctx, viewer, params.id)),
    )
    .delete(
      '/posts/:id/reaction',
      ok(({ viewer, params }) => removeReaction(ctx, viewer, params.id)),
    )
    .get(
      '/posts/:id/comments',
      paged(({ viewer, params, query }) => listComments(ctx, viewer, params.id, query)),
    )
    .post(
      '/posts/:id/comments',
      createdOnce(ctx, getComment, (ctx, { viewer, params, body }) =>
        createComment(ctx, viewer, params.id, body),
      ),
    )
    .patch(
      '/comments/:id',
      ok(({ viewer, params, body }) => updateComment(ctx, viewer, params.id, body)),
    )
    .delete(
      '/comments/:id',
      ok(({ viewer, params }) => deleteComment(ctx, viewer, params.id)),
    )
    .get(
      '/actors/:id/posts',
      paged(({ viewer, params, query }) => listAuthorPosts(ctx, viewer, params.id, query)),
    )
    .get(
      '/actors/:id/stats',
      ok(({ viewer, params }) => getActorStats(ctx, viewer, params.id)),
    )
    .get(
      '/following',
      paged(({ viewer, query }) => listFollowees(ctx, viewer, query)),
    )
    .get(
      '/following/ids',
      ok(({ viewer }) => listFolloweeIds(ctx, viewer)),
    )
    .put(
      '/following/:id',
      ok(({ viewer, params }) => followActor(ctx, viewer, params.id)),
    )
    .delete(
      '/following/:id',
      ok(({ viewer, params }) => unfollowActor(ctx, viewer, params.id)),
    );
