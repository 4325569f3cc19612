import { sql, update } from '../../db/sql.js';
import { sendNotifications } from '../notifications/notify.js';
import { revisePage } from '../pages/revise.js';
import { reviseProfile } from '../profiles/revise.js';

/** A profile or page must have a name, so it gets one that says nothing in any language. */
const blankName = (id) => id.split('-')[0].toUpperCase();

async function deletePhoto(ctx, { photoId }) {
  if (photoId) await ctx.db.run(sql`DELETE FROM media WHERE id = ${photoId}`);
}

/** Hidden fields go too, or hiding one until the decision had passed would save it. */
export async function clearProfile(ctx, id) {
  await reviseProfile(ctx, id, async (ctx, stored) => {
    const blank = { alias: blankName(id), realName: null, bio: null, area: null, highlights: '[]' };
    await ctx.db.run(update('profiles', id, blank));
    await ctx.db.run(sql`DELETE FROM experiences WHERE profile_id = ${id}`);
    await deletePhoto(ctx, stored);
  });
}

export async function clearPage(ctx, id) {
  await revisePage(ctx, id, async (ctx, stored) => {
    const blank = { name: blankName(id), city: null, about: null, website: null };
    await ctx.db.run(update('pages', id, { ...blank, verificationStatus: 'none' }));
    await deletePhoto(ctx, stored);
  });
}

/** Its applications go with it, as do the notifications that quote its title. */
export async function deleteOpening(ctx, id) {
  const opening = await ctx.db.one(sql`SELECT page_id, title FROM openings WHERE id = ${id}`);

  await revisePage(ctx, opening.pageId, async (ctx) => {
    const applications = await ctx.db.many(sql`
      DELETE FROM applications WHERE opening_id = ${id} RETURNING id, profile_id`);
    const subjects = [id, ...applications.map((application) => application.id)];
    await ctx.db.run(sql`DELETE FROM notifications WHERE subject_id = ANY(${subjects})`);
    await ctx.db.run(sql`DELETE FROM openings WHERE id = ${id}`);
    await sendNotifications(
      ctx,
      applications.map(({ profileId }) => ({
        kind: 'application_removed',
        actorId: profileId,
        sourceId: opening.pageId,
      })),
    );
  });
  return { title: opening.title };
}
