import { openConversation } from '../services/chat/conversations.js';
import { listMessages } from '../services/chat/history.js';
import { countUnreadMessages, getConversation, listConversations } from '../services/chat/inbox.js';
import { created, ok, paged } from './answers.js';

export const addChatRoutes = (router, ctx) =>
  router
    .post(
      '/conversations',
      created(({ viewer, body }) => openConversation(ctx, viewer, body)),
    )
    .get(
      '/conversations',
      paged(({ viewer, query }) => listConversations(ctx, viewer, query)),
    )
    .get(
      '/conversations/unread',
      ok(({ viewer }) => countUnreadMessages(ctx, viewer)),
    )
    .get(
      '/conversations/:id',
      ok(({ viewer, params }) => getConversation(ctx, viewer, params.id)),
    )
    .get(
      '/conversations/:id/messages',
      paged(({ viewer, params, query }) => listMessages(ctx, viewer, params.id, query)),
    );
