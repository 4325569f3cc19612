import * as z from 'zod';
import { MAX_LENGTH } from '../limits.js';
import { PAGE_TYPES } from '../pages.js';
import { COUNTRIES } from '../vocabulary/countries.js';
import { LEVELS } from '../vocabulary/levels.js';
import { line, link, name, note, oneOf, optional, paragraphs } from './fields.js';

/** A whole page. Only a club has a level. */
export const pageInput = z
  .object({
    type: oneOf(PAGE_TYPES),
    name: name(MAX_LENGTH.name),
    country: oneOf(COUNTRIES),
    level: optional(oneOf(LEVELS)),
    city: optional(line(MAX_LENGTH.name)),
    about: note,
    website: optional(link),
    photoUrl: optional(line(MAX_LENGTH.link)),
    browsesAnonymously: z.boolean().default(false),
  })
  .overwrite((page) => (page.type === 'club' ? page : { ...page, level: null }));

export const pageVerificationInput = z.object({ evidence: paragraphs(MAX_LENGTH.note).min(1) });
