import { fileURLToPath } from 'node:url';
import { createComment } from '@levelpitch/backend/src/services/feed/comments.js';
import { createPost } from '@levelpitch/backend/src/services/feed/editing.js';
import { followActor } from '@levelpitch/backend/src/services/feed/follows.js';
import { addReaction } from '@levelpitch/backend/src/services/feed/reactions.js';
import { storePhoto } from '@levelpitch/backend/src/services/media/photos.js';
import { storeVideo } from '@levelpitch/backend/src/services/media/videos.js';
import { inLanes } from '../stage.js';
import POSTS from '../words/posts.json' with { type: 'json' };

// In days. It precedes the oldest post.
const FOLLOW_AGE = 40;
const AUDIENCE_SIZE = { min: 8, max: 30 };

const getMediaPath = (name) => fileURLToPath(new URL(`../media/${name}`, import.meta.url));

async function uploadMedia(ctx, viewer, { video, photo }) {
  if (!video && !photo) return {};
  const image = await storePhoto(ctx, viewer, getMediaPath(`${video ?? photo}.webp`));
  if (photo) return { mediaUrl: image.url };
  const { url } = await storeVideo(ctx, viewer, getMediaPath(`${video}.mp4`));
  return { mediaUrl: url, posterUrl: image.url };
}

async function publishPost(
  { at },
  { author, age, text, linkUrl, comments = [], readers, ...media },
) {
  const urls = await uploadMedia(at(age), author.viewer, media);
  const { id } = await createPost(at(age), author.viewer, { text, linkUrl, ...urls });

  for (const [index, { viewer }] of readers.entries()) {
    const ctx = at(age * (1 - (index + 1) / (readers.length + 1)));
    await addReaction(ctx, viewer, id);
    if (comments[index]) await createComment(ctx, viewer, id, { text: comments[index] });
  }
  return { id, age, author };
}

/** Every test login follows every author, so no feed is empty. */
export async function seedFeed(world) {
  const { at, chance, crowd, logins, pageNamed } = world;
  const members = crowd.filter(({ age, searchable }) => age > FOLLOW_AGE && searchable);
  const drawAudience = (author) =>
    chance.some(members, AUDIENCE_SIZE.min, AUDIENCE_SIZE.max).filter(({ id }) => id !== author.id);

  function findAuthor({ login, page, role }) {
    if (role) return members.find((member) => member.role === role) ?? members[0];
    return login ? logins[login] : pageNamed(page);
  }

  const plans = POSTS.map((post) => {
    const author = findAuthor(post);
    return { ...post, author, readers: drawAudience(author) };
  });
  const posts = await inLanes(plans, (plan) => publishPost(world, plan));

  const follows = [...new Set(posts.map(({ author }) => author))].flatMap((author) =>
    [...Object.values(logins), ...drawAudience(author)]
      .filter(({ id }) => id !== author.id)
      .map(({ viewer }) => ({ viewer, authorId: author.id })),
  );
  await inLanes(follows, ({ viewer, authorId }) => followActor(at(FOLLOW_AGE), viewer, authorId));
  return { posts };
}
