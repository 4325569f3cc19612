import { id as uuid } from '@levelpitch/domain/inputs/fields.js';
import { Refusal } from '@levelpitch/domain/refusals.js';
import { authenticateToken } from '../services/accounts/sessions.js';
import { createAccountLimiter } from './requestLimits.js';

const ACTOR_HEADER = 'X-Acting-As';

const parseActorId = (header) => (header ? uuid.safeParse(header).data : undefined);

function requireOwnActor(req, _res, next) {
  const header = req.get(ACTOR_HEADER);
  if (header && req.viewer.actorId !== parseActorId(header)) throw new Refusal('unknown_actor');
  next();
}

/** Refuses anyone without a live session. Sets `req.viewer` for the rest, and counts the request. */
export const requireSession = (ctx) => [
  async (req, _res, next) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(req.get('Authorization') ?? '') ?? [];
    req.viewer = await authenticateToken(ctx, token, parseActorId(req.get(ACTOR_HEADER)));
    next();
  },
  createAccountLimiter(ctx),
  requireOwnActor,
];
