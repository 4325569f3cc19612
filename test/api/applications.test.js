import { beforeEach, expect, test } from '@jest/globals';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();
let club, person, opening;

beforeEach(async () => {
  club = await world.club({ name: 'Atlético Ribamar', verified: true });
  person = await world.person({ alias: 'Overlap 3', realName: 'Iria Couto' });
  opening = await club.publish();
});

const apply = (note, { id } = opening) =>
  person.post(`/openings/${id}/applications`, { profileId: person.id, note });
const applicants = async () => (await club.get(`/openings/${opening.id}/applications`)).data;

test('a block by another of the account’s profiles does not hide an application', async () => {
  const { id } = (await apply()).data;
  const input = { category: 'coaching', role: 'head_coach', alias: 'Dugout', country: 'ES' };
  const coach = person.withHeaders({
    'X-Acting-As': (await person.post('/profiles', input)).data.id,
  });
  await coach.put(`/blocks/${club.id}`);

  expect((await coach.get('/applications')).data).toMatchObject([{ id }]);
});

test('the club gets the note and the alias, never the name', async () => {
  expect((await apply(' Free from January. ')).status).toBe(201);
  expect(await applicants()).toMatchObject([
    {
      note: 'Free from January.',
      status: 'submitted',
      profile: { name: 'Overlap 3', realName: null },
    },
  ]);
  expect((await club.get('/notifications')).data).toMatchObject([
    { source: { name: 'Overlap 3' } },
  ]);
  expect((await club.get(`/openings/${opening.id}`)).data.applicantCount).toBe(1);
  expect((await person.get(`/openings/${opening.id}`)).data).not.toHaveProperty('applicantCount');
});

test('requests that race make one application and "Already applied"', async () => {
  const answers = await Promise.all(Array.from({ length: 6 }, () => apply()));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
  expect(answers.find(({ error }) => error).error.message).toBe('Already applied');
  expect(await applicants()).toHaveLength(1);
});

test('a closed opening answers "This opening is closed"', async () => {
  await club.patch(`/openings/${opening.id}`, { status: 'closed' });
  expect(await apply()).toMatchObject({
    status: 422,
    error: { message: 'This opening is closed' },
  });
});

test('applying again reuses a withdrawn application', async () => {
  const { id } = (await apply('First try')).data;
  await person.patch(`/applications/${id}`, { status: 'withdrawn' });
  expect((await club.patch(`/applications/${id}`, { status: 'offered' })).status).toBe(403);
  expect((await apply('Second try')).data).toMatchObject({
    id,
    status: 'submitted',
    note: 'Second try',
  });
});

test('there is no cap', async () => {
  const openings = await Promise.all(Array.from({ length: 30 }, () => club.publish()));
  await Promise.all(openings.map((another) => apply(undefined, another)));
  expect((await person.get('/applications?limit=100')).data).toHaveLength(30);
});

test("only a member's look marks it viewed, and the candidate hears of each step", async () => {
  const path = `/applications/${(await apply()).data.id}`;
  expect((await person.get(path)).data.status).toBe('submitted');
  expect((await club.get(path)).data.status).toBe('viewed');
  await club.patch(path, { status: 'shortlisted' });

  const { data, meta } = await person.get('/notifications');
  expect([data.map(({ kind }) => kind), meta.unread]).toEqual([
    ['application_shortlisted', 'application_viewed'],
    2,
  ]);
  await person.post(`/notifications/${data[0].id}/read`);
  expect((await person.get('/notifications')).meta.unread).toBe(1);

  const [mail] = await world.findMails(person.email, 'shortlisted');
  expect(mail.text).toContain('Atlético Ribamar shortlisted you for “First-team left-back”.');
  expect(mail.text).toContain(world.origin + path);
  expect(mail.subject).not.toContain('Ribamar');
});

test('each side sets only its own statuses', async () => {
  const path = `/applications/${(await apply()).data.id}`;
  expect((await person.patch(path, { status: 'offered' })).status).toBe(403);
  expect((await club.patch(path, { status: 'withdrawn' })).status).toBe(403);
  expect((await club.patch(path, { status: 'rejected' })).status).toBe(200);
  expect((await person.patch(path, { status: 'withdrawn' })).status).toBe(403);
});

test('an outsider can neither read it nor apply as someone else', async () => {
  const outsider = await world.club();
  const path = `/applications/${(await apply()).data.id}`;
  expect((await outsider.get(path)).status).toBe(404);
  expect((await outsider.patch(path, { status: 'rejected' })).status).toBe(404);
  expect((await outsider.get('/applications')).data).toEqual([]);
  expect((await outsider.get(`/openings/${opening.id}/applications`)).status).toBe(403);
  expect(
    (await outsider.post(`/openings/${opening.id}/applications`, { profileId: person.id })).status,
  ).toBe(403);
});
