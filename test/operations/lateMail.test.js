import { expect, test } from '@jest/globals';
import { sql, update } from '@levelpitch/backend/src/db/sql.js';
import { flushOutbox } from '@levelpitch/backend/src/jobs/outbox.js';
import { mailEmailChange } from '@levelpitch/backend/src/services/accounts/securityMail.js';
import { removeModerator } from '@levelpitch/backend/src/services/moderation/moderators.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { submitApplication } from '../support/hiring.js';
import { moderatorIn } from '../support/moderator.js';
import { useWorld } from '../support/useWorld.js';
import { createGuardian, createYouthProfile, sendContactRequest } from '../support/youth.js';

const world = useWorld();

/** Calls `work`, and holds the jobs of `task` that it causes until it has ended. */
async function delayJobs(task, work) {
  const { pool, db } = world.ctx;
  await pool.query(`
    CREATE FUNCTION delay_job() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF NEW.task_id = (SELECT id FROM graphile_worker._private_tasks WHERE identifier = '${task}') THEN
        NEW.run_at := 'infinity';
      END IF;
      RETURN NEW;
    END $$;
    CREATE TRIGGER delay_job BEFORE INSERT ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION delay_job()`);
  await work();
  await flushOutbox(world.ctx);
  await pool.query('DROP FUNCTION delay_job CASCADE');
  await db.run(sql`UPDATE graphile_worker._private_jobs SET run_at = now()`);
}

async function createApplication() {
  const [club, person] = [await world.club(), await world.person()];
  const { id } = await submitApplication(person, await club.publish());
  return { person, setStatus: (status) => dataOf(club.patch(`/applications/${id}`, { status })) };
}

test('a late notification is not mailed after its topic was set to the app only', async () => {
  const { person, setStatus } = await createApplication();

  await delayJobs('mailNotification', async () => {
    await setStatus('shortlisted');
    await dataOf(person.patch('/notifications/settings', { applications: 'app' }));
  });

  expect(await world.mailsTo(person.email)).toEqual([]);
});

test('a late offer is not mailed after a rejection has replaced it', async () => {
  const { person, setStatus } = await createApplication();

  await delayJobs('mailNotification', async () => {
    await setStatus('offered');
    await setStatus('rejected');
  });

  expect(await world.mailsTo(person.email)).toMatchObject([
    { text: expect.not.stringContaining('offer') },
  ]);
});

test('a late contact request is not mailed after a moderator has stopped it', async () => {
  const [moderator, guardian] = [await moderatorIn(world), await createGuardian(world)];
  const [club, youth] = [await world.club({ verified: true }), await createYouthProfile(guardian)];

  await delayJobs('mailNotification', async () => {
    const { id } = await dataOf(sendContactRequest(club, youth));
    await dataOf(moderator.post(`/admin/contact-requests/${id}/stop`, { note: 'Spam.' }));
  });

  expect(await world.mailsTo(guardian.email)).toMatchObject([
    { text: expect.stringContaining('stopped') },
  ]);
});

test('a late suspension is not mailed after the account was restored', async () => {
  const [moderator, person] = [await moderatorIn(world), await world.person()];
  const path = `/admin/accounts/${person.accountId}`;

  await delayJobs('mailStanding', async () => {
    await dataOf(moderator.post(`${path}/suspension`, { note: 'Spam.' }));
    await dataOf(moderator.post(`${path}/restoration`));
  });

  expect(await world.mailsTo(person.email)).toMatchObject([
    { text: expect.stringContaining('no longer suspended') },
  ]);
});

test('a late page request is not mailed to a former moderator', async () => {
  const moderator = await moderatorIn(world);
  const club = await world.club({}, { checkedName: 'Nuria Valcarce' });

  await delayJobs('mailPageRequest', async () => {
    await dataOf(club.post(`/pages/${club.id}/verification`, { evidence: 'League licence' }));
    await removeModerator(world.ctx, { email: moderator.email });
  });

  expect(await world.mailsTo(moderator.email)).toEqual([]);
});

test('the first address is still warned if the e-mail changes twice before that', async () => {
  const person = await world.person();

  await delayJobs('mailEmailChange', async () => {
    for (const email of ['second@example.test', 'third@example.test']) {
      await dataOf(person.post('/account/email/change', { email, password: PASSWORD }));
      const code = await world.getCode(email, 'change_email');
      await dataOf(person.post('/account/email/change/confirm', { code }));
    }
  });

  expect(await world.findMails(person.email, 'another e-mail address')).toHaveLength(1);
});

test('an address that SMTP rejects does not hold up the warning to a later one', async () => {
  const { accountId } = await world.account();
  const previousEmails = ['rejected@', 'accepted@example.test'];
  await world.ctx.db.run(update('accounts', accountId, { previousEmails }));

  await expect(mailEmailChange(world.ctx, { accountId })).rejects.toThrow('SMTP');

  expect(await world.mailsTo('accepted@example.test')).toHaveLength(1);
});
