import { fitOf, rankOfFit } from '@levelpitch/domain/finding/fit.js';
import { publicValues } from '@levelpitch/domain/visibility.js';
import { sql } from '../../db/sql.js';
import { FIT_COLUMNS } from '../finding/ownFit.js';

/** The fit that `page` is shown for a stored `profile`. As in search, it reads public values only. */
export function getApplicantFit(ctx, profile, opening, page) {
  const values = publicValues({ ...profile, experience: [] }, ctx.now);
  if (profile.anonymous && !page.verified) values.expectations.salaryMin = null;
  return fitOf(values, opening);
}

/** Recomputes `fit_rank` of the `applications` that match `condition`. Must run in a transaction. */
async function updateFitRanks(ctx, condition) {
  // Locked before the inputs are read, so that the later of two concurrent edits sees both.
  const lockedRows = await ctx.db.many(
    sql`SELECT FROM applications WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`,
  );
  if (lockedRows.length === 0) return;

  const [rows, openings] = await Promise.all([
    ctx.db.many(sql`
      SELECT ${FIT_COLUMNS}, anonymous, field_visibility, applications.id AS application_id, opening_id
      FROM applications JOIN profiles ON profiles.id = profile_id WHERE ${condition}`),
    ctx.db.many(sql`
      SELECT openings.*, pages.verified AS is_page_verified
      FROM openings JOIN pages ON pages.id = page_id
      WHERE openings.id IN (SELECT opening_id FROM applications WHERE ${condition})`),
  ]);
  const openingsById = new Map(openings.map((opening) => [opening.id, opening]));

  const ids = rows.map(({ applicationId }) => applicationId);
  const ranks = rows.map((profile) => {
    const opening = openingsById.get(profile.openingId);
    return rankOfFit(getApplicantFit(ctx, profile, opening, { verified: opening.isPageVerified }));
  });
  await ctx.db.run(sql`
    UPDATE applications SET fit_rank = input.rank
    FROM unnest(${ids}::uuid[], ${ranks}::integer[]) AS input (id, rank)
    WHERE applications.id = input.id AND fit_rank <> input.rank`);
}

export const updateProfileFitRanks = (ctx, profileId) =>
  updateFitRanks(ctx, sql`profile_id = ${profileId}`);

export const updateApplicationFitRanks = (ctx, applicationIds) =>
  updateFitRanks(ctx, sql`applications.id = ANY(${applicationIds})`);

export const updatePageFitRanks = (ctx, pageId) =>
  updateFitRanks(ctx, sql`opening_id IN (SELECT id FROM openings WHERE page_id = ${pageId})`);
