import { beforeEach, describe, expect, test } from '@jest/globals';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { DAY } from '@levelpitch/domain/time.js';
import { dataOf } from '../../support/client.js';
import { addMember, submitApplication } from '../../support/hiring.js';
import { useWorld } from '../../support/useWorld.js';

const EMPTY_FUNNEL = {
  submitted: 0,
  viewed: 0,
  shortlisted: 0,
  rejected: 0,
  offered: 0,
  withdrawn: 0,
};

const world = useWorld();
let club, opening;

beforeEach(async () => {
  club = await world.club({ verified: true });
  opening = await club.publish({ level: 'semi_pro' });
});

async function createApplicant(profile, input) {
  const person = await world.person(profile);
  const { id } = await submitApplication(person, opening, input);
  return { ...person, path: `/applications/${id}` };
}

const listApplicants = (query = '') => club.get(`/openings/${opening.id}/applications?${query}`);
const listAliases = async (query) =>
  (await dataOf(listApplicants(query))).map(({ profile }) => profile.alias);

describe('the list of applicants', () => {
  let exact, near, distant;
  beforeEach(async () => {
    near = await createApplicant({ alias: 'Near', level: 'pro' });
    exact = await createApplicant({ alias: 'Exact', level: 'semi_pro' });
    distant = await createApplicant({ alias: 'Distant', level: 'elite' });
  });

  test.each([
    ['newest', ['Distant', 'Exact', 'Near']],
    ['fit', ['Exact', 'Near', 'Distant']],
  ])('pages through sort=%s in order', async (sort, expectedAliases) => {
    const first = await listApplicants(`sort=${sort}&limit=2`);
    const second = await listApplicants(`sort=${sort}&limit=2&cursor=${first.meta.nextCursor}`);
    expect([...first.data, ...second.data].map(({ profile }) => profile.alias)).toEqual(
      expectedAliases,
    );
    expect(second.meta.nextCursor).toBeNull();
  });

  test('refuses a malformed cursor', async () => {
    expect((await listApplicants('cursor=x')).error.fields).toEqual({
      cursor: { code: 'invalid' },
    });
  });

  test('is reranked when the opening changes', async () => {
    await club.patch(`/openings/${opening.id}`, { level: 'elite' });
    expect(await listAliases('sort=fit')).toEqual(['Distant', 'Near', 'Exact']);
  });

  test('stops ranking by a value once it is hidden', async () => {
    await exact.patch(`/profiles/${exact.id}`, { fieldVisibility: { country: 'hidden' } });
    expect(await listAliases('sort=fit')).toEqual(['Near', 'Distant', 'Exact']);
  });

  test('filters by status, and counts every status', async () => {
    await club.patch(near.path, { status: 'offered' });
    await distant.patch(distant.path, { status: 'withdrawn' });
    expect(await listApplicants('status=offered')).toMatchObject({
      data: [{ profileId: near.id }],
      meta: { funnel: { ...EMPTY_FUNNEL, submitted: 1, offered: 1, withdrawn: 1 } },
    });
  });

  test('omits, and subtracts once, someone who both hides and blocks', async () => {
    await dataOf(near.put(`/profiles/${near.id}/hidden-from/${club.id}`));
    await dataOf(near.put(`/blocks/${club.id}`));
    expect(await listAliases()).toEqual(['Distant', 'Exact']);
    expect((await club.get(`/pages/${club.id}/openings`)).data[0].funnel.submitted).toBe(2);
  });

  test('omits a suspended account until it is restored', async () => {
    await changeStanding(world.ctx, near.accountId, { suspended: true });
    expect(await listApplicants()).toMatchObject({
      data: { length: 2 },
      meta: { funnel: { submitted: 2 } },
    });
    await changeStanding(world.ctx, near.accountId, { suspended: false });
    expect(await listApplicants()).toMatchObject({
      data: { length: 3 },
      meta: { funnel: { submitted: 3 } },
    });
  });
});

describe('sharing details on applying', () => {
  const PROFILE = { realName: 'Iria Couto', bio: 'Captain at Torrebruma.' };
  const getProfile = (user, { id }) => dataOf(user.get(`/profiles/${id}`));

  test('is off by default', async () => {
    expect((await getProfile(club, await createApplicant(PROFILE))).bio).toBeNull();
  });

  test('shows the bio but not the name', async () => {
    const { path } = await createApplicant(PROFILE, { shareDetails: true });
    expect((await club.get(path)).data.profile).toMatchObject({ bio: PROFILE.bio, realName: null });
  });

  test('does not show a hidden field', async () => {
    const person = await createApplicant(
      { ...PROFILE, fieldVisibility: { bio: 'hidden' } },
      { shareDetails: true },
    );
    expect((await getProfile(club, person)).bio).toBeNull();
  });

  test("does not extend to a member's other page", async () => {
    const otherClub = await world.club({ verified: true });
    await addMember(club, otherClub);
    const person = await createApplicant(PROFILE, { shareDetails: true });
    expect((await getProfile(otherClub, person)).bio).toBeNull();
  });

  test('ends on withdrawal', async () => {
    const person = await createApplicant(PROFILE, { shareDetails: true });
    await person.patch(person.path, { status: 'withdrawn' });
    expect((await club.get(person.path)).data.profile.bio).toBeNull();
  });

  test('ends on rejection', async () => {
    const { path } = await createApplicant(PROFILE, { shareDetails: true });
    await club.patch(path, { status: 'rejected' });
    expect((await club.get(path)).data.profile.bio).toBeNull();
  });

  test.each([true, false])(
    'the preview for shareDetails=%s equals what the page then sees',
    async (shareDetails) => {
      const person = await world.person(PROFILE);
      const query = new URLSearchParams({ profileId: person.id, shareDetails });
      const preview = await dataOf(
        person.get(`/openings/${opening.id}/application-preview?${query}`),
      );
      const { id } = await submitApplication(person, opening, { shareDetails });
      expect((await club.get(`/applications/${id}`)).data.profile).toEqual(preview);
    },
  );
});

describe('the answer rate', () => {
  let applicants;
  beforeEach(async () => {
    applicants = await Promise.all(Array.from({ length: 5 }, () => createApplicant()));
  });
  const getAnswerRate = async () =>
    (await applicants[0].get(`/openings/${opening.id}`)).data.answerRate;

  test('counts decisions and replies, but not views', async () => {
    world.clock.advance(3 * DAY);
    await club.patch(applicants[0].path, { status: 'rejected' });
    await club.post(`${applicants[1].path}/replies`, { body: 'Call us.', clientId: '1' });
    await club.get(applicants[2].path);
    expect(await getAnswerRate()).toEqual({ percent: 40, usualDays: 3 });
  });

  test('has no usual time before the first answer', async () => {
    expect(await getAnswerRate()).toEqual({ percent: 0, usualDays: null });
  });

  test('is also on the page itself', async () => {
    const { data } = await applicants[0].get(`/pages/${club.id}`);
    expect(data.answerRate).toEqual({ percent: 0, usualDays: null });
  });

  test('needs five applications that the page could answer', async () => {
    await applicants[1].patch(applicants[1].path, { status: 'withdrawn' });
    expect(await getAnswerRate()).toBeNull();
  });
});
