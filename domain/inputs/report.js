import * as z from 'zod';
import { MAX_LENGTH } from '../limits.js';
import { id, note, oneOf, paragraphs } from './fields.js';

export const REPORT_TARGETS = [
  'profile',
  'page',
  'opening',
  'post',
  'comment',
  'message',
  'contact_request',
];
export const REPORT_STATUSES = ['open', 'resolved'];

/** The reasons that the app offers. Other clients may give theirs in words. */
export const REPORT_REASONS = [
  'asked_for_money',
  'impersonation',
  'false_information',
  'harassment',
  'child_safety',
  'spam',
  'other',
];

export const reportInput = z.object({
  targetType: oneOf(REPORT_TARGETS),
  targetId: id,
  reason: paragraphs(MAX_LENGTH.note).min(1),
  details: note,
});
