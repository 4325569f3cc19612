import { describe, expect, test } from '@jest/globals';
import { findProfile } from '@levelpitch/backend/src/services/profiles/store.js';
import { HOUR } from '@levelpitch/domain/time.js';
import { photo } from '../support/photos.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

const SPELL = {
  title: 'Left-back',
  organization: 'CD Arenal',
  level: 'semi_pro',
  fromDate: '2021-07-01',
};
const DETAILS = {
  realName: 'Iria Couto',
  bio: 'Overlaps all day.',
  area: 'Galicia',
  birthYear: 2000,
  highlights: [{ url: 'https://clips.example.test/iria' }],
  expectations: { salaryMin: 2000, currency: 'EUR', regions: ['PT'], contractTypes: ['loan'] },
};

const edit = (owner, patch) => owner.patch(`/profiles/${owner.id}`, patch);
const seenBy = async (viewer, { id }) => (await viewer.get(`/profiles/${id}`)).data;

describe('completion', () => {
  test('starts at 20%, searchable and anonymous', async () => {
    const owner = await world.person({}, { confirmed: false });
    expect(await seenBy(owner, owner)).toMatchObject({
      completionPct: 20,
      searchable: true,
      anonymous: true,
      missing: [
        'photo',
        'position',
        'level',
        'readiness',
        'expectations',
        'experience',
        'highlight',
        'email',
      ],
    });
  });

  test('reaches 100% with all ten checks', async () => {
    const owner = await world.person({
      ...DETAILS,
      positions: ['LB'],
      level: 'pro',
      readiness: 'open',
    });
    await owner.post(`/profiles/${owner.id}/experience`, SPELL);
    const upload = await owner.upload(await photo());
    expect((await edit(owner, { photoUrl: upload.data.url })).data).toMatchObject({
      completionPct: 100,
      missing: [],
    });
  });
});

describe('editing', () => {
  test('changes only what is named, inside objects too', async () => {
    const owner = await world.person({ ...DETAILS, fieldVisibility: { bio: 'hidden' } });
    const { data } = await edit(owner, {
      area: '',
      expectations: { regions: ['UEFA'] },
      fieldVisibility: { age: 'hidden' },
    });
    expect(data).toMatchObject({
      realName: 'Iria Couto',
      area: null,
      expectations: { salaryMin: 2000, regions: ['UEFA'], contractTypes: ['loan'] },
      fieldVisibility: { bio: 'hidden', age: 'hidden', photo: 'public', salary: 'unlocked' },
    });
  });

  test('loses neither of two edits that race', async () => {
    const owner = await world.person();
    await Promise.all(
      ['bio', 'age', 'photo'].map((field) =>
        edit(owner, { fieldVisibility: { [field]: 'hidden' } }),
      ),
    );
    expect((await seenBy(owner, owner)).fieldVisibility).toMatchObject({
      bio: 'hidden',
      age: 'hidden',
      photo: 'hidden',
    });
  });

  test('takes text as people type and paste it', async () => {
    const owner = await world.person();
    const { data } = await edit(owner, {
      alias: '  Overlap \u00a0 3\u0000 ',
      bio: 'One\r\n\r\n• Two \ud83d',
      highlights: [{ url: ' clips.example.test/a?t=1 ' }],
    });
    expect(data).toMatchObject({
      alias: 'Overlap 3',
      bio: 'One\n\n• Two',
      highlights: [{ url: 'https://clips.example.test/a?t=1', title: null }],
    });
  });

  test.each([
    [{ alias: 'Overlap ✔' }, 'alias', 'imitates_badge'],
    [{ alias: 'Over\u202Elap' }, 'alias', 'direction_override'],
    [{ alias: '\u3164' }, 'alias', 'needs_letters'],
    [{ alias: 'x'.repeat(41) }, 'alias', 'too_long'],
    [{ role: 'physiotherapist' }, 'role', 'not_in_category'],
    [{ positions: ['rehabilitation'] }, 'positions', 'not_in_category'],
    [{ country: 'GB' }, 'country', 'invalid'],
    [{ birthYear: new Date().getFullYear() - 15 }, 'birthYear', 'under_age'],
    [{ highlights: [{ url: 'javascript:alert(1)' }] }, 'highlights.0.url', 'bad_link'],
    [{ expectations: { salaryMin: 900 } }, 'expectations.currency', 'required'],
    [{ fieldVisibility: { realname: 'hidden' } }, 'fieldVisibility', 'invalid'],
  ])('refuses %j and keeps the profile', async (patch, field, code) => {
    const owner = await world.person();
    const before = await seenBy(owner, owner);
    const { status, error } = await edit(owner, { level: 'pro', ...patch });
    expect([status, error.fields[field].code]).toEqual([400, code]);
    expect(await seenBy(owner, owner)).toEqual(before);
  });

  test('cannot set a badge, the completion or the owner', async () => {
    const [owner, other] = [await world.person(), await world.account()];
    const { data } = await edit(owner, {
      verified: true,
      confirmed: true,
      completionPct: 100,
      accountId: other.accountId,
    });
    expect(data).toMatchObject({ verified: false, confirmed: false, completionPct: 30 });
    expect((await other.patch(`/profiles/${owner.id}`, { alias: 'Mine' })).status).toBe(403);
  });

  test('moves a profile up the list only when something public changed', async () => {
    const owner = await world.person();
    const updatedAt = async () => (await findProfile(world.ctx, owner.id)).updatedAt.getTime();
    const before = await updatedAt();
    world.clock.advance(HOUR);

    await edit(owner, {
      realName: 'Iria Couto',
      expectations: { salaryMin: 900, currency: 'EUR' },
    });
    expect(await updatedAt()).toBe(before);
    await edit(owner, { level: 'pro' });
    expect(await updatedAt()).toBeGreaterThanOrEqual(before + HOUR);
  });
});

describe('experience', () => {
  test('is added, edited and removed, the current spell first', async () => {
    const owner = await world.person();
    const path = `/profiles/${owner.id}/experience`;
    await owner.post(path, { ...SPELL, organization: 'Earlier FC', toDate: '2022-06-30' });
    const [current, earlier] = (await owner.post(path, SPELL)).data.experience;
    expect([current.organization, earlier.organization]).toEqual(['CD Arenal', 'Earlier FC']);

    const backwards = await owner.patch(`${path}/${current.id}`, { toDate: '2020-01-01' });
    expect(backwards.error.fields).toEqual({ toDate: { code: 'before_start' } });

    await owner.patch(`${path}/${current.id}`, { title: 'Captain' });
    expect((await owner.delete(`${path}/${earlier.id}`)).data.experience).toEqual([
      { ...current, title: 'Captain' },
    ]);
  });

  test("of someone else cannot be reached through one's own profile", async () => {
    const [owner, other] = [await world.person(), await world.person()];
    const [entry] = (await owner.post(`/profiles/${owner.id}/experience`, SPELL)).data.experience;
    expect((await other.delete(`/profiles/${other.id}/experience/${entry.id}`)).status).toBe(404);
  });
});

describe('what others see', () => {
  const WITHHELD = { realName: null, bio: null, highlights: [], experience: [] };

  test('of an anonymous profile is the card, and for a verified page the public values', async () => {
    const owner = await world.person({ ...DETAILS, alias: 'Overlap 3' });
    for (const viewer of [await world.person(), await world.club()]) {
      expect(await seenBy(viewer, owner)).toMatchObject({
        ...WITHHELD,
        name: 'Overlap 3',
        country: null,
        ageBand: null,
      });
    }
    expect(await seenBy(await world.club({ verified: true }), owner)).toMatchObject({
      ...WITHHELD,
      country: 'ES',
      expectations: { regions: ['PT'], salaryMin: null, currency: null },
      lockedFields: ['realName', 'photo', 'bio', 'experience', 'highlights', 'salary'],
    });
  });

  test('of a named profile follows each field', async () => {
    const fieldVisibility = { bio: 'unlocked', country: 'hidden', salary: 'public' };
    const owner = await world.person({ ...DETAILS, anonymous: false, fieldVisibility });
    const seen = await seenBy(await world.person(), owner);
    expect(seen).toMatchObject({
      name: 'Iria Couto',
      bio: null,
      country: null,
      area: null,
      expectations: { salaryMin: 2000 },
    });
    expect(seen).not.toHaveProperty('birthYear');
  });

  test('of an unsearchable profile is nothing, but for a page that it applied to', async () => {
    const [owner, club, rival] = [
      await world.person({ searchable: false }),
      await world.club(),
      await world.club(),
    ];
    const opening = await club.publish();
    expect((await club.get(`/profiles/${owner.id}`)).status).toBe(404);

    await owner.post(`/openings/${opening.id}/applications`, { profileId: owner.id });
    expect((await club.get(`/profiles/${owner.id}`)).status).toBe(200);
    expect((await rival.get(`/profiles/${owner.id}`)).status).toBe(404);
  });

  test('needs a confirmed e-mail on both sides', async () => {
    const [confirmed, unconfirmed] = [
      await world.person(),
      await world.person({}, { confirmed: false }),
    ];
    expect((await confirmed.get(`/profiles/${unconfirmed.id}`)).status).toBe(404);
    expect((await unconfirmed.get(`/profiles/${confirmed.id}`)).error.code).toBe(
      'email_unconfirmed',
    );
  });
});
