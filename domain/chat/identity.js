import { getVisibleProfile } from '../visibility.js';

/** What a reveal shows in its one conversation: the name and photo, even if they are `hidden`. */
export function getRevealedIdentity(profile, { now, mediaUrl }) {
  const view = getVisibleProfile({ ...profile, experience: [] }, 'owner', { now, mediaUrl });
  return { name: view.name, photoUrl: view.photoUrl };
}
