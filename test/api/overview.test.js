import { beforeAll, expect, test } from '@jest/globals';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { MINUTE } from '@levelpitch/domain/time.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { takeIdentityCheck } from '../support/identity.js';
import { moderatorIn } from '../support/moderator.js';
import { useWorld } from '../support/useWorld.js';
import { createGuardian, createYouthProfile, sendContactRequest } from '../support/youth.js';

const CHECKED = { checkedName: 'Nuria Valcarce' };

const TABLE_COUNTS = sql`
  SELECT count(*) AS accounts,
    count(*) FILTER (WHERE kyc_status = 'verified') AS checked_accounts,
    (SELECT count(*) FROM pages WHERE verified) AS verified_pages,
    (SELECT count(*) FROM pages WHERE verification_status = 'pending') AS page_requests,
    (SELECT count(*) FROM contact_requests WHERE NOT reviewed) AS contact_requests,
    (SELECT count(*) FROM identity_results WHERE status = 'open') AS identity_results,
    (SELECT count(*) FROM reports WHERE status = 'open') AS reports
  FROM accounts`;

const world = useWorld();

let moderator;
beforeAll(async () => {
  moderator = await moderatorIn(world);
});

const getOverview = () => dataOf(moderator.get('/admin/overview'));

async function getOverviewCounts() {
  const { queues, totals } = await getOverview();
  const queueCounts = Object.entries(queues).map(([name, { count }]) => [name, count]);
  return { ...totals, ...Object.fromEntries(queueCounts) };
}

const deleteAccount = (client) => dataOf(client.delete('/account', { password: PASSWORD }));

const requestVerification = (club) =>
  dataOf(club.post(`/pages/${club.id}/verification`, { evidence: 'League licence' }));

/** Adds a page request, a contact request, an identity result and a report. */
async function fillQueues() {
  const pendingClub = await world.club({}, CHECKED);
  const verifiedClub = await world.club({ verified: true });
  const person = await world.person();
  const youth = await createYouthProfile(await createGuardian(world));
  await requestVerification(pendingClub);
  await takeIdentityCheck(person, { result: 'fail' });
  const contactRequest = await dataOf(sendContactRequest(verifiedClub, youth));
  const report = await dataOf(
    verifiedClub.post('/reports', { targetType: 'profile', targetId: person.id, reason: 'spam' }),
  );
  return { pendingClub, verifiedClub, person, contactRequest, report };
}

test('the counts equal those of the tables after inserts', async () => {
  await fillQueues();
  expect(await getOverviewCounts()).toMatchObject(await world.ctx.db.one(TABLE_COUNTS));
});

test('the counts equal those of the tables after decisions', async () => {
  const { pendingClub, contactRequest, report } = await fillQueues();
  const [result] = await dataOf(moderator.get('/admin/identity-results'));
  await dataOf(moderator.post(`/admin/pages/${pendingClub.id}/decision`, { approve: true }));
  await dataOf(moderator.post(`/admin/contact-requests/${contactRequest.id}/review`));
  await dataOf(moderator.post(`/admin/identity-results/${result.id}/review`));
  await dataOf(
    moderator.post(`/admin/reports/${report.id}/decision`, { remove: false, suspend: false }),
  );
  expect(await getOverviewCounts()).toMatchObject(await world.ctx.db.one(TABLE_COUNTS));
});

test('the counts equal those of the tables after cascading deletions', async () => {
  const { pendingClub, verifiedClub, person } = await fillQueues();
  for (const client of [pendingClub, verifiedClub, person]) await deleteAccount(client);
  expect(await getOverviewCounts()).toMatchObject(await world.ctx.db.one(TABLE_COUNTS));
});

test('a write is counted without waiting for a transaction that changed the same count', async () => {
  const { accountId } = await world.account();
  const { checkedAccounts } = await getOverviewCounts();
  await transaction(world.ctx, async (ctx) => {
    await changeStanding(ctx, accountId, { ...CHECKED, kycStatus: 'verified' });
    await world.account(CHECKED);
  });
  expect(await getOverviewCounts()).toMatchObject({ checkedAccounts: checkedAccounts + 2 });
});

test('an identity is shared until only one of its accounts remains', async () => {
  const accounts = [await world.account(), await world.account(), await world.account()];
  for (const account of accounts) await takeIdentityCheck(account);
  expect(await getOverviewCounts()).toMatchObject({ sharedIdentities: 3 });
  await deleteAccount(accounts[0]);
  expect(await getOverviewCounts()).toMatchObject({ sharedIdentities: 2 });
  await deleteAccount(accounts[1]);
  expect(await getOverviewCounts()).toMatchObject({ sharedIdentities: 0 });
});

test('pages queue in the order of their requests, not of their creation', async () => {
  const olderClub = await world.club({}, CHECKED);
  const newerClub = await world.club({}, CHECKED);
  for (const club of [newerClub, olderClub]) {
    world.clock.advance(MINUTE);
    await requestVerification(club);
  }
  const queue = await dataOf(moderator.get('/admin/page-requests'));
  expect(queue.slice(-2).map(({ id }) => id)).toEqual([newerClub.id, olderClub.id]);
  expect((await getOverview()).queues.pageRequests.oldestAt).toBe(
    queue[0].verification.requestedAt,
  );
});
