import * as z from 'zod';
import { MEMBER_ROLES } from '../hiring.js';
import { MAX_COUNT, MAX_LENGTH } from '../limits.js';
import { APPLICATION_STATUSES, DECISION_STATUSES } from '../statuses.js';
import { email } from './account.js';
import { id, line, note, oneOf, optional, paragraphs } from './fields.js';

export const applicationInput = z.object({
  profileId: id,
  note,
  shareDetails: z.boolean().default(false),
});

export const statusMessageInput = z.object({ message: optional(paragraphs(MAX_LENGTH.message)) });

export const applicationStatusInput = statusMessageInput.extend({
  status: oneOf(APPLICATION_STATUSES),
});

export const bulkStatusInput = statusMessageInput.extend({
  ids: z.array(id).min(1).max(MAX_COUNT.bulkApplications),
  status: oneOf(DECISION_STATUSES),
});

export const openingInvitationInput = z.object({ profileId: id });

export const memberRoleInput = z.object({ role: oneOf(MEMBER_ROLES) });
export const memberInvitationInput = z.object({
  email,
  role: oneOf(MEMBER_ROLES).default('member'),
});

export const shortlistInput = z.object({ name: line(MAX_LENGTH.name).min(1) });
export const shortlistNoteInput = z.object({ note });
export const comparisonInput = z.object({
  profileIds: z.array(id).min(1).max(MAX_COUNT.comparedProfiles),
});
