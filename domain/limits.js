import { DAY, HOUR, MINUTE } from './time.js';

const KB = 1024;
const MB = 1024 * KB;

/** In characters. */
export const MAX_LENGTH = {
  alias: 40,
  name: 120,
  title: 200,
  query: 200,
  email: 254,
  link: 2000,
  note: 2000,
  message: 5000,
  clientId: 100,
  post: 5000,
  description: 20_000,
};

export const MAX_COUNT = {
  profiles: 20,
  pages: 20,
  positions: 6,
  highlights: 12,
  experiences: 50,
  regions: 40,
  savedSearches: 50,
  members: 100,
  shortlists: 30,
  shortlistEntries: 200,
  comparedProfiles: 4,
  bulkApplications: 100,
  youthProfiles: 200,
  follows: 2000,
};

export const MAX_JSON_BYTES = 256 * KB;
export const MAX_AMOUNT = 100_000_000_000;
export const MIN_ACCOUNT_QUERY = 3;
export const PHOTO = { maxBytes: 20 * MB, maxPixels: 50_000_000, side: 1024 };
export const VIDEO = { maxBytes: 200 * MB, maxDurationMs: 3 * MINUTE };
export const PAGE_SIZE = { usual: 20, max: 100 };

// bcrypt reads no further than 72 bytes.
export const PASSWORD = { minLength: 8, maxBytes: 72 };

export const CODE = { digits: 6, lifetime: 10 * MINUTE, tries: 5 };

export const RATES = {
  failedSignIns: { limit: 10, window: 15 * MINUTE },
  codesSent: { limit: 5, window: HOUR },
  signUps: { limit: 100, window: HOUR },
  pageRequests: { limit: 20, window: DAY },
  memberInvitations: { limit: 100, window: DAY },
  openingInvitations: { limit: 200, window: DAY },
  reports: { limit: 100, window: DAY },
  contactRequests: { limit: 50, window: DAY },
  wrongPasswords: { limit: 10, window: 15 * MINUTE },
  newConversations: { limit: 100, window: DAY },
  requests: { limit: 1200, window: MINUTE },
};
