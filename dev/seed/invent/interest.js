import { levelsAbove } from '@levelpitch/domain/vocabulary/levels.js';

/** Whether a person would look twice at an opening: their own job, at their level or one up. */
export const wouldWant = (person, opening) =>
  person.readiness !== 'not_looking' &&
  person.role === opening.role &&
  [0, 1].includes(levelsAbove(opening.level, person.level)) &&
  (person.game === opening.game || [person.game, opening.game].includes('both')) &&
  (person.category !== 'player' || person.positions.includes(opening.position)) &&
  person.experience[0]?.organization !== opening.page.name;
