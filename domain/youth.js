import { DAY } from './time.js';
import { ADULT_AGE } from './vocabulary/people.js';

export const RELATIONS = ['guardian', 'academy'];

export const HEIGHT_CM = { min: 100, max: 215 };
export const SPRINT_SECONDS = { min: 3.5, max: 9 };

/** After a decline, the page cannot request contact with that player for this many days. */
export const CONTACT_COOLDOWN_DAYS = 30;

/** The profile that onboarding creates for a parent, who has no football role to state. */
export const GUARDIAN_PROFILE = {
  category: 'academy_youth',
  role: 'other',
  searchable: false,
  anonymous: true,
  guardian: true,
};

/** The guarded fields that a guardian fills in. Free text and an area could identify the child. */
export const GUARDIAN_FIELDS = ['realName', 'photo', 'country'];

/** A professional who has stated no level has the same card, so the card alone proves nothing. */
export const hasGuardianCard = ({ category, role, level }) =>
  category === GUARDIAN_PROFILE.category && role === GUARDIAN_PROFILE.role && !level;

/** For the viewer's own `profile`. A guardian becomes a professional by appearing in search. */
export const isGuardianProfile = (profile) =>
  hasGuardianCard(profile) && profile.guardian && !profile.searchable;

const MIN_AGE = 6;

/** The options of the range filters. Both bounds are inclusive, and a missing bound is open. */
export const METRIC_RANGES = {
  height: {
    to_129: { max: 129 },
    '130_139': { min: 130, max: 139 },
    '140_149': { min: 140, max: 149 },
    '150_159': { min: 150, max: 159 },
    '160_169': { min: 160, max: 169 },
    '170_179': { min: 170, max: 179 },
    '180_189': { min: 180, max: 189 },
    from_190: { min: 190 },
  },
  sprint: {
    'to_3.99': { max: 3.99 },
    '4.00_4.19': { min: 4, max: 4.19 },
    '4.20_4.39': { min: 4.2, max: 4.39 },
    '4.40_4.59': { min: 4.4, max: 4.59 },
    '4.60_4.79': { min: 4.6, max: 4.79 },
    '4.80_4.99': { min: 4.8, max: 4.99 },
    '5.00_5.49': { min: 5, max: 5.49 },
    'from_5.50': { min: 5.5 },
  },
};

/** Returns the key of the range in `METRIC_RANGES[metric]` that contains `value`. */
export function findMetricRange(metric, value) {
  const [key] = Object.entries(METRIC_RANGES[metric]).find(
    ([, { max = Infinity }]) => value <= max,
  );
  return key;
}

/** A youth profile stays listed until the end of the year of the 18th birthday. */
export const getBirthYearRange = (now) => ({
  min: now.getUTCFullYear() - ADULT_AGE,
  max: now.getUTCFullYear() - MIN_AGE,
});

/** Returns the years from `min` to `max` as strings, the form that filter values take. */
export const listYears = ({ min, max }) =>
  Array.from({ length: max - min + 1 }, (_, index) => String(min + index));

/** Returns every value of a stored youth profile that a verified page may see. */
export const toYouthCard = (youth) => ({
  id: youth.id,
  kind: 'youth',
  alias: youth.alias,
  birthYear: youth.birthYear,
  positions: youth.positions,
  level: youth.level,
  game: youth.game,
  country: youth.country,
  metrics: {
    heightCm: youth.heightCm,
    dominantFoot: youth.dominantFoot,
    sprint30mSec: youth.sprintSeconds,
  },
});

/** FIFA's regulations restrict agents' approaches to minors, and minors' international transfers. */
export const getContactFlags = (page, youth) =>
  [page.type === 'agency' && 'agency', page.country !== youth.country && 'abroad'].filter(Boolean);

/** Returns the refusal code for a new request after the page's `latestRequest`, or null. */
export function getContactRefusal(latestRequest, now) {
  if (!latestRequest) return null;
  const { status, stopped, answeredAt } = latestRequest;
  if (stopped) return 'contact_stopped';
  const hasCooledDown = now - new Date(answeredAt) >= CONTACT_COOLDOWN_DAYS * DAY;
  return status === 'declined' && hasCooledDown ? null : `contact_${status}`;
}
