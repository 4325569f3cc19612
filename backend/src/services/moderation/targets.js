import { getVisibleProfile } from '@levelpitch/domain/visibility.js';
import { sql } from '../../db/sql.js';
import {
  removeMessageBody,
  REPORTABLE_MESSAGES,
  requireReportableMessage,
} from '../chat/moderation.js';
import { purgeComment, requireVisibleComment } from '../feed/comments.js';
import { purgePost } from '../feed/editing.js';
import { requireVisiblePost } from '../feed/reading.js';
import { reachOpening } from '../openings/reading.js';
import { reachPage } from '../pages/reading.js';
import { requireReachableProfile } from '../profiles/reading.js';
import { WHOLE_PROFILE } from '../profiles/store.js';
import { CONTACT_REQUEST_TARGET } from '../youth/moderation.js';
import { wholePage } from './pages.js';
import { clearPage, clearProfile, deleteOpening } from './removal.js';

const oneLine = (...parts) => parts.filter(Boolean).join(' · ');

/**
 * Everything that can be reported, under its name in `REPORT_TARGETS`.
 * - `reach(ctx, viewer, id)` gives it if the reporter may see it, and `author` names the property
 *   that holds the profile or page behind it.
 * - `rows` selects it, and `show(ctx, row)` gives what the desk may read:
 *   `{ texts, title?, photoUrl?, videoUrl?, role?, level? }`.
 * - `remove(ctx, id)` destroys it, and may give details for the author's `<name>_removed` notice.
 */
export const TARGETS = {
  profile: {
    reach: requireReachableProfile,
    author: 'id',
    rows: sql`SELECT ${WHOLE_PROFILE} FROM profiles`,
    show(ctx, stored) {
      const view = getVisibleProfile(stored, 'verified_page', ctx);
      return {
        title: oneLine(view.alias, view.realName),
        photoUrl: view.photoUrl,
        role: view.role,
        level: view.level,
        texts: [
          view.area,
          view.bio,
          ...view.experience.map(({ title, organization }) => oneLine(title, organization)),
          ...view.highlights.map(({ title, url }) => oneLine(title, url)),
        ],
      };
    },
    remove: clearProfile,
  },

  page: {
    reach: reachPage,
    author: 'id',
    rows: sql`SELECT * FROM pages`,
    show(ctx, stored) {
      const { name, photoUrl, level, city, about, website } = wholePage(ctx, stored);
      return { title: name, photoUrl, level, texts: [city, about, website] };
    },
    remove: clearPage,
  },

  opening: {
    reach: reachOpening,
    author: 'pageId',
    rows: sql`SELECT * FROM openings`,
    show: (_ctx, { title, role, level, city, description }) => ({
      title,
      role,
      level,
      texts: [city, description],
    }),
    remove: deleteOpening,
  },

  post: {
    reach: requireVisiblePost,
    author: 'authorId',
    rows: sql`
      SELECT *, (SELECT content_type LIKE 'video/%' FROM media WHERE media.id = media_id) AS is_video
      FROM posts`,
    show(ctx, { text, linkUrl, mediaId, posterId, isVideo }) {
      const photoId = isVideo ? posterId : mediaId;
      return {
        photoUrl: photoId && ctx.mediaUrl(photoId),
        videoUrl: isVideo ? ctx.mediaUrl(mediaId) : null,
        texts: [text, linkUrl],
      };
    },
    remove: purgePost,
  },

  comment: {
    reach: requireVisibleComment,
    author: 'authorId',
    rows: sql`SELECT * FROM comments`,
    show: (_ctx, { text }) => ({ texts: [text] }),
    remove: purgeComment,
  },

  message: {
    reach: requireReportableMessage,
    author: 'senderId',
    rows: REPORTABLE_MESSAGES,
    show: (_ctx, { body }) => ({ texts: [body] }),
    remove: removeMessageBody,
  },

  contact_request: CONTACT_REQUEST_TARGET,
};
