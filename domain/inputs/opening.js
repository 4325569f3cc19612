import * as z from 'zod';
import { MAX_LENGTH } from '../limits.js';
import { memoize } from '../memoize.js';
import { OPENING_STATUSES } from '../statuses.js';
import { earliestToday } from '../time.js';
import {
  CONTRACT_TYPES,
  CONTRACT_TYPES_BY_CATEGORY,
  CURRENCIES,
  PAY_PERIODS,
} from '../vocabulary/contracts.js';
import { COUNTRIES } from '../vocabulary/countries.js';
import { LEVELS } from '../vocabulary/levels.js';
import { LICENCES, LICENCES_BY_CATEGORY } from '../vocabulary/licences.js';
import { GAMES } from '../vocabulary/people.js';
import { POSITIONS, POSITIONS_BY_CATEGORY } from '../vocabulary/positions.js';
import { CATEGORIES, ROLES, ROLES_BY_CATEGORY } from '../vocabulary/roles.js';
import {
  amount,
  date,
  fault,
  line,
  name,
  ofCategory,
  oneOf,
  optional,
  paragraphs,
} from './fields.js';

const UNPAID = { unpaid: true, min: null, max: null, currency: null, period: null };

const statedWhenPaid = (path) =>
  z.refine((pay) => pay.unpaid || pay[path], fault('required', { path }));

/** Either "unpaid", or an amount (`min`) or range with its currency and period. */
export const payInput = z
  .object({
    unpaid: z.boolean().default(false),
    min: optional(amount),
    max: optional(amount),
    currency: optional(oneOf(CURRENCIES)),
    period: optional(oneOf(PAY_PERIODS)),
  })
  .overwrite((stated) => (stated.unpaid ? UNPAID : stated))
  .check(statedWhenPaid('min'), statedWhenPaid('currency'), statedWhenPaid('period'))
  .refine(({ min, max }) => !max || max >= min, fault('below_minimum', { path: 'max' }));

const createOpeningSchema = (today) =>
  z
    .object({
      title: name(MAX_LENGTH.title),
      category: oneOf(CATEGORIES),
      role: oneOf(ROLES),
      position: optional(oneOf(POSITIONS)),
      level: oneOf(LEVELS),
      game: optional(oneOf(GAMES)),
      licence: optional(oneOf(LICENCES)),
      country: oneOf(COUNTRIES),
      city: optional(line(MAX_LENGTH.name)),
      contractType: oneOf(CONTRACT_TYPES),
      pay: optional(payInput),
      closesOn: optional(date),
      description: paragraphs(MAX_LENGTH.description).default(''),
      status: oneOf(OPENING_STATUSES).default('draft'),
    })
    .check(
      ofCategory('role', ROLES_BY_CATEGORY),
      ofCategory('position', POSITIONS_BY_CATEGORY),
      ofCategory('licence', LICENCES_BY_CATEGORY),
      ofCategory('contractType', CONTRACT_TYPES_BY_CATEGORY),
    )
    .refine(
      ({ status, description }) => status === 'draft' || description,
      fault('required', { path: 'description' }),
    )
    .refine(
      ({ status, closesOn }) => status !== 'open' || !closesOn || closesOn >= today,
      fault('in_past', { path: 'closesOn' }),
    );

const getOpeningSchema = memoize(createOpeningSchema);

/** The schema of a whole opening at the date `now`. Only a draft may lack its description. */
export const getOpeningInput = (now) => getOpeningSchema(earliestToday(now));
