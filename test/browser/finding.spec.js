import {
  fillField,
  getButton,
  getDialog,
  getVisibleText,
  openTab,
  signIn,
} from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';

const LEFT_BACK = { alias: 'Overlap 3', positions: ['LB'], level: 'semi_pro', readiness: 'open' };
const STRIKER = { alias: 'Target Nine', positions: ['ST'], level: 'pro', country: 'DK' };

const getResult = (page, name) => page.getByRole('link', { name });

async function openPeople(world, page, path = '/people') {
  await world.person(LEFT_BACK);
  await world.person(STRIKER);
  await signIn(page, await world.club({ verified: true }), path);
}

test('turns a typed query into removable chips', async ({ world, page }) => {
  await openPeople(world, page);
  await fillField(page, 'Search', 'left back spain');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/position=LB/);

  await getButton(page, 'Remove Left-back').click();

  await expect(page).toHaveURL('/people?country=ES');
});

test('a typed position clears a category that excludes it', async ({ world, page }) => {
  await openPeople(world, page, '/people?category=coaching');
  await fillField(page, 'Search', 'left back');

  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/people?position=LB');
});

test('keeps a literal query as text until it is edited', async ({ world, page }) => {
  await openPeople(world, page, '/people?q=striker&literal=true');
  await expect(getVisibleText(page, 'Nobody matches yet')).toBeVisible();

  await fillField(page, 'Search', 'left back');

  await expect(getButton(page, 'Remove Left-back')).toBeVisible();
});

test('suggests a filter for a partly typed word', async ({ world, page }) => {
  await openPeople(world, page);
  await page.getByRole('textbox', { name: 'Search' }).pressSequentially('denm');
  await getButton(page, 'Add Denmark').click();

  await expect(page).toHaveURL('/people?country=DK');
});

test('offers a recent search when the empty field is focused', async ({ world, page }) => {
  await openPeople(world, page);
  await fillField(page, 'Search', 'striker');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/position=ST/);
  await page.goto('/people');

  await page.getByRole('textbox', { name: 'Search' }).click();
  await getButton(page, 'striker').click();

  await expect(getButton(page, 'Remove Striker')).toBeVisible();
});

test('keeps filters from the pitch across a reload', async ({ world, page }) => {
  await openPeople(world, page);
  await getButton(page, /^Filters/).click();
  await page.getByRole('checkbox', { name: 'Left-back 1' }).click();
  await getButton(page, 'Show 1 person').click();

  await page.reload();

  await expect(getResult(page, LEFT_BACK.alias)).toBeVisible();
  await expect(getResult(page, STRIKER.alias)).toBeHidden();
});

test('offers the nearest search when nothing matches', async ({ world, page }) => {
  await openPeople(world, page, '/people?position=LB&level=pro');

  await getButton(page, '1 one level down').click();

  await expect(getResult(page, LEFT_BACK.alias)).toBeVisible();
});

test('ignores a slow response to an earlier query', async ({ world, page }) => {
  await openPeople(world, page);
  const slowRoute = new Promise((resolve) => page.route('**/api/people?q=overlap*', resolve));
  await fillField(page, 'Search', 'overlap');
  const route = await slowRoute;
  await fillField(page, 'Search', 'target');
  await expect(page.getByRole('heading', { name: '1 person' })).toBeVisible();

  await route.continue();
  await (await route.request().response()).finished();

  await expect(getResult(page, STRIKER.alias)).toBeVisible();
  await expect(getResult(page, LEFT_BACK.alias)).toBeHidden();
});

test('lists verified clubs among openings, and no unverified club', async ({ world, page }) => {
  await world.club({ name: 'Vale Douro SC', verified: true });
  const unverifiedClub = await world.club({ name: 'Sunday Rovers' });
  await unverifiedClub.publish();
  await signIn(page, await world.person(), '/openings?sort=newest');

  await expect(page.getByRole('heading', { name: '1 opening · 1 club' })).toBeVisible();
  await expect(getResult(page, 'Vale Douro SC')).toBeVisible();
  await expect(getResult(page, 'Sunday Rovers')).toContainText('Unverified page');
});

test('explains the fit on an opening', async ({ world, page }) => {
  const club = await world.club();
  const opening = await club.publish({ position: 'LWB' });
  await signIn(page, await world.person(LEFT_BACK), '/openings');

  await getResult(page, opening.title).click();

  await expect(getVisibleText(page, 'Semi-pro, as yours')).toBeVisible();
  await expect(getVisibleText(page, 'Left wing-back, next to yours')).toBeVisible();
});

test('orders the candidates for an opening by fit', async ({ world, page }) => {
  await world.person(STRIKER);
  await world.person(LEFT_BACK);
  const club = await world.club({ verified: true });
  await club.publish({ position: 'ST', level: 'pro', country: 'DK' });
  await signIn(page, club, '/me');

  await page.getByRole('link', { name: 'Find candidates' }).click();

  await expect(getResult(page, /Fits \d/)).toContainText([STRIKER.alias, LEFT_BACK.alias]);
});

test('lists a bookmarked opening under Saved', async ({ world, page }) => {
  const club = await world.club();
  const opening = await club.publish();
  await signIn(page, await world.person(), '/openings');
  await page.getByRole('switch', { name: 'Save opening' }).click();
  await expect(page.getByRole('switch', { name: 'Save opening' })).toBeChecked();

  await page.goto('/saved');

  await expect(getResult(page, opening.title)).toBeVisible();
});

test('opens the level guide from the results', async ({ world, page }) => {
  await openPeople(world, page, '/people?category=coaching');

  await getButton(page, 'What do levels mean?').click();

  await expect(getDialog(page).getByRole('radio', { name: 'Coaching' })).toBeChecked();
});

test.describe('desktop layout', () => {
  test.use({ viewport: DESK });

  test('searches and selects a result with the keyboard', async ({ world, page }) => {
    await openPeople(world, page);
    await expect(page.getByRole('heading', { name: '2 people' })).toBeVisible();

    await page.keyboard.press('Control+k');
    await page.keyboard.type('striker');
    await expect(page.getByRole('heading', { name: '1 person' })).toBeVisible();
    await page.keyboard.press('ArrowDown');

    await expect(page.getByRole('heading', { name: STRIKER.alias })).toBeVisible();
  });

  test('keeps filters when returning through the sidebar', async ({ world, page }) => {
    await openPeople(world, page, '/people?position=LB');
    await openTab(page, 'Settings');
    await expect(page).toHaveURL('/settings');

    await openTab(page, 'People');

    await expect(getButton(page, 'Remove Left-back')).toBeVisible();
  });
});
