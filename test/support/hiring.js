import { dataOf } from './client.js';

export const submitApplication = (person, opening, input) =>
  dataOf(person.post(`/openings/${opening.id}/applications`, { profileId: person.id, ...input }));

/** Invites `user` to `club` and accepts. Returns the API path of the new membership. */
export async function addMember(club, user, role) {
  const { email } = user;
  const { id } = await dataOf(club.post(`/pages/${club.id}/member-invitations`, { email, role }));
  await dataOf(user.post(`/member-invitations/${id}/acceptance`));
  return getMemberPath(club, user);
}

export async function getMemberPath(club, user) {
  const { members } = await dataOf(user.get(`/pages/${club.id}/members`));
  return `/pages/${club.id}/members/${members.find(({ isSelf }) => isSelf).id}`;
}

/** Returns the API path of a new shortlist that holds `people`. */
export async function createShortlist(club, people, name = 'Left-backs') {
  const { id } = await dataOf(club.post(`/pages/${club.id}/shortlists`, { name }));
  for (const person of people) await dataOf(club.put(`/shortlists/${id}/entries/${person.id}`));
  return `/shortlists/${id}`;
}
