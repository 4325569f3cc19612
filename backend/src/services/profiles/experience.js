import { patched } from '@levelpitch/domain/inputs/patch.js';
import { getExperienceInput } from '@levelpitch/domain/inputs/profile.js';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { accept, found, requireBelowLimit } from '@levelpitch/domain/refusals.js';
import { insert, sql, update } from '../../db/sql.js';
import { editOwnProfile } from './editing.js';

export const entryOf = (profile, entryId) =>
  found(profile.experience.find(({ id }) => id === entryId));

export const addExperience = (ctx, viewer, profileId, input) =>
  editOwnProfile(ctx, viewer, profileId, async (ctx, { experience }) => {
    const entry = accept(getExperienceInput(ctx.now()), input);
    requireBelowLimit(experience.length, MAX_COUNT.experiences);
    await ctx.db.run(insert('experiences', { profileId, ...entry }));
  });

export const updateExperience = (ctx, viewer, { id, entryId }, patch) =>
  editOwnProfile(ctx, viewer, id, async (ctx, profile) => {
    const stored = entryOf(profile, entryId);
    const entry = accept(getExperienceInput(ctx.now()), patched(stored, patch));
    if (Object.keys(entry).every((field) => entry[field] === stored[field])) return;

    await ctx.db.run(update('experiences', entryId, entry));
    // The club confirmed, or was asked about, the entry as it stood.
    await ctx.db.run(sql`DELETE FROM confirmations WHERE experience_id = ${entryId}`);
  });

export const removeExperience = (ctx, viewer, { id, entryId }) =>
  editOwnProfile(ctx, viewer, id, (ctx, profile) =>
    ctx.db.run(sql`DELETE FROM experiences WHERE id = ${entryOf(profile, entryId).id}`),
  );
