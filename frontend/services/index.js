import { createAccountService } from './account';
import { createAnalyticsService } from './analytics';
import { createApplicationService } from './applications';
import { createChatService } from './chat';
import { createFeedService } from './feed';
import { createFindingService } from './finding';
import { createMediaService } from './media';
import { createMemberService } from './members';
import { createNotificationService } from './notifications';
import { createOpeningService } from './openings';
import { createPageService } from './pages';
import { createPrivacyService } from './privacy';
import { createProfileService } from './profiles';
import { createSettingsService } from './settings';
import { createSharingService } from './sharing';
import { createShortlistService } from './shortlists';
import { createYouthService } from './youth';

export const createApi = (client) => ({
  account: createAccountService(client),
  analytics: createAnalyticsService(client),
  applications: createApplicationService(client),
  chat: createChatService(client),
  feed: createFeedService(client),
  finding: createFindingService(client),
  media: createMediaService(client),
  members: createMemberService(client),
  notifications: createNotificationService(client),
  openings: createOpeningService(client),
  pages: createPageService(client),
  privacy: createPrivacyService(client),
  profiles: createProfileService(client),
  settings: createSettingsService(client),
  sharing: createSharingService(client),
  shortlists: createShortlistService(client),
  youth: createYouthService(client),
});
