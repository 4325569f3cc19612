import { createProfile } from '@levelpitch/backend/src/services/profiles/editing.js';
import { addExperience } from '@levelpitch/backend/src/services/profiles/experience.js';
import { LOGINS } from '../../logins.js';
import { inventPerson } from '../invent/person.js';
import { inLanes } from '../stage.js';
import CAST from '../words/cast.json' with { type: 'json' };

/** The searches that everyone tries first get a crowd of their own, so that they run to pages. */
const CROWDS = [
  { count: 1815 },
  { count: 110, country: 'ES', role: 'player', position: 'LB' },
  { count: 10, country: 'ES', role: 'player', position: 'LB', level: 'semi_pro' },
  { count: 35, country: 'GB-ENG', role: 'physiotherapist' },
  { count: 30, country: 'ES', role: 'head_coach' },
];

function inventCrowds(world) {
  const aliases = new Set(CAST.map(({ profile }) => profile.alias));
  function newcomer(wanted) {
    const person = inventPerson(world, wanted);
    if (aliases.has(person.profile.alias)) return newcomer(wanted);
    aliases.add(person.profile.alias);
    return person;
  }
  return CROWDS.flatMap(({ count, ...wanted }) =>
    Array.from({ length: world.scaled(count) }, () => newcomer(wanted)),
  );
}

export async function seedPeople(world) {
  const plans = [...CAST, ...inventCrowds(world)].map(({ login, checked, ...plan }, index) => ({
    ...plan,
    email: LOGINS[login]?.email ?? `person${index}@levelpitch.test`,
    checkedName: checked && plan.profile.realName,
  }));

  const people = await inLanes(plans, ({ profile, career, ...holder }) =>
    world.createActor(holder, async (ctx, viewer) => {
      let made = await createProfile(ctx, viewer, profile);
      for (const spell of career) made = await addExperience(ctx, viewer, made.id, spell);
      return made;
    }),
  );
  return { people, crowd: people.slice(CAST.length) };
}
