import { updateCachedItem } from '../services/cache';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useApiList, useApiQuery } from './useApiQuery';
import { useCreateMutation } from './useCreateMutation';

const POST_LIST_QUERIES = ['feed', 'authorPosts'];
const POST_QUERIES = [...POST_LIST_QUERIES, 'post', 'actorStats'];
const COMMENT_QUERIES = ['post', 'comments'];

export const useFeed = () => useApiList(['feed'], (api, page) => api.feed.listFeed(page));

export const useAuthorPosts = (actorId, limit) =>
  useApiList(['authorPosts', actorId, limit], (api, page) =>
    api.feed.listAuthorPosts(actorId, { ...page, limit }),
  );

export const usePost = (id) => useApiQuery(['post', id], (api) => api.feed.getPost(id));

export const useCreatePost = () =>
  useCreateMutation((api, input, key) => api.feed.createPost(input, key), POST_QUERIES);
export const useUpdatePost = (id) =>
  useApiMutation((api, changes) => api.feed.updatePost(id, changes), POST_QUERIES);
/** `onDeleted` runs before the refetch, so that the post's own screen can close first. */
export const useDeletePost = (id, onDeleted) =>
  useApiMutation((api) => api.feed.deletePost(id).then(onDeleted), POST_QUERIES);

const updateCachedPost = (id, changes) =>
  updateCachedItem([...POST_LIST_QUERIES, 'post'], id, changes);

/** Returns a function that renews a cached post's signed URLs and resolves to its `mediaUrl`. */
export function useRenewMediaUrls(postId) {
  const api = useApi();
  return async () => {
    const { author, media, mediaUrl } = await api.feed.getPost(postId);
    updateCachedPost(postId, { author, media, mediaUrl });
    return mediaUrl;
  };
}

/** Returns a function that toggles the like optimistically, and rolls it back on failure. */
export function useToggleReaction({ id, hasReacted, reactionCount }) {
  const api = useApi();
  return async () => {
    updateCachedPost(id, {
      hasReacted: !hasReacted,
      reactionCount: reactionCount + (hasReacted ? -1 : 1),
    });
    try {
      await api.feed.setReaction(id, !hasReacted);
    } catch (error) {
      updateCachedPost(id, { hasReacted, reactionCount });
      throw error;
    }
  };
}

export const useComments = (postId) =>
  useApiList(['comments', postId], (api, page) => api.feed.listComments(postId, page));

export const useCreateComment = (postId) =>
  useCreateMutation(
    (api, input, key) => api.feed.createComment(postId, input, key),
    COMMENT_QUERIES,
    { isRepeatable: true },
  );
export const useUpdateComment = (id) =>
  useApiMutation((api, input) => api.feed.updateComment(id, input), COMMENT_QUERIES);
export const useDeleteComment = (id) =>
  useApiMutation((api) => api.feed.deleteComment(id), COMMENT_QUERIES);
