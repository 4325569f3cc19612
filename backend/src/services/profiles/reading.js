import { completionOf } from '@levelpitch/domain/completion.js';
import { found, Refusal } from '@levelpitch/domain/refusals.js';
import { SHAREABLE_FIELDS, getVisibleProfile } from '@levelpitch/domain/visibility.js';
import { sql } from '../../db/sql.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { notHiddenFrom } from '../privacy/hidden.js';
import { findProfile, WHOLE_PROFILE } from './store.js';

const unlockedBy = ({ actorId }) => sql`
  EXISTS (SELECT FROM unlocks WHERE profile_id = profiles.id AND page_id = ${actorId} AND NOT revoked)`;

const sharesDetailsWith = ({ actorId }) => sql`
  (
    SELECT true FROM applications JOIN openings ON openings.id = opening_id
    WHERE profile_id = profiles.id AND page_id = ${actorId} AND share_details LIMIT 1
  ) IS TRUE`;

/** SQL: the columns of a whole profile, with what it has granted to the viewer's acting page. */
const selectColumnsForViewer = (viewer) => sql`
  ${WHOLE_PROFILE}, ${unlockedBy(viewer)} AS unlocked, ${sharesDetailsWith(viewer)} AS shares_details`;

/** SQL: the viewer may know that another account's row of `profiles` exists. */
export const isReachableBy = (viewer) => sql`
  profiles.active AND ${notHiddenFrom(viewer, sql`profiles.id`)}
  AND (searchable OR can_reach_unsearchable_profile(profiles.id, ${viewer.accountId}, ${viewer.actorId}))`;

function audienceOf(viewer, { unlocked }) {
  if (!viewer.isVerifiedPage) return 'anyone';
  return unlocked ? 'unlocking_page' : 'verified_page';
}

export function toProfileCard(profileView) {
  const { bio, experience, highlights, expectations, lockedFields, ...card } = profileView;
  return card;
}

// Parsing the other columns would be a large part of a search's time.
const CARD_COLUMNS = sql`
  id, category, role, positions, level, readiness, game, foot, birth_year, alias, real_name, photo_id,
  country, area, licences, anonymous, field_visibility, verified, confirmed`;

const buildCard = (ctx, stored, audience) =>
  toProfileCard(getVisibleProfile({ ...stored, experience: [], expectations: {} }, audience, ctx));

/** Stored profiles by id, for `serializeProfile`. The caller has checked that the viewer may reach them. */
export async function findProfilesForViewer(ctx, viewer, ids) {
  const rows = await ctx.db.many(
    sql`SELECT ${selectColumnsForViewer(viewer)} FROM profiles WHERE id = ANY(${ids})`,
  );
  return new Map(rows.map((stored) => [stored.id, stored]));
}

/** What the viewer may see of a profile from `findProfilesForViewer` or `requireVisibleProfile`. */
export function serializeProfile(ctx, viewer, stored) {
  const sharedFields = stored.sharesDetails ? SHAREABLE_FIELDS : [];
  return getVisibleProfile(stored, audienceOf(viewer, stored), ctx, sharedFields);
}

/** A profile as its owner sees it: everything, with its settings and its completion. */
export function ownProfile(ctx, viewer, stored) {
  const view = getVisibleProfile(stored, 'owner', ctx);
  const { percent, missing } = completionOf(view, viewer);
  return {
    ...view,
    experience: stored.experience,
    birthYear: stored.birthYear,
    searchable: stored.searchable,
    guardian: stored.guardian,
    fieldVisibility: stored.fieldVisibility,
    readinessInDoubt: stored.readinessInDoubt,
    completionPct: percent,
    missing,
    createdAt: stored.createdAt,
  };
}

async function readVisibleProfile(ctx, viewer, id, columns) {
  const stored = await ctx.db.one(sql`
    SELECT ${columns} FROM profiles
    WHERE id = ${id} AND (account_id = ${viewer.accountId} OR ${isReachableBy(viewer)})`);
  if (stored?.accountId !== viewer.accountId) requireConfirmedEmail(viewer);
  return found(stored);
}

/** The stored profile, if it is the viewer's own or they may know that it exists. */
export const requireVisibleProfile = (ctx, viewer, id) =>
  readVisibleProfile(ctx, viewer, id, selectColumnsForViewer(viewer));

/** `requireVisibleProfile` for a caller that needs only the check. */
export const requireReachableProfile = (ctx, viewer, id) =>
  readVisibleProfile(ctx, viewer, id, sql`id, account_id`);

export async function requireOwnProfile(ctx, viewer, id) {
  const isOwn = await ctx.db.one(
    sql`SELECT FROM profiles WHERE id = ${id} AND account_id = ${viewer.accountId}`,
  );
  if (isOwn) return;
  await requireReachableProfile(ctx, viewer, id);
  throw new Refusal('not_yours');
}

export async function getProfile(ctx, viewer, id) {
  const stored = await requireVisibleProfile(ctx, viewer, id);
  if (stored.accountId === viewer.accountId) return ownProfile(ctx, viewer, stored);
  return serializeProfile(ctx, viewer, stored);
}

/**
 * Cards by id, for profiles that the caller has already found the viewer may reach. The viewer's
 * own look as they do to others, so a list never suggests that more is public than is.
 */
export async function getProfileCards(ctx, viewer, ids) {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db.many(sql`
    SELECT ${CARD_COLUMNS}, ${unlockedBy(viewer)} AS unlocked FROM profiles WHERE id = ANY(${ids})`);
  return new Map(
    rows.map((stored) => [stored.id, buildCard(ctx, stored, audienceOf(viewer, stored))]),
  );
}

/** Uses the `anyone` audience, so the owner sees the public name of each profile. */
export async function listOwnProfileCards(ctx, accountId) {
  const rows = await ctx.db.many(sql`
    SELECT * FROM profiles WHERE account_id = ${accountId} ORDER BY created_at, id`);
  return rows.map((stored) => ({
    ...buildCard(ctx, stored, 'anyone'),
    searchable: stored.searchable,
    guardian: stored.guardian,
  }));
}

/** The viewer's own profile as one of `AUDIENCES` sees it. */
export async function previewProfile(ctx, viewer, id, audience = 'anyone') {
  await requireOwnProfile(ctx, viewer, id);
  return getVisibleProfile(found(await findProfile(ctx, id)), audience, ctx);
}
