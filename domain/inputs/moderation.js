import * as z from 'zod';
import { MAX_LENGTH, MIN_ACCOUNT_QUERY } from '../limits.js';
import { fault, id, line, note, optional, paragraphs } from './fields.js';

// Whoever a decision goes against is owed its reason.
const NEEDS_REASON = fault('required', { path: 'note' });

export const noteInput = z.object({ note });
export const reasonInput = z.object({ note: paragraphs(MAX_LENGTH.note).min(1) });

/** `requestId` names the request that the moderator read, so that a newer one is not decided. */
export const pageDecisionInput = z
  .object({ approve: z.boolean(), note, requestId: optional(id) })
  .refine((decision) => decision.approve || decision.note, NEEDS_REASON);

export const reportDecisionInput = z
  .object({ remove: z.boolean(), suspend: z.boolean(), note })
  .refine((decision) => !(decision.remove || decision.suspend) || decision.note, NEEDS_REASON);

export const pageSearchInput = z.object({ q: line(MAX_LENGTH.query).default('') });

export const accountSearchInput = z.object({
  q: line(MAX_LENGTH.email).min(MIN_ACCOUNT_QUERY).toLowerCase(),
});
