import * as z from 'zod';
import { MAX_LENGTH } from '../limits.js';
import { id, line, optional, paragraphs } from './fields.js';

export const conversationInput = z.object({ recipientId: id });

export const messageDraftInput = z.object({ body: paragraphs(MAX_LENGTH.message).min(1) });

export const messageInput = messageDraftInput.extend({
  clientId: line(MAX_LENGTH.clientId).min(1),
});

/** What every socket event names. `senderId` is required if the account is on both sides. */
export const chatEventInput = z.object({ conversationId: id, senderId: optional(id) });

export const sendEventInput = chatEventInput.extend(messageInput.shape);

/** `sequence` is the last message read; without it, all of them. */
export const readEventInput = chatEventInput.extend({ sequence: optional(z.int32().min(1)) });
