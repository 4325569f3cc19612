import { describe, expect, test } from '@jest/globals';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { closeExpiredOpenings } from '@levelpitch/backend/src/services/openings/closing.js';
import { DAY, earliestToday } from '@levelpitch/domain/time.js';
import { OPENING } from '../support/cast.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

describe('a page', () => {
  test('shows its verification status to members only, and only they can edit it', async () => {
    const [club, visitor] = [
      await world.club({ website: 'ribamar.example.test' }),
      await world.person(),
    ];
    const path = `/pages/${club.id}`;
    expect((await club.get(path)).data).toMatchObject({
      memberRole: 'admin',
      verificationStatus: 'none',
    });

    const { data } = await visitor.get(path);
    expect(data.website).toBe('https://ribamar.example.test');
    expect(data).not.toHaveProperty('verificationStatus');
    expect((await visitor.patch(path, { name: 'Mine' })).status).toBe(403);
    expect(
      (await club.patch(path, { verified: true, verificationStatus: 'verified' })).data.verified,
    ).toBe(false);
  });

  test.each([{ name: 'Another FC' }, { type: 'agency' }, { country: 'PT' }, { level: 'elite' }])(
    'loses its badge on %j, and not on other edits',
    async (change) => {
      const club = await world.club({ verified: true });
      const path = `/pages/${club.id}`;
      expect(
        (await club.patch(path, { about: 'Founded by dockers.', city: 'Vigo' })).data.verified,
      ).toBe(true);
      expect((await club.patch(path, change)).data).toMatchObject({
        verified: false,
        city: 'Vigo',
      });
    },
  );

  test('disappears with its openings when its only member is suspended', async () => {
    const [club, visitor] = [await world.club({ verified: true }), await world.person()];
    const opening = await club.publish();
    await changeStanding(world.ctx, club.accountId, { suspended: true });
    expect((await visitor.get(`/pages/${club.id}`)).status).toBe(404);
    expect((await visitor.get(`/openings/${opening.id}`)).status).toBe(404);
  });
});

describe('an opening', () => {
  test('goes from a private draft to open, closed and open again', async () => {
    const [club, visitor] = [await world.club(), await world.person()];
    const { id } = await club.publish({ status: 'draft', description: '' });
    const path = `/openings/${id}`;
    const listed = async () =>
      (await visitor.get(`/pages/${club.id}/openings?status=draft,open`)).data.length;
    expect([(await visitor.get(path)).status, await listed()]).toEqual([404, 0]);
    expect((await club.patch(path, { status: 'open' })).error.fields).toEqual({
      description: { code: 'required' },
    });

    const published = await club.patch(path, { status: 'open', description: 'Come and play.' });
    expect([(await visitor.get(path)).status, await listed()]).toEqual([200, 1]);
    expect((await club.patch(path, { status: 'draft' })).error.code).toBe('status_not_allowed');
    expect((await club.delete(path)).error.code).toBe('status_not_allowed');

    await club.patch(path, { status: 'closed' });
    expect([(await visitor.get(path)).data.status, await listed()]).toEqual(['closed', 0]);
    expect((await club.patch(path, { status: 'open' })).data.publishedAt).toBe(
      published.data.publishedAt,
    );
  });

  test('is written only by members, and published only with a confirmed e-mail', async () => {
    const [club, outsider] = [await world.club({}, { confirmed: false }), await world.club()];
    const draft = await club.publish({ status: 'draft' });
    expect((await club.post(`/pages/${club.id}/openings`, OPENING)).error.code).toBe(
      'email_unconfirmed',
    );
    expect((await club.post(`/pages/${outsider.id}/openings`, OPENING)).error.code).toBe(
      'not_yours',
    );
    expect((await outsider.delete(`/openings/${draft.id}`)).status).toBe(404);
    expect((await club.delete(`/openings/${draft.id}`)).status).toBe(200);
  });

  test.each([
    [
      { pay: { min: 1800, max: 1400, currency: 'EUR', period: 'month' } },
      'pay.max',
      { code: 'below_minimum' },
    ],
    [{ pay: { min: 1800, period: 'month' } }, 'pay.currency', { code: 'required' }],
    [{ closesOn: '2020-01-31' }, 'closesOn', { code: 'in_past' }],
    [{ closesOn: '2099-02-30' }, 'closesOn', { code: 'invalid' }],
    [{ description: 'x'.repeat(20_001) }, 'description', { code: 'too_long', limit: 20_000 }],
    [
      { category: 'coaching', role: 'head_coach', contractType: 'loan' },
      'contractType',
      { code: 'not_in_category' },
    ],
  ])('is refused for its fault (%#)', async (change, field, fault) => {
    const club = await world.club();
    const { error } = await club.post(`/pages/${club.id}/openings`, { ...OPENING, ...change });
    expect(error.fields).toEqual({ [field]: fault });
  });

  test('closes itself after its closing date, and tells both sides once', async () => {
    const [club, early, late] = [await world.club(), await world.person(), await world.person()];
    world.clock.freeze();
    const { id } = await club.publish({ closesOn: earliestToday(world.clock.now()) });
    const apply = (person) => person.post(`/openings/${id}/applications`, { profileId: person.id });
    expect((await apply(early)).status).toBe(201);

    world.clock.advance(DAY);
    expect((await apply(late)).status).toBe(422);
    await Promise.all([closeExpiredOpenings(world.ctx), closeExpiredOpenings(world.ctx)]);

    const kindsFor = async (who) => (await who.get('/notifications')).data.map(({ kind }) => kind);
    expect(await kindsFor(early)).toEqual(['opening_closed']);
    expect(await kindsFor(club)).toEqual(['opening_expired', 'application_received']);
  });

  test('pages without a repeat or a gap among equal timestamps, and is counted by level', async () => {
    const club = await world.club();
    world.clock.freeze();
    const levels = ['pro', 'pro', 'pro', 'elite', 'amateur'];
    const ids = (await Promise.all(levels.map((level) => club.publish({ level })))).map(
      ({ id }) => id,
    );

    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { data, meta } = await club.get(`/pages/${club.id}/openings?limit=2&cursor=${cursor}`);
      seen.push(...data.map(({ id }) => id));
      cursor = meta.nextCursor;
    }
    expect(seen.sort()).toEqual(ids.sort());

    const { data, meta } = await club.get(`/pages/${club.id}/openings?level=elite,amateur`);
    expect([data.length, meta.levels]).toEqual([2, { pro: 3, elite: 1, amateur: 1 }]);
  });

  test('is saved once and forgotten again', async () => {
    const [{ id }, person] = [await (await world.club()).publish(), await world.person()];
    await Promise.all([person.put(`/saved-openings/${id}`), person.put(`/saved-openings/${id}`)]);
    expect((await person.get('/saved-openings')).data).toMatchObject([{ id, saved: true }]);

    await person.delete(`/saved-openings/${id}`);
    expect((await person.get(`/openings/${id}`)).data.saved).toBe(false);
  });
});
