import { expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { findViewer } from '@levelpitch/backend/src/services/accounts/viewer.js';
import { findOnBoard } from '@levelpitch/backend/src/services/finding/board.js';
import { openCatalogue } from '@levelpitch/backend/src/services/finding/catalogue.js';
import { findPeople } from '@levelpitch/backend/src/services/finding/people.js';
import { createPage } from '@levelpitch/backend/src/services/pages/editing.js';
import { DAY, later } from '@levelpitch/domain/time.js';
import fc from 'fast-check';
import {
  CHECKED_NAME,
  generateBiased,
  generateRecord,
  openingArbitrary,
  pageArbitrary,
  profileArbitrary,
  searchArbitrary,
} from '../../support/finding/arbitraries.js';
import { OPTIONS } from '../../support/finding/referenceFilters.js';
import {
  computeExpectedBoard,
  computeExpectedPeople,
} from '../../support/finding/referenceSearch.js';
import { openTransaction, WRITES } from '../../support/finding/writes.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

const ACCOUNT_COUNT = 8;
const SERVICES = { people: findPeople, board: findOnBoard };
const REFERENCES = { people: computeExpectedPeople, board: computeExpectedBoard };
// Repeated in the draw, so that the lists grow.
const FREQUENT_WRITES = [
  'createProfile',
  'createProfile',
  'publishOpening',
  'publishOpening',
  'verifyPage',
];

const writeArbitrary = generateRecord({
  name: fc.constantFrom(...Object.keys(WRITES), ...FREQUENT_WRITES),
  accountIndex: fc.nat(ACCOUNT_COUNT - 1),
  rowIndex: fc.nat(999),
  isActive: generateBiased(true, false),
  endStatement: generateBiased('COMMIT', 'ROLLBACK'),
  profile: profileArbitrary,
  page: pageArbitrary,
  opening: openingArbitrary,
});

const readArbitrary = generateRecord({
  search: searchArbitrary,
  rowIndex: fc.nat(999),
  catalogueIndex: fc.nat(1),
  isCandidateSearch: fc.boolean(),
  dayOffset: fc.constantFrom(0, 5),
});

const roundArbitrary = generateRecord({
  // One write per account, because two would wait for each other's locks.
  steps: fc.uniqueArray(generateRecord({ write: writeArbitrary, read: readArbitrary }), {
    minLength: 1,
    maxLength: 4,
    selector: ({ write }) => write.accountIndex,
  }),
  elapsedMs: fc.nat(1),
  reloadsCatalogue: generateBiased(false, true),
});

const pickRow = (rows, index) => rows[index % rows.length];

async function readTables() {
  const { many } = world.ctx.db;
  // Ids are random, so rows are ordered by generated values to keep a seed reproducible.
  const [profiles, pages, openings, pageMembers, hiddenFrom, blocks] = await Promise.all([
    many(sql`SELECT * FROM profiles ORDER BY created_at, alias, real_name, area`),
    many(sql`SELECT * FROM pages ORDER BY created_at, name, city, country`),
    many(sql`SELECT * FROM openings ORDER BY created_at, title, description, city`),
    many(sql`SELECT * FROM page_members`),
    many(sql`SELECT * FROM hidden_from`),
    many(sql`SELECT * FROM blocks`),
  ]);
  return { profiles, pages, openings, pageMembers, hiddenFrom, blocks };
}

async function createPageAdmins() {
  const viewers = [];
  for (const page of fc.sample(pageArbitrary, { seed: 1, numRuns: ACCOUNT_COUNT })) {
    const { accountId } = await world.account({ checkedName: CHECKED_NAME });
    await createPage(world.ctx, await findViewer(world.ctx, accountId), page);
    viewers.push(await findViewer(world.ctx, accountId));
  }
  return viewers;
}

function applyWrite(ctx, { profiles, pages, openings }, viewer, write) {
  const ownProfiles = profiles.filter(({ accountId }) => accountId === viewer.accountId);
  const ownOpenings = openings.filter(({ pageId }) => pageId === viewer.actorId);
  return WRITES[write.name](ctx, {
    ...write,
    viewer,
    profileId: pickRow(ownProfiles, write.rowIndex)?.id,
    openingId: pickRow(ownOpenings, write.rowIndex)?.id,
    otherPageId: pickRow(pages, write.rowIndex).id,
  });
}

/** Follows the cursors to the end, and returns all rows with the first page's `meta`. */
async function fetchAllPages(fetchPage, cursor) {
  const { data, meta } = await fetchPage(cursor);
  const remaining = meta.nextCursor
    ? await fetchAllPages(fetchPage, meta.nextCursor)
    : { data: [] };
  return { data: [...data, ...remaining.data], meta };
}

function normalizeResult({ data, meta: { total, totals, facets } }) {
  // A confederation counts for all its members, of which the reference knows only a few.
  const knownDestinations = OPTIONS.movesTo.map((region) => [region, facets.movesTo?.[region]]);
  return {
    rows: data.map(({ id, fit, openingCount }) => ({ id, fit, openingCount })),
    total,
    totals,
    facets: { ...facets, movesTo: facets.movesTo && Object.fromEntries(knownDestinations) },
  };
}

/** Asserts that a search equals the reference, and returns whether it had several pages. */
async function checkSearch(catalogue, { search, rowIndex, isCandidateSearch, dayOffset }) {
  const now = later(world.clock.now(), dayOffset * DAY);
  const tables = { ...(await readTables()), now };
  const ctx = { ...world.ctx, catalogue, now: () => now };
  const actors = [...tables.pages, ...tables.pages, ...tables.profiles].filter(
    ({ active }) => active,
  );
  const actor = pickRow(actors, rowIndex);
  const viewer = await findViewer(ctx, actor.accountId ?? actor.ownerAccountId, actor.id);
  const ownOpenings = tables.openings.filter(({ pageId }) => pageId === actor.id);
  const opening = isCandidateSearch ? pickRow(ownOpenings, rowIndex) : undefined;

  const { list, filters, ...parameters } = search;
  const query = { ...parameters, ...filters, literal: true, openingId: opening?.id };
  const result = await fetchAllPages((cursor) => SERVICES[list](ctx, viewer, { ...query, cursor }));
  const computeExpected = (overrides) =>
    REFERENCES[list](tables, viewer, { ...search, opening, ...overrides });
  expect(normalizeResult(result)).toEqual(computeExpected());

  const { total, nearest, nextCursor } = result.meta;
  expect(nearest.length > 0).toBe(total === 0 && computeExpected({ q: '', filters: {} }).total > 0);
  for (const alternative of nearest) {
    const { q, literal, ...filters } = alternative.search;
    expect(alternative.total).toBe(computeExpected({ q, filters }).total);
  }
  return nextCursor !== null;
}

test('rows, order, fit, totals and counts equal brute force while transactions commit out of order', async () => {
  world.clock.freeze();
  const viewers = await createPageAdmins();
  const catalogues = [world.ctx.catalogue, await openCatalogue(world.ctx.db)];
  let multiPageSearchCount = 0;

  // Each round builds on the previous one. Its transactions all begin, then end in reverse order.
  const property = fc.asyncProperty(
    roundArbitrary,
    async ({ steps, elapsedMs, reloadsCatalogue }) => {
      world.clock.advance(elapsedMs);
      const tables = await readTables();
      const transactions = [];
      try {
        for (const { write } of steps) {
          transactions.push(await openTransaction(world.ctx));
          await applyWrite(transactions.at(-1).ctx, tables, viewers[write.accountIndex], write);
        }
        if (reloadsCatalogue) catalogues[1] = await openCatalogue(world.ctx.db);
        for (const { write, read } of steps.toReversed()) {
          await transactions.pop().endTransaction(write.endStatement);
          if (await checkSearch(catalogues[read.catalogueIndex], read)) multiPageSearchCount += 1;
        }
      } finally {
        await Promise.all(transactions.map(({ endTransaction }) => endTransaction('ROLLBACK')));
      }
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 200, endOnFailure: true, unbiased: true });
  expect(multiPageSearchCount).toBeGreaterThan(50);
});
