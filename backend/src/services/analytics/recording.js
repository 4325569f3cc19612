import { impressionsInput } from '@levelpitch/domain/inputs/analytics.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { DAY, later, MINUTE } from '@levelpitch/domain/time.js';
import { transaction } from '../../db/database.js';
import { sql } from '../../db/sql.js';
import { digest } from '../../digest.js';
import { incrementCounter } from '../accounts/rates.js';
import { getAnswerRate } from '../applications/counts.js';
import { isActorVisible } from '../feed/authors.js';
import { sendNotifications } from '../notifications/notify.js';
import { getOpening } from '../openings/reading.js';
import { getPage } from '../pages/reading.js';
import { notHiddenFrom } from '../privacy/hidden.js';
import { getProfile } from '../profiles/reading.js';

/** For each subject, the time within which a second view by the same viewer does not count. */
const DEDUPLICATION_WINDOWS = { actor: MINUTE, post: DAY, opening: DAY };

const selectNamedPage = ({ actorId }) => sql`
  SELECT id FROM pages WHERE id = ${actorId} AND NOT browses_anonymously`;

const selectNamedProfile = ({ actorId }) => sql`
  SELECT id FROM profiles WHERE id = ${actorId} AND searchable AND NOT anonymous`;

/** A key of `rate_counters`. It is a digest that expires, so it keeps no record of who looked. */
const getCounterKey = (ctx, purpose, viewer, targetId) =>
  digest(ctx, purpose, viewer.actorId ?? viewer.accountId, targetId);

/** SQL: no account behind `target.owner_id` is the viewer's own, or one that the viewer hides from. */
function isCountable({ accountId, actorId }) {
  const reader = { accountId: sql`member.account_id`, actorId: sql`member.actor_id` };
  return sql`
    NOT EXISTS (
      SELECT FROM actor_accounts AS member
      WHERE member.actor_id = target.owner_id
        AND (member.account_id = ${accountId} OR NOT ${notHiddenFrom(reader, actorId)})
    )`;
}

/**
 * Stores a view of each `{ id, ownerId }` in `targets` that counts, and returns the stored rows.
 * The SQL `namedViewer` selects the viewer's id if its settings let the owner learn it.
 */
function insertViews(ctx, viewer, { subject, targets, namedViewer = sql`NULL::uuid` }) {
  const now = ctx.now();
  const rows = targets.map(({ id, ownerId }) => ({
    id,
    owner_id: ownerId,
    digest: getCounterKey(ctx, 'view', viewer, id),
  }));
  return ctx.db.many(sql`
    WITH candidates AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS target (id uuid, owner_id uuid, digest text)
      WHERE ${isCountable(viewer)}
        -- Not stored as anonymous either, which an owner who expected the viewer would notice.
        AND is_identifying_view(${viewer.accountId}, (${namedViewer}), owner_id) IS NOT TRUE
        -- OFFSET 0 keeps this an index lookup per target, not a scan of every counter.
        AND NOT EXISTS (
          SELECT FROM rate_counters WHERE digest = target.digest AND expires_at > ${now} OFFSET 0
        )
    ), counted AS (
      -- Of concurrent requests, only the one that starts the window gets a row back.
      INSERT INTO rate_counters AS counter
      SELECT digest, 1, ${later(now, DEDUPLICATION_WINDOWS[subject])} FROM candidates ORDER BY digest
      ON CONFLICT (digest) DO UPDATE SET expires_at = excluded.expires_at
      WHERE counter.expires_at <= ${now}
      RETURNING digest
    )
    INSERT INTO views (owner_id, subject, post_id, opening_id, viewer_kind, viewer_id, created_at)
    SELECT owner_id, ${subject},
      CASE WHEN ${subject === 'post'} THEN id END, CASE WHEN ${subject === 'opening'} THEN id END,
      ${viewer.actorKind ?? 'profile'}, (${namedViewer}), ${now}
    FROM candidates JOIN counted USING (digest)
    RETURNING viewer_kind, viewer_id`);
}

async function notifyOncePerDay(ctx, viewer, profileId, { viewerId, viewerKind }) {
  const key = getCounterKey(ctx, 'view notification', viewer, profileId);
  const { count } = await incrementCounter(ctx, key, 1, later(ctx.now(), DAY));
  if (count > 1) return;
  const kind = viewerId ? 'profile_viewed' : `profile_viewed_by_anonymous_${viewerKind}`;
  await sendNotifications(ctx, { kind, actorId: profileId, sourceId: viewerId });
}

export async function viewProfile(ctx, viewer, id, { skipView } = {}) {
  const profile = await getProfile(ctx, viewer, id);
  if (skipView) return profile;
  await transaction(ctx, async (ctx) => {
    const [view] = await insertViews(ctx, viewer, {
      subject: 'actor',
      targets: [{ id, ownerId: id }],
      namedViewer: sql`${selectNamedPage(viewer)} UNION ALL ${selectNamedProfile(viewer)}`,
    });
    if (view) await notifyOncePerDay(ctx, viewer, id, view);
  });
  return profile;
}

/** A person is never named to a page, because their visit suggests that they are looking for work. */
export async function viewPage(ctx, viewer, id, { skipView } = {}) {
  const [page, answerRate] = await Promise.all([getPage(ctx, viewer, id), getAnswerRate(ctx, id)]);
  if (!skipView) {
    const targets = [{ id, ownerId: id }];
    await insertViews(ctx, viewer, {
      subject: 'actor',
      targets,
      namedViewer: selectNamedPage(viewer),
    });
  }
  return { ...page, answerRate };
}

export async function viewOpening(ctx, viewer, id) {
  const opening = await getOpening(ctx, viewer, id);
  await insertViews(ctx, viewer, {
    subject: 'opening',
    targets: [{ id, ownerId: opening.pageId }],
  });
  return opening;
}

/** Ignores the `postIds` that the viewer may not see, so the response discloses nothing. */
export async function recordImpressions(ctx, viewer, input) {
  const { postIds } = accept(impressionsInput, input);
  const targets = await ctx.db.many(sql`
    SELECT id, author_id AS owner_id FROM posts
    WHERE id = ANY(${postIds}) AND ${isActorVisible(viewer, sql`posts.author_id`)}`);
  await insertViews(ctx, viewer, { subject: 'post', targets });
}
