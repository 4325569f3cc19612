import { applyFilters, applyText, countFacets } from './referenceFilters.js';
import { computeFit } from './referenceFit.js';

const OPENINGS_PER_CLUB = 4;
const CLUB_FILTERS = ['country', 'level', 'verified'];

/** Sorts by the numbers from `getKeys(row)` and then by id, all descending. */
const sortDescending = (rows, getKeys) =>
  rows.toSorted((a, b) => {
    const [keysA, keysB] = [a, b].map((row) => [...getKeys(row).map(Number), row.id]);
    const firstDifference = keysA.findIndex((key, index) => key !== keysB[index]);
    return keysA[firstDifference] > keysB[firstDifference] ? -1 : 1;
  });

const isBlocked = ({ blocks }, { actorId }, otherId) =>
  blocks.some(
    ({ blockerId, blockedId }) =>
      (blockerId === actorId && blockedId === otherId) ||
      (blockerId === otherId && blockedId === actorId),
  );

function isHidden({ hiddenFrom, pageMembers }, viewer, profile) {
  const viewerPageIds = pageMembers
    .filter(({ accountId }) => accountId === viewer.accountId)
    .map(({ pageId }) => pageId);
  return (
    profile.accountId !== viewer.accountId &&
    hiddenFrom.some(
      ({ profileId, pageId }) => profileId === profile.id && viewerPageIds.includes(pageId),
    )
  );
}

function getPublicValues(profile, now) {
  const isPublic = (field) => profile.fieldVisibility[field] === 'public';
  const { regions, contractTypes, salaryMin, currency } = profile.expectations;
  return {
    ...profile,
    regions: isPublic('expectations') ? regions : [],
    contractTypes: isPublic('expectations') ? contractTypes : [],
    salaryMin: isPublic('salary') ? salaryMin : null,
    currency,
    licences: isPublic('licences') ? profile.licences : [],
    country: isPublic('country') ? profile.country : null,
    age: isPublic('age') && profile.birthYear ? now.getUTCFullYear() - profile.birthYear : null,
    texts: [
      profile.alias,
      isPublic('realName') && !profile.anonymous ? profile.realName : '',
      isPublic('country') ? profile.area : '',
    ],
  };
}

const getPersonSortKeys = ({ fit, readiness, readinessInDoubt, ...person }) => [
  fit?.matches ?? 0,
  fit?.nears ?? 0,
  { open: readinessInDoubt ? 3 : 4, available_soon: 2, not_looking: 1 }[readiness] ?? 0,
  person.confirmed,
  person.verified,
  person.updatedAt,
];

export function computeExpectedPeople(tables, viewer, { q, filters, opening }) {
  const isVerifiedPage = tables.pages.some(({ id, verified }) => id === viewer.actorId && verified);
  const computeVisibleFit = (person) =>
    computeFit(
      person.anonymous && !isVerifiedPage ? { ...person, salaryMin: null } : person,
      opening,
    );

  const scope = tables.profiles
    .filter((profile) => profile.active && profile.searchable)
    .filter(
      (profile) => !isHidden(tables, viewer, profile) && !isBlocked(tables, viewer, profile.id),
    )
    .map((profile) => getPublicValues(profile, tables.now))
    .map((person) => ({ ...person, fit: opening && computeVisibleFit(person) }))
    .filter(({ fit }) => fit !== null);
  const textMatches = applyText(scope, q);
  const findPeople = (selection) => applyFilters('people', textMatches, selection);
  const people = sortDescending(findPeople(filters), getPersonSortKeys);
  return {
    rows: people.map(({ id, fit }) => ({ id, fit })),
    total: people.length,
    facets: countFacets('people', filters, findPeople),
  };
}

/** The verified clubs and open openings that `viewer` may find. */
function getBoardScope(tables, viewer) {
  const profile = tables.profiles.find(({ id }) => id === viewer.actorId);
  const isExpired = ({ closesOn }) =>
    closesOn && tables.now > new Date(`${closesOn}T23:59:59.999-12:00`);
  const pages = tables.pages.filter(({ id, active }) => active && !isBlocked(tables, viewer, id));
  const clubs = pages
    .filter((page) => page.verified && page.type === 'club')
    .map((page) => ({ ...page, kind: 'club', texts: [page.name, page.city] }));
  const openings = pages.flatMap((page) =>
    tables.openings
      .filter(
        (opening) => opening.pageId === page.id && opening.status === 'open' && !isExpired(opening),
      )
      .map((opening) => ({
        ...opening,
        kind: 'opening',
        verified: page.verified,
        texts: [opening.title, opening.city, page.name],
        fit: profile ? computeFit({ ...profile, ...profile.expectations }, opening) : null,
      })),
  );
  return [...clubs, ...openings];
}

function getOpeningSortKeys({ verified, fit, closesOn, publishedAt }, sort) {
  const keysBySort = {
    newest: [],
    fit: [fit?.matches ?? -1, fit?.nears ?? 0],
    closing: [closesOn ? -Date.parse(closesOn) : -Infinity],
  };
  return [verified, ...keysBySort[sort], publishedAt];
}

const interleaveRows = (openings, clubs) =>
  [...openings, ...clubs].flatMap((_, index) => [
    ...openings.slice(index * OPENINGS_PER_CLUB, (index + 1) * OPENINGS_PER_CLUB),
    ...clubs.slice(index, index + 1),
  ]);

export function computeExpectedBoard(tables, viewer, { q, filters, kind, sort }) {
  const scope = getBoardScope(tables, viewer);
  const textMatches = applyText(scope, q);
  const findOpenings = (selection) =>
    applyFilters('board', textMatches, selection).filter((row) => row.kind === 'opening');

  function findClubs(selection) {
    const matches = applyFilters('board', textMatches, selection);
    const hasOnlyClubFilters = Object.keys(selection).every((filter) =>
      CLUB_FILTERS.includes(filter),
    );
    const isDirectMatch = (club) => hasOnlyClubFilters && matches.some(({ id }) => id === club.id);
    return scope
      .filter((row) => row.kind === 'club')
      .map((club) => ({
        ...club,
        openingCount: matches.filter(({ pageId }) => pageId === club.id).length,
      }))
      .filter((club) => club.openingCount > 0 || isDirectMatch(club));
  }

  const openings = sortDescending(findOpenings(filters), (opening) =>
    getOpeningSortKeys(opening, sort),
  );
  const clubs = sortDescending(findClubs(filters), (club) => [
    club.openingCount > 0,
    club.createdAt,
  ]);
  const rows = { opening: openings, club: clubs }[kind] ?? interleaveRows(openings, clubs);
  return {
    rows: rows.map(({ id, fit, openingCount }) => ({ id, fit, openingCount })),
    total: (kind === 'club' ? clubs : openings).length,
    totals: { openings: openings.length, clubs: clubs.length },
    facets: countFacets('board', filters, kind === 'club' ? findClubs : findOpenings),
  };
}
