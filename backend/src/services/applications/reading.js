import { found } from '@levelpitch/domain/refusals.js';
import { APPLICATION_STATUSES } from '@levelpitch/domain/statuses.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { getOpeningCards } from '../openings/reading.js';
import { findProfilesForViewer, serializeProfile, toProfileCard } from '../profiles/reading.js';
import { getSide, selectApplications } from './access.js';
import { getApplicantFit } from './fit.js';
import { getTimeline } from './timeline.js';

/** `opening` is a card and `profile` a stored row. The result has the whole visible profile. */
export const serializeApplication = (ctx, viewer, row, { opening, profile }) => ({
  id: row.id,
  openingId: row.openingId,
  profileId: row.profileId,
  note: row.note,
  shareDetails: row.shareDetails,
  status: row.status,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
  side: getSide(viewer, row),
  fit: getApplicantFit(ctx, profile, opening, opening.page),
  opening,
  profile: serializeProfile(ctx, viewer, profile),
});

async function serializeWithProfiles(ctx, viewer, rows) {
  const openingIds = [...new Set(rows.map(({ openingId }) => openingId))];
  const profileIds = rows.map(({ profileId }) => profileId);
  const [openings, profiles] = await Promise.all([
    // The blocks that count are those of each application's own sides, not of the acting actor.
    getOpeningCards(ctx, { ...viewer, actorId: null }, openingIds),
    findProfilesForViewer(ctx, viewer, profileIds),
  ]);
  return rows.flatMap((row) => {
    const opening = openings.get(row.openingId);
    const profile = profiles.get(row.profileId);
    // A profile or an opening can be deleted between the two reads.
    return opening && profile ? serializeApplication(ctx, viewer, row, { opening, profile }) : [];
  });
}

export async function serializeApplications(ctx, viewer, rows) {
  const applications = await serializeWithProfiles(ctx, viewer, rows);
  return applications.map((application) => ({
    ...application,
    profile: toProfileCard(application.profile),
  }));
}

/** The whole application for a `row` of `selectApplications`. */
export async function loadApplication(ctx, viewer, row) {
  const [[application], timeline] = await Promise.all([
    serializeWithProfiles(ctx, viewer, [row]),
    getTimeline(ctx, row.id),
  ]);
  return { ...found(application), timeline };
}

/** The applications that the account's profiles sent. */
export async function listSentApplications(
  ctx,
  viewer,
  { status = APPLICATION_STATUSES, ...paging },
) {
  const query = sql`
    ${selectApplications(viewer)}
    AND profiles.account_id = ${viewer.accountId} AND applications.status = ANY(${status})`;
  const { rows, meta } = await listNewestFirst(ctx, query, paging);
  return { data: await serializeApplications(ctx, viewer, rows), meta };
}
