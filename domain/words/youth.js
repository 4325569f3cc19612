import { isApplicable } from '../finding/filters.js';
import { listYears } from '../youth.js';

const AGE = /\d+/;
const YEAR_RANGE = /\b(20\d\d) ?(?:[-–] ?(?:20)?|\/)(\d\d)\b(?![-/]\d)/g;

/** Spells out the years of "2012-2014" and of "2012/13". */
export const expandYearRanges = (text) =>
  text.replace(YEAR_RANGE, (range, firstYear, lastDigits) => {
    const [min, max] = [Number(firstYear), Number(`20${lastDigits}`)];
    return min < max ? listYears({ min, max }).join(' ') : range;
  });

/** "U14" covers two birth years, because seasons and cut-off dates differ between countries. */
function createAgeGroupSense(age, now) {
  const min = now.getUTCFullYear() - age;
  return { filter: 'birthYear', values: listYears({ min, max: min + 1 }) };
}

const isStaffSpecialism = ({ filter, values }) =>
  filter === 'position' && !isApplicable('player', filter, values[0]);

/** Everyone in the list is a player, so "players" and "academy" are filler, and "U14" is an age. */
function adaptPhrase(phrase, now) {
  if (phrase.senses.some(({ values }) => values.includes('player'))) {
    return { ...phrase, isFiller: true };
  }
  if (!phrase.senses.some(isStaffSpecialism)) return phrase;
  const [age] = phrase.key.match(AGE) ?? [];
  if (age) return { ...phrase, senses: [createAgeGroupSense(Number(age), now)] };
  const senses = phrase.senses.filter((sense) => !isStaffSpecialism(sense));
  return { ...phrase, senses, isFiller: true };
}

/** The combined `lexicon` as the youth list reads it in the year of `now`. */
export function createYouthLexicon(lexicon, now) {
  function getPhrase(key) {
    if (isApplicable('player', 'birthYear', key)) {
      return { key, senses: [{ filter: 'birthYear', values: [key] }], isFiller: false };
    }
    const phrase = lexicon.getPhrase(key);
    return phrase && adaptPhrase(phrase, now);
  }
  const findCompletions = (prefix) =>
    lexicon.findCompletions(prefix).map((phrase) => adaptPhrase(phrase, now));
  return { ...lexicon, getPhrase, findCompletions };
}
