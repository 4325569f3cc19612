import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { dataOf } from '../../support/client.js';
import { addMember, createShortlist, submitApplication } from '../../support/hiring.js';
import { setVerificationStatus } from '../../support/pages.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();
let club, person;

beforeEach(async () => {
  club = await world.club({ verified: true });
  person = await world.person({ alias: 'Overlap 3', realName: 'Iria Couto', verified: true });
});

const updateProfile = (changes) => dataOf(person.patch(`/profiles/${person.id}`, changes));

const UNREACHABLE_CASES = [
  [
    'hides from the page',
    () => dataOf(person.put(`/profiles/${person.id}/hidden-from/${club.id}`)),
  ],
  ['blocks the page', () => dataOf(person.put(`/blocks/${club.id}`))],
  ['becomes unsearchable', () => updateProfile({ searchable: false })],
  ['is suspended', () => changeStanding(world.ctx, person.accountId, { suspended: true })],
];

describe('a shortlist', () => {
  let path;
  beforeEach(async () => {
    path = await createShortlist(club, [person]);
  });

  /** The names in the list of entries, in the comparison, and on the shortlist's card. */
  async function getVisibleNames() {
    const entries = await dataOf(club.get(`${path}/entries`));
    const compared = await dataOf(club.get(`${path}/comparison?profileIds=${person.id}`));
    const [{ newestProfiles }] = await dataOf(club.get(`/pages/${club.id}/shortlists`));
    const profiles = [...entries, ...compared].map(({ profile }) => profile);
    return [...profiles, ...newestProfiles].map(({ name }) => name);
  }

  test('is shared with other members, notes included', async () => {
    const colleague = await world.person();
    await addMember(club, colleague);
    await club.patch(`${path}/entries/${person.id}`, { note: 'Watch on Sunday.' });
    expect((await colleague.get(`${path}/entries`)).data).toMatchObject([
      { note: 'Watch on Sunday.' },
    ]);
  });

  test('keeps the note when the person is added again', async () => {
    await club.patch(`${path}/entries/${person.id}`, { note: 'Quick.' });
    await club.put(`${path}/entries/${person.id}`);
    expect((await club.get(`${path}/entries`)).data).toMatchObject([{ note: 'Quick.' }]);
  });

  test('does not exist for the person on it', async () => {
    const responses = [
      await person.get(path),
      await person.get(`${path}/entries`),
      await person.get(`${path}/comparison?profileIds=${person.id}`),
      await person.patch(path, { name: 'Mine' }),
      await person.delete(`${path}/entries/${person.id}`),
      await person.delete(path),
    ];
    for (const { status } of responses) expect(status).toBe(404);
  });

  test('has its three newest people on its card', async () => {
    for (const alias of ['Second', 'Third', 'Fourth']) {
      const { id } = await world.person({ alias });
      await dataOf(club.put(`${path}/entries/${id}`));
    }

    const [{ newestProfiles }] = await dataOf(club.get(`/pages/${club.id}/shortlists`));

    expect(newestProfiles.map(({ alias }) => alias)).toEqual(['Fourth', 'Third', 'Second']);
  });

  test('can be renamed', async () => {
    await club.patch(path, { name: ' January  targets ' });
    expect((await club.get(`/pages/${club.id}/shortlists`)).data).toMatchObject([
      { name: 'January targets' },
    ]);
  });

  test('can be deleted', async () => {
    await club.delete(path);
    expect((await club.get(`/pages/${club.id}/shortlists`)).data).toEqual([]);
  });

  test('drops a removed entry', async () => {
    await club.delete(`${path}/entries/${person.id}`);
    expect(await getVisibleNames()).toEqual([]);
  });

  test('compares at most four people', async () => {
    const profileIds = Array.from({ length: 5 }, () => randomUUID());
    const { error } = await club.get(`${path}/comparison?profileIds=${profileIds}`);
    expect(error.fields.profileIds).toEqual({ code: 'too_many', limit: 4 });
  });

  test.each(UNREACHABLE_CASES)('omits someone who %s', async (_name, makeUnreachable) => {
    await makeUnreachable();
    expect(await getVisibleNames()).toEqual([]);
    expect((await club.get(path)).data.profileIds).toEqual([]);
  });

  test.each([
    [
      'the unlock is revoked',
      () => person.delete(`/profiles/${person.id}/unlocks?pageId=${club.id}`),
    ],
    ['the name is hidden', () => updateProfile({ fieldVisibility: { realName: 'hidden' } })],
    ['the page loses its badge', () => setVerificationStatus(world.ctx, club.id, 'none')],
  ])('returns to the alias when %s', async (_name, endAccess) => {
    await club.post(`/profiles/${person.id}/unlocks`);
    expect(await getVisibleNames()).toEqual(['Iria Couto', 'Iria Couto', 'Iria Couto']);
    await endAccess();
    expect(await getVisibleNames()).toEqual(['Overlap 3', 'Overlap 3', 'Overlap 3']);
  });
});

describe('an invitation to apply', () => {
  let opening;
  beforeEach(async () => {
    opening = await club.publish();
  });
  const sendInvitation = () =>
    club.post(`/openings/${opening.id}/invitations`, { profileId: person.id });
  const listInvitations = () => dataOf(person.get('/invitations'));

  test('is mailed with a link to the opening', async () => {
    await sendInvitation();
    const texts = (await world.mailsTo(person.email)).map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringContaining(`${world.origin}/openings/${opening.id}`));
  });

  test('goes once per person and opening', async () => {
    const responses = await Promise.all([sendInvitation(), sendInvitation()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('still counts as sent after it is dismissed', async () => {
    await sendInvitation();
    await person.delete(`/invitations/${(await listInvitations())[0].id}`);
    const options = await dataOf(
      club.get(`/pages/${club.id}/invitation-options?profileId=${person.id}`),
    );
    expect(options).toMatchObject([{ id: opening.id, invited: true, applied: false }]);
  });

  test('is refused for someone who has applied', async () => {
    await submitApplication(person, opening);
    expect((await sendInvitation()).error.code).toBe('already_applied');
  });

  test.each(UNREACHABLE_CASES)('cannot reach someone who %s', async (_name, makeUnreachable) => {
    await makeUnreachable();
    expect((await sendInvitation()).status).toBe(404);
  });

  test.each([
    ['it is dismissed', ({ id }) => person.delete(`/invitations/${id}`)],
    ['the person applies', () => submitApplication(person, opening)],
    ['the person blocks the page', () => person.put(`/blocks/${club.id}`)],
    ['the opening closes', () => club.patch(`/openings/${opening.id}`, { status: 'closed' })],
  ])('leaves the list when %s', async (_name, endInvitation) => {
    await sendInvitation();
    const [invitation] = await listInvitations();
    expect(invitation.opening.id).toBe(opening.id);
    await endInvitation(invitation);
    expect(await listInvitations()).toEqual([]);
  });
});
