import { randomUUID } from 'node:crypto';
import { getRemainingEditMs } from '@levelpitch/domain/editWindow.js';
import { applicationInput } from '@levelpitch/domain/inputs/hiring.js';
import { getOpeningInput } from '@levelpitch/domain/inputs/opening.js';
import { postInput } from '@levelpitch/domain/inputs/post.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';

/** The in-memory server's writes of openings, applications and posts. */
export function createMemoryPublishing({ actors, now }) {
  const openings = new Map();
  const posts = new Map();
  const applications = [];
  const createRow = (values) => ({ id: randomUUID(), ...values, createdAt: now() });

  function requireOwner(account, actorId) {
    if (!account.actorIds.includes(actorId)) throw new Refusal('not_yours');
  }

  const routes = {
    'POST /pages/{id}/openings'({ account, id: pageId, body }) {
      requireOwner(account, pageId);
      const opening = createRow({ ...accept(getOpeningInput(now()), body), pageId });
      openings.set(opening.id, opening);
      return { status: 201, data: opening };
    },

    'PATCH /openings/{id}'({ account, id, body }) {
      const opening = found(openings.get(id));
      requireOwner(account, opening.pageId);
      return {
        data: Object.assign(opening, accept(getOpeningInput(now()), { ...opening, ...body })),
      };
    },

    'POST /openings/{id}/applications'({ account, id: openingId, body }) {
      const { profileId, note } = accept(applicationInput, body);
      requireOwner(account, profileId);
      if (found(openings.get(openingId)).status !== 'open') throw new Refusal('opening_closed');
      if (
        applications.some((other) => other.openingId === openingId && other.profileId === profileId)
      ) {
        throw new Refusal('already_applied');
      }
      applications.push(
        createRow({ openingId, profileId, note, status: 'submitted', updatedAt: now() }),
      );
      return { status: 201, data: applications.at(-1) };
    },

    'POST /posts'({ actorId, body }) {
      const { text, linkUrl } = accept(postInput, body);
      const post = createRow({ author: actors.get(actorId).party, text, linkUrl, editedAt: null });
      posts.set(post.id, post);
      return { status: 201, data: post };
    },

    'PATCH /posts/{id}'({ account, id, body }) {
      const post = found(posts.get(id));
      requireOwner(account, post.author.id);
      if (getRemainingEditMs(post.createdAt, now()) === null)
        throw new Refusal('edit_window_closed');
      const { text, linkUrl } = accept(postInput, { ...post, ...body });
      return { data: Object.assign(post, { text, linkUrl, editedAt: now() }) };
    },
  };
  return { routes };
}
