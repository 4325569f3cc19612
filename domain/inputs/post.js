import * as z from 'zod';
import { MAX_LENGTH } from '../limits.js';
import { fault, line, link, optional, paragraphs } from './fields.js';

const uploadUrl = optional(line(MAX_LENGTH.link));

/** The typed fields of a post. The composer validates them before its upload has finished. */
export const postDraftInput = z.object({
  text: optional(paragraphs(MAX_LENGTH.post)).transform((text) => text ?? ''),
  linkUrl: optional(link),
});

export const postInput = postDraftInput
  .extend({ mediaUrl: uploadUrl, posterUrl: uploadUrl })
  .refine(
    ({ text, linkUrl, mediaUrl }) => text || linkUrl || mediaUrl,
    fault('required', { path: 'text' }),
  );

export const commentInput = z.object({ text: paragraphs(MAX_LENGTH.note).min(1) });
