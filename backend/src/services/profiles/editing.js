import { patched } from '@levelpitch/domain/inputs/patch.js';
import { getProfileInput } from '@levelpitch/domain/inputs/profile.js';
import { accept } from '@levelpitch/domain/refusals.js';
import { transaction } from '../../db/database.js';
import { insert, update } from '../../db/sql.js';
import { addActor } from '../accounts/actors.js';
import { deleteEmptyConversations } from '../chat/emptyConversations.js';
import { replacePhoto } from '../media/photos.js';
import { ownProfile, requireOwnProfile } from './reading.js';
import { reviseProfile } from './revise.js';

const columnsOf = async (ctx, viewer, stored, { photoUrl, highlights, ...values }) => ({
  ...values,
  highlights: JSON.stringify(highlights),
  photoId: await replacePhoto(ctx, viewer, stored, photoUrl),
});

export async function createProfile(ctx, viewer, input) {
  const now = ctx.now();
  const values = accept(getProfileInput(now), input);
  const { accountId } = viewer;

  return transaction(ctx, async (ctx) => {
    const id = await addActor(ctx, accountId, 'profile');
    const columns = await columnsOf(ctx, viewer, { id }, values);
    const times = { createdAt: now, updatedAt: now, readinessStatedAt: now };
    await ctx.db.run(insert('profiles', { id, accountId, ...columns, ...times }));
    return ownProfile(ctx, viewer, await reviseProfile(ctx, id));
  });
}

/** Runs `change` as a revision of the viewer's own profile, and returns the profile after it. */
export async function editOwnProfile(ctx, viewer, id, change) {
  await requireOwnProfile(ctx, viewer, id);
  return ownProfile(ctx, viewer, await reviseProfile(ctx, id, change));
}

export const updateProfile = (ctx, viewer, id, patch) =>
  editOwnProfile(ctx, viewer, id, async (ctx, stored) => {
    const values = accept(
      getProfileInput(ctx.now()),
      patched(ownProfile(ctx, viewer, stored), patch),
    );
    // Stating readiness, even unchanged, answers the question whether it still holds.
    const restated = patch?.readiness !== undefined && {
      readinessStatedAt: ctx.now(),
      readinessInDoubt: false,
    };
    const columns = await columnsOf(ctx, viewer, stored, values);
    await ctx.db.run(update('profiles', id, { ...columns, ...restated }));

    const changesPrivacy =
      values.searchable !== stored.searchable || values.anonymous !== stored.anonymous;
    if (changesPrivacy && !values.searchable) await deleteEmptyConversations(ctx, id);
  });
