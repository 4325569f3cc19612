import { CHECKS, fitFrom, rankOfFit, VERDICTS } from '@levelpitch/domain/finding/fit.js';

const NOT_COMPUTED = -1;

// Their checks are slow or rule out few people, so the upper bound of a fit assumes that they match.
const DEFERRED_TRAITS = ['category', 'game', 'licences', 'country', 'regions'];
const canDefer = (check) => DEFERRED_TRAITS.includes(check.trait);

// A row's verdicts are encoded as one number, with a digit for each of `CHECKS`. The deferred ones
// have the high digits, so that all upper bounds are adjacent in `rankCache`.
const CHECKS_BY_DIGIT = CHECKS.toSorted((a, b) => canDefer(a) - canDefer(b));
const DIGIT_WEIGHTS = CHECKS.map((check) => VERDICTS.length ** CHECKS_BY_DIGIT.indexOf(check));
const rankCache = new Int8Array(VERDICTS.length ** CHECKS.length).fill(NOT_COMPUTED);
const MATCH_DIGIT = VERDICTS.indexOf('match');

function computeRank(verdictCode) {
  const decodeVerdict = (_check, index) =>
    VERDICTS[Math.floor(verdictCode / DIGIT_WEIGHTS[index]) % VERDICTS.length];
  return rankOfFit(fitFrom(decodeVerdict));
}

function getRank(verdictCode) {
  if (rankCache[verdictCode] === NOT_COMPUTED) rankCache[verdictCode] = computeRank(verdictCode);
  return rankCache[verdictCode];
}

/** Returns `getDigit(row)`, which calls `getVerdict` at most once for each value of `column`. */
function createDigitReader({ codes, values }, getVerdict) {
  const digitByCode = new Int8Array(values.length).fill(NOT_COMPUTED);
  return function getDigit(row) {
    const code = codes[row];
    if (digitByCode[code] === NOT_COMPUTED) {
      digitByCode[code] = VERDICTS.indexOf(getVerdict(values[code]));
    }
    return digitByCode[code];
  };
}

/**
 * Scores a new `ranking` by fit, multiplied by `weight`. `bindCheck(check)` returns the `field` that
 * the check reads from a row, and `verdictOn(value)` for a value of that field. With
 * `usesUpperBound`, only the rows whose upper bound could reach the page get their exact fit.
 */
export function scoreByFit(ranking, bindCheck, { weight = 1, usesUpperBound = false } = {}) {
  const checks = CHECKS.map((check, index) => {
    const { field, verdictOn } = bindCheck(check);
    return {
      field,
      verdictOn,
      digitWeight: DIGIT_WEIGHTS[index],
      isDeferred: usesUpperBound && canDefer(check),
      getDigit: createDigitReader(ranking.table.columns[field], verdictOn),
    };
  });

  function getOverestimate(row) {
    let exactCode = 0;
    let upperBoundCode = 0;
    for (const { getDigit, digitWeight, isDeferred } of checks) {
      const digit = getDigit(row);
      exactCode += digit * digitWeight;
      upperBoundCode += (isDeferred ? MATCH_DIGIT : digit) * digitWeight;
    }
    return (getRank(upperBoundCode) - getRank(exactCode)) * weight;
  }

  let deferredCode = 0;
  for (const { field, verdictOn, digitWeight, isDeferred } of checks) {
    if (isDeferred) deferredCode += MATCH_DIGIT * digitWeight;
    else ranking.add(field, (value) => VERDICTS.indexOf(verdictOn(value)) * digitWeight);
  }
  ranking.mapScores((verdictCode) => getRank(verdictCode + deferredCode) * weight);
  return usesUpperBound ? ranking.setPenalty(getOverestimate) : ranking;
}
