import { dataOf } from './client.js';

export const publishPost = (author, post) =>
  dataOf(author.post('/posts', { text: 'Two assists on Sunday.', ...post }));

export const addComment = (author, post, text = 'What a cross.') =>
  dataOf(author.post(`/posts/${post.id}/comments`, { text }));

export const followActor = (follower, followee) =>
  dataOf(follower.put(`/following/${followee.id}`));

export async function getFeedTexts(viewer) {
  const posts = await dataOf(viewer.get('/feed'));
  return posts.map(({ text }) => text);
}
