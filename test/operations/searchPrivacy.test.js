import { expect, test } from '@jest/globals';
import { dataOf } from '../support/client.js';
import { useDeployment } from './useDeployment.js';

// Writes go to the first process and searches to the second.
const deployment = useDeployment({ processCount: 2 });

const NO_RESULTS = { ids: [], total: 0, proCount: 0 };

async function searchSecondProcess(club, query) {
  const { data, meta } = await deployment.servers[1].createClient(club).get(`/people?${query}`);
  return { ids: data.map(({ id }) => id), total: meta.total, proCount: meta.facets.level.pro };
}

/** Creates a person and a club that finds only that person with `query`. */
async function createMatch(profile, query) {
  const person = await deployment.person({ level: 'pro', anonymous: false, ...profile });
  const club = await deployment.club({ verified: true });
  expect(await searchSecondProcess(club, query)).toEqual({
    ids: [person.id],
    total: 1,
    proCount: 1,
  });
  return { person, club };
}

test.each([
  [{ searchable: false }, { country: 'PT' }, 'country=PT'],
  [{ fieldVisibility: { country: 'hidden' } }, { country: 'IS' }, 'country=IS'],
  [{ anonymous: true }, { realName: 'Marta Quiroga' }, 'q=quiroga'],
])('%j applies to the next search on another process', async (patch, profile, query) => {
  const { person, club } = await createMatch(profile, query);

  await dataOf(person.patch(`/profiles/${person.id}`, patch));

  expect(await searchSecondProcess(club, query)).toEqual(NO_RESULTS);
});

test('hiding from a page applies to its next search on another process', async () => {
  const { person, club } = await createMatch({ country: 'NO' }, 'country=NO');

  await dataOf(person.put(`/profiles/${person.id}/hidden-from/${club.id}`));

  expect(await searchSecondProcess(club, 'country=NO')).toEqual(NO_RESULTS);
});
