import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  selectOption,
  signUp,
} from '../support/app.js';
import { expect, test } from '../support/browser.js';

async function confirmEmail(world, page, email) {
  await getButton(page, 'Enter the code').click();
  await fillField(page, 'Six-digit code', await world.getCode(email, 'confirm'));
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function createClub(page) {
  await page.getByRole('radio', { name: /Organization/ }).click();
  await fillField(page, 'Name', 'Atlético Ribamar');
  await selectOption(page, 'Country', 'Spain');
  await selectOption(page, 'Level', 'Semi-pro');
  await getButton(page, 'Create page').click();
}

async function publishOpening(page) {
  await page.getByRole('link', { name: 'New opening' }).click();
  await fillField(page, 'Title', 'First-team left-back');
  await page.getByRole('radio', { name: 'Players' }).click();
  await page.getByRole('checkbox', { name: 'Left-back' }).click();
  await selectOption(page, 'Contract', 'Full-time');
  await fillField(page, 'About the role', 'Five sessions a week.');
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'The opening is live.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Find candidates' })).toBeVisible();
}

async function createPlayer(page) {
  await page.getByRole('radio', { name: 'Players' }).click();
  await fillField(page, 'Alias', 'Overlap 3');
  await selectOption(page, 'Country', 'Spain');
  await getButton(page, 'Create profile').click();
  await page.getByRole('checkbox', { name: 'Left-back' }).click();
  await selectOption(page, 'Level', 'Semi-pro');
  await page.getByRole('radio', { name: 'Open to offers' }).click();
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/me');
}

test('a club and a player find each other from an empty database', async ({ world, newDevice }) => {
  const clubPage = await newDevice();
  const playerPage = await newDevice();

  await test.step('the club signs up and publishes an opening', async () => {
    await clubPage.goto('/');
    await signUp(clubPage, 'club@example.test');
    await createClub(clubPage);
    await confirmEmail(world, clubPage, 'club@example.test');
    await publishOpening(clubPage);
  });

  await test.step('the player signs up and builds a profile', async () => {
    await playerPage.goto('/');
    await signUp(playerPage, 'player@example.test');
    await createPlayer(playerPage);
    await confirmEmail(world, playerPage, 'player@example.test');
  });

  await test.step('the player finds the opening at their level and applies', async () => {
    await openTab(playerPage, 'Openings');
    await expect(playerPage.getByRole('checkbox', { name: 'Semi-pro 1' })).toBeChecked();
    await playerPage.getByRole('link', { name: /First-team left-back/ }).click();
    await getButton(playerPage, 'Apply as Overlap 3').click();
    await fillField(playerPage, 'Note (optional)', 'Free from June.');
    await getButton(playerPage, 'Send application').click();
    await expect(getVisibleText(playerPage, 'Already applied')).toBeVisible();
  });

  await test.step('the club finds the player by level', async () => {
    await clubPage.goto('/people');
    await clubPage.getByRole('checkbox', { name: 'Semi-pro 1' }).click();
    await expect(clubPage.getByRole('link', { name: /Overlap 3/ })).toBeVisible();
  });

  await test.step('the club reads the application', async () => {
    await openTab(clubPage, 'Page');
    await clubPage.getByRole('link', { name: '1 applicant' }).click();
    await expect(clubPage.getByRole('link', { name: /Overlap 3/ })).toContainText(
      'Free from June.',
    );
  });
});
