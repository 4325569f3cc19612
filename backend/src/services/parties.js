import { pageCards } from './pages/reading.js';
import { profileCards } from './profiles/reading.js';

/** Profiles and pages by id, as the viewer sees them. The caller has found that they may. */
export async function partyCards(ctx, viewer, ids) {
  const [profiles, pages] = await Promise.all([
    profileCards(ctx, viewer, ids),
    pageCards(ctx, ids),
  ]);
  return new Map([...profiles, ...pages]);
}
