import { date, line } from '@levelpitch/domain/inputs/fields.js';
import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { ADULT_AGE } from '@levelpitch/domain/vocabulary/people.js';

const YEAR_ALONE = /^\d{4}$/;
const TEXT_CLAIM = line(MAX_LENGTH.note);

/** The standard allows a year alone, read here as its last day, and year 0000 for "withheld". */
const birthDateIn = ({ birthdate }) =>
  date.safeParse(YEAR_ALONE.test(birthdate) ? `${birthdate}-12-31` : birthdate).data;

function isAdult(birthDate, now) {
  const comesOfAge = new Date(birthDate);
  comesOfAge.setUTCFullYear(comesOfAge.getUTCFullYear() + ADULT_AGE);
  return comesOfAge <= now;
}

const textOf = (claim) => TEXT_CLAIM.safeParse(claim).data;

const nameIn = (claims) =>
  textOf(claims.name) ||
  [claims.given_name, claims.middle_name, claims.family_name].map(textOf).filter(Boolean).join(' ');

/** What a provider's answer proves: an `outcome` and, for a pass, the `checkedName`. */
export function getVerdict({ declined, verifiedClaims }, acceptedLevels, now) {
  if (declined) return { outcome: 'declined' };

  const sets = [verifiedClaims].flat().filter((set) => set?.claims);
  if (sets.length === 0) return { outcome: 'no_claims' };

  const assured = sets
    .filter(({ verification }) => acceptedLevels.includes(verification?.assurance_level))
    .map(({ claims }) => claims);
  if (assured.length === 0) return { outcome: 'low_assurance' };

  const birthDates = assured.map(birthDateIn).filter(Boolean);
  if (birthDates.length === 0) return { outcome: 'no_birth_date' };
  if (!birthDates.every((birthDate) => isAdult(birthDate, now))) return { outcome: 'under_age' };

  // A pass cannot be retaken, and without a name it could verify no profile.
  const checkedName = assured.map(nameIn).find(Boolean);
  if (!checkedName) return { outcome: 'no_name' };

  return { outcome: 'passed', checkedName };
}
