import { beforeAll, describe, expect, test } from '@jest/globals';
import { TARGETS } from '@levelpitch/backend/src/services/moderation/targets.js';
import { REPORT_TARGETS } from '@levelpitch/domain/inputs/report.js';
import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { dataOf } from '../support/client.js';
import { takeIdentityCheck } from '../support/identity.js';
import { moderatorIn } from '../support/moderator.js';
import { photo } from '../support/photos.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

let moderator, reporter;
beforeAll(async () => {
  moderator = await moderatorIn(world, await world.club({ verified: true }));
  reporter = await world.person();
});

const report = (targetType, { id }, by = reporter, more = {}) =>
  by.post('/reports', { targetType, targetId: id, reason: 'asked_for_money', ...more });
const decide = ({ id }, decision, by = moderator) =>
  by.post(`/admin/reports/${id}/decision`, {
    remove: false,
    suspend: false,
    note: 'Charges for trials.',
    ...decision,
  });
const onDesk = async ({ id }, status = 'open') =>
  (await moderator.get(`/admin/reports?status=${status}`)).data.find((row) => row.id === id);
const kindsOf = async (client) =>
  (await client.get('/notifications')).data.map(({ kind }) => kind).sort();
const upload = async (client) => (await dataOf(client.upload(await photo()))).url;

test('everything reportable can be reached, and its removal announced', () => {
  expect(Object.keys(TARGETS)).toEqual(REPORT_TARGETS);
  for (const target of REPORT_TARGETS) expect(NOTIFICATIONS).toHaveProperty(`${target}_removed`);
});

describe('a report', () => {
  test('is only about what the reporter may see', async () => {
    const club = await world.club();
    expect((await report('profile', await world.person({ searchable: false }))).status).toBe(404);
    expect((await report('opening', await club.publish({ status: 'draft' }))).status).toBe(404);
    expect((await report('profile', club)).status).toBe(404);
    expect((await report('account', club)).error.fields.targetType.code).toBe('invalid');
  });

  test('is filed once on a double tap, and again when it says more', async () => {
    const club = await world.club();
    const [first, second] = await Promise.all([report('page', club), report('page', club)]);
    expect([first.status, second.status, first.data.status]).toEqual([201, 201, 'open']);
    expect(second.data.id).toBe(first.data.id);
    expect((await report('page', club, reporter, { details: '300 euros' })).data.id).not.toBe(
      first.data.id,
    );
  });

  test("shows public values only, whatever the moderator's own page has unlocked", async () => {
    const person = await world.person({
      verified: true,
      realName: 'Secret Name',
      bio: 'Secret bio',
      area: 'Vigo',
    });
    await dataOf(moderator.post(`/profiles/${person.id}/unlocks`));
    const shown = await onDesk(await dataOf(report('profile', person)));

    expect(shown.content.texts).toEqual(['Vigo']);
    for (const secret of [
      'Secret',
      person.email,
      person.accountId,
      reporter.id,
      reporter.accountId,
    ]) {
      expect(JSON.stringify(shown)).not.toContain(secret);
    }
  });

  test('is dismissed once, and never by the moderator it concerns', async () => {
    const [witness, second] = [await world.person(), await moderatorIn(world)];
    const filed = await dataOf(report('page', moderator, witness));
    expect((await decide(filed)).error.code).toBe('own_case');

    const answers = await Promise.all([decide(filed, {}, second), decide(filed, {}, second)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await onDesk(filed, 'resolved')).toMatchObject({ removed: false, suspended: false });
    expect(await kindsOf(witness)).toEqual(['report_dismissed']);
  });
});

describe('removing', () => {
  test('an opening deletes it, settles its other reports and tells its applicants', async () => {
    const [club, applicant] = [await world.club(), await world.person()];
    const opening = await club.publish({ title: 'Paid trial', description: 'Wire the fee' });
    await dataOf(
      applicant.post(`/openings/${opening.id}/applications`, { profileId: applicant.id }),
    );
    const filed = [
      await dataOf(report('opening', opening)),
      await dataOf(report('opening', opening, applicant)),
    ];
    expect((await decide(filed[0], { remove: true, note: '' })).error.fields.note.code).toBe(
      'required',
    );

    const answers = await Promise.all(filed.map((each) => decide(each, { remove: true })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await club.patch(`/openings/${opening.id}`, { status: 'open' })).status).toBe(404);
    expect((await reporter.get('/board?kind=opening')).meta.total).toBe(0);
    expect(await tablesHolding(world, 'Wire the fee')).toEqual([]);
    expect(await kindsOf(club)).toEqual(['opening_removed']);
    expect(await kindsOf(applicant)).toEqual(['application_removed', 'report_upheld']);
  });

  test("a profile's content leaves none of it, although it was hidden meanwhile", async () => {
    const person = await world.person({
      alias: 'Abuse',
      realName: 'Abuse',
      bio: 'Abuse',
      area: 'Abuse',
      highlights: [{ url: 'example.test/Abuse' }],
    });
    const photoUrl = await upload(person);
    await dataOf(
      person.post(`/profiles/${person.id}/experience`, {
        title: 'Abuse',
        organization: 'Abuse',
        fromDate: '2020-01-01',
      }),
    );
    const filed = await dataOf(report('profile', person));
    await dataOf(
      person.patch(`/profiles/${person.id}`, { photoUrl, fieldVisibility: { bio: 'hidden' } }),
    );

    await dataOf(decide(filed, { remove: true }));
    expect(await tablesHolding(world, 'Abuse')).toEqual([]);
    expect((await person.download(photoUrl)).status).toBe(404);
    expect(await kindsOf(person)).toEqual(['profile_removed']);
  });

  test("a page's content takes its badge too", async () => {
    const club = await world.club({
      verified: true,
      name: 'Forged FC',
      about: 'Forged',
      city: 'Forged',
    });
    await dataOf(club.patch(`/pages/${club.id}`, { photoUrl: await upload(club) }));
    await dataOf(decide(await dataOf(report('page', club)), { remove: true }));

    expect(await tablesHolding(world, 'Forged')).toEqual([]);
    expect((await club.get(`/pages/${club.id}`)).data).toMatchObject({
      verified: false,
      photoUrl: null,
    });
  });
});

describe('suspending from a report', () => {
  test('is done and undone without the desk learning whose profile it is', async () => {
    const person = await world.person();
    const filed = await dataOf(report('profile', person));
    await dataOf(decide(filed, { suspend: true }));
    expect((await person.get('/account')).status).toBe(401);
    expect(await onDesk(filed, 'resolved')).toMatchObject({ suspended: true, restorable: true });

    await dataOf(moderator.post(`/admin/reports/${filed.id}/restoration`));
    expect((await reporter.get(`/profiles/${person.id}`)).status).toBe(200);
    expect((await moderator.post(`/admin/reports/${filed.id}/restoration`)).status).toBe(409);
    expect((await moderator.get('/admin/audit?limit=2')).data).toMatchObject([
      { action: 'author_restored', accountEmail: null, party: { id: person.id } },
      { action: 'author_suspended', accountEmail: null, party: { id: person.id } },
    ]);
  });

  test('marks the account in no list, only when its whole address is typed', async () => {
    const person = await world.person();
    await takeIdentityCheck(person);
    const filed = await dataOf(report('profile', person));
    await dataOf(decide(filed, { suspend: true }));
    const lookUp = (q) => dataOf(moderator.get(`/admin/accounts?q=${q}`));

    expect((await moderator.get('/admin/identity-results')).data).toMatchObject([
      { account: { suspended: false } },
    ]);
    expect(await lookUp(person.email.slice(0, -1))).toMatchObject([{ suspended: false }]);
    expect(await lookUp(person.email)).toMatchObject([{ suspended: true }]);

    await dataOf(
      moderator.post(`/admin/accounts/${person.accountId}/suspension`, { note: 'Spam.' }),
    );
    expect((await moderator.post(`/admin/reports/${filed.id}/restoration`)).status).toBe(409);
  });

  test('is undone by address with an audit row that names neither address nor profile', async () => {
    const person = await world.person();
    await dataOf(decide(await dataOf(report('profile', person)), { suspend: true }));

    await dataOf(moderator.post(`/admin/accounts/${person.accountId}/restoration`));

    expect(await dataOf(moderator.get('/admin/audit?limit=1'))).toMatchObject([
      { action: 'author_restored', accountEmail: null, party: null },
    ]);
  });

  test("keeps the mark of an account that its page's report had suspended", async () => {
    const person = await world.person();
    const page = await dataOf(
      person.post('/pages', { type: 'scout', name: 'Faro', country: 'ES' }),
    );
    const reports = [await dataOf(report('page', page)), await dataOf(report('profile', person))];

    for (const filed of reports) await dataOf(decide(filed, { suspend: true }));

    const accounts = await dataOf(moderator.get(`/admin/accounts?q=${person.email.slice(0, -1)}`));
    expect(accounts).toMatchObject([{ suspended: true }]);
  });

  test('lasts until each of two reports is restored', async () => {
    const person = await world.person();
    const reports = [
      await dataOf(report('profile', person)),
      await dataOf(report('profile', person, reporter, { reason: 'spam' })),
    ];
    for (const filed of reports) await dataOf(decide(filed, { suspend: true }));

    const statuses = [];
    for (const { id } of reports) {
      await dataOf(moderator.post(`/admin/reports/${id}/restoration`));
      statuses.push((await reporter.get(`/profiles/${person.id}`)).status);
    }

    expect(statuses).toEqual([404, 200]);
  });

  test("on an opening shuts out its page's admins", async () => {
    const club = await world.club({ verified: true });
    await dataOf(
      decide(await dataOf(report('opening', await club.publish())), {
        remove: true,
        suspend: true,
      }),
    );
    expect((await club.get('/account')).status).toBe(401);
    expect((await reporter.get(`/pages/${club.id}`)).status).toBe(404);
  });
});
