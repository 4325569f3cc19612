import { pressControl, typeOption, typeText } from './accessibility/keyboard.js';
import { getVisibleText } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { PASSWORD } from '../support/cast.js';

async function signUp(page, email) {
  await page.goto('/');
  await pressControl(page, 'link', 'Create an account');
  await page.waitForURL('/sign-up');
  await typeText(page, 'E-mail', email);
  await typeText(page, 'Password', PASSWORD);
  await pressControl(page, 'checkbox', /I am 18 or older/);
  await pressControl(page, 'button', 'Create account');
}

async function confirmEmail(world, page, email) {
  await pressControl(page, 'button', 'Enter the code');
  await typeText(page, 'Six-digit code', await world.getCode(email, 'confirm'));
  await pressControl(page, 'button', 'Confirm');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function createClub(page) {
  await pressControl(page, 'radio', /Organi[sz]ation/);
  await typeText(page, 'Name', 'Atlético Ribamar');
  await typeOption(page, 'Country', 'Spain');
  await typeOption(page, 'Level', 'Semi');
  await pressControl(page, 'button', 'Create page');
}

async function publishOpening(page) {
  await pressControl(page, 'link', 'New opening');
  await typeText(page, 'Title', 'First-team left-back');
  await pressControl(page, 'radio', 'Players');
  await pressControl(page, 'checkbox', 'Left-back');
  await typeOption(page, 'Contract', 'Full');
  await typeText(page, 'About the role', 'Five sessions a week.');
  await pressControl(page, 'button', 'Publish');
  await expect(page.getByRole('link', { name: 'Find candidates' })).toBeVisible();
}

async function createPlayer(page) {
  await pressControl(page, 'radio', /Players/);
  await typeText(page, 'Alias', 'Overlap 3');
  await typeOption(page, 'Country', 'Spain');
  await pressControl(page, 'button', 'Create profile');
  await pressControl(page, 'checkbox', 'Left-back');
  await typeOption(page, 'Level', 'Semi');
  await pressControl(page, 'radio', /Open to offers/);
  await pressControl(page, 'button', 'Save');
  await expect(page).toHaveURL('/me');
}

test('the main journey needs only the keyboard and screen-reader labels', async ({
  world,
  newDevice,
}) => {
  test.slow();
  const clubPage = await newDevice();
  const playerPage = await newDevice();

  await test.step('the club signs up and publishes an opening', async () => {
    await signUp(clubPage, 'club@example.test');
    await createClub(clubPage);
    await confirmEmail(world, clubPage, 'club@example.test');
    await publishOpening(clubPage);
  });

  await test.step('the player signs up and builds a profile', async () => {
    await signUp(playerPage, 'player@example.test');
    await createPlayer(playerPage);
    await confirmEmail(world, playerPage, 'player@example.test');
  });

  await test.step('the player finds the opening and applies', async () => {
    await pressControl(playerPage, 'link', 'Openings');
    await pressControl(playerPage, 'link', /First-team left-back/);
    await pressControl(playerPage, 'button', 'Apply as Overlap 3');
    await typeText(playerPage, 'Note (optional)', 'Free from June.');
    await pressControl(playerPage, 'button', 'Send application');
    await expect(getVisibleText(playerPage, 'Already applied')).toBeVisible();
  });

  await test.step('the club finds the player by level and sends a message', async () => {
    await pressControl(clubPage, 'button', 'Back');
    await pressControl(clubPage, 'link', 'People');
    await pressControl(clubPage, 'checkbox', 'Semi-pro 1');
    await pressControl(clubPage, 'link', /Overlap 3/);
    await pressControl(clubPage, 'button', 'Message');
    await typeText(clubPage, 'Write a message', 'Can you come on Friday?');
    await pressControl(clubPage, 'button', 'Send');
  });

  await test.step('the player reads the message', async () => {
    await pressControl(playerPage, 'button', 'Back');
    await pressControl(playerPage, 'link', 'Inbox 1');
    await pressControl(playerPage, 'link', /Can you come on Friday/);
    await expect(playerPage.getByRole('log')).toContainText('Can you come on Friday?');
  });
});
