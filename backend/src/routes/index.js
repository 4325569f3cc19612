import { MAX_JSON_BYTES } from '@levelpitch/domain/limits.js';
import { json, Router } from 'express';
import { neverCached } from '../middleware/securityHeaders.js';
import { requireSession } from '../middleware/requireSession.js';
import { accountRoutes } from './account.js';
import { createAnalyticsRouter } from './analytics.js';
import { createApplicationRouter } from './applications.js';
import { createAuthRoutes } from './auth.js';
import { createChatRoutes } from './chat.js';
import { confirmationRoutes } from './confirmations.js';
import { createFeedRouter } from './feed.js';
import { findingRoutes } from './finding.js';
import { createHealthRoutes } from './health.js';
import { createIdentityCallbackRoutes, identityRoutes } from './identity.js';
import { mediaFileRoutes, uploadRoutes } from './media.js';
import { createMemberRouter } from './members.js';
import { moderationRoutes } from './moderation.js';
import { notificationRoutes } from './notifications.js';
import { openingRoutes } from './openings.js';
import { pageRoutes } from './pages.js';
import { privacyRoutes } from './privacy.js';
import { profileRoutes } from './profiles.js';
import { savedSearchRoutes, unsubscribeRoutes } from './savedSearches.js';
import { createPublicRouter } from './sharing.js';
import { createShortlistRouter } from './shortlists.js';
import { createOperatorRouter, createSettingsRouter } from './settings.js';
import { verificationRoutes } from './verification.js';
import { createYouthRouter } from './youth.js';

export const apiRoutes = (ctx) =>
  Router()
    .use(neverCached, json({ limit: MAX_JSON_BYTES }))
    .use(createHealthRoutes(ctx))
    .use(createAuthRoutes(ctx))
    .use(createOperatorRouter(ctx))
    .use(unsubscribeRoutes(ctx))
    .use(createIdentityCallbackRoutes(ctx))
    .use(mediaFileRoutes(ctx))
    .use(createPublicRouter(ctx))
    // Everything below needs a session.
    .use(requireSession(ctx))
    .use(findingRoutes(ctx))
    .use(savedSearchRoutes(ctx))
    .use(accountRoutes(ctx))
    .use(createSettingsRouter(ctx))
    .use(identityRoutes(ctx))
    .use(profileRoutes(ctx))
    .use(privacyRoutes(ctx))
    .use(confirmationRoutes(ctx))
    .use(pageRoutes(ctx))
    .use(verificationRoutes(ctx))
    .use(openingRoutes(ctx))
    .use(createApplicationRouter(ctx))
    .use(createMemberRouter(ctx))
    .use(createShortlistRouter(ctx))
    .use(createFeedRouter(ctx))
    .use(createAnalyticsRouter(ctx))
    .use(createChatRoutes(ctx))
    .use(notificationRoutes(ctx))
    .use(createYouthRouter(ctx))
    .use(moderationRoutes(ctx))
    .use(uploadRoutes(ctx));
