import { found } from '@levelpitch/domain/refusals.js';
import { APPLICATION_STATUSES } from '@levelpitch/domain/statuses.js';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';
import { getOpeningCards } from '../openings/reading.js';
import { findProfilesForViewer, serializeProfile, toProfileCard } from '../profiles/reading.js';
import { getSide, requireApplication, selectApplications } from './access.js';
import { getApplicantFit } from './fit.js';
import { getTimeline } from './timeline.js';

/** Each application has the whole profile, as the viewer may see it. */
async function serializeWithProfiles(ctx, viewer, rows) {
  const openingIds = [...new Set(rows.map(({ openingId }) => openingId))];
  const profileIds = rows.map(({ profileId }) => profileId);
  const [openings, profiles] = await Promise.all([
    getOpeningCards(ctx, viewer, openingIds),
    findProfilesForViewer(ctx, viewer, profileIds),
  ]);
  // A profile or an opening can be deleted between the two reads.
  const remainingRows = rows.filter(
    ({ openingId, profileId }) => openings.has(openingId) && profiles.has(profileId),
  );
  return remainingRows.map((row) => {
    const opening = openings.get(row.openingId);
    const profile = profiles.get(row.profileId);
    return {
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
    };
  });
}

export async function serializeApplications(ctx, viewer, rows) {
  const applications = await serializeWithProfiles(ctx, viewer, rows);
  return applications.map((application) => ({
    ...application,
    profile: toProfileCard(application.profile),
  }));
}

export async function getApplication(ctx, viewer, id) {
  const row = await requireApplication(ctx, viewer, id);
  const [[application], timeline] = await Promise.all([
    serializeWithProfiles(ctx, viewer, [row]),
    getTimeline(ctx, id),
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
