import { CHECKS, fitFrom, rankOfFit, VERDICTS } from '@levelpitch/domain/finding/fit.js';

const placeValue = (at) => VERDICTS.length ** at;

/**
 * Scores a new ranking by fit, times `weight`. For each check, `sideOf(check)` gives the `field`
 * that rows hold and the `verdictOn` a value of it. A row's verdicts are gathered as the digits of
 * one number, so each distinct set of them is turned into a fit only once.
 */
export function scoreByFit(ranking, sideOf, weight = 1) {
  CHECKS.map(sideOf).forEach(({ field, verdictOn }, at) =>
    ranking.add(field, (value) => VERDICTS.indexOf(verdictOn(value)) * placeValue(at)),
  );
  return ranking.rescore((digits) => {
    const verdictOf = (_check, at) =>
      VERDICTS[Math.floor(digits / placeValue(at)) % VERDICTS.length];
    return rankOfFit(fitFrom(verdictOf)) * weight;
  });
}
