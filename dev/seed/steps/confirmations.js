import { sql } from '@levelpitch/backend/src/db/sql.js';
import { answerConfirmation } from '@levelpitch/backend/src/services/confirmations/answering.js';
import { askForConfirmation } from '@levelpitch/backend/src/services/confirmations/asking.js';
import { inLanes } from '../stage.js';

const OUTCOMES = { confirmed: 50, pending: 8, declined: 2, unasked: 40 };
const WAITING_AT_TEST_CLUB = 3;

/** Verified people ask the club of their latest spell to confirm it. */
export async function seedConfirmations({ at, chance, people, pageNamed, logins }) {
  const spells = people
    .filter(({ verified, experience }) => verified && experience.length > 0)
    .map((person) => ({ person, club: pageNamed(person.experience[0].organization) }))
    .filter(({ club }) => club?.verified);
  const waiting = spells.filter(({ club }) => club === logins.club).slice(0, WAITING_AT_TEST_CLUB);

  function outcomeOf(spell) {
    if (Object.values(logins).includes(spell.person)) return 'confirmed';
    return waiting.includes(spell) ? 'pending' : chance.key(OUTCOMES);
  }
  const requests = spells
    .map((spell) => ({ ...spell, status: outcomeOf(spell) }))
    .filter(({ status }) => status !== 'unasked');

  await inLanes(requests, async ({ person, club, status }) => {
    const entryId = person.experience[0].id;
    const ctx = at(person.age * (status === 'pending' ? 0.04 : 0.9));
    await askForConfirmation(ctx, person.viewer, { id: person.id, entryId }, { pageId: club.id });
    if (status === 'pending') return;

    const { requestId } = await ctx.db.one(
      sql`SELECT id AS request_id FROM confirmations WHERE experience_id = ${entryId}`,
    );
    // A fresh badge puts the test player at the top of the searches that find them.
    const age = person === logins.player ? 0.2 : person.age * 0.85;
    await answerConfirmation(at(age), club.viewer, { id: club.id, requestId }, { status });
  });
}
