import { rankOfFit } from '@levelpitch/domain/finding/fit.js';
import { applicationInput } from '@levelpitch/domain/inputs/hiring.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { lockAccount } from '../accounts/store.js';
import { GUEST, requireConfirmedEmail } from '../accounts/viewer.js';
import { sendNotifications } from '../notifications/notify.js';
import { reachOpening, toOpeningCard } from '../openings/reading.js';
import { actAsPage } from '../pages/reading.js';
import { lockPage } from '../pages/revise.js';
import { requireNotHiding } from '../privacy/hidden.js';
import { findProfilesForViewer, requireOwnProfile, serializeProfile } from '../profiles/reading.js';
import { findProfile } from '../profiles/store.js';
import { emitHiringChange } from './events.js';
import { getApplicantFit } from './fit.js';
import { serializeApplication } from './reading.js';
import { addTimelineEvents, getTimeline } from './timeline.js';

const actAsProfile = (viewer, profileId) => ({
  ...viewer,
  actorId: profileId,
  actorKind: 'profile',
  isVerifiedPage: false,
});

/** Inserts the application, or resubmits it if it was withdrawn. Returns its row. */
async function upsertApplication(ctx, values) {
  const application = await ctx.db.one(sql`
    ${insert('applications', { ...values, createdAt: ctx.now(), updatedAt: ctx.now() })}
    ON CONFLICT (opening_id, profile_id) DO UPDATE SET
      status = 'submitted', note = excluded.note, share_details = excluded.share_details,
      updated_at = excluded.updated_at
    WHERE applications.status = 'withdrawn' RETURNING *`);
  if (!application) throw new Refusal('already_applied');
  return application;
}

export async function submitApplication(ctx, viewer, openingId, input) {
  const { profileId, note, shareDetails } = accept(applicationInput, input);
  requireConfirmedEmail(viewer);
  const candidate = actAsProfile(viewer, profileId);
  const pageId = sql`(SELECT page_id FROM openings WHERE id = ${openingId})`;

  return transaction(ctx, async (ctx) => {
    // Profile edits take the account's lock; editing and closing an opening take the page's.
    const [, , profile, page, opening] = await awaitInOrder([
      lockAccount(ctx, viewer.accountId),
      requireOwnProfile(ctx, viewer, profileId),
      findProfile(ctx, profileId),
      lockPage(ctx, pageId),
      reachOpening(ctx, candidate, openingId),
    ]);
    // The account was suspended while this request waited for its lock.
    if (!profile.active) throw new Refusal('signed_out');
    if (opening.status !== 'open') throw new Refusal('opening_closed');

    const fitRank = rankOfFit(getApplicantFit(ctx, profile, opening, page));
    const [, row] = await awaitInOrder([
      requireNotHiding(ctx, profileId, page.id),
      upsertApplication(ctx, { openingId, profileId, note, shareDetails, fitRank }),
    ]);
    await addTimelineEvents(ctx, [row.id], 'submitted');
    const [timeline] = await Promise.all([
      getTimeline(ctx, row.id),
      emitHiringChange(ctx, profileId, [page.id]),
      sendNotifications(ctx, {
        kind: 'application_received',
        actorId: page.id,
        sourceId: profileId,
        subjectId: row.id,
        details: { title: opening.title },
      }),
    ]);
    const related = { opening: toOpeningCard(ctx, opening), profile };
    return { ...serializeApplication(ctx, candidate, row, related), timeline };
  });
}

/** Returns the viewer's own profile as the opening's page would see it after this application. */
export async function previewApplication(ctx, viewer, openingId, input) {
  const { profileId, shareDetails } = accept(applicationInput, input);
  await requireOwnProfile(ctx, viewer, profileId);
  const { page } = await reachOpening(ctx, actAsProfile(viewer, profileId), openingId);

  const pageViewer = actAsPage(GUEST, page);
  const profile = (await findProfilesForViewer(ctx, pageViewer, [profileId])).get(profileId);
  const sharesDetails = profile.sharesDetails || shareDetails;
  return serializeProfile(ctx, pageViewer, { ...profile, sharesDetails });
}
