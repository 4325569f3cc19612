import { pressControl, tabToControl } from './accessibility/keyboard.js';
import { getButton, getDialog, openTab, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { connectSocket, openConversation, sendMessage } from '../support/sockets.js';

const ROW_COUNT = 30;

const getFocused = (page) => page.locator(':focus');
const getTitle = (page) => page.getByRole('main').getByRole('heading', { level: 1 });
const getOpeningLinks = (page) => page.getByRole('link', { name: /Opening \d+\./ });

/** Signs a player in at a board that lists "Opening 1." to "Opening `openingCount`.", in order. */
async function openBoard(world, page, openingCount) {
  const club = await world.club({ verified: true });
  for (let number = openingCount; number >= 1; number -= 1) {
    await club.publish({ title: `Opening ${number}.`, position: 'LB' });
    world.clock.advance(1000);
  }
  await signIn(page, await world.person(), '/openings?kind=opening&sort=newest');
  await getOpeningLinks(page).first().waitFor();
}

test('the focus moves to the title of a new screen, and returns with Back', async ({
  world,
  page,
}) => {
  await openBoard(world, page, 2);

  await pressControl(page, 'link', /Opening 2\./);
  await expect(getTitle(page)).toHaveText('Opening 2.');
  await expect(page.getByRole('main').locator(':focus')).toContainText('Opening 2.');

  await pressControl(page, 'button', 'Back');
  await expect(getOpeningLinks(page).last()).toBeFocused();
});

test('Tab cycles through the controls of a sheet and no others', async ({ world, page }) => {
  await openBoard(world, page, 1);
  await pressControl(page, 'button', /^Sorted by/);
  await expect(getButton(page, 'Close')).toBeFocused();

  await getDialog(page).getByRole('radio').last().press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(getDialog(page).locator(':focus')).toBeVisible();
});

test('Escape closes a dialog, and the focus returns to the sheet beneath it', async ({
  world,
  page,
}) => {
  await openBoard(world, page, 1);
  await getOpeningLinks(page).click();
  await page.getByRole('button', { name: /^Apply as/ }).click();
  const noteField = page.getByRole('textbox', { name: 'Note (optional)' });
  await noteField.fill('Free from June.');

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(noteField).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(1);
});

test('the title takes the focus when a sheet closes and its button is gone', async ({
  world,
  page,
}) => {
  await openBoard(world, page, 1);
  await getOpeningLinks(page).click();
  await pressControl(page, 'button', /^Apply as/);
  await pressControl(page, 'button', 'Send application');

  await expect(getTitle(page)).toBeFocused();
});

test('a filter updates the result count inside the same live region', async ({ world, page }) => {
  await openBoard(world, page, 2);
  const liveRegion = await page
    .locator('[aria-live=polite]', { hasText: '2 openings' })
    .elementHandle();

  await page.getByRole('checkbox', { name: 'Elite 0' }).click();
  await expect.poll(() => liveRegion.textContent()).toContain('0 openings');
});

test('the level meter and the pitch are read as text', async ({ world, page }) => {
  await openBoard(world, page, 1);
  await expect(getOpeningLinks(page)).toHaveAccessibleName(/Semi-pro/);

  await getButton(page, /^Filters/).click();
  await getDialog(page)
    .getByRole('checkbox', { name: /^Players/ })
    .click();
  const pitch = getDialog(page).getByRole('group', { name: 'Position' });
  await expect(pitch.getByRole('checkbox', { name: 'Left-back 1' })).not.toBeChecked();
});

test('Tab follows the visual order of a list whose rows are recycled', async ({ world, page }) => {
  await openBoard(world, page, ROW_COUNT);
  await tabToControl(page, 'link', /Opening 1\./);

  // Each row has two Tab stops: its link and its Save button.
  async function expectNextRow(key, number) {
    await page.getByRole('link', { name: `Opening ${number}.` }).waitFor();
    await page.keyboard.press(key);
    await page.keyboard.press(key);
    await expect(getFocused(page)).toContainText(`Opening ${number}.`);
  }
  for (let number = 2; number <= ROW_COUNT; number += 1) await expectNextRow('Tab', number);
  expect(await getOpeningLinks(page).count()).toBeLessThan(ROW_COUNT);
  for (let number = ROW_COUNT - 1; number >= 1; number -= 1)
    await expectNextRow('Shift+Tab', number);
});

test('a row that is added to the top of a list is read first', async ({ world, page }) => {
  const person = await world.person();
  await signIn(page, person, '/inbox');
  const rows = page.getByRole('link', { name: /Hello/ });

  for (const name of ['Ribamar', 'Valdeolmar', 'Nordhavn']) {
    const club = await world.club({ name });
    const socket = await connectSocket(world.origin, club);
    await sendMessage(socket, await openConversation(club, person), 'Hello');
    socket.close();
    await rows.filter({ hasText: name }).waitFor();
  }
  await expect(rows).toHaveText([/Nordhavn/, /Valdeolmar/, /Ribamar/]);
});

test('at 200% zoom, the level filter scrolls away with the results', async ({ world, page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await openBoard(world, page, 2);

  await tabToControl(page, 'link', /Opening 2\./);
  await expect(page.getByRole('checkbox', { name: 'Semi-pro 2' })).not.toBeInViewport();
});

test('Tab skips the controls of a tab that is no longer shown', async ({ world, page }) => {
  await signIn(page, await world.person(), '/feed');
  await openTab(page, 'People');
  await expect(getTitle(page)).toBeFocused();

  await page.keyboard.press('Shift+Tab');

  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});
