import { expect, test } from '@jest/globals';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { insert, sql } from '@levelpitch/backend/src/db/sql.js';
import { enqueue } from '@levelpitch/backend/src/jobs/queue.js';
import { removeMember } from '@levelpitch/backend/src/services/members/members.js';
import { suspendAccount } from '@levelpitch/backend/src/services/moderation/suspension.js';
import { sendNotifications } from '@levelpitch/backend/src/services/notifications/notify.js';
import { dataOf } from '../support/client.js';
import { moderatorIn } from '../support/moderator.js';
import { useWorld } from '../support/useWorld.js';
import { waitUntil } from '../support/waitUntil.js';

const NOTE = { note: 'Spam.' };

const world = useWorld();

const findBlockedStatement = () =>
  world.ctx.db.one(sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);

/** Runs `change(ctx)`, calls `write`, and commits the change once that write is waiting for it. */
async function writeDuringChange(change, write) {
  let result;
  await transaction(world.ctx, async (ctx) => {
    await change(ctx);
    result = write();
    await waitUntil(findBlockedStatement);
  });
  return result;
}

const writeDuringDeletion = (statement, write) =>
  writeDuringChange(({ db }) => db.run(statement), write);

const writeDuringSuspension = (moderator, { accountId }, write) =>
  writeDuringChange((ctx) => suspendAccount(ctx, moderator, accountId, NOTE), write);

test('a request answers 404 if its target is deleted before the write', async () => {
  const [blocker, person] = [await world.person(), await world.person()];
  await world.jobsDone();

  const response = await writeDuringDeletion(sql`DELETE FROM actors WHERE id = ${person.id}`, () =>
    blocker.put(`/blocks/${person.id}`),
  );

  expect(response.status).toBe(404);
});

test('a job sends nothing if its account is deleted before the write', async () => {
  const { accountId, email } = await world.account();
  const earlierMails = await world.mailsTo(email);

  await writeDuringDeletion(sql`DELETE FROM accounts WHERE id = ${accountId}`, () =>
    enqueue(world.ctx, 'mailCode', { accountId, purpose: 'sign_in' }),
  );

  expect(await world.mailsTo(email)).toEqual(earlierMails);
});

test('an application is refused if its account is suspended before the write', async () => {
  const person = await world.person();
  const opening = await (await world.club()).publish();

  const response = await writeDuringSuspension(await moderatorIn(world), person, () =>
    person.post(`/openings/${opening.id}/applications`, { profileId: person.id }),
  );

  expect(response.status).toBe(401);
});

test('undoing a report does not lift a direct suspension that commits first', async () => {
  const [moderator, person] = [await moderatorIn(world), await world.person()];
  const input = { targetType: 'profile', targetId: person.id, reason: 'spam' };
  const path = `/admin/reports/${(await dataOf(moderator.post('/reports', input))).id}`;
  await dataOf(moderator.post(`${path}/decision`, { ...NOTE, remove: false, suspend: true }));

  const response = await writeDuringSuspension(moderator, person, () =>
    moderator.post(`${path}/restoration`),
  );

  expect(response.status).toBe(409);
});

test('a page notification is not stored for a member whose removal commits first', async () => {
  const [club, member] = [await world.club(), await world.person()];
  const membership = { pageId: club.id, accountId: member.accountId, role: 'member' };
  const { memberId } = await world.ctx.db.one(
    sql`${insert('page_members', membership)} RETURNING membership_id AS member_id`,
  );

  await writeDuringChange(
    (ctx) => removeMember(ctx, club, { id: club.id, memberId }),
    () => sendNotifications(world.ctx, { kind: 'message_received', actorId: club.id }),
  );

  expect(await dataOf(member.get('/notifications'))).toEqual([]);
});
