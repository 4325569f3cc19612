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

/** Whether a club confirmed a spell at or above the claimed level that is current or recent. */
export function isClubConfirmed({ level, experience }, now) {
  const counts = (spell) =>
    spell.confirmation === 'confirmed' &&
    levelsAbove(spell.level, level) >= 0 &&
    (!spell.toDate || spell.toDate >= oldestCountingDay(now));
  return level !== null && experience.some(counts);
}
