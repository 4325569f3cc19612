import { appointModerator } from '@levelpitch/backend/src/services/moderation/moderators.js';

/** Makes `account`, or else a new one with no profile, a moderator. */
export async function moderatorIn(world, account) {
  const moderator = account ?? (await world.account());
  await appointModerator(world.ctx, { email: moderator.email });
  return moderator;
}
