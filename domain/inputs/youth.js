import * as z from 'zod';
import { MAX_COUNT, MAX_LENGTH } from '../limits.js';
import { memoize } from '../memoize.js';
import { COUNTRIES } from '../vocabulary/countries.js';
import { LEVELS } from '../vocabulary/levels.js';
import { FEET, GAMES } from '../vocabulary/people.js';
import { PITCH_POSITIONS } from '../vocabulary/positions.js';
import { getBirthYearRange, HEIGHT_CM, RELATIONS, SPRINT_SECONDS } from '../youth.js';
import { fault, id, oneOf, optional, paragraphs, someOf } from './fields.js';

const createMeasurement = ({ min, max }, decimalPlaces) =>
  z
    .number()
    .min(min)
    .max(max)
    .overwrite((value) => Number(value.toFixed(decimalPlaces)));

const metrics = z.object({
  heightCm: optional(createMeasurement(HEIGHT_CM, 0)),
  dominantFoot: optional(oneOf(FEET)),
  sprint30mSec: optional(createMeasurement(SPRINT_SECONDS, 2)),
});

const createYouthSchema = (birthYears) =>
  z.object({
    birthYear: z.int().min(birthYears.min).max(birthYears.max),
    positions: someOf(PITCH_POSITIONS, MAX_COUNT.positions).refine(
      (positions) => positions.length > 0,
      fault('required'),
    ),
    level: oneOf(LEVELS),
    game: optional(oneOf(GAMES)),
    country: oneOf(COUNTRIES),
    metrics: metrics.prefault({}),
    paused: z.boolean().default(false),
  });

const getYouthSchemas = memoize((year) => {
  const edit = createYouthSchema(getBirthYearRange(new Date(Date.UTC(year))));
  const create = edit.extend({
    relation: oneOf(RELATIONS),
    academyPageId: optional(id),
    consent: z.boolean().refine(Boolean, fault('consent_needed')),
  });
  return { edit, create };
});

/** The schema of a youth profile's editable values at the date `now`. */
export const getYouthInput = (now) => getYouthSchemas(now.getUTCFullYear()).edit;

/** `academyPageId` selects the club when the account is a member of several. */
export const getNewYouthInput = (now) => getYouthSchemas(now.getUTCFullYear()).create;

export const contactRequestInput = z.object({ message: paragraphs(MAX_LENGTH.note).min(1) });
export const contactAnswerInput = z.object({ status: oneOf(['accepted', 'declined']) });
