import { RATES } from '@levelpitch/domain/limits.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

const { limit, window } = RATES.requests;

const createRequestLimiter = (ctx, keyGenerator) =>
  rateLimit({
    limit,
    windowMs: window,
    store: ctx.requestCounts,
    // The limiters can share one store, because an account id is never a network address.
    validate: { unsharedStore: false },
    keyGenerator,
    handler: (_req, _res, next) => next(new Refusal('too_many_requests', { limit })),
  });

export const createAccountLimiter = (ctx) =>
  createRequestLimiter(ctx, (req) => req.viewer.accountId);

export const createAddressLimiter = (ctx) =>
  createRequestLimiter(ctx, (req) => ipKeyGenerator(req.ip));
