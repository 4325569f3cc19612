import { once } from 'node:events';
import { describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { sendNotifications } from '@levelpitch/backend/src/services/notifications/notify.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { requestConfirmation } from '../support/confirmations.js';
import { addMember, submitApplication } from '../support/hiring.js';
import { moderatorIn } from '../support/moderator.js';
import { connectSocket } from '../support/sockets.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  createGuardian,
  createYouthProfile,
  REQUEST_MESSAGE,
  sendContactRequest,
} from '../support/youth.js';

const SUSPENSION = { remove: false, suspend: true, note: 'Unsafe.' };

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

describe('a report that the account filed', () => {
  async function fileReport(input) {
    const [reporter, club] = [await world.person(), await world.club()];
    const moderator = await moderatorIn(world);
    const report = { targetType: 'page', targetId: club.id, reason: 'child_safety', ...input };
    const { id } = await dataOf(reporter.post('/reports', report));
    return { reporter, moderator, id };
  }

  test('stays in the moderators’ queue', async () => {
    const { reporter, moderator, id } = await fileReport();
    await deleteAccount(reporter);

    expect(await dataOf(moderator.get('/admin/reports'))).toContainEqual(
      expect.objectContaining({ id, reason: 'child_safety' }),
    );
  });

  test('keeps no text that the reporter wrote', async () => {
    const text = 'He wrote to my son Breixo.';
    const { reporter } = await fileReport({ reason: text, details: text });
    await deleteAccount(reporter);

    expect(await tablesHolding(world, 'Breixo')).toEqual([]);
  });

  test('can still be decided', async () => {
    const { reporter, moderator, id } = await fileReport();
    await deleteAccount(reporter);

    expect((await moderator.post(`/admin/reports/${id}/decision`, SUSPENSION)).status).toBe(200);
  });

  test('can still have its suspension undone', async () => {
    const { reporter, moderator, id } = await fileReport();
    await dataOf(moderator.post(`/admin/reports/${id}/decision`, SUSPENSION));
    await deleteAccount(reporter);

    expect((await moderator.post(`/admin/reports/${id}/restoration`, {})).status).toBe(200);
  });
});

describe('a youth contact request that the account wrote for a page', () => {
  async function sendRequestAsMember() {
    const [club, member] = [await world.club({ verified: true }), await world.account()];
    const youth = await createYouthProfile(await createGuardian(world));
    await addMember(club, member);
    const { id } = await dataOf(sendContactRequest(member, youth));
    return { club, member, youth, id, moderator: await moderatorIn(world) };
  }

  test('loses its message', async () => {
    const { member } = await sendRequestAsMember();
    await deleteAccount(member);

    expect(await tablesHolding(world, REQUEST_MESSAGE)).toEqual([]);
  });

  test('can still be stopped', async () => {
    const { member, moderator, id } = await sendRequestAsMember();
    await deleteAccount(member);

    const { status } = await moderator.post(`/admin/contact-requests/${id}/stop`, {
      note: 'Unsafe.',
    });
    expect(status).toBe(200);
  });

  test('still prevents another request if it was stopped', async () => {
    const { club, member, moderator, youth, id } = await sendRequestAsMember();
    await dataOf(moderator.post(`/admin/contact-requests/${id}/stop`, { note: 'Unsafe.' }));
    await deleteAccount(member);

    expect((await sendContactRequest(club, youth)).error?.code).toBe('contact_stopped');
  });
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
    // The invitation's notification comes from a job, and must not arrive after the deletion.
    await world.jobsDone();
    await deleteAccount(club);
    expect(await getRole(member, club)).toBe('admin');
    expect((await getLatestNotification(member)).kind).toBe('page_inherited');
  });

  test('promotes nobody when a member leaves while its admin is suspended', async () => {
    const [club, leaver, member] = [await world.club(), await world.person(), await world.person()];
    const moderator = await moderatorIn(world);
    await addMember(club, leaver);
    await addMember(club, member);
    await dataOf(moderator.post(`/admin/accounts/${club.accountId}/suspension`, { note: 'Spam.' }));
    await deleteAccount(leaver);
    expect(await getRole(member, club)).toBe('member');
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
    await requestConfirmation(person, club);
    const [request] = await dataOf(club.get(`/pages/${club.id}/confirmations`));
    await dataOf(
      club.patch(`/pages/${club.id}/confirmations/${request.id}`, { status: 'confirmed' }),
    );
    expect((await person.get(path)).data.confirmed).toBe(true);

    await deleteAccount(club);
    expect((await person.get(path)).data.confirmed).toBe(false);
  });
});

test('a notification to an account that is being deleted is dropped', async () => {
  const { ctx } = world;
  const { accountId } = await world.account();
  const deletion = await ctx.pool.connect();
  await deletion.query('BEGIN');
  await deletion.query('DELETE FROM accounts WHERE id = $1', [accountId]);

  const delivery = sendNotifications(ctx, { kind: 'member_invited', accountId });
  await waitUntil(() =>
    ctx.db.one(sql`
      SELECT pid FROM pg_stat_activity WHERE ${deletion.processID} = ANY(pg_blocking_pids(pid))`),
  );
  await deletion.query('COMMIT');
  deletion.release();

  await expect(delivery).resolves.toBeUndefined();
});
