import { beforeAll, describe, expect, test } from '@jest/globals';
import { insert, sql } from '@levelpitch/backend/src/db/sql.js';
import { dataOf } from '../support/client.js';
import { moderatorIn } from '../support/moderator.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();
const CHECKED = { checkedName: 'Nuria Valcarce' };
const evidence = 'Federation register, club 4471.';

let moderator;
beforeAll(async () => void (moderator = await moderatorIn(world)));

const ask = (club, client = club) => client.post(`/pages/${club.id}/verification`, { evidence });
const stateOf = (club, client = club) => dataOf(client.get(`/pages/${club.id}/verification`));
const decide = (club, decision, by = moderator) =>
  by.post(`/admin/pages/${club.id}/decision`, decision);
const queued = async (club) =>
  (await moderator.get('/admin/page-requests')).data.find(({ id }) => id === club.id);

async function waitingClub(page) {
  const club = await world.club(page, CHECKED);
  await dataOf(ask(club));
  return club;
}

describe('a request', () => {
  test('comes from an identity-checked admin, with evidence and a level', async () => {
    const club = await world.club({}, CHECKED);
    const [member, outsider] = [await world.account(CHECKED), await world.account(CHECKED)];
    await world.ctx.db.run(
      insert('page_members', { pageId: club.id, accountId: member.accountId, role: 'member' }),
    );

    expect((await ask(await world.club())).error.code).toBe('identity_unchecked');
    expect((await ask(await world.club({ level: null }, CHECKED))).error.code).toBe('level_needed');
    expect((await ask(club, member)).error.code).toBe('admins_only');
    expect((await ask(club, outsider)).error.code).toBe('not_yours');
    expect((await moderator.get(`/pages/${club.id}/verification`)).error.code).toBe('not_yours');
    const { error } = await club.post(`/pages/${club.id}/verification`, { evidence: ' ' });
    expect(error.fields.evidence.code).toBe('required');
    expect(await stateOf(club, member)).toEqual({
      status: 'none',
      evidence: null,
      note: null,
      requestedAt: null,
      decidedAt: null,
    });
  });

  test('is filed once, and mailed to moderators as plain text', async () => {
    const name = '<b>Agency</b> {{name}} $t(signature)';
    const agency = await world.club({ type: 'agency', name }, CHECKED);
    const answers = await Promise.all([ask(agency), ask(agency)]);
    expect(answers.map(({ data, error }) => data?.status ?? error.code).sort()).toEqual([
      'already_requested',
      'pending',
    ]);

    expect(await queued(agency)).toMatchObject({
      verification: { evidence },
      members: [{ asked: true, account: { email: agency.email, ...CHECKED } }],
    });
    const mails = await world.findMails(moderator.email, name);
    expect(mails).toMatchObject([
      { html: false, text: expect.stringContaining('/admin/page-requests') },
    ]);
  });
});

describe('a decision', () => {
  test('rejects with a reason, approves the retry, and can be withdrawn', async () => {
    const club = await waitingClub();
    const isVerified = async () => (await moderator.get(`/pages/${club.id}`)).data.verified;
    expect((await decide(club, { approve: false })).error.fields.note.code).toBe('required');

    await decide(club, { approve: false, note: 'The register lists another name.' });
    expect(await stateOf(club)).toMatchObject({
      status: 'rejected',
      note: 'The register lists another name.',
      decidedAt: expect.any(String),
    });
    const [{ text }] = await world.findMails(club.email, 'another name');
    expect(text).toContain(`/pages/${club.id}/verification`);

    expect((await ask(club)).data).toMatchObject({ status: 'pending', decidedAt: null });
    expect((await decide(club, { approve: true })).data).toMatchObject({
      status: 'verified',
      note: null,
    });
    expect(await isVerified()).toBe(true);
    expect((await ask(club)).error.code).toBe('already_verified');

    await moderator.post(`/admin/pages/${club.id}/withdrawal`, { note: 'The club has folded.' });
    expect(await isVerified()).toBe(false);
    expect(await stateOf(club)).toMatchObject({ status: 'rejected', note: 'The club has folded.' });
    const { data } = await club.get('/notifications');
    expect(data.map(({ kind }) => kind)).toEqual([
      'page_unverified',
      'page_verified',
      'page_rejected',
    ]);
  });

  test('cannot be made from a view of the page as it was before an edit', async () => {
    const club = await waitingClub();
    const { requestId } = await queued(club);
    await club.patch(`/pages/${club.id}`, { level: 'elite' });
    expect(await queued(club)).toBeUndefined();
    expect((await decide(club, { approve: true })).error.code).toBe('request_outdated');

    await ask(club);
    expect((await decide(club, { approve: true, requestId })).error.code).toBe('request_outdated');
    expect((await stateOf(club)).status).toBe('pending');
  });

  test('is made once by two moderators at the same moment', async () => {
    const [club, second] = [await waitingClub(), await moderatorIn(world)];
    const answers = await Promise.all([
      decide(club, { approve: true }),
      decide(club, { approve: false, note: 'No.' }, second),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await club.get('/notifications')).data).toHaveLength(1);
    const { data } = await moderator.get('/admin/audit');
    expect(data.filter(({ party }) => party?.id === club.id)).toHaveLength(1);
  });

  test("is not for the page's own members", async () => {
    const club = await moderatorIn(world, await waitingClub());
    expect((await decide(club, { approve: true }, club)).error.code).toBe('own_case');
  });

  test('leaves neither effect nor audit row if its notice cannot be stored', async () => {
    const club = await waitingClub();
    const { db } = world.ctx;
    await db.run(sql`ALTER TABLE notifications ADD CONSTRAINT broken CHECK (false) NOT VALID`);
    const { status } = await decide(club, { approve: true });
    await db.run(sql`ALTER TABLE notifications DROP CONSTRAINT broken`);

    expect([status, world.faults.splice(0).length]).toEqual([500, 1]);
    expect((await stateOf(club)).status).toBe('pending');
    expect(JSON.stringify((await moderator.get('/admin/audit')).data)).not.toContain(club.id);
  });
});
