import * as z from 'zod';
import { MAX_LENGTH } from '../limits.js';
import { fault, line, link, optional, paragraphs } from './fields.js';

const uploadUrl = optional(line(MAX_LENGTH.link));

const typedFields = z.object({
  text: optional(paragraphs(MAX_LENGTH.post)).transform((text) => text ?? ''),
  linkUrl: optional(link),
});

const requireContent = (mediaField) =>
  z.refine(
    (post) => post.text || post.linkUrl || post[mediaField],
    fault('required', { path: 'text' }),
  );

export const postInput = typedFields
  .extend({ mediaUrl: uploadUrl, posterUrl: uploadUrl })
  .check(requireContent('mediaUrl'));

/** A post in the composer, whose `file` has not been uploaded yet. */
export const postDraftInput = typedFields
  .extend({ file: z.unknown() })
  .check(requireContent('file'));

export const commentInput = z.object({ text: paragraphs(MAX_LENGTH.note).min(1) });
