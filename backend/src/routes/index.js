import { MAX_JSON_BYTES } from '@levelpitch/domain/limits.js';
import { json, Router } from 'express';
import { neverCached } from '../middleware/securityHeaders.js';
import { createAddressLimiter } from '../middleware/requestLimits.js';
import { requireSession } from '../middleware/requireSession.js';
import { accountRoutes } from './account.js';
import { createAnalyticsRouter } from './analytics.js';
import { createApplicationRouter } from './applications.js';
import { createAuthRouter } from './auth.js';
import { createChatRouter } from './chat.js';
import { confirmationRoutes } from './confirmations.js';
import { createFeedRouter } from './feed.js';
import { createFindingRouter } from './finding.js';
import { createHealthRouter } from './health.js';
import { createIdentityCallbackRouter, identityRoutes } from './identity.js';
import { mediaFileRoutes, createUploadRouter } from './media.js';
import { createMemberRouter } from './members.js';
import { moderationRoutes } from './moderation.js';
import { createNotificationRouter } from './notifications.js';
import { createOpeningRouter } from './openings.js';
import { createPageRouter } from './pages.js';
import { privacyRoutes } from './privacy.js';
import { createProfileRouter } from './profiles.js';
import { savedSearchRoutes, unsubscribeRoutes } from './savedSearches.js';
import { createPublicRouter } from './sharing.js';
import { createShortlistRouter } from './shortlists.js';
import { createOperatorRouter, createSettingsRouter } from './settings.js';
import { verificationRoutes } from './verification.js';
import { createYouthRouter } from './youth.js';

export const createApiRouter = (ctx) =>
  Router()
    .use(neverCached, json({ limit: MAX_JSON_BYTES }))
    .use(createHealthRouter(ctx))
    .use(['/auth', '/kyc', '/public', '/unsubscribe'], createAddressLimiter(ctx))
    .use(createAuthRouter(ctx))
    .use(createOperatorRouter(ctx))
    .use(unsubscribeRoutes(ctx))
    .use(createIdentityCallbackRouter(ctx))
    .use(mediaFileRoutes(ctx))
    .use(createPublicRouter(ctx))
    // Everything below needs a session.
    .use(requireSession(ctx))
    .use(createFindingRouter(ctx))
    .use(savedSearchRoutes(ctx))
    .use(accountRoutes(ctx))
    .use(createSettingsRouter(ctx))
    .use(identityRoutes(ctx))
    .use(createProfileRouter(ctx))
    .use(privacyRoutes(ctx))
    .use(confirmationRoutes(ctx))
    .use(createPageRouter(ctx))
    .use(verificationRoutes(ctx))
    .use(createOpeningRouter(ctx))
    .use(createApplicationRouter(ctx))
    .use(createMemberRouter(ctx))
    .use(createShortlistRouter(ctx))
    .use(createFeedRouter(ctx))
    .use(createAnalyticsRouter(ctx))
    .use(createChatRouter(ctx))
    .use(createNotificationRouter(ctx))
    .use(createYouthRouter(ctx))
    .use(moderationRoutes(ctx))
    .use(createUploadRouter(ctx));
