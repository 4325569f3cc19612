import { unlock } from '@levelpitch/backend/src/services/privacy/unlocks.js';
import { inLanes } from '../stage.js';

/** The test club has not unlocked the test player, so that whoever signs in can. */
export async function seedUnlocks({ at, chance, crowd, pages, pageNamed, logins }) {
  const unlockable = crowd.filter(({ verified, searchable }) => verified && searchable);
  const drawn = pages
    .filter(({ verified }) => verified)
    .flatMap((page) => {
      const nearby = unlockable.filter(({ country }) => country === page.country);
      const count = page === logins.club ? 12 : chance.whole(0, 3);
      return chance
        .some(nearby, count)
        .map((person) => ({ page, person, age: person.age * chance.between(0.05, 0.6) }));
    });

  const unlocks = [
    { page: pageNamed('Vale Douro SC'), person: logins.player, age: 1.2 },
    { page: pageNamed('Nordhavn BK'), person: logins.player, age: 4 },
    { page: pageNamed('Nordhavn BK'), person: logins.physio, age: 2 },
    ...drawn,
  ];
  await inLanes(unlocks, ({ page, person, age }) => unlock(at(age), page.viewer, person.id));
}
