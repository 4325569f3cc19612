import { beforeAll, describe, expect, test } from '@jest/globals';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { renderOpeningHead } from '@levelpitch/backend/src/services/sharing/linkPreview.js';
import { submitApplication } from '../../support/hiring.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();
let club;

beforeAll(async () => {
  club = await world.club({ name: 'Atlético Ribamar', verified: true });
});

const getPublicOpening = ({ id }) => world.guest.get(`/public/openings/${id}`);

describe('without an account', () => {
  test('an open opening is readable, with nothing about its applicants', async () => {
    const opening = await club.publish();
    const before = await getPublicOpening(opening);
    await submitApplication(await world.person(), opening);
    expect(before.data.title).toBe(opening.title);
    expect((await getPublicOpening(opening)).data).toEqual(before.data);
  });

  test('a draft is not found', async () => {
    expect((await getPublicOpening(await club.publish({ status: 'draft' }))).status).toBe(404);
  });

  test('a closed opening is not found', async () => {
    const opening = await club.publish();
    await club.patch(`/openings/${opening.id}`, { status: 'closed' });
    expect((await getPublicOpening(opening)).status).toBe(404);
  });

  test("a suspended account's opening is not found", async () => {
    const page = await world.club();
    const opening = await page.publish();
    await changeStanding(world.ctx, page.accountId, { suspended: true });
    expect((await getPublicOpening(opening)).status).toBe(404);
  });

  test.each([
    [{ verified: true }, 200],
    [{ verified: false }, 404],
    [{ verified: true, type: 'scout' }, 404],
  ])('the page %j answers %i', async (values, expectedStatus) => {
    const { id } = await world.club(values);
    expect((await world.guest.get(`/public/pages/${id}`)).status).toBe(expectedStatus);
    expect((await world.guest.get(`/public/pages/${id}/openings`)).status).toBe(expectedStatus);
  });
});

describe('JobPosting data', () => {
  async function getJobPosting(values) {
    const head = await renderOpeningHead(world.ctx, (await club.publish(values)).id);
    return JSON.parse(/<script[^>]*>(.*?)<\/script>/.exec(head)[1]);
  }

  test('states the terms in schema.org values', async () => {
    const pay = { min: 1400, max: 1800, currency: 'GBP', period: 'month' };
    expect(await getJobPosting({ country: 'GB-SCT', closesOn: '2099-01-31', pay })).toMatchObject({
      '@type': 'JobPosting',
      employmentType: 'FULL_TIME',
      validThrough: '2099-01-31T23:59:59-12:00',
      hiringOrganization: { name: 'Atlético Ribamar' },
      jobLocation: { address: { addressCountry: 'GB' } },
      baseSalary: { currency: 'GBP', value: { minValue: 1400, maxValue: 1800, unitText: 'MONTH' } },
    });
  });

  test('has the description as escaped paragraphs and lists', async () => {
    const { description } = await getJobPosting({
      description: 'We need <you>:\r\n\uF0B7\tPace\r\no\tOver 30 m\r\n\r\nApply now.',
    });
    expect(description).toBe(
      '<p>We need &lt;you&gt;:</p><ul><li>Pace</li><li>Over 30 m</li></ul><p>Apply now.</p>',
    );
  });
});
