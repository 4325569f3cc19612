import { RATES } from '@levelpitch/domain/limits.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { rateLimit } from 'express-rate-limit';
import { viewerOf } from '../services/accounts/sessions.js';

/** Refuses anyone without a live session, and sets `req.viewer` for the rest. */
export const requireSession = (ctx) => [
  async (req, _res, next) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(req.get('Authorization') ?? '') ?? [];
    req.viewer = await viewerOf(ctx, token, req.get('X-Acting-As'));
    next();
  },
  rateLimit({
    limit: RATES.requests.limit,
    windowMs: RATES.requests.window,
    store: ctx.requestCounts,
    keyGenerator: (req) => req.viewer.accountId,
    handler: (_req, _res, next) =>
      next(new Refusal('too_many_requests', { limit: RATES.requests.limit })),
  }),
];
