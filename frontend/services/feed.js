import moment from 'moment';
import { encodePath } from './client';

/** Converts the server's remaining time to a deadline on this device's clock, right or wrong. */
const addEditDeadline = ({ editableForMs, ...item }) => ({
  ...item,
  editDeadline: editableForMs === null ? null : moment().add(editableForMs, 'ms').valueOf(),
});

const addEditDeadlines = (page) => ({ ...page, data: page.data.map(addEditDeadline) });

export const createFeedService = (client) => ({
  listFeed: (query) => client.list('/feed', query).then(addEditDeadlines),
  listAuthorPosts: (actorId, query) =>
    client.list(encodePath`/actors/${actorId}/posts`, query).then(addEditDeadlines),
  getPost: (id) => client.get(encodePath`/posts/${id}`).then(addEditDeadline),
  createPost: (input) => client.post('/posts', input),
  updatePost: (id, changes) => client.patch(encodePath`/posts/${id}`, changes),
  deletePost: (id) => client.delete(encodePath`/posts/${id}`),
  setReaction: (id, hasReacted) =>
    client[hasReacted ? 'put' : 'delete'](encodePath`/posts/${id}/reaction`),

  listComments: (postId, query) =>
    client.list(encodePath`/posts/${postId}/comments`, query).then(addEditDeadlines),
  createComment: (postId, input) => client.post(encodePath`/posts/${postId}/comments`, input),
  updateComment: (id, input) => client.patch(encodePath`/comments/${id}`, input),
  deleteComment: (id) => client.delete(encodePath`/comments/${id}`),

  getActorStats: (actorId) => client.get(encodePath`/actors/${actorId}/stats`),
  listFollowees: (query) => client.list('/following', query),
  listFolloweeIds: () => client.get('/following/ids'),
  setFollowing: (actorId, isFollowing) =>
    client[isFollowing ? 'put' : 'delete'](encodePath`/following/${actorId}`),
});
