import { fillField, openTab, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';

const CASES = [
  { category: 'player', role: 'player', label: 'Players', query: 'pro players' },
  { category: 'coaching', role: 'goalkeeper_coach', label: 'Coaching', query: 'pro gk coach' },
  {
    category: 'analyst_scout',
    role: 'data_analyst',
    label: 'Analysts & scouts',
    query: 'professional data analyst',
  },
  {
    category: 'medical_performance',
    role: 'physiotherapist',
    label: 'Medical & performance',
    query: 'pro physio spain',
  },
  {
    category: 'academy_youth',
    role: 'academy_manager',
    label: 'Academy & youth',
    query: 'academy manager pro',
  },
  {
    category: 'media_commercial',
    role: 'press_officer',
    label: 'Media & commercial',
    query: 'Pro Press Officer',
  },
];

/** Creates a person and an opening at two levels in every category. Returns their club. */
async function createListings(world) {
  const club = await world.club({ verified: true });
  for (const [index, { category, role }] of CASES.entries()) {
    await world.person({ category, role, level: 'pro', alias: `Expected ${index}` });
    await world.person({ category, role, level: 'amateur', alias: `Excluded ${index}` });
    await club.publish({ category, role, level: 'pro', title: `Expected ${index}` });
    await club.publish({ category, role, level: 'amateur', title: `Excluded ${index}` });
  }
  return club;
}

async function openOnlyResult(page, expectedName) {
  const results = page.getByRole('link', { name: /Expected|Excluded/ });
  await expect(results).toHaveCount(1);
  await results.click();
  await expect(page.getByRole('heading', { name: expectedName })).toBeVisible();
}

for (const [index, { label, query }] of CASES.entries()) {
  test(`${label}: finds a person and an opening in three taps`, async ({ world, page }) => {
    await signIn(page, await createListings(world));

    for (const tab of ['People', 'Openings']) {
      await openTab(page, tab);
      await page.getByRole('checkbox', { name: label }).click();
      await page.getByRole('checkbox', { name: 'Pro 1', exact: true }).click();
      await openOnlyResult(page, `Expected ${index}`);
      await page.goBack();
    }
  });

  test(`${label}: finds a person and an opening by typing`, async ({ world, page }) => {
    await signIn(page, await createListings(world));

    for (const tab of ['People', 'Openings']) {
      await openTab(page, tab);
      await fillField(page, 'Search', query);
      await openOnlyResult(page, `Expected ${index}`);
      await page.goBack();
    }
  });
}
