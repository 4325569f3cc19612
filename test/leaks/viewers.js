import { insert } from '@levelpitch/backend/src/db/sql.js';
import { moderatorIn } from '../support/moderator.js';

/** The page that unlocked the owner's profiles, and a member of it who acts as a person. */
export const CLUB_MEMBERS = ['unlockingPage', 'unlockingMember'];

/** Verified pages that can find the owner's profiles. */
export const VERIFIED_PAGES = ['verifiedPage', 'unlockingPage', 'revokedPage'];

/** Viewers who may know that the owner's searchable profiles exist. */
export const PROFILE_VIEWERS = [
  'owner',
  'stranger',
  'unverifiedPage',
  ...VERIFIED_PAGES,
  'unlockingMember',
  'moderator',
];

/** Those of them who act as a profile or page. The moderator has neither. */
export const ACTING_PROFILE_VIEWERS = PROFILE_VIEWERS.filter((name) => name !== 'moderator');

/** The `expectedCounts` of a number that counts the owner's profile alone. */
export const ONE_PER_PROFILE_VIEWER = Object.fromEntries(PROFILE_VIEWERS.map((name) => [name, 1]));

/** Viewers whom every profile of the owner hides from or blocks. */
export const EXCLUDED_VIEWERS = [
  'hiddenFromPage',
  'hiddenFromMember',
  'blockedPage',
  'blockedPerson',
];

export const SIGNED_IN_VIEWERS = [...PROFILE_VIEWERS, ...EXCLUDED_VIEWERS, 'unconfirmed'];
export const ALL_VIEWERS = [...SIGNED_IN_VIEWERS, 'signedOut'];

async function createMember(world, page) {
  const member = await world.person();
  const membership = { pageId: page.id, accountId: member.accountId, role: 'member' };
  await world.ctx.db.run(insert('page_members', membership));
  return member;
}

/** An API client for each name in `ALL_VIEWERS` except `owner`, each with an account of its own. */
export async function createOtherViewers(world) {
  const unlockingPage = await world.club({ verified: true });
  const hiddenFromPage = await world.club({ verified: true });
  return {
    signedOut: world.guest,
    unconfirmed: await world.person({}, { confirmed: false }),
    stranger: await world.person(),
    unverifiedPage: await world.club(),
    verifiedPage: await world.club({ verified: true }),
    unlockingPage,
    unlockingMember: await createMember(world, unlockingPage),
    revokedPage: await world.club({ verified: true }),
    hiddenFromPage,
    hiddenFromMember: await createMember(world, hiddenFromPage),
    blockedPage: await world.club({ verified: true }),
    blockedPerson: await world.person(),
    moderator: await moderatorIn(world),
  };
}
