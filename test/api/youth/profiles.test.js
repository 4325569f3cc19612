import { beforeEach, describe, expect, test } from '@jest/globals';
import { sql, update } from '@levelpitch/backend/src/db/sql.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { findViewer } from '@levelpitch/backend/src/services/accounts/viewer.js';
import { createYouth } from '@levelpitch/backend/src/services/youth/editing.js';
import { GUARDIAN_PROFILE } from '@levelpitch/domain/youth.js';
import { PASSWORD } from '../../support/cast.js';
import { dataOf } from '../../support/client.js';
import { addMember } from '../../support/hiring.js';
import { tablesHolding } from '../../support/tables.js';
import { useWorld } from '../../support/useWorld.js';
import {
  createGuardian,
  createYouthProfile,
  CURRENT_YEAR,
  YOUTH_INPUT,
} from '../../support/youth.js';

const world = useWorld();
let guardian, club;

beforeEach(async () => {
  await world.ctx.db.run(sql`DELETE FROM youth_profiles`);
  guardian = await createGuardian(world);
  club = await world.club({ verified: true });
});

async function searchIds(query = '', page = club) {
  const { data, meta } = await page.get(`/youth?${query}`);
  expect(meta.total).toBe(data.length);
  return data.map(({ id }) => id);
}

describe('creating', () => {
  test('generates a code and records consent', async () => {
    expect(await createYouthProfile(guardian)).toMatchObject({
      alias: expect.stringMatching(/^Y-\w{6}$/),
      metrics: YOUTH_INPUT.metrics,
      representativeProfileId: guardian.id,
      state: 'listed',
      consentedAt: expect.any(String),
    });
  });

  test('requires the identity check', async () => {
    const unchecked = await world.person();
    expect((await unchecked.post('/youth', YOUTH_INPUT)).error.code).toBe('identity_unchecked');
  });

  test('requires a profile as the representative', async () => {
    expect((await club.post('/youth', YOUTH_INPUT)).error.code).toBe('representative_needed');
  });

  test.each([
    ['consent', { consent: false }],
    ['birthYear', { birthYear: CURRENT_YEAR - 19 }],
    ['birthYear', { birthYear: CURRENT_YEAR - 2 }],
    ['positions', { positions: [] }],
    ['positions.0', { positions: ['Noa Outeiro'] }],
    ['metrics.heightCm', { metrics: { heightCm: 1.58 } }],
    ['metrics.sprint30mSec', { metrics: { sprint30mSec: 2 } }],
    ['metrics.dominantFoot', { metrics: { dominantFoot: 'Noa' } }],
  ])('rejects an invalid %s: %j', async (field, input) => {
    const { error } = await guardian.post('/youth', { ...YOUTH_INPUT, ...input });
    expect(Object.keys(error.fields)).toEqual([field]);
  });

  test('stores no name that a client sends', async () => {
    const name = 'Noa Marker';
    await createYouthProfile(guardian, { alias: name, realName: name, metrics: { name } });
    expect(await tablesHolding(world, name)).toEqual([]);
  });
});

test('the database refuses text in every column of a youth profile', async () => {
  const { id } = await createYouthProfile(guardian);
  const columns = await world.ctx.db.many(sql`
    SELECT column_name, data_type FROM information_schema.columns WHERE table_name = 'youth_profiles'`);
  expect(columns.length).toBeGreaterThan(0);

  for (const { columnName, dataType } of columns) {
    const text = { ARRAY: ['Noa'], jsonb: '"Noa"' }[dataType] ?? 'Noa';
    const write = world.ctx.db.run(update('youth_profiles', id, { [columnName]: text }));
    await expect(write).rejects.toThrow(/check constraint|data exception/);
  }
});

describe('editing', () => {
  test('changes only the values in the patch', async () => {
    const { id } = await createYouthProfile(guardian);
    const { data } = await guardian.patch(`/youth/${id}`, { metrics: { heightCm: 163 } });
    expect(data.metrics).toEqual({ ...YOUTH_INPUT.metrics, heightCm: 163 });
    expect(await searchIds('height=160_169')).toEqual([id]);
  });

  test('pausing hides the profile until it is resumed', async () => {
    const { id } = await createYouthProfile(guardian);
    await guardian.patch(`/youth/${id}`, { paused: true });
    expect(await searchIds()).toEqual([]);
    expect((await club.get(`/youth/${id}`)).status).toBe(404);

    await guardian.patch(`/youth/${id}`, { paused: false });
    expect(await searchIds()).toEqual([id]);
  });

  test('deleting leaves no trace of the profile', async () => {
    const { id } = await createYouthProfile(guardian);
    await guardian.delete(`/youth/${id}`);
    expect(await searchIds()).toEqual([]);
    expect(await tablesHolding(world, id)).toEqual([]);
  });

  test.each(['patch', 'delete'])('another account gets 404 for %s', async (method) => {
    const { id } = await createYouthProfile(guardian);
    expect((await club[method](`/youth/${id}`, { paused: true })).status).toBe(404);
    expect(await searchIds()).toEqual([id]);
  });
});

describe('an academy', () => {
  let academy, coach;

  beforeEach(async () => {
    academy = await world.club({ verified: true });
    const profile = { ...GUARDIAN_PROFILE, alias: 'Coach', country: 'ES' };
    const { id } = await dataOf(academy.post('/profiles', profile));
    coach = { ...academy.as(id), id };
  });

  test('must be a verified club that the account belongs to', async () => {
    const input = { ...YOUTH_INPUT, relation: 'academy', academyPageId: academy.id };
    expect((await guardian.post('/youth', input)).error.code).toBe('academy_unverified');
  });

  test('unlists its players when it loses verification', async () => {
    await createYouthProfile(coach, { relation: 'academy' });
    await dataOf(academy.patch(`/pages/${academy.id}`, { name: 'Renamed FC' }));
    expect(await searchIds()).toEqual([]);
    expect((await coach.get('/account/youth')).data).toMatchObject([{ state: 'unrepresented' }]);
  });

  test('unlists the players of a member who is removed', async () => {
    const memberPath = await addMember(academy, guardian);
    const { id } = await createYouthProfile(guardian, { relation: 'academy' });
    expect(await searchIds()).toEqual([id]);
    await dataOf(academy.delete(memberPath));
    expect(await searchIds()).toEqual([]);
  });

  test('manages 200 players and no more', async () => {
    const input = { ...YOUTH_INPUT, relation: 'academy' };
    const viewer = await findViewer(world.ctx, academy.accountId, coach.id);
    for (let index = 0; index < 200; index++) await createYouth(world.ctx, viewer, input);

    expect((await coach.get('/account/youth')).meta.total).toBe(200);
    const { error } = await coach.post('/youth', input);
    expect(error).toMatchObject({ code: 'limit_reached', limit: 200 });
  });
});

describe('searching', () => {
  let leftBack, striker;

  beforeEach(async () => {
    leftBack = await createYouthProfile(guardian);
    striker = await createYouthProfile(await createGuardian(world), {
      birthYear: CURRENT_YEAR - 18,
      positions: ['ST'],
      level: 'pro',
      game: 'men',
      metrics: { heightCm: 190, dominantFoot: 'right', sprint30mSec: 3.99 },
    });
  });

  test('is refused to an unverified page and to a profile', async () => {
    for (const viewer of [await world.club(), guardian]) {
      expect((await viewer.get('/youth')).error.code).toBe('verified_pages_only');
      expect((await viewer.get(`/youth/${striker.id}`)).status).toBe(404);
    }
  });

  test('returns sport data only', async () => {
    const { relation, consent, ...sportData } = YOUTH_INPUT;
    const { id, alias } = leftBack;
    const { data } = await club.get('/youth?position=LB');
    expect(data).toEqual([{ id, kind: 'youth', alias, ...sportData, request: null }]);
  });

  test.each([
    `birthYear=${YOUTH_INPUT.birthYear}`,
    'game=women',
    'level=amateur',
    'foot=left',
    'height=140_149,150_159',
    'sprint=4.60_4.79',
    `q=left back ${YOUTH_INPUT.birthYear}`,
  ])('filters by %s', async (query) => {
    expect(await searchIds(query)).toEqual([leftBack.id]);
  });

  test('finds a player by code', async () => {
    expect(await searchIds(`q=${striker.alias.toLowerCase()}`)).toEqual([striker.id]);
  });

  test('counts each option with every filter but its own', async () => {
    const { facets } = (await club.get('/youth?height=from_190')).meta;
    expect(facets.height).toEqual({ '150_159': 1, from_190: 1 });
    expect(facets.sprint).toEqual({ 'to_3.99': 1 });
  });

  test('omits the players of a suspended representative', async () => {
    await changeStanding(world.ctx, guardian.accountId, { suspended: true });
    expect(await searchIds()).toEqual([striker.id]);
  });

  test('omits a player once the year of the 18th birthday has ended', async () => {
    world.clock.advance(Date.UTC(CURRENT_YEAR + 1, 0, 1) - world.clock.now());
    const credentials = { email: club.email, password: PASSWORD };
    const { token } = await dataOf(world.guest.post('/auth/login', credentials));
    const page = world.guest.withHeaders({ Authorization: `Bearer ${token}` });
    expect(await searchIds('', page)).toEqual([leftBack.id]);
  });

  test('omits the players of a representative who blocked the page', async () => {
    await dataOf(guardian.put(`/blocks/${club.id}`));
    expect(await searchIds()).toEqual([striker.id]);
  });

  test('omits the players of a representative who hides from the page', async () => {
    await dataOf(guardian.put(`/profiles/${guardian.id}/hidden-from/${club.id}`));
    expect(await searchIds()).toEqual([striker.id]);
  });

  test('does not reveal a representative to a page that blocks their profile', async () => {
    await dataOf(guardian.patch(`/profiles/${guardian.id}`, { searchable: true }));
    await dataOf(club.put(`/blocks/${guardian.id}`));
    expect(await searchIds()).toContain(leftBack.id);
  });

  test('orders the players of one month by their random id, not by creation', async () => {
    for (let count = 0; count < 6; count++) await createYouthProfile(guardian);
    const ids = await searchIds();
    expect(ids).toEqual(ids.toSorted().reverse());
  });
});
