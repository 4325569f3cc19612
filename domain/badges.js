import { levelsAbove } from './vocabulary/levels.js';
import { wordsOf } from './words/fold.js';

const CONFIRMATION_YEARS = 3;

/** Whether a real name is made of words of the checked name, so that no check can be lent out. */
function matchesCheckedName(realName, checkedName) {
  const words = wordsOf(realName ?? '');
  const checked = wordsOf(checkedName ?? '');
  return words.length > 0 && words.every((word) => checked.includes(word));
}

export const isVerified = (profile, account) =>
  account.emailVerified &&
  account.kycStatus === 'verified' &&
  matchesCheckedName(profile.realName, account.checkedName);

/** A spell that ended before this day no longer confirms a level. */
export function oldestCountingDay(now) {
  const since = new Date(now);
  since.setUTCFullYear(since.getUTCFullYear() - CONFIRMATION_YEARS);
  return since.toISOString().slice(0, 10);
}

/** The spells that a club confirmed at or above the claimed level, and that are current or recent. */
function listCountingSpells({ level, experience }, now) {
  const counts = (spell) =>
    spell.confirmation === 'confirmed' &&
    levelsAbove(spell.level, level) >= 0 &&
    (!spell.toDate || spell.toDate >= oldestCountingDay(now));
  return level === null ? [] : experience.filter(counts);
}

export const isClubConfirmed = (profile, now) => listCountingSpells(profile, now).length > 0;

/** The latest `toDate` of the spells that count. Null while one is current, or if there is none. */
export function getConfirmedToDate(profile, now) {
  const toDates = listCountingSpells(profile, now).map(({ toDate }) => toDate);
  return toDates.length > 0 && toDates.every(Boolean) ? toDates.sort().at(-1) : null;
}
