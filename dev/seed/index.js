import { createStage } from './stage.js';
import { seedApplications } from './steps/applications.js';
import { seedConfirmations } from './steps/confirmations.js';
import { seedConversations } from './steps/conversations.js';
import { seedFeed } from './steps/feed.js';
import { seedHiring } from './steps/hiring.js';
import { seedIdentityResults } from './steps/identityResults.js';
import { findLogins } from './steps/logins.js';
import { discardMail } from './steps/mail.js';
import { readOldNotifications } from './steps/notifications.js';
import { closeFilledOpenings, seedOpenings } from './steps/openings.js';
import { seedPageRequests } from './steps/pageRequests.js';
import { seedPages } from './steps/pages.js';
import { seedPeople } from './steps/people.js';
import { seedReports } from './steps/reports.js';
import { seedSavedOpenings } from './steps/savedOpenings.js';
import { announceMatches, seedSavedSearches } from './steps/savedSearches.js';
import { seedUnlocks } from './steps/unlocks.js';
import { seedViews } from './steps/views.js';
import { seedYouth } from './steps/youth.js';

/** Each step is handed the world so far, and may return more of it for the steps after. */
const STEPS = [
  seedPages,
  seedPeople,
  findLogins,
  seedPageRequests,
  seedSavedSearches,
  seedConfirmations,
  seedOpenings,
  seedApplications,
  closeFilledOpenings,
  seedUnlocks,
  seedHiring,
  seedSavedOpenings,
  seedIdentityResults,
  seedReports,
  seedYouth,
  seedConversations,
  seedFeed,
  seedViews,
];

const TIDYING = [announceMatches, readOldNotifications, discardMail];

/**
 * Fills an empty database with an invented football world, through the real services. No job
 * worker may be running on it, or it would send the seed's mail. `scale` shrinks the crowd.
 */
export async function seed(ctx, { scale = 1 } = {}) {
  const world = await createStage(ctx, scale);
  for (const step of [...STEPS, ...TIDYING]) Object.assign(world, await step(world));
}
