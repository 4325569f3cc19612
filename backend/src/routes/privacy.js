import { AUDIENCES } from '@levelpitch/domain/visibility.js';
import { listBlockedMessages } from '../services/chat/moderation.js';
import { block, listBlocked, unblock } from '../services/privacy/blocks.js';
import { hideFrom, listHiddenFrom, stopHidingFrom } from '../services/privacy/hiding.js';
import { listUnlocks, revokeUnlock, unlock } from '../services/privacy/unlocks.js';
import { previewProfile } from '../services/profiles/reading.js';
import { created, ok, optionalQuery, paged } from './answers.js';

export const addPrivacyRoutes = (router, ctx) =>
  router
    .get(
      '/profiles/:id/preview',
      ok(
        ({ viewer, params, query }) => previewProfile(ctx, viewer, params.id, query.as),
        [optionalQuery('as').isIn(AUDIENCES)],
      ),
    )
    .post(
      '/profiles/:id/unlocks',
      created(({ viewer, params }) => unlock(ctx, viewer, params.id)),
    )
    .get(
      '/profiles/:id/unlocks',
      paged(({ viewer, params, query }) => listUnlocks(ctx, viewer, params.id, query)),
    )
    .delete(
      '/profiles/:id/unlocks',
      ok(
        ({ viewer, params, query }) => revokeUnlock(ctx, viewer, params.id, query.pageId),
        [optionalQuery('pageId').isUUID()],
      ),
    )
    .get(
      '/profiles/:id/hidden-from',
      paged(({ viewer, params, query }) => listHiddenFrom(ctx, viewer, params.id, query)),
    )
    .put(
      '/profiles/:id/hidden-from/:pageId',
      ok(({ viewer, params }) => hideFrom(ctx, viewer, params)),
    )
    .delete(
      '/profiles/:id/hidden-from/:pageId',
      ok(({ viewer, params }) => stopHidingFrom(ctx, viewer, params)),
    )
    .get(
      '/blocks',
      paged(({ viewer, query }) => listBlocked(ctx, viewer, query)),
    )
    .get(
      '/blocks/:id/messages',
      paged(({ viewer, params, query }) => listBlockedMessages(ctx, viewer, params.id, query)),
    )
    .put(
      '/blocks/:id',
      ok(({ viewer, params }) => block(ctx, viewer, params.id)),
    )
    .delete(
      '/blocks/:id',
      ok(({ viewer, params }) => unblock(ctx, viewer, params.id)),
    );
