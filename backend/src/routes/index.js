import { MAX_JSON_BYTES } from '@levelpitch/domain/limits.js';
import { json, Router } from 'express';
import { neverCached } from '../middleware/securityHeaders.js';
import { createAddressLimiter } from '../middleware/requestLimits.js';
import { requireJsonBody } from '../middleware/requireJsonBody.js';
import { requireSession } from '../middleware/requireSession.js';
import { addAccountRoutes } from './account.js';
import { addAnalyticsRoutes } from './analytics.js';
import { addApplicationRoutes } from './applications.js';
import { addAuthRoutes } from './auth.js';
import { addChatRoutes } from './chat.js';
import { addConfirmationRoutes } from './confirmations.js';
import { addFeedRoutes } from './feed.js';
import { addFindingRoutes } from './finding.js';
import { addHealthRoute } from './health.js';
import { addIdentityCallbackRoute, addIdentityRoutes } from './identity.js';
import { createIndexedRouter } from './indexedRouter.js';
import { addMediaFileRoute, addUploadRoute } from './media.js';
import { addMemberRoutes } from './members.js';
import { addModerationRoutes } from './moderation.js';
import { addNotificationRoutes } from './notifications.js';
import { addOpeningRoutes } from './openings.js';
import { addPageRoutes } from './pages.js';
import { addPrivacyRoutes } from './privacy.js';
import { addProfileRoutes } from './profiles.js';
import { addSavedSearchRoutes, addUnsubscribeRoute } from './savedSearches.js';
import { addPublicRoutes } from './sharing.js';
import { addShortlistRoutes } from './shortlists.js';
import { addOperatorRoute, addSettingsRoutes } from './settings.js';
import { addVerificationRoutes } from './verification.js';
import { addYouthRoutes } from './youth.js';

const GUEST_ROUTES = [
  addAuthRoutes,
  addHealthRoute,
  addIdentityCallbackRoute,
  addMediaFileRoute,
  addOperatorRoute,
  addPublicRoutes,
  addUnsubscribeRoute,
];

const SESSION_ROUTES = [
  addAccountRoutes,
  addAnalyticsRoutes,
  addApplicationRoutes,
  addChatRoutes,
  addConfirmationRoutes,
  addFeedRoutes,
  addFindingRoutes,
  addIdentityRoutes,
  addMemberRoutes,
  addModerationRoutes,
  addNotificationRoutes,
  addOpeningRoutes,
  addPageRoutes,
  addPrivacyRoutes,
  addProfileRoutes,
  addSavedSearchRoutes,
  addSettingsRoutes,
  addShortlistRoutes,
  addVerificationRoutes,
  addYouthRoutes,
];

const ADDRESS_LIMITED_PATHS = ['/auth', '/kyc', '/public', '/unsubscribe'];

export function createApiRouter(ctx) {
  const guestRouter = createIndexedRouter();
  for (const path of ADDRESS_LIMITED_PATHS) guestRouter.use(path, createAddressLimiter(ctx));
  for (const addRoutes of GUEST_ROUTES) addRoutes(guestRouter, ctx);

  const uploadRouter = addUploadRoute(createIndexedRouter(), ctx);
  const sessionRouter = createIndexedRouter();
  for (const addRoutes of SESSION_ROUTES) addRoutes(sessionRouter, ctx);

  const parseBody = json({ limit: MAX_JSON_BYTES });
  return Router().use(
    neverCached,
    parseBody,
    guestRouter,
    requireSession(ctx),
    uploadRouter,
    requireJsonBody,
    sessionRouter,
  );
}
