import { once } from 'node:events';
import { describe, expect, test } from '@jest/globals';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { addMember, submitApplication } from '../support/hiring.js';
import { moderatorIn } from '../support/moderator.js';
import { connectSocket } from '../support/sockets.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';
import { createGuardian, createYouthProfile } from '../support/youth.js';

const world = useWorld();

const deleteAccount = (user) => dataOf(user.delete('/account', { password: PASSWORD }));
const getLatestNotification = async (user) => (await user.get('/notifications')).data[0];

test('a wrong password deletes nothing', async () => {
  const user = await world.person();
  expect((await user.delete('/account', { password: 'incorrect' })).status).toBe(403);
  expect((await user.get('/account')).data.actors).toHaveLength(1);
});

test('deletion ends the token and the socket', async () => {
  const user = await world.person();
  const disconnection = once(await connectSocket(world.origin, user), 'disconnect');
  await deleteAccount(user);
  await disconnection;
  expect((await user.get('/account')).status).toBe(401);
});

test('the address can sign up again', async () => {
  const user = await world.person();
  await deleteAccount(user);
  const input = { email: user.email, password: PASSWORD, acceptTerms: true };
  expect((await world.guest.post('/auth/signup', input)).status).toBe(201);
});

test('a representative’s players leave the youth space', async () => {
  const guardian = await createGuardian(world);
  const club = await world.club({ verified: true });
  await createYouthProfile(guardian);
  expect((await club.get('/youth')).meta.total).toBe(1);
  await deleteAccount(guardian);
  expect((await club.get('/youth')).meta.total).toBe(0);
});

describe('a page with other members', () => {
  const getRole = async (user, club) => (await user.get(`/pages/${club.id}`)).data.memberRole;

  test('passes to another admin before any member', async () => {
    const [club, member, admin] = [await world.club(), await world.person(), await world.person()];
    await addMember(club, member);
    await addMember(club, admin, 'admin');
    await deleteAccount(club);
    expect([await getRole(admin, club), await getRole(member, club)]).toEqual(['admin', 'member']);
  });

  test('promotes and notifies a member if it has no other admin', async () => {
    const [club, member] = [await world.club(), await world.person()];
    await addMember(club, member);
    await deleteAccount(club);
    expect(await getRole(member, club)).toBe('admin');
    expect((await getLatestNotification(member)).kind).toBe('page_inherited');
  });

  test('loses its badge if the new admin has no identity check', async () => {
    const [club, member] = [await world.club({ verified: true }), await world.person()];
    await addMember(club, member);
    await deleteAccount(club);
    expect((await member.get(`/pages/${club.id}`)).data.verified).toBe(false);
  });

  test('keeps no note or report that names the deleted member', async () => {
    const club = await world.club({ verified: true });
    const member = await world.account({ checkedName: 'Xoana Quintáns' });
    const [moderator, reporter] = [await moderatorIn(world), await world.person()];
    await addMember(club, member);
    const text = 'Ms Quintáns asked for a fee.';
    const report = { targetType: 'page', targetId: club.id, reason: text, details: text };
    await dataOf(reporter.post('/reports', report));
    await dataOf(moderator.post(`/admin/pages/${club.id}/withdrawal`, { note: text }));
    expect(await tablesHolding(world, 'Quintáns')).toEqual([
      'accounts',
      'audit_log',
      'notifications',
      'reports',
    ]);

    await deleteAccount(member);
    expect(await tablesHolding(world, 'Quintáns')).toEqual([]);
  });
});

describe('a page with no other member', () => {
  test('is deleted, and its applicants are notified', async () => {
    const [club, applicant] = [await world.club(), await world.person()];
    const opening = await club.publish();
    await submitApplication(applicant, opening);
    await deleteAccount(club);

    expect((await applicant.get(`/pages/${club.id}`)).status).toBe(404);
    expect(await getLatestNotification(applicant)).toMatchObject({
      kind: 'opening_deleted',
      details: { title: opening.title },
    });
  });

  test('no longer confirms anyone’s level', async () => {
    const club = await world.club({ verified: true });
    const person = await world.person({ verified: true, realName: 'Iria Couto', level: 'pro' });
    const path = `/profiles/${person.id}`;
    const entry = {
      title: 'Left-back',
      organization: 'Ribamar',
      level: 'pro',
      fromDate: '2020-07-01',
    };
    const { experience } = await dataOf(person.post(`${path}/experience`, entry));
    await dataOf(
      person.post(`${path}/experience/${experience[0].id}/confirmation`, { pageId: club.id }),
    );
    const [request] = await dataOf(club.get(`/pages/${club.id}/confirmations`));
    await dataOf(
      club.patch(`/pages/${club.id}/confirmations/${request.id}`, { status: 'confirmed' }),
    );
    expect((await person.get(path)).data.confirmed).toBe(true);

    await deleteAccount(club);
    expect((await person.get(path)).data.confirmed).toBe(false);
  });
});
