import { viewerOf } from '../services/accounts/sessions.js';
import { createAccountLimiter } from './requestLimits.js';

/** Refuses anyone without a live session, and sets `req.viewer` for the rest. */
export const requireSession = (ctx) => [
  async (req, _res, next) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(req.get('Authorization') ?? '') ?? [];
    req.viewer = await viewerOf(ctx, token, req.get('X-Acting-As'));
    next();
  },
  createAccountLimiter(ctx),
];
