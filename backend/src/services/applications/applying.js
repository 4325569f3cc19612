import { applicationInput } from '@levelpitch/domain/inputs/opening.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, sql } from '../../db/sql.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { notify } from '../notifications/notify.js';
import { reachOpening } from '../openings/reading.js';
import { requireNotHiding } from '../privacy/hidden.js';
import { requireOwnProfile } from '../profiles/reading.js';
import { getApplication } from './reading.js';

export async function apply(ctx, viewer, openingId, input) {
  const { profileId, note } = accept(applicationInput, input);
  requireConfirmedEmail(viewer);
  await requireOwnProfile(ctx, viewer, profileId);
  const candidate = { ...viewer, actorId: profileId, actorKind: 'profile', isVerifiedPage: false };

  const id = await transaction(ctx, async (ctx) => {
    // Shares the lock that closing takes, so nobody applies unseen while an opening closes.
    await ctx.db.run(sql`
      SELECT FROM pages WHERE id = (SELECT page_id FROM openings WHERE id = ${openingId}) FOR SHARE`);
    const { pageId, status, title } = await reachOpening(ctx, candidate, openingId);
    if (status !== 'open') throw new Refusal('opening_closed');
    await requireNotHiding(ctx, profileId, pageId);

    const row = { openingId, profileId, note, createdAt: ctx.now(), updatedAt: ctx.now() };
    const application = await ctx.db.one(sql`
      ${insert('applications', row)} ON CONFLICT (opening_id, profile_id)
      DO UPDATE SET status = 'submitted', note = excluded.note, updated_at = excluded.updated_at
      WHERE applications.status = 'withdrawn' RETURNING id`);
    if (!application) throw new Refusal('already_applied');

    await notify(ctx, {
      kind: 'application_received',
      actorId: pageId,
      sourceId: profileId,
      subjectId: application.id,
      details: { title },
    });
    return application.id;
  });
  return getApplication(ctx, candidate, id);
}
