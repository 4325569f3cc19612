import { CHECKS, fitFrom, rankOfFit, VERDICTS } from '@levelpitch/domain/finding/fit.js';

const NOT_COMPUTED = -1;

// A row's verdicts are encoded as one number, with a digit for each of `CHECKS`.
const DIGIT_WEIGHTS = CHECKS.map((_check, index) => VERDICTS.length ** index);
const rankCache = new Int8Array(VERDICTS.length ** CHECKS.length).fill(NOT_COMPUTED);

function computeRank(verdictCode) {
  const decodeVerdict = (_check, index) =>
    VERDICTS[Math.floor(verdictCode / DIGIT_WEIGHTS[index]) % VERDICTS.length];
  return rankOfFit(fitFrom(decodeVerdict));
}

function getRank(verdictCode) {
  if (rankCache[verdictCode] === NOT_COMPUTED) rankCache[verdictCode] = computeRank(verdictCode);
  return rankCache[verdictCode];
}

/**
 * Scores a new `ranking` by fit, multiplied by `weight`. `bindCheck(check)` returns the `field` that
 * the check reads from a row, and `verdictOn(value)` for a value of that field.
 */
export function scoreByFit(ranking, bindCheck, weight = 1) {
  for (const [index, check] of CHECKS.entries()) {
    const { field, verdictOn } = bindCheck(check);
    ranking.add(field, (value) => VERDICTS.indexOf(verdictOn(value)) * DIGIT_WEIGHTS[index]);
  }
  return ranking.mapScores((verdictCode) => getRank(verdictCode) * weight);
}
