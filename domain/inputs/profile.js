import * as z from 'zod';
import { MAX_COUNT, MAX_LENGTH } from '../limits.js';
import { memoize } from '../memoize.js';
import { latestToday } from '../time.js';
import { DEFAULT_FIELD_VISIBILITY, VISIBILITIES } from '../visibility.js';
import { CONTRACT_TYPES, CONTRACT_TYPES_BY_CATEGORY, CURRENCIES } from '../vocabulary/contracts.js';
import { COUNTRIES, REGIONS } from '../vocabulary/countries.js';
import { LEVELS } from '../vocabulary/levels.js';
import { LICENCES, LICENCES_BY_CATEGORY } from '../vocabulary/licences.js';
import { ADULT_AGE, FEET, GAMES, READINESS } from '../vocabulary/people.js';
import { POSITIONS, POSITIONS_BY_CATEGORY } from '../vocabulary/positions.js';
import { CATEGORIES, ROLES, ROLES_BY_CATEGORY } from '../vocabulary/roles.js';
import {
  amount,
  date,
  emptiable,
  fault,
  id,
  line,
  link,
  name,
  note,
  ofCategory,
  oneOf,
  optional,
  someOf,
} from './fields.js';

const FIRST_BIRTH_YEAR = 1930;

const expectations = z
  .object({
    salaryMin: optional(amount.refine(Number.isInteger, fault('not_whole'))),
    currency: optional(oneOf(CURRENCIES)),
    regions: emptiable(someOf(REGIONS, MAX_COUNT.regions), []),
    contractTypes: emptiable(someOf(CONTRACT_TYPES), []),
  })
  .refine(
    ({ salaryMin, currency }) => !salaryMin || currency,
    fault('required', { path: 'currency' }),
  );

// Strict, because a misspelt field that was quietly ignored would stay public.
const fieldVisibility = z.strictObject(
  Object.fromEntries(
    Object.entries(DEFAULT_FIELD_VISIBILITY).map(([field, usual]) => [
      field,
      oneOf(VISIBILITIES).default(usual),
    ]),
  ),
);

const highlight = z.object({ url: link, title: optional(line(MAX_LENGTH.name)) });

const createProfileSchema = (currentYear) =>
  z
    .object({
      category: oneOf(CATEGORIES),
      role: oneOf(ROLES),
      alias: name(MAX_LENGTH.alias),
      country: oneOf(COUNTRIES),
      area: optional(line(MAX_LENGTH.name)),
      realName: optional(name(MAX_LENGTH.name)),
      photoUrl: optional(line(MAX_LENGTH.link)),
      bio: note,
      positions: emptiable(someOf(POSITIONS, MAX_COUNT.positions), []),
      level: optional(oneOf(LEVELS)),
      readiness: optional(oneOf(READINESS)),
      game: optional(oneOf(GAMES)),
      foot: optional(oneOf(FEET)),
      birthYear: optional(
        z
          .int()
          .min(FIRST_BIRTH_YEAR)
          .refine(
            (year) => currentYear - year >= ADULT_AGE,
            fault('under_age', { limit: ADULT_AGE }),
          ),
      ),
      licences: emptiable(someOf(LICENCES), []),
      highlights: emptiable(z.array(highlight).max(MAX_COUNT.highlights), []),
      expectations: emptiable(expectations, {}),
      searchable: z.boolean().default(true),
      anonymous: z.boolean().default(true),
      guardian: z.boolean().default(false),
      fieldVisibility: fieldVisibility.prefault({}),
    })
    .check(
      ofCategory('role', ROLES_BY_CATEGORY),
      ofCategory('positions', POSITIONS_BY_CATEGORY),
      ofCategory('licences', LICENCES_BY_CATEGORY),
      ofCategory('expectations.contractTypes', CONTRACT_TYPES_BY_CATEGORY),
    )
    .overwrite((profile) =>
      profile.category === 'player' ? profile : { ...profile, foot: null, birthYear: null },
    );

const createExperienceSchema = (today) =>
  z
    .object({
      title: name(MAX_LENGTH.name),
      organization: name(MAX_LENGTH.name),
      level: optional(oneOf(LEVELS)),
      fromDate: date.refine((day) => day <= today, fault('in_future')),
      toDate: optional(date),
    })
    .refine(
      ({ fromDate, toDate }) => !toDate || toDate >= fromDate,
      fault('before_start', { path: 'toDate' }),
    );

// Building a schema costs far more than parsing with it.
const getProfileSchema = memoize(createProfileSchema);
const getExperienceSchema = memoize(createExperienceSchema);

/** The schema of a whole profile at the date `now`. An edit is merged into the stored one first. */
export const getProfileInput = (now) => getProfileSchema(now.getUTCFullYear());

export const getExperienceInput = (now) => getExperienceSchema(latestToday(now));

export const confirmationRequestInput = z.object({ pageId: id });
export const confirmationAnswerInput = z.object({ status: oneOf(['confirmed', 'declined']) });
