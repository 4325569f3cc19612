import { beforeAll, describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { enqueue } from '@levelpitch/backend/src/jobs/queue.js';
import { camelCase } from 'change-case';
import { OPENING, PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { listMediaFiles } from '../support/media.js';
import { tablesHolding } from '../support/tables.js';
import { useWorld } from '../support/useWorld.js';
import { readTableChecksums } from './databaseState.js';
import { createFixture } from './fixture.js';

/** Every other table must be a section of the export. */
const UNEXPORTED_TABLES = {
  actors: 'ids only',
  application_counts: 'derived',
  codes: 'credentials',
  conversations: 'ids only',
  hidden_conversations: 'hides and blocks that involve a deleted actor',
  idempotency_keys: 'keyed digests',
  identity_checks: 'credentials',
  job_outbox: 'transient',
  listing_changes: 'derived',
  listings: 'derived',
  migrations: 'no personal data',
  rate_counters: 'keyed digests',
  report_suspensions: 'a suspended account cannot sign in',
  row_counts: 'derived',
  search_matches: 'derived',
  shortlist_entries: 'private to a page',
  shortlists: 'private to a page',
  socket_io_attachments: 'transient',
};

/** Deleting the owner must change every other table, so the fixture must give the owner a row in it. */
const UNCHANGED_TABLES = {
  identity_checks: 'a checked account cannot start one',
  job_outbox: 'transient',
  listing_changes: 'emptied by the alerts job',
  migrations: 'no personal data',
  report_suspensions: 'a suspended account cannot sign in',
  shortlists: 'only a page has one',
  conversations: 'kept for the other participant',
  socket_io_attachments: 'transient',
};

const world = useWorld();
let fixture, owner;

/** Adds the owner's rows to the tables that no area of the leak test fills for the owner. */
async function useRemainingFeatures({ viewers, profiles, ownerPage, opening }) {
  const { verifiedPage, moderator } = viewers;
  const entryPath = `/profiles/${owner.id}/experience/${profiles.anonymous.experience[0].id}`;
  await dataOf(owner.post(`${entryPath}/confirmation`, { pageId: verifiedPage.id }));
  await dataOf(owner.post('/saved-searches', { name: 'All', list: 'board', search: {} }));
  await verifiedPage.publish();
  await enqueue(world.ctx, 'sendAlerts', {});
  const keyedOwner = owner.withHeaders({ 'Idempotency-Key': 'key' });
  await dataOf(keyedOwner.post(`/pages/${ownerPage.id}/openings`, OPENING));
  await dataOf(owner.put(`/saved-openings/${opening.id}`));
  await dataOf(
    owner.post('/reports', { targetType: 'page', targetId: verifiedPage.id, reason: 'spam' }),
  );
  await dataOf(
    verifiedPage.post(`/pages/${verifiedPage.id}/member-invitations`, { email: owner.email }),
  );
  const result = await world.ctx.db.one(sql`
    INSERT INTO identity_results (account_id, outcome, created_at)
    VALUES (${owner.accountId}, 'declined', now()) RETURNING id`);
  await dataOf(moderator.post(`/admin/identity-results/${result.id}/review`));
}

beforeAll(async () => {
  fixture = await createFixture(world);
  owner = fixture.viewers.owner;
  await useRemainingFeatures(fixture);
  await world.jobsDone();
});

async function listTables() {
  const rows = await world.ctx.db.many(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  return rows.map(({ tablename }) => tablename);
}

const deleteOwner = () => owner.delete('/account', { password: PASSWORD });

describe('the export', () => {
  test('has rows from every table that is not excluded with a reason', async () => {
    const exported = await dataOf(owner.get('/account/export'));
    const missingTables = (await listTables()).filter(
      (table) => !UNEXPORTED_TABLES[table] && !exported[camelCase(table)]?.length,
    );
    expect(missingTables).toEqual([]);
  });

  test('holds every private text of the owner’s profiles', async () => {
    const exported = JSON.stringify(await dataOf(owner.get('/account/export')));
    const profileMarkers = fixture.markers.entries.filter(
      ({ label, isText }) => isText && label.split('.')[0] in fixture.profiles,
    );
    expect(profileMarkers).not.toEqual([]);
    expect(profileMarkers.filter(({ value }) => !exported.includes(value))).toEqual([]);
  });
});

test('a deletion whose last statement fails changes no table and no file', async () => {
  const readState = async () => [await listMediaFiles(world), await readTableChecksums(world.ctx)];
  const expectedState = await readState();
  await world.ctx.pool.query(`
    CREATE TABLE obstacle (account_id uuid REFERENCES accounts);
    INSERT INTO obstacle SELECT id FROM accounts`);

  const { status } = await deleteOwner();
  await world.ctx.pool.query('DROP TABLE obstacle');

  expect(status).toBe(500);
  expect(world.faults.splice(0)).toHaveLength(1);
  expect(await readState()).toEqual(expectedState);
});

describe('after the deletion', () => {
  let identifiers, mediaIds, checksumsBefore;

  beforeAll(async () => {
    const { accounts, profiles, pages, youthProfiles, media } = await dataOf(
      owner.get('/account/export'),
    );
    const [account] = accounts;
    mediaIds = media.map(({ id }) => id);
    identifiers = [
      ...[account.id, account.email, account.pendingEmail, ...account.checkedName.split(' ')],
      ...profiles.flatMap(({ id, alias, realName, bio }) => [id, alias, realName, bio]),
      ...pages.flatMap(({ id, name }) => [id, name]),
      ...youthProfiles.flatMap(({ id, alias }) => [id, alias]),
      ...mediaIds,
    ].filter(Boolean);
    checksumsBefore = await readTableChecksums(world.ctx);

    await dataOf(deleteOwner());
    await world.jobsDone();
  });

  test('every table has changed that is not excluded with a reason', async () => {
    const checksums = await readTableChecksums(world.ctx);
    const unchangedTables = Object.keys(checksums).filter(
      (table) => checksums[table] === checksumsBefore[table] && !UNCHANGED_TABLES[table],
    );
    expect(unchangedTables).toEqual([]);
  });

  test('no table or job holds an id, name, alias or e-mail of the account', async () => {
    const jobs = JSON.stringify(
      await world.ctx.db.many(sql`SELECT * FROM graphile_worker._private_jobs`),
    );
    const traces = identifiers.filter((identifier) => jobs.includes(identifier));
    for (const identifier of identifiers) {
      const tables = await tablesHolding(world, identifier);
      traces.push(...tables.map((table) => `${identifier} in ${table}`));
    }
    expect(traces).toEqual([]);
  });

  test('the media directory holds only the files of remaining rows', async () => {
    const rows = await world.ctx.db.many(sql`SELECT id FROM media ORDER BY id`);
    expect(mediaIds).not.toEqual([]);
    expect((await listMediaFiles(world)).sort()).toEqual(rows.map(({ id }) => id));
  });

  test('the other side still reads the chat, from a deleted user', async () => {
    const { viewers, conversationId, markers } = fixture;
    const path = `/conversations/${conversationId}`;
    const body = markers.entries.find(({ label }) => label === 'message.body').value;

    const { party } = await dataOf(viewers.unlockingPage.get(path));
    const messages = await dataOf(viewers.unlockingPage.get(`${path}/messages`));
    expect(party).toBeNull();
    expect(messages).toContainEqual(expect.objectContaining({ body, senderId: null }));
  });
});
