import { memoize } from '../memoize.js';
import { confederationOf } from '../vocabulary/countries.js';
import { levelsAbove } from '../vocabulary/levels.js';
import { licencesMet } from '../vocabulary/licences.js';
import { NEIGHBOURING_POSITIONS } from '../vocabulary/positions.js';

export const VERDICTS = ['unknown', 'miss', 'near', 'match'];

// Pay by the hour, day or match says nothing about a month.
const PERIODS_IN_YEAR = { week: 52, month: 12, year: 1 };

function verdict(isMatch, isNear = false) {
  if (isMatch) return 'match';
  return isNear ? 'near' : 'miss';
}

const judgeSame = (has, wanted) => verdict(has === wanted);
const judgeGame = (game, wanted) => verdict(game === wanted || [game, wanted].includes('both'));
const judgeContract = (types, offered) => verdict(types.includes(offered));

const judgeLevel = (level, wanted) =>
  verdict(level === wanted, Math.abs(levelsAbove(level, wanted)) === 1);

const judgePosition = (positions, wanted) =>
  verdict(
    positions.includes(wanted),
    NEIGHBOURING_POSITIONS[wanted]?.some((neighbour) => positions.includes(neighbour)),
  );

const judgeMove = (regions, country) =>
  verdict(regions.includes(country) || regions.includes(confederationOf(country)));

function judgePay(salary, { unpaid, min, max, currency, period }) {
  if (unpaid) return 'miss';
  if (currency !== salary.currency || !PERIODS_IN_YEAR[period]) return 'unknown';
  return verdict((max ?? min) * PERIODS_IN_YEAR[period] >= salary.min * PERIODS_IN_YEAR.month);
}

const isStated = (value) => Boolean(value) && value.length !== 0;

const getImpliedLicences = memoize((licence) => licencesMet([licence]));

function judgeLicence(licences, required) {
  if (!required) return 'match';
  if (!isStated(licences)) return 'unknown';
  return verdict(licences.some((licence) => getImpliedLicences(licence).includes(required)));
}

const check = (trait, demand, judge) => ({
  trait,
  demand,
  judge: (has, wanted) => (isStated(has) && isStated(wanted) ? judge(has, wanted) : 'unknown'),
});

/** A miss on one of these is no fit at all. */
export const GATES = [check('category', 'category', judgeSame), check('game', 'game', judgeGame)];

/**
 * Each compares one trait of a person with one field of an opening, so a search can rank a million
 * rows by judging each distinct value once.
 */
export const CHECKS = [
  ...GATES,
  check('level', 'level', judgeLevel),
  check('role', 'role', judgeSame),
  { trait: 'licences', demand: 'licence', judge: judgeLicence },
  check('positions', 'position', judgePosition),
  check('country', 'country', judgeSame),
  check('regions', 'country', judgeMove),
  check('contractTypes', 'contractType', judgeContract),
  check('salary', 'pay', judgePay),
];

/** What fit reads of a profile. */
export function traitsOf(profile) {
  const { category, game, level, role, licences, positions, country } = profile;
  const { regions, contractTypes, salaryMin, currency } = profile.expectations;
  const salary = salaryMin ? { min: salaryMin, currency } : null;
  return {
    category,
    game,
    level,
    role,
    licences,
    positions,
    country,
    regions,
    contractTypes,
    salary,
  };
}

/** The fit that follows from `verdictOf(check, index)` for each of `CHECKS`. */
export function fitFrom(verdictOf) {
  const on = {};
  CHECKS.forEach((check, index) => (on[check.trait] = verdictOf(check, index)));
  if (GATES.some(({ trait }) => on[trait] === 'miss')) return null;

  const points = {
    level: on.level,
    role: on.role === 'match' ? on.licences : on.role,
    position: on.positions,
    place: on.country === 'match' ? 'match' : on.regions,
    contract: on.contractTypes,
    pay: on.salary,
  };
  const count = (...kinds) => Object.values(points).filter((point) => kinds.includes(point)).length;
  return {
    matches: count('match'),
    nears: count('near'),
    known: count('match', 'near', 'miss'),
    points,
  };
}

/** How a profile and an opening compare on six points; null in another category or game. */
export function fitOf(profile, opening) {
  const traits = traitsOf(profile);
  return fitFrom(({ trait, demand, judge }) => judge(traits[trait], opening[demand]));
}

/** Higher is better: by matches, then nears. No fit at all is 0. */
export const rankOfFit = (fit) => (fit ? 1 + fit.matches * CHECKS.length + fit.nears : 0);
