import { beforeEach, describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { sendMessage } from '@levelpitch/backend/src/services/chat/sending.js';
import { DAY, MINUTE } from '@levelpitch/domain/time.js';
import { dataOf } from '../../support/client.js';
import { addMember, submitApplication } from '../../support/hiring.js';
import { openConversation } from '../../support/sockets.js';
import { useWorld } from '../../support/useWorld.js';

const NAMED = { anonymous: false, realName: 'Iria Couto' };

const world = useWorld();

let person, club;
beforeEach(async () => {
  [person, club] = await Promise.all([world.person(), world.club({ name: 'CD Ribeira' })]);
});

const viewPerson = (viewer) => dataOf(viewer.get(`/profiles/${person.id}`));
const getSummary = (owner = person) => dataOf(owner.get('/analytics/views'));
const listNotifications = () => dataOf(person.get('/notifications'));
const updateProfile = (owner, changes) => dataOf(owner.patch(`/profiles/${owner.id}`, changes));
const browseAnonymously = (page) =>
  dataOf(page.patch(`/pages/${page.id}`, { browsesAnonymously: true }));

describe('counting', () => {
  test('a second view counts after exactly a minute, and not before', async () => {
    world.clock.freeze();
    await viewPerson(club);
    world.clock.advance(MINUTE - 1);
    await viewPerson(club);
    expect((await getSummary()).total).toBe(1);

    world.clock.advance(1);
    await viewPerson(club);
    expect(await getSummary()).toMatchObject({
      total: 2,
      viewers: [{ id: club.id, name: 'CD Ribeira', viewCount: 2 }],
    });
  });

  test('reading a profile with skipView counts no view', async () => {
    await dataOf(club.get(`/profiles/${person.id}?skipView=true`));
    expect((await getSummary()).total).toBe(0);
  });

  test('reading a page with skipView counts no view', async () => {
    await dataOf(person.get(`/pages/${club.id}?skipView=true`));
    expect((await getSummary(club)).total).toBe(0);
  });

  test('concurrent requests count once', async () => {
    await Promise.all(Array.from({ length: 5 }, () => viewPerson(club)));
    expect((await getSummary()).total).toBe(1);
  });

  test("the owner's views do not count, whoever they act as", async () => {
    const page = await dataOf(person.post('/pages', { type: 'scout', name: 'Own', country: 'ES' }));
    await viewPerson(person);
    await viewPerson(person.as(page.id));
    expect((await getSummary()).total).toBe(0);
  });

  test('a search result is not a view', async () => {
    await dataOf(club.get('/people'));
    expect((await getSummary()).total).toBe(0);
  });

  test('viewers are paged, the latest first', async () => {
    await viewPerson(club);
    world.clock.advance(MINUTE);
    await viewPerson(await world.person());

    const first = await person.get('/analytics/views?limit=1');
    const second = await person.get(`/analytics/views?cursor=${first.meta.nextCursor}`);
    expect(first.data.viewers).toMatchObject([{ name: 'anonymous profile' }]);
    expect(second.data.viewers).toMatchObject([{ name: 'CD Ribeira' }]);
  });
});

describe('an employee whose account also has an anonymous profile', () => {
  let employer;
  beforeEach(async () => {
    employer = await world.club({ name: 'SD Employer' });
    await addMember(employer, person);
  });

  async function writeMessage(sender, recipient) {
    const conversationId = await openConversation(sender, recipient);
    await sendMessage(world.ctx, sender, { conversationId, body: 'Hello', clientId: '1' });
  }

  async function viewAsEmployer(owner, path) {
    await dataOf(person.as(employer.id).get(path));
    const { viewers } = await getSummary(owner);
    return viewers.map(({ name }) => name);
  }

  test('leaves no view at a club that the profile applied to', async () => {
    await submitApplication(person, await club.publish());
    expect(await viewAsEmployer(club, `/pages/${club.id}`)).toEqual([]);
  });

  test('leaves no view at a person to whom the profile wrote', async () => {
    const scout = await world.person();
    await writeMessage(person, scout);
    expect(await viewAsEmployer(scout, `/profiles/${scout.id}`)).toEqual([]);
  });

  test('is still named to a person who only wrote to the profile', async () => {
    const scout = await world.person();
    await writeMessage(scout, person);
    expect(await viewAsEmployer(scout, `/profiles/${scout.id}`)).toEqual(['SD Employer']);
  });

  test('is still counted at a club that it viewed before the application', async () => {
    await viewAsEmployer(club, `/pages/${club.id}`);
    await submitApplication(person, await club.publish());
    world.clock.advance(MINUTE);

    await viewAsEmployer(club, `/pages/${club.id}`);

    expect((await getSummary(club)).viewers).toMatchObject([{ name: 'SD Employer', viewCount: 2 }]);
  });

  test('is named to any other club', async () => {
    const otherClub = await world.club();
    await submitApplication(person, await otherClub.publish());
    expect(await viewAsEmployer(club, `/pages/${club.id}`)).toEqual(['SD Employer']);
  });
});

describe('anonymity', () => {
  test('a profile that is not anonymous is named', async () => {
    await viewPerson(await world.person(NAMED));
    expect((await getSummary()).viewers).toMatchObject([{ name: 'Iria Couto', anonymous: false }]);
  });

  test('an anonymous view stays anonymous when its viewer ends anonymity', async () => {
    const visitor = await world.person();
    await viewPerson(visitor);
    await updateProfile(visitor, NAMED);
    expect((await getSummary()).viewers).toMatchObject([{ id: null, name: 'anonymous profile' }]);
  });

  test('a named view does not lead to a profile that has become anonymous', async () => {
    const visitor = await world.person(NAMED);
    await viewPerson(visitor);
    await updateProfile(visitor, { anonymous: true });
    expect((await getSummary()).viewers).toMatchObject([{ id: null, viewCount: 1 }]);
  });

  test('the export does not lead to a viewer who has become anonymous', async () => {
    const visitor = await world.person(NAMED);
    await viewPerson(visitor);
    const getExportedViews = async () => (await dataOf(person.get('/account/export'))).views;
    expect(await getExportedViews()).toMatchObject([{ party: { id: visitor.id } }]);

    await updateProfile(visitor, { anonymous: true });
    expect(await getExportedViews()).toMatchObject([{ party: null }]);
  });

  test('an unsearchable profile views anonymously', async () => {
    await viewPerson(await world.person({ ...NAMED, searchable: false }));
    expect(await listNotifications()).toMatchObject([{ source: null }]);
  });

  test('a page can browse anonymously', async () => {
    await browseAnonymously(club);
    await viewPerson(club);
    expect((await getSummary()).viewers).toMatchObject([
      { id: null, name: 'anonymous organization' },
    ]);
  });

  test('only members learn that a page browses anonymously', async () => {
    expect(await browseAnonymously(club)).toHaveProperty('browsesAnonymously', true);
    expect(await dataOf(person.get(`/pages/${club.id}`))).not.toHaveProperty('browsesAnonymously');
  });

  test('an unlock names a page that browses anonymously', async () => {
    const page = await world.club({ verified: true });
    const player = await world.person({ verified: true, realName: 'Brais Neira' });
    await browseAnonymously(page);
    await dataOf(page.post(`/profiles/${player.id}/unlocks`));
    expect(await dataOf(player.get('/notifications'))).toMatchObject([{ source: { id: page.id } }]);
  });

  test('a person is never named to a page', async () => {
    const visitor = await world.person(NAMED);
    await dataOf(visitor.get(`/pages/${club.id}`));
    expect((await getSummary(club)).viewers).toMatchObject([{ id: null, kind: 'profile' }]);
  });
});

describe('no list or count includes', () => {
  const NO_VIEWS = { total: 0, viewers: [] };

  test('a visit to a page from a profile that hides from it', async () => {
    await dataOf(person.put(`/profiles/${person.id}/hidden-from/${club.id}`));
    await dataOf(person.get(`/pages/${club.id}`));
    expect(await getSummary(club)).toMatchObject(NO_VIEWS);
  });

  test.each([
    ['blocked', () => dataOf(person.put(`/blocks/${club.id}`))],
    ['suspended', () => changeStanding(world.ctx, club.accountId, { suspended: true })],
    ['deleted', () => world.ctx.db.run(sql`DELETE FROM actors WHERE id = ${club.id}`)],
  ])('a viewer that has since been %s', async (_state, removeViewer) => {
    await viewPerson(club);
    await removeViewer();
    expect(await getSummary()).toMatchObject(NO_VIEWS);
  });
});

describe('notifications', () => {
  test('arrive once a day per viewer', async () => {
    await viewPerson(club);
    world.clock.advance(DAY - MINUTE);
    await viewPerson(club);
    expect(await listNotifications()).toMatchObject([
      { kind: 'profile_viewed', source: { id: club.id } },
    ]);

    world.clock.advance(2 * MINUTE);
    await viewPerson(club);
    expect(await listNotifications()).toHaveLength(2);
  });

  test('do not identify an anonymous viewer', async () => {
    await browseAnonymously(club);
    await viewPerson(club);
    expect(await listNotifications()).toMatchObject([
      { kind: 'profile_viewed_by_anonymous_page', source: null },
    ]);
  });

  test('do not show the alias of a person who has since become anonymous', async () => {
    const visitor = await world.person(NAMED);
    await viewPerson(visitor);
    await updateProfile(visitor, { anonymous: true });
    expect(await listNotifications()).toEqual([]);
  });

  test('do not name a person who has since been suspended', async () => {
    const visitor = await world.person(NAMED);
    await viewPerson(visitor);
    await changeStanding(world.ctx, visitor.accountId, { suspended: true });
    expect(await listNotifications()).toEqual([]);
  });
});
