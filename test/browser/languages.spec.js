import { getButton, signIn, signInWithForm } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';

const getLeftEdge = async (locator) => (await locator.boundingBox()).x;

async function openArabicFilters(world, page) {
  await signInWithForm(page, await world.club({}, { language: 'ar' }), '/people');
  await page.getByRole('search').getByRole('button').click();
  return page.getByRole('dialog');
}

test('starts in the language of the device', async ({ newDevice }) => {
  const page = await newDevice({ locale: 'de-AT' });
  await page.goto('/');

  await expect(getButton(page, 'Anmelden')).toBeVisible();
});

test('a language chosen before signing in replaces the account’s', async ({ world, page }) => {
  const person = await world.person();
  await page.goto('/welcome');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(person.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await getButton(page, 'Anmelden').click();

  await expect.poll(() => dataOf(person.get('/account'))).toMatchObject({ language: 'de' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('downloads only the current language', async ({ newDevice }) => {
  const page = await newDevice({ locale: 'de-DE', extraHTTPHeaders: { 'Accept-Encoding': 'br' } });
  const scriptTexts = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scriptTexts.push(response.text());
  });
  await page.goto('/');
  await getButton(page, 'Anmelden').waitFor();

  const scripts = (await Promise.all(scriptTexts)).join();
  const signUpLabels = ['Konto erstellen', 'Create an account', 'Crear una cuenta'];
  expect(signUpLabels.filter((label) => scripts.includes(label))).toEqual(['Konto erstellen']);
});

test('mirrors the layout in Arabic', async ({ world, page }) => {
  const categories = (await openArabicFilters(world, page)).getByRole('checkbox');

  expect(await getLeftEdge(categories.nth(0))).toBeGreaterThan(
    await getLeftEdge(categories.nth(1)),
  );
});

test('does not mirror the pitch in Arabic', async ({ world, page }) => {
  const filters = await openArabicFilters(world, page);
  const goalkeeper = filters.getByText('GK', { exact: true });
  const striker = filters.getByText('ST', { exact: true });

  expect(await getLeftEdge(goalkeeper)).toBeLessThan(await getLeftEdge(striker));
});

test('isolates a right-to-left name in an English sentence', async ({ world, page }) => {
  const player = await world.person({ realName: 'Iago Castromil', verified: true });
  const club = await world.club({ name: 'نادي النور', verified: true });
  await club.post(`/profiles/${player.id}/unlocks`);
  await signIn(page, player, '/notifications');

  await expect(page.getByText('\u2068نادي النور\u2069 unlocked your profile.')).toBeVisible();
});
