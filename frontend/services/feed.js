import { encodePath } from './client';

/**
 * Awaits `request` and converts each item's `editableForMs` to an `editDeadline` on this device's
 * clock. Counting from the start of the request keeps a slow response from extending the window.
 */
async function addEditDeadlines(request) {
  const startTime = Date.now();
  const addDeadline = ({ editableForMs, ...item }) => ({
    ...item,
    editDeadline: editableForMs === null ? null : startTime + editableForMs,
  });
  const result = await request;
  const isPage = Array.isArray(result.data);
  return isPage ? { ...result, data: result.data.map(addDeadline) } : addDeadline(result);
}

export const createFeedService = (client) => ({
  listFeed: (query) => addEditDeadlines(client.list('/feed', query)),
  listAuthorPosts: (actorId, query) =>
    addEditDeadlines(client.list(encodePath`/actors/${actorId}/posts`, query)),
  getPost: (id) => addEditDeadlines(client.get(encodePath`/posts/${id}`)),
  createPost: (input, idempotencyKey) => client.create('/posts', input, idempotencyKey),
  updatePost: (id, changes) => client.patch(encodePath`/posts/${id}`, changes),
  deletePost: (id) => client.delete(encodePath`/posts/${id}`),
  setReaction: (id, hasReacted) =>
    client[hasReacted ? 'put' : 'delete'](encodePath`/posts/${id}/reaction`),

  listComments: (postId, query) =>
    addEditDeadlines(client.list(encodePath`/posts/${postId}/comments`, query)),
  createComment: (postId, input, idempotencyKey) =>
    client.create(encodePath`/posts/${postId}/comments`, input, idempotencyKey),
  updateComment: (id, input) => client.patch(encodePath`/comments/${id}`, input),
  deleteComment: (id) => client.delete(encodePath`/comments/${id}`),

  getActorStats: (actorId) => client.get(encodePath`/actors/${actorId}/stats`),
  listFollowees: (query) => client.list('/following', query),
  listFolloweeIds: () => client.get('/following/ids'),
  setFollowing: (actorId, isFollowing) =>
    client[isFollowing ? 'put' : 'delete'](encodePath`/following/${actorId}`),
});
