import { publicValues, getVisibleProfile } from '../visibility.js';
import { confederationOf, countriesIn } from '../vocabulary/countries.js';
import { licencesMet } from '../vocabulary/licences.js';
import { ageBandOf, FEET, GAMES } from '../vocabulary/people.js';
import { findMetricRange, toYouthCard } from '../youth.js';
import { traitsOf } from './fit.js';

/** A filter reads one field. `optionsOf(value, now)` gives the options that find a stated value. */
const facet = (field, optionsOf = (value) => [value].flat()) => ({
  field,
  optionsOf: (value, now) => (value ? optionsOf(value, now) : []),
});

const flag = (field) => facet(field, () => ['true']);
const eitherOrBoth = (field, all) => facet(field, (value) => (value === 'both' ? all : [value]));

function destinationsIn(regions) {
  const countries = countriesIn(regions);
  return [...countries, ...new Set(countries.map(confederationOf).filter(Boolean))];
}

const SHARED_FACETS = {
  category: facet('category'),
  level: facet('level'),
  role: facet('role'),
  country: facet('country'),
  game: eitherOrBoth('game', GAMES),
  verified: flag('verified'),
};

const shape = ({ facets, otherFields, names, otherTexts = [] }) => ({
  facets,
  fields: [...new Set([...Object.values(facets).map(({ field }) => field), ...otherFields])],
  names,
  texts: [...names, ...otherTexts],
});

/** What each list keeps of a listing: `fields` to filter and rank by, and `texts` to search. */
export const SHAPES = {
  people: shape({
    facets: {
      ...SHARED_FACETS,
      position: facet('positions'),
      licence: facet('licences', licencesMet),
      contractType: facet('contractTypes'),
      confirmed: flag('confirmed'),
      readiness: facet('readiness'),
      movesTo: facet('regions', destinationsIn),
      ageBand: facet('birthYear', (year, now) => [ageBandOf(year, now)]),
      foot: eitherOrBoth('foot', FEET),
    },
    otherFields: ['standing', 'salary', 'salaryForAnyone'],
    names: ['alias', 'realName', 'area'],
  }),
  board: shape({
    facets: {
      ...SHARED_FACETS,
      position: facet('position'),
      licence: facet('licence', (licence) => licencesMet([licence])),
      contractType: facet('contractType'),
    },
    otherFields: ['kind', 'type', 'clubId', 'pay', 'closesOn'],
    names: ['name', 'city'],
    otherTexts: ['title'],
  }),
  youth: shape({
    facets: {
      level: SHARED_FACETS.level,
      country: SHARED_FACETS.country,
      game: SHARED_FACETS.game,
      position: facet('positions'),
      foot: eitherOrBoth('dominantFoot', FEET),
      birthYear: facet('birthYear', (year) => [String(year)]),
      height: facet('heightCm', (heightCm) => [findMetricRange('height', heightCm)]),
      sprint: facet('sprint30mSec', (seconds) => [findMetricRange('sprint', seconds)]),
    },
    otherFields: [],
    names: ['alias'],
    otherTexts: ['birthYearText'],
  }),
};

const LEAST_READY_FIRST = [null, 'not_looking', 'available_soon', 'in_doubt', 'open'];
const WEIGHT = { readiness: 4, confirmed: 2, verified: 1 };

/** A person's standing in the default order is below this. */
export const STANDINGS = LEAST_READY_FIRST.length * WEIGHT.readiness;

function standingOf({ readiness, readinessInDoubt, confirmed, verified }) {
  const state = readiness === 'open' && readinessInDoubt ? 'in_doubt' : readiness;
  return (
    LEAST_READY_FIRST.indexOf(state) * WEIGHT.readiness +
    confirmed * WEIGHT.confirmed +
    verified * WEIGHT.verified
  );
}

/** All that search knows of a stored profile; null if it is not to be found. */
export function personListing(profile, now) {
  if (!profile.active || !profile.searchable) return null;
  const shown = publicValues(profile, now);
  const shownToAnyone = getVisibleProfile(profile, 'anyone', { now, mediaUrl: () => null });
  return {
    ...shown,
    ...traitsOf(shown),
    // The year never leaves the server. It is kept so that the band moves on 1 January.
    birthYear: shown.ageBand && profile.birthYear,
    // No filter reads pay, so fit may use it only for those who could see it on the profile.
    salaryForAnyone: traitsOf(shownToAnyone).salary,
    standing: standingOf(profile),
    time: profile.updatedAt,
  };
}

const ofPage = ({ id, name, type, verified }) => ({
  name,
  type,
  verified,
  clubId: verified && type === 'club' ? id : null,
});

/** A page states no category, role or contract, so a filter on those finds only its openings. */
export function pageListing(page) {
  if (!page.active) return null;
  const { country, level, city, createdAt } = page;
  const own = ofPage(page);
  return { ...own, kind: own.clubId ? 'club' : 'page', country, level, city, time: createdAt };
}

export function createYouthListing(youth) {
  if (youth.state !== 'listed') return null;
  const { metrics, ...card } = toYouthCard(youth);
  // Truncated to the month, or siblings and teammates who were added together would be adjacent.
  const time = new Date(Date.UTC(youth.createdAt.getUTCFullYear(), youth.createdAt.getUTCMonth()));
  return { ...card, ...metrics, birthYearText: String(card.birthYear), time };
}

export function openingListing(opening, page) {
  if (!page.active || opening.status !== 'open') return null;
  return { ...opening, ...ofPage(page), kind: 'opening', time: opening.publishedAt };
}
