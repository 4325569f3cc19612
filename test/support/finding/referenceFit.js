import { CONFEDERATION_BY_COUNTRY, hasLicence, OPTIONS } from './referenceFilters.js';

const NEIGHBOURING_POSITION = { LB: 'LWB', LWB: 'LB' };
const MONTHS_PER_PERIOD = { month: 1, year: 12 };

function compareLevel({ level }, opening) {
  if (!level) return 'unknown';
  const distance = Math.abs(OPTIONS.level.indexOf(level) - OPTIONS.level.indexOf(opening.level));
  return ['match', 'near'][distance] ?? 'miss';
}

function compareRole({ role, licences }, opening) {
  if (role !== opening.role) return 'miss';
  if (!opening.licence || hasLicence(licences, opening.licence)) return 'match';
  return licences.length === 0 ? 'unknown' : 'miss';
}

function comparePosition({ positions }, { position }) {
  if (!position || positions.length === 0) return 'unknown';
  if (positions.includes(position)) return 'match';
  return positions.includes(NEIGHBOURING_POSITION[position]) ? 'near' : 'miss';
}

function comparePlace({ country, regions }, opening) {
  const openingRegions = [opening.country, CONFEDERATION_BY_COUNTRY[opening.country]];
  if ([country, ...regions].some((region) => openingRegions.includes(region))) return 'match';
  return regions.length === 0 ? 'unknown' : 'miss';
}

function compareContract({ contractTypes }, { contractType }) {
  if (contractTypes.length === 0) return 'unknown';
  return contractTypes.includes(contractType) ? 'match' : 'miss';
}

function comparePay({ salaryMin, currency }, { pay }) {
  if (!salaryMin || !pay) return 'unknown';
  if (pay.unpaid) return 'miss';
  const monthCount = MONTHS_PER_PERIOD[pay.period];
  if (pay.currency !== currency || !monthCount) return 'unknown';
  return (pay.max ?? pay.min) / monthCount >= salaryMin ? 'match' : 'miss';
}

export function computeFit(person, opening) {
  const games = [person.game, opening.game];
  const isOtherGame = games.includes('men') && games.includes('women');
  if (person.category !== opening.category || isOtherGame) return null;

  const points = {
    level: compareLevel(person, opening),
    role: compareRole(person, opening),
    position: comparePosition(person, opening),
    place: comparePlace(person, opening),
    contract: compareContract(person, opening),
    pay: comparePay(person, opening),
  };
  const verdicts = Object.values(points);
  return {
    matches: verdicts.filter((verdict) => verdict === 'match').length,
    nears: verdicts.filter((verdict) => verdict === 'near').length,
    known: verdicts.filter((verdict) => verdict !== 'unknown').length,
    points,
  };
}
