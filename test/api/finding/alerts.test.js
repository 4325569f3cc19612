import { describe, expect, test } from '@jest/globals';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { insert, sql } from '@levelpitch/backend/src/db/sql.js';
import { enqueue } from '@levelpitch/backend/src/jobs/queue.js';
import { findViewer } from '@levelpitch/backend/src/services/accounts/viewer.js';
import {
  CHANGE_BATCH_SIZE,
  detectMatches,
} from '@levelpitch/backend/src/services/alerts/spotting.js';
import { updateProfile } from '@levelpitch/backend/src/services/profiles/editing.js';
import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { DAY } from '@levelpitch/domain/time.js';
import { dataOf } from '../../support/client.js';
import { useWorld } from '../../support/useWorld.js';

// The tests share a database, so each keeps to a country of its own.
const world = useWorld();

async function runJob(task) {
  await enqueue(world.ctx, task, {});
  await world.jobsDone();
}

const keepSessions = () =>
  world.ctx.db.run(sql`UPDATE sessions SET expires_at = expires_at + interval '5 years'`);

async function watch(client, list, search, settings) {
  const { id } = await dataOf(
    client.post('/saved-searches', { name: 'Mine', list, search, ...settings }),
  );
  const path = `/saved-searches/${id}`;
  return {
    path,
    newCount: async () => (await client.get(path)).data.newCount,
    /** The count of each unread notification, once the alerts are out. */
    async alerts() {
      await runJob('sendAlerts');
      const { data } = await client.get('/notifications');
      return data
        .filter(({ subjectId, readAt }) => subjectId === id && !readAt)
        .map(({ details }) => details.count);
    },
  };
}

const edit = (person, patch) => dataOf(person.patch(`/profiles/${person.id}`, patch));

describe('a saved search', () => {
  test('is listed for the actor that saved it, and is nobody else’s', async () => {
    const [person, stranger] = [await world.person(), await world.person()];
    const page = await dataOf(person.post('/pages', { type: 'scout', name: 'Ojo', country: 'ES' }));
    const search = { q: 'left back', level: ['pro'] };
    const { path } = await watch(person.as(page.id), 'people', search);

    expect((await person.get('/saved-searches')).data).toEqual([]);
    expect((await person.as(page.id).get('/saved-searches')).data).toMatchObject([
      { name: 'Mine', list: 'people', search, dailyEmail: false, newCount: 0 },
    ]);
    expect((await person.patch(path, { name: ' Backs ' })).data.name).toBe('Backs');
    for (const method of ['get', 'patch', 'delete'])
      expect((await stranger[method](path)).status).toBe(404);
    await person.delete(path);
    expect((await person.get(path)).status).toBe(404);
  });

  test('is refused when it is malformed, of people without a confirmed e-mail, or one too many', async () => {
    const account = await world.account({ confirmed: false });
    const save = (input) =>
      account.post('/saved-searches', { name: 'All', list: 'board', search: {}, ...input });
    expect((await save({ name: ' ', search: { level: ['legend'] } })).error.fields).toEqual({
      name: { code: 'required' },
      'search.level.0': { code: 'invalid' },
    });
    expect((await save({ list: 'youth' })).error.fields).toEqual({ list: { code: 'invalid' } });
    expect((await save({ list: 'people' })).error.code).toBe('email_unconfirmed');
    for (let count = 0; count < MAX_COUNT.savedSearches; count++) await dataOf(save());
    expect((await save()).error.code).toBe('limit_reached');
  });
});

describe('the alert job', () => {
  test('reports no backlog after a batch that is not full, so the run ends', async () => {
    await world.person({ country: 'TV' });

    expect(await detectMatches(world.ctx)).toBe(false);
  });

  test('handles a backlog of more than one batch in one run', async () => {
    const { id } = await world.person({ country: 'NR' });
    await world.ctx.db.run(sql`
      INSERT INTO listing_changes (listing_id) SELECT ${id} FROM generate_series(1, ${CHANGE_BATCH_SIZE})`);
    const search = await watch(await world.club(), 'people', { country: ['NR'] });
    await world.person({ country: 'NR' });

    expect(await search.alerts()).toEqual([1]);
  });
});

describe('alerts', () => {
  test('come as one notification, which grows until it is seen', async () => {
    const [club, player] = [await world.club(), await world.person()];
    const wanted = { country: 'DK', position: 'LB' };
    await club.publish(wanted);
    const saved = await watch(player, 'board', { q: 'left back denmark' });
    expect(await saved.alerts()).toEqual([]);

    await club.publish(wanted);
    await club.publish({ ...wanted, position: 'GK' });
    await club.publish({ ...wanted, status: 'draft' });
    expect(await saved.alerts()).toEqual([1]);
    await club.publish(wanted);
    expect([await saved.alerts(), await saved.newCount()]).toEqual([[2], 2]);

    expect((await player.patch(saved.path, { seen: true })).data.newCount).toBe(0);
    expect(await saved.alerts()).toEqual([]);
    await club.publish(wanted);
    await runJob('planAlerts');
    expect(await saved.newCount()).toBe(1);
  });

  test('tell of each person once, and never of those who matched from the start', async () => {
    const club = await world.club();
    const early = await world.person({ country: 'NO', level: 'pro' });
    const late = await world.person({ country: 'NO', level: 'amateur' });
    const saved = await watch(club, 'people', { country: ['NO'], level: ['pro'] });
    await edit(early, { alias: 'Renamed' });
    await edit(late, { level: 'pro' });
    expect(await saved.alerts()).toEqual([1]);

    await club.patch(saved.path, { seen: true });
    for (const searchable of [false, true]) {
      for (const person of [early, late]) await edit(person, { searchable });
      expect(await saved.alerts()).toEqual([]);
    }
  });

  test('leave out one’s own profile, private values and whoever hides', async () => {
    const club = await world.club();
    const saved = await watch(club, 'people', { country: ['SE'] });
    await dataOf(
      club.post('/profiles', { category: 'player', role: 'player', alias: 'Own', country: 'SE' }),
    );
    await world.person({ country: 'SE', fieldVisibility: { country: 'unlocked' } });
    const hiding = await world.person();
    await transaction(world.ctx, async (ctx) => {
      await updateProfile(ctx, await findViewer(ctx, hiding.accountId), hiding.id, {
        country: 'SE',
      });
      await ctx.db.run(
        insert('hidden_from', { profileId: hiding.id, pageId: club.id, createdAt: ctx.now() }),
      );
    });
    expect(await saved.alerts()).toEqual([]);
  });

  test('stop counting a person from the request after their privacy changed', async () => {
    const club = await world.club();
    const saved = await watch(club, 'people', { country: ['FI'] });
    const [first, second] = [
      await world.person({ country: 'FI' }),
      await world.person({ country: 'FI' }),
    ];
    expect(await saved.alerts()).toEqual([2]);
    await edit(first, { fieldVisibility: { country: 'hidden' } });
    expect(await saved.newCount()).toBe(1);
    await dataOf(second.put(`/profiles/${second.id}/hidden-from/${club.id}`));
    expect(await saved.newCount()).toBe(0);
    await runJob('sendAlerts');
    expect(await saved.newCount()).toBe(0);
  });

  test('tell of a club when its first opening matches, and not at its second', async () => {
    const player = await world.person();
    const [known, fresh] = [
      await world.club({ verified: true }),
      await world.club({ verified: true }),
    ];
    await known.publish({ country: 'IS' });
    await runJob('sendAlerts');
    const saved = await watch(player, 'board', { kind: 'club', country: ['IS'] });
    for (const club of [known, fresh, fresh, await world.club()])
      await club.publish({ country: 'IS' });
    expect(await saved.alerts()).toEqual([1]);
  });

  test('forgive a typo only if the list did', async () => {
    const [player, club] = [
      await world.person(),
      await world.club({ name: 'Ribamar', verified: true }),
    ];
    const [exact, mistyped] = [
      await watch(player, 'board', { q: 'ribamar' }),
      await watch(player, 'board', { q: 'ribamr' }),
    ];
    await (await world.club({ name: 'Ribomar' })).publish();
    await club.publish();
    expect([await exact.alerts(), await mistyped.alerts()]).toEqual([[1], [1]]);
  });

  test('stop forgiving a typo once the list has an exact match', async () => {
    await world.person({ alias: 'Maria' });
    const saved = await watch(await world.club(), 'people', { q: 'Marta' });
    await world.person({ alias: 'Marta' });
    await runJob('sendAlerts');
    await world.person({ alias: 'Martin' });

    expect(await saved.alerts()).toEqual([1]);
  });

  test('keep forgiving a typo while the exact match is hidden from the searcher', async () => {
    const club = await world.club();
    const hiding = await world.person({ alias: 'Zubeldio' });
    await dataOf(hiding.put(`/profiles/${hiding.id}/hidden-from/${club.id}`));
    await world.person({ alias: 'Zubeldia' });
    const saved = await watch(club, 'people', { q: 'Zubeldio' });
    await world.person({ alias: 'Ane Zubeldia' });

    expect(await saved.alerts()).toEqual([1]);
  });

  test('end for a member who has left the page', async () => {
    const [club, member] = [await world.club(), await world.account()];
    const { accountId } = member;
    await world.ctx.db.run(insert('page_members', { pageId: club.id, accountId, role: 'member' }));
    const saved = await watch(member.as(club.id), 'people', { country: ['EE'] });
    await world.ctx.db.run(sql`DELETE FROM page_members WHERE account_id = ${accountId}`);
    await world.person({ country: 'EE' });
    await runJob('sendAlerts');
    expect((await member.get('/notifications')).data).toEqual([]);
    expect((await member.get(saved.path)).status).toBe(404);
  });
});

test('the daily e-mail is not sent while alerts are set to the app only', async () => {
  const club = await world.club();
  const saved = await watch(club, 'people', { country: ['MN'] }, { dailyEmail: true });
  await dataOf(club.patch('/notifications/settings', { alerts: 'app' }));
  await world.person({ country: 'MN' });

  await runJob('sendAlerts');
  await runJob('planDailyMail');

  expect(await world.findMails(club.email, saved.path)).toEqual([]);
});

test('the daily e-mail tells of each match once, names nobody, and stops with one click', async () => {
  const club = await world.club();
  const saved = await watch(club, 'people', { country: ['LV'] }, { dailyEmail: true });
  async function dailyMails() {
    await runJob('sendAlerts');
    await runJob('planDailyMail');
    return world.findMails(club.email, saved.path);
  }
  await world.person({ country: 'LV', alias: 'Zibens' });
  await dailyMails();
  const [mail, ...others] = await dailyMails();
  expect(others).toEqual([]);
  expect(mail.text).toContain('“Mine” has 1 new match.');
  expect(mail.text).not.toContain('Zibens');

  const [path] = mail.text.match(/\/unsubscribe\S+/);
  const headers = mail.headerLines.map(({ line }) => line.replace(/\s+/g, ' '));
  expect(headers).toContain(`List-Unsubscribe: <${world.origin}/api${path}>`);
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  expect((await world.guest.post(`${path}x`)).status).toBe(400);
  expect((await world.guest.post(path, 'List-Unsubscribe=One-Click')).status).toBe(200);
  await world.person({ country: 'LV' });
  expect(await dailyMails()).toHaveLength(1);
  expect(await saved.newCount()).toBe(2);
});

test('whoever said “open” 60 days ago is asked, and ranks lower until they answer', async () => {
  const open = { country: 'LT', readiness: 'open' };
  const stale = await world.person({ ...open, realName: 'Rasa Vilkė', verified: true });
  world.clock.advance(59 * DAY);
  const recent = await world.person(open);
  const order = async () => (await recent.get('/people?country=LT')).data.map(({ id }) => id);
  await runJob('checkReadiness');
  expect(await order()).toEqual([stale.id, recent.id]);

  world.clock.advance(DAY);
  await runJob('checkReadiness');
  await runJob('checkReadiness');
  expect(await order()).toEqual([recent.id, stale.id]);
  expect((await stale.get('/notifications')).data).toMatchObject([{ kind: 'readiness_check' }]);
  expect(await world.findMails(stale.email, `/profiles/${stale.id}`)).toHaveLength(1);
  await edit(stale, { readiness: 'open' });
  expect(await order()).toEqual([stale.id, recent.id]);
});

test('a club’s confirmation lapses three years after the spell ended', async () => {
  const [club, player] = [
    await world.club({ verified: true }),
    await world.person({ country: 'CY', level: 'pro', realName: 'Nikos Avra', verified: true }),
  ];
  const toDate = world.clock.now().toISOString().slice(0, 10);
  const spell = {
    title: 'Winger',
    organization: 'Ribamar',
    level: 'pro',
    fromDate: '2020-01-01',
    toDate,
  };
  const { experience } = await dataOf(player.post(`/profiles/${player.id}/experience`, spell));
  const confirmation = { experienceId: experience[0].id, pageId: club.id, status: 'confirmed' };
  await world.ctx.db.run(insert('confirmations', { ...confirmation, createdAt: new Date() }));
  await edit(player, {});
  await keepSessions();

  for (const [days, total] of [
    [3 * 365 - 1, 1],
    [4, 0],
  ]) {
    world.clock.advance(days * DAY);
    await runJob('lapseConfirmations');
    expect((await club.get('/people?country=CY&confirmed=true')).meta.total).toBe(total);
  }
});
