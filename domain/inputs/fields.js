import * as z from 'zod';
import { MAX_AMOUNT, MAX_LENGTH } from '../limits.js';

const LINE_END = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;
const BADGE_LOOKALIKE = /[✓✔✅☑√⍻🗸🗹🮱🛡⛨⛉⛊🔰]/u;
const DIRECTION_OVERRIDE = /[\u202A-\u202E\u2066-\u2069]/;
const LETTER_OR_DIGIT = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}]/u;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;

/** Options for `refine` that report a fault under a code which the app can translate. */
export const fault = (code, { path, limit } = {}) => ({
  path: path?.split('.'),
  params: limit === undefined ? { code } : { code, limit },
});

const isBlank = (value) => value === undefined || (typeof value === 'string' && !value.trim());

/** Left out, null and an empty box all mean "none". */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);

/** A list or object for which a missing value and null both mean `emptyValue`. */
export const emptiable = (schema, emptyValue) =>
  z.preprocess((value) => value ?? emptyValue, schema).prefault(emptyValue);

const tidy = (text) => text.replace(LINE_END, '\n').replace(UNPRINTABLE, '').normalize().trim();

/** Text of several lines. May be empty. */
export const paragraphs = (limit) => z.string().overwrite(tidy).max(limit);

/** Text of one line, with single spaces. May be empty. */
export const line = (limit) =>
  z
    .string()
    .overwrite((text) => tidy(text).replace(/\s+/g, ' '))
    .max(limit);

/** A line that is shown beside a badge, so it must not be able to pass for one. */
export const name = (limit) =>
  line(limit)
    .min(1)
    .refine((text) => !BADGE_LOOKALIKE.test(text), fault('imitates_badge'))
    .refine((text) => !DIRECTION_OVERRIDE.test(text), fault('direction_override'))
    .refine((text) => LETTER_OR_DIGIT.test(text), fault('needs_letters'));

export const note = optional(paragraphs(MAX_LENGTH.note));

export const id = z.uuid().toLowerCase();

export const date = z.iso.date().refine((day) => day >= '1900', fault('invalid'));

export const amount = z.number().min(1).max(MAX_AMOUNT);

/** Returns the one of `values` that `input` spells apart from case and spaces, or else `input`. */
export function normalizeCode(values, input) {
  if (typeof input !== 'string' || values.includes(input)) return input;
  const code = input.trim().toLowerCase();
  return values.find((value) => value.toLowerCase() === code) ?? input;
}

export const oneOf = (values) =>
  z.preprocess((input) => normalizeCode(values, input), z.enum(values));

/** Any of `values`, each once, in the order given. */
export const someOf = (values, limit = values.length) =>
  z
    .array(oneOf(values))
    .overwrite((chosen) => [...new Set(chosen)])
    .max(limit);

// Unlike the pattern of `z.httpUrl`, this accepts a Punycode top-level domain, such as that of `.рф`.
// It also accepts letters of any script, because `URL` on a phone does not convert to Punycode.
const DOMAIN_LABEL = String.raw`[\p{L}\d]([\p{L}\p{M}\d-]{0,61}[\p{L}\p{M}\d])?`;
const TOP_LEVEL_DOMAIN = String.raw`[\p{L}\p{M}]{2,63}|xn--[a-z\d-]{1,59}`;
const DOMAIN_NAME = new RegExp(`^(?=.{1,253}$)(${DOMAIN_LABEL}\\.)+(${TOP_LEVEL_DOMAIN})$`, 'u');
const webAddress = z.url({ protocol: z.regexes.httpProtocol, hostname: DOMAIN_NAME });

export const link = line(MAX_LENGTH.link)
  .min(1)
  .overwrite((text) => (HAS_SCHEME.test(text) ? text : `https://${text}`))
  .overwrite((text) => text.replace(HAS_SCHEME, (scheme) => scheme.toLowerCase()))
  .refine((text) => !text.includes(' ') && webAddress.safeParse(text).success, fault('bad_link'));

/** A rule that the value or values at `path` are among those of the input's category. */
export const ofCategory = (path, byCategory) =>
  z.refine(
    (input) => {
      const chosen = path.split('.').reduce((parent, key) => parent[key], input) ?? [];
      return [chosen].flat().every((value) => byCategory[input.category].includes(value));
    },
    fault('not_in_category', { path }),
  );
