import { describe, expect, test } from '@jest/globals';
import { insert, sql } from '@levelpitch/backend/src/db/sql.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { useWorld } from '../../support/useWorld.js';

// The tests share a database, so each keeps to a country or to names of its own.
const world = useWorld();

const idsOf = ({ data }) => data.map(({ id }) => id);
const namesFound = async (client, path, q) =>
  (await client.get(`${path}?${new URLSearchParams({ q })}`)).data.map(({ name }) => name).sort();
const store = (table, row) => world.ctx.db.run(insert(table, { ...row, createdAt: new Date() }));

describe('people', () => {
  test('are closed to an unconfirmed e-mail, which is not listed either, while the board is open', async () => {
    const newcomer = await world.person({ country: 'AD' }, { confirmed: false });
    const club = await world.club();
    expect((await newcomer.get('/people')).error.code).toBe('email_unconfirmed');
    expect((await newcomer.get('/board')).status).toBe(200);
    expect(idsOf(await club.get('/people?country=AD'))).toEqual([]);

    await changeStanding(world.ctx, newcomer.accountId, { emailVerified: true });
    expect(idsOf(await club.get('/people?country=AD'))).toEqual([newcomer.id]);
  });

  test('typed words become filters, added to those of the URL', async () => {
    const back = { country: 'DK', positions: ['LB'] };
    const semiPro = await world.person({ ...back, level: 'semi_pro', readiness: 'open' });
    const pro = await world.person({ ...back, level: 'pro' });
    await world.person({ ...back, level: 'elite' });

    const answer = await pro.get('/people?q=semi-pro left back denmark&level=pro');
    expect(idsOf(answer)).toEqual([semiPro.id, pro.id]);
    expect(answer.meta).toMatchObject({
      understood: { level: ['semi_pro'], position: ['LB'], country: ['DK'] },
      text: '',
      sort: 'ready',
      facets: { level: { amateur: 0, semi_pro: 1, pro: 1, elite: 1 } },
    });
    expect((await pro.get('/people?q=left back&literal=true')).meta).toMatchObject({
      text: 'left back',
      total: 0,
    });
    expect((await pro.get('/people?q=physi')).meta.suggestions).toContainEqual({
      filter: 'role',
      value: 'physiotherapist',
      text: '',
    });
  });

  test('only the filters of the chosen categories are counted', async () => {
    const { meta } = await (await world.club()).get('/people?category=coaching');
    expect(meta.facets).toHaveProperty('licence');
    expect(meta.facets).not.toHaveProperty('foot');
  });

  test('everyone moves up an age band on 1 January', async () => {
    const year = world.clock.now().getUTCFullYear();
    const player = await world.person({ country: 'MT', birthYear: year - 21 });
    await world.ctx.db.run(sql`UPDATE sessions SET expires_at = expires_at + interval '1 year'`);
    const bands = async () => (await player.get('/people?country=MT&ageBand=18_21')).meta;
    expect(await bands()).toMatchObject({ total: 1, facets: { ageBand: { '18_21': 1 } } });

    world.clock.advance(Date.UTC(year + 1, 0) - world.clock.now());
    expect(await bands()).toMatchObject({ total: 0, facets: { ageBand: { '22_25': 1 } } });
  });

  test('a deleted profile leaves the list, and nothing of it stays in the listings', async () => {
    const [leaver, club] = [await world.person({ country: 'LI' }), await world.club()];
    expect((await club.get('/people?country=LI')).meta.total).toBe(1);
    await world.ctx.db.run(sql`DELETE FROM actors WHERE id = ${leaver.id}`);
    expect((await club.get('/people?country=LI')).meta.total).toBe(0);
    expect(await world.ctx.db.many(sql`SELECT FROM listings WHERE id = ${leaver.id}`)).toEqual([]);
  });
});

describe('text', () => {
  test('is found by its start, without accents, and despite a typo', async () => {
    const names = [
      'Łukasz Żółć',
      'Marta Quiroga',
      'Maria Quiroga',
      '田中太郎',
      '中田英子',
      'Дмитрий',
      'مُحَمَّد',
    ];
    for (const alias of names) await world.person({ alias });
    const viewer = await world.person({ alias: 'Vecino', area: "L'Hospitalet" });

    for (const [q, ...expected] of [
      ['lukasz zol', 'Łukasz Żółć'],
      ['quir mar', 'Maria Quiroga', 'Marta Quiroga'],
      ['marta', 'Marta Quiroga'],
      ['lukazs', 'Łukasz Żółć'],
      ['kukasz', 'Łukasz Żółć'],
      ['ukasz', 'Łukasz Żółć'],
      ['zolk'],
      ['田中', '田中太郎'],
      ['中', '中田英子', '田中太郎'],
      ['田中次郎'],
      ['дмитр', 'Дмитрий'],
      ['محمد', 'مُحَمَّد'.normalize()],
      ['hospitalet', 'Vecino'],
      ['l’hospitalet', 'Vecino'],
      ...['%', "'", '\\', '\0', '⚽'].map((symbol) => [symbol]),
    ]) {
      expect([q, ...(await namesFound(viewer, '/people', q))]).toEqual([q, ...expected]);
    }
  });

  test('a club is found by a name that holds a level or a country', async () => {
    const club = await world.club({ name: 'Pro Valdenora', verified: true });
    await world.club({ name: 'Brisamar España', verified: true, country: 'HN' });
    expect(await namesFound(club, '/board', 'pro valdenora')).toEqual(['Pro Valdenora']);
    const spanish = await world.account({ language: 'es' });
    expect(await namesFound(spanish, '/board', 'brisamar españa')).toEqual(['Brisamar España']);
  });

  test('any active page is found by name, verified ones first', async () => {
    const club = await world.club({ name: 'Ribeloura CF', verified: true });
    const agency = await world.club({ name: 'Ribeloura Talent', type: 'agency', level: null });
    await world.club({ name: 'Ribeloura B' }, { confirmed: false });
    expect(idsOf(await club.get('/pages?q=ribelora'))).toEqual([club.id, agency.id]);
    expect(idsOf(await club.get('/pages?q=ribel&type=agency'))).toEqual([agency.id]);
    expect(idsOf(await club.get('/pages?q=ribel&verified=true'))).toEqual([club.id]);
    const { meta } = await club.get('/pages?q=ribel&limit=1');
    expect(idsOf(await club.get(`/pages?q=ribel&cursor=${meta.nextCursor}`))).toEqual([agency.id]);
  });
});

describe('privacy', () => {
  test('someone who hides from a page changes nothing that its members can observe', async () => {
    const employer = await world.club({ verified: true });
    await world.person({ alias: 'Zubeldia' });
    const searches = [
      'limit=1',
      'q=zubeldio',
      'q=elite zubeldio',
      'country=FO&level=pro',
      'country=FO',
    ];
    const observe = async () => {
      const answers = await Promise.all(searches.map((query) => employer.get(`/people?${query}`)));
      return answers.map(({ data, meta }) =>
        JSON.stringify([data, { ...meta, nextCursor: meta.nextCursor?.length }]),
      );
    };

    const before = await observe();
    const player = await world.person({ alias: 'Elite Zubeldio', country: 'FO', level: 'elite' });
    (await observe()).forEach((answer, at) => expect(answer).not.toBe(before[at]));
    await store('hidden_from', { profileId: player.id, pageId: employer.id });
    expect(await observe()).toEqual(before);
  });

  test('fit tells only a verified page how an anonymous person’s pay compares', async () => {
    const person = await world.person({
      country: 'SM',
      expectations: { salaryMin: 2000, currency: 'EUR' },
      fieldVisibility: { salary: 'public' },
    });
    async function payPointFor(page) {
      const { id } = await page.publish({ pay: { min: 1500, currency: 'EUR', period: 'month' } });
      return (await page.get(`/people?country=SM&openingId=${id}`)).data[0].fit.points.pay;
    }
    const verified = await world.club({ verified: true });
    expect(await payPointFor(await world.club())).toBe('unknown');
    expect(await payPointFor(verified)).toBe('miss');
    await person.patch(`/profiles/${person.id}`, { fieldVisibility: { salary: 'unlocked' } });
    expect(await payPointFor(verified)).toBe('unknown');
  });

  test('only members find candidates for an opening', async () => {
    const { id } = await (await world.club()).publish();
    expect((await (await world.club()).get(`/people?openingId=${id}`)).status).toBe(403);
  });

  test('a cursor is unreadable, and good only for its own list and order', async () => {
    const [viewer] = [await world.person(), await world.person()];
    const { data, meta } = await viewer.get('/people?limit=1');
    expect(Buffer.from(meta.nextCursor, 'base64url').includes(data[0].id)).toBe(false);
    for (const path of [
      `/board?cursor=${meta.nextCursor}`,
      `/people?cursor=${meta.nextCursor.slice(1)}`,
      '/people?cursor=x',
    ]) {
      expect((await viewer.get(path)).error.fields).toEqual({ cursor: { code: 'invalid' } });
    }
  });
});

describe('an empty result', () => {
  test('offers the searches one step away', async () => {
    const here = { country: 'IS', level: 'pro' };
    const viewer = await world.person({ ...here, positions: ['RWB'] });
    await world.person({ ...here, level: 'semi_pro', positions: ['RB'] });

    const { nearest } = (await viewer.get('/people?q=pro right back&country=IS')).meta;
    const country = ['IS'];
    expect(nearest).toEqual([
      {
        reason: 'level_down',
        filter: 'level',
        values: ['semi_pro'],
        total: 1,
        search: { country, level: ['semi_pro'], position: ['RB'] },
      },
      {
        reason: 'position',
        filter: 'position',
        values: ['RWB'],
        total: 1,
        search: { country, level: ['pro'], position: ['RWB'] },
      },
      {
        reason: 'any',
        filter: 'level',
        values: [],
        total: 1,
        search: { country, position: ['RB'] },
      },
      {
        reason: 'any',
        filter: 'position',
        values: [],
        total: 1,
        search: { country, level: ['pro'] },
      },
    ]);
  });

  test('drops more when no single step helps, and keeps literal text literal', async () => {
    const viewer = await world.person({ alias: 'Goalkeeper' });
    const { meta } = await viewer.get('/people?q=goalkeeper&literal=true&country=TV&foot=left');
    expect(meta.nearest).toEqual([
      {
        reason: 'broader',
        filter: null,
        values: [],
        total: 1,
        search: { q: 'goalkeeper', literal: true },
      },
    ]);
  });
});

test.each([
  ['level=pro,legend', { level: { code: 'invalid' } }],
  ['sort=closing', { sort: { code: 'invalid' } }],
  ['q=a&q=b', { q: { code: 'invalid' } }],
  ['openingId=7', { openingId: { code: 'invalid' } }],
  [`q=${'a'.repeat(201)}`, { q: { code: 'too_long', limit: 200 } }],
])('a bad search names its fault (%#)', async (query, fields) => {
  expect((await (await world.account()).get(`/people?${query}`)).error.fields).toEqual(fields);
});
