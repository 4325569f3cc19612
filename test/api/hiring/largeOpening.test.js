import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { sql, update } from '@levelpitch/backend/src/db/sql.js';
import {
  APPLICANT_BATCH_SIZE,
  updateApplicantsInBatches,
} from '@levelpitch/backend/src/services/applications/openingChanges.js';
import { rankOfFit } from '@levelpitch/domain/finding/fit.js';
import { dataOf } from '../../support/client.js';
import { useWorld } from '../../support/useWorld.js';

const APPLICANT_COUNT = APPLICANT_BATCH_SIZE + 1;

const world = useWorld();
let club, opening;

/** Copies one profile, because creating this many through the API would take too long. */
async function createApplicants() {
  const { id } = await world.person({ level: 'elite' });
  await world.ctx.db.run(sql`
    WITH copies AS (
      INSERT INTO actors (kind) SELECT 'profile' FROM generate_series(2, ${APPLICANT_COUNT}) RETURNING id
    )
    INSERT INTO profiles
    SELECT copy.* FROM profiles, copies, json_populate_record(profiles, to_json(copies)) AS copy
    WHERE profiles.id = ${id}`);
}

beforeAll(async () => {
  club = await world.club();
  await createApplicants();
  await world.ctx.db.run(
    sql`UPDATE accounts SET notification_settings = '{"applications": "app"}'`,
  );
});

beforeEach(async () => {
  opening = await club.publish({ level: 'amateur' });
  await world.ctx.db.run(sql`DELETE FROM notifications`);
  await world.ctx.db.run(sql`
    INSERT INTO applications (opening_id, profile_id, created_at, updated_at)
    SELECT ${opening.id}, id, now(), now() FROM profiles`);
});

async function updateOpening(changes) {
  await dataOf(club.patch(`/openings/${opening.id}`, changes));
  await world.jobsDone();
}

const countClosingNotifications = () =>
  world.ctx.db.one(sql`
    SELECT count(*) AS total_count, count(DISTINCT actor_id) AS profile_count
    FROM notifications WHERE kind = 'opening_closed'`);

const runClosingJob = (closedAt) =>
  updateApplicantsInBatches(world.ctx, { openingId: opening.id, pageId: club.id, closedAt });

test('closing notifies every applicant once', async () => {
  await updateOpening({ status: 'closed' });

  expect(await countClosingNotifications()).toEqual({
    totalCount: APPLICANT_COUNT,
    profileCount: APPLICANT_COUNT,
  });
});

test('a closing job that runs again notifies nobody twice', async () => {
  const closedAt = world.ctx.now();
  await updateOpening({ status: 'closed' });

  await runClosingJob(closedAt);

  expect(await countClosingNotifications()).toMatchObject({ totalCount: APPLICANT_COUNT });
});

test('two concurrent closing jobs notify nobody twice', async () => {
  const closedAt = world.ctx.now();
  await world.ctx.db.run(update('openings', opening.id, { status: 'closed' }));

  await Promise.all([runClosingJob(closedAt), runClosingJob(closedAt)]);

  expect(await countClosingNotifications()).toMatchObject({ totalCount: APPLICANT_COUNT });
});

test('a closing job notifies nobody if the opening is open again', async () => {
  await runClosingJob(world.ctx.now());

  expect(await countClosingNotifications()).toMatchObject({ totalCount: 0 });
});

test('a change of level ranks every applicant again', async () => {
  await updateOpening({ level: 'elite' });

  const ranks = await world.ctx.db.many(
    sql`SELECT DISTINCT fit_rank FROM applications WHERE opening_id = ${opening.id}`,
  );
  const [{ fit }] = await dataOf(club.get(`/openings/${opening.id}/applications`));
  expect(ranks).toEqual([{ fitRank: rankOfFit(fit) }]);
});
