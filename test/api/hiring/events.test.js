import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { emitToAccounts } from '@levelpitch/backend/src/realtime/events.js';
import { dataOf } from '../../support/client.js';
import { addMember, submitApplication } from '../../support/hiring.js';
import { connectSocket } from '../../support/sockets.js';
import { useWorld } from '../../support/useWorld.js';
import { waitUntil } from '../../support/waitUntil.js';

const world = useWorld();
let club, member, candidate, path, memberSocket;

beforeEach(async () => {
  [club, member, candidate] = [await world.club(), await world.person(), await world.person()];
  await addMember(club, member);
  const { id } = await submitApplication(candidate, await club.publish());
  path = `/applications/${id}`;
  memberSocket = await connectSocket(world.origin, member);
});
afterEach(() => {
  memberSocket.close();
});

/** Events arrive in order, so every earlier one has arrived once the sentinel has. */
async function getMemberEvents() {
  emitToAccounts(world.ctx, [member.accountId], 'sentinel', {});
  await waitUntil(() => memberSocket.getEvents('sentinel').length > 0);
  return memberSocket.getEvents('hiring:changed');
}

test("a member gets an empty event for a colleague's decision", async () => {
  await dataOf(club.patch(path, { status: 'offered' }));
  expect(await waitUntil(() => memberSocket.getEvents('hiring:changed')[0])).toEqual({});
});

test('a member gets an event when an admin invites a colleague', async () => {
  await dataOf(club.post(`/pages/${club.id}/member-invitations`, { email: 'coach@example.test' }));
  expect(await getMemberEvents()).toHaveLength(1);
});

test('a member gets an event when a draft is saved, and another when it is deleted', async () => {
  const draft = await club.publish({ status: 'draft' });
  await dataOf(club.delete(`/openings/${draft.id}`));
  expect(await getMemberEvents()).toHaveLength(2);
});

test('a member gets no event from a candidate who hides from the page', async () => {
  await dataOf(candidate.put(`/profiles/${candidate.id}/hidden-from/${club.id}`));
  await dataOf(candidate.patch(path, { status: 'withdrawn' }));
  expect(await getMemberEvents()).toEqual([]);
});
