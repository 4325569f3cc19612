import { rankOfFit } from '@levelpitch/domain/finding/fit.js';
import { applicationInput } from '@levelpitch/domain/inputs/hiring.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { sendNotifications } from '../notifications/notify.js';
import { reachOpening } from '../openings/reading.js';
import { reachPage } from '../pages/reading.js';
import { lockPage } from '../pages/revise.js';
import { requireNotHiding } from '../privacy/hidden.js';
import { findProfilesForViewer, requireOwnProfile, serializeProfile } from '../profiles/reading.js';
import { emitHiringChange } from './events.js';
import { getApplicantFit } from './fit.js';
import { getApplication } from './reading.js';
import { addTimelineEvents } from './timeline.js';

const actAsProfile = (viewer, profileId) => ({
  ...viewer,
  actorId: profileId,
  actorKind: 'profile',
  isVerifiedPage: false,
});

/** Inserts the application, or resubmits it if it was withdrawn. Returns its id. */
async function upsertApplication(ctx, values) {
  const application = await ctx.db.one(sql`
    ${insert('applications', { ...values, createdAt: ctx.now(), updatedAt: ctx.now() })}
    ON CONFLICT (opening_id, profile_id) DO UPDATE SET
      status = 'submitted', note = excluded.note, share_details = excluded.share_details,
      updated_at = excluded.updated_at
    WHERE applications.status = 'withdrawn' RETURNING id`);
  if (!application) throw new Refusal('already_applied');
  return application.id;
}

export async function submitApplication(ctx, viewer, openingId, input) {
  const { profileId, note, shareDetails } = accept(applicationInput, input);
  requireConfirmedEmail(viewer);
  const candidate = actAsProfile(viewer, profileId);

  const id = await transaction(ctx, async (ctx) => {
    // Profile edits take the account's lock; editing and closing an opening take the page's.
    await lockAccount(ctx, viewer.accountId);
    const profile = await requireOwnProfile(ctx, viewer, profileId);
    const page = await lockPage(ctx, sql`(SELECT page_id FROM openings WHERE id = ${openingId})`);
    const opening = await reachOpening(ctx, candidate, openingId);
    if (opening.status !== 'open') throw new Refusal('opening_closed');
    await requireNotHiding(ctx, profileId, page.id);

    const fitRank = rankOfFit(getApplicantFit(ctx, profile, opening, page));
    const id = await upsertApplication(ctx, { openingId, profileId, note, shareDetails, fitRank });
    await addTimelineEvents(ctx, [id], 'submitted');
    await sendNotifications(ctx, {
      kind: 'application_received',
      actorId: page.id,
      sourceId: profileId,
      subjectId: id,
      details: { title: opening.title },
    });
    await emitHiringChange(ctx, profileId, [page.id]);
    return id;
  });
  return getApplication(ctx, candidate, id);
}

/** Returns the viewer's own profile as the opening's page would see it after this application. */
export async function previewApplication(ctx, viewer, openingId, input) {
  const { profileId, shareDetails } = accept(applicationInput, input);
  await requireOwnProfile(ctx, viewer, profileId);
  const candidate = actAsProfile(viewer, profileId);
  const { pageId } = await reachOpening(ctx, candidate, openingId);
  const page = await reachPage(ctx, candidate, pageId);

  const pageViewer = { actorId: pageId, actorKind: 'page', isVerifiedPage: page.verified };
  const profile = (await findProfilesForViewer(ctx, pageViewer, [profileId])).get(profileId);
  const sharesDetails = profile.sharesDetails || shareDetails;
  return serializeProfile(ctx, pageViewer, { ...profile, sharesDetails });
}
