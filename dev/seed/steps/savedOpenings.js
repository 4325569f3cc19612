import { saveOpening } from '@levelpitch/backend/src/services/openings/saved.js';
import { wouldWant } from '../invent/interest.js';

const SAVED = 3;

export async function seedSavedOpenings({ at, chance, openings, logins }) {
  for (const person of [logins.player, logins.physio]) {
    const wanted = openings.filter((opening) => wouldWant(person, opening));
    for (const { id, age } of chance.some(wanted, SAVED))
      await saveOpening(at(age / 2), person.viewer, id);
  }
}
