import { dataOf } from './client.js';

const EXPERIENCE = {
  title: 'Left-back',
  organization: 'Ribamar',
  level: 'pro',
  fromDate: '2020-07-01',
};

/** Adds an experience entry to `person`, and asks `club` to confirm it. */
export async function requestConfirmation(person, club) {
  const path = `/profiles/${person.id}/experience`;
  const { experience } = await dataOf(person.post(path, EXPERIENCE));
  await dataOf(person.post(`${path}/${experience[0].id}/confirmation`, { pageId: club.id }));
}
