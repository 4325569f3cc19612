import { expect, test } from '@jest/globals';
import { transaction } from '@levelpitch/backend/src/db/database.js';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { enqueue } from '@levelpitch/backend/src/jobs/queue.js';
import { useWorld } from '../support/useWorld.js';
import { waitUntil } from '../support/waitUntil.js';

const world = useWorld();

const findBlockedStatement = () =>
  world.ctx.db.one(sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);

/** Calls `write`, and commits `deleteStatement` once the write is waiting for the deleted row. */
async function writeDuringDeletion(deleteStatement, write) {
  let result;
  await transaction(world.ctx, async ({ db }) => {
    await db.run(deleteStatement);
    result = write();
    await waitUntil(findBlockedStatement);
  });
  return result;
}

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
