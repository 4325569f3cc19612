import { sql } from '@levelpitch/backend/src/db/sql.js';
import { flushOutbox } from '@levelpitch/backend/src/jobs/outbox.js';

/** The services queued codes and notices that belong to the past, and would bury the mailbox. */
export async function discardMail({ at }) {
  await flushOutbox(at(0));
  await at(0).db.run(sql`
    SELECT FROM graphile_worker.complete_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier LIKE 'mail%')
    )`);
}
