import { dataOf } from '../../support/client.js';
import { addComment, followActor, publishPost } from '../../support/posts.js';
import {
  ACTING_PROFILE_VIEWERS,
  EXCLUDED_VIEWERS,
  ONE_PER_PROFILE_VIEWER,
  PROFILE_VIEWERS,
} from '../viewers.js';

export async function createFixtures({ viewers, markers }) {
  const { owner, stranger, hiddenFromPage, blockedPerson } = viewers;
  const post = await publishPost(owner, { text: markers.createText('post.text', PROFILE_VIEWERS) });
  for (const name of ['stranger', 'revokedPage', ...EXCLUDED_VIEWERS]) {
    await followActor(viewers[name], owner);
  }

  const text = markers.createText('comment.text', PROFILE_VIEWERS);
  const strangerPost = await publishPost(stranger);
  const comment = await addComment(owner, strangerPost, text);
  await dataOf(owner.put(`/posts/${strangerPost.id}/reaction`));
  await followActor(owner, stranger);
  for (const author of [hiddenFromPage, blockedPerson]) {
    await addComment(owner, await publishPost(author), text);
  }
  return { post, strangerPost, comment };
}

const requestPost = ({ post }) => ({ params: post });
const requestStrangerPost = ({ strangerPost }) => ({ params: strangerPost });
const requestOwner = ({ viewers }) => ({ params: viewers.owner });
const requestStranger = ({ viewers }) => ({ params: viewers.stranger });

export const ROUTES = {
  'GET /feed': {},
  'POST /posts': [
    { request: () => ({ body: { text: 'New' } }) },
    {
      request: ({ unusedUpload }) => ({ body: { mediaUrl: unusedUpload.url } }),
      allowed: ['owner'],
    },
  ],
  'GET /posts/{id}': [
    { request: requestPost, allowed: PROFILE_VIEWERS },
    {
      request: requestStrangerPost,
      getCount: ({ data }) => data.commentCount,
      expectedCounts: ONE_PER_PROFILE_VIEWER,
    },
    {
      request: requestStrangerPost,
      getCount: ({ data }) => data.reactionCount,
      expectedCounts: ONE_PER_PROFILE_VIEWER,
    },
  ],
  'PATCH /posts/{id}': {
    request: ({ post }) => ({ params: post, body: { text: 'Changed' } }),
    allowed: ['owner'],
  },
  'DELETE /posts/{id}': { request: requestPost, allowed: ['owner'] },
  'PUT /posts/{id}/reaction': { request: requestPost, allowed: ACTING_PROFILE_VIEWERS },
  'DELETE /posts/{id}/reaction': { request: requestStrangerPost, allowed: ['owner'] },
  'GET /posts/{id}/comments': [
    { request: requestPost, allowed: PROFILE_VIEWERS },
    { request: requestStrangerPost },
  ],
  'POST /posts/{id}/comments': {
    request: ({ post }) => ({ params: post, body: { text: 'New' } }),
    allowed: ACTING_PROFILE_VIEWERS,
  },
  'PATCH /comments/{id}': {
    request: ({ comment }) => ({ params: comment, body: { text: 'Changed' } }),
    allowed: ['owner'],
  },
  'DELETE /comments/{id}': {
    request: ({ comment }) => ({ params: comment }),
    allowed: ['owner', 'stranger'],
  },
  'GET /actors/{id}/posts': { request: requestOwner, allowed: PROFILE_VIEWERS },
  'GET /actors/{id}/stats': [
    { request: requestOwner, allowed: PROFILE_VIEWERS },
    {
      request: requestStranger,
      getCount: ({ data }) => data.followerCount,
      expectedCounts: ONE_PER_PROFILE_VIEWER,
    },
  ],
  'GET /following': {},
  'GET /following/ids': {},
  'PUT /following/{id}': { request: requestOwner },
  'DELETE /following/{id}': { request: requestStranger, allowed: ['owner'] },
};
