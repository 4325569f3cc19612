import { findViewer } from '@levelpitch/backend/src/services/accounts/viewer.js';
import { appointModerator } from '@levelpitch/backend/src/services/moderation/moderators.js';
import { decidePageRequest } from '@levelpitch/backend/src/services/moderation/pageDecisions.js';
import { requestVerification } from '@levelpitch/backend/src/services/pages/verification.js';
import { inLanes } from '../stage.js';

const WAITING = 6;

const EVIDENCE = {
  club: 'I am the club secretary, and am named on our staff page. Our federation affiliation number is',
  scout: 'Two client clubs will vouch for us, and are named on our site. Our company number is',
  agency: 'I am the director, and am named on our site. My agent’s licence number is',
};

const APPROVAL = { approve: true, note: 'Matches the register and the website.' };
const REJECTION = {
  approve: false,
  note: 'That number is registered to another name. Please send this season’s certificate.',
};

/** Pages get their badge from the test moderator. The test agency has yet to ask. */
export async function seedPageRequests({ at, chance, pages, logins: { agency, moderator } }) {
  await appointModerator(at(moderator.age), moderator.viewer);
  const [rejected, ...others] = pages.filter((page) => !page.verified && page !== agency);

  const requests = [
    ...pages
      .filter(({ verified }) => verified)
      .map((page) => ({ page, age: page.age, decision: APPROVAL })),
    { page: rejected, age: 12, decision: REJECTION },
    ...chance.some(others, WAITING).map((page) => ({ page, age: chance.between(0.1, 4) })),
  ].map((request) => ({ ...request, number: chance.whole(10_000, 99_999) }));

  await inLanes(requests, async ({ page, age, number, decision }) => {
    const evidence = `${EVIDENCE[page.type]} ${number}.\n${page.website}`;
    await requestVerification(at(age), page.viewer, page.id, { evidence });
    if (decision) await decidePageRequest(at(age - 1), moderator.viewer, page.id, decision);
    // A viewer carries whether its page has the badge.
    page.viewer = await findViewer(at(0), page.viewer.accountId);
  });
}
