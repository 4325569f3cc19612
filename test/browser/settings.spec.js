import { readFile } from 'node:fs/promises';
import { fillField, getButton, getDialog, getVisibleText, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { PASSWORD } from '../support/cast.js';
import { connectSocket, openConversation, sendMessage } from '../support/sockets.js';

async function openSetting(page, user, name) {
  await signIn(page, user, '/settings');
  await page.getByRole('link', { name }).click();
}

async function submitDeletion(page) {
  await fillField(page, 'Current password', PASSWORD);
  await getButton(page, 'Delete account').click();
  await getButton(getDialog(page), 'Delete').click();
  await expect(page).toHaveURL(/\/welcome/);
}

test('changes the password after a wrong attempt', async ({ world, page }) => {
  const user = await world.person();
  const password = 'a different long password';
  await openSetting(page, user, 'Password');
  await fillField(page, 'Current password', 'incorrect');
  await fillField(page, 'New password', password);
  await getButton(page, 'Change password').click();
  await expect(getVisibleText(page, 'That isn’t your password.')).toBeVisible();

  await fillField(page, 'Current password', PASSWORD);
  await getButton(page, 'Change password').click();
  await expect(getVisibleText(page, 'Your password was changed.')).toBeVisible();
  expect((await world.guest.post('/auth/login', { email: user.email, password })).status).toBe(200);
});

test('changes the e-mail with a code', async ({ world, page }) => {
  const email = 'moved@example.test';
  await openSetting(page, await world.person(), 'E-mail');
  await fillField(page, 'New e-mail', email);
  await fillField(page, 'Current password', PASSWORD);
  await getButton(page, 'Send the code').click();
  await expect(getVisibleText(page, `on its way to ${email}`)).toBeVisible();
  await fillField(page, 'Six-digit code', await world.getCode(email, 'change_email'));
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('link', { name: email })).toBeVisible();
});

test('the confirmation sheet leads to correcting a mistyped e-mail', async ({ world, page }) => {
  await signIn(page, await world.person({}, { confirmed: false }), '/me');
  await getButton(page, 'Enter the code').click();

  await getButton(page, 'Use another address').click();

  await expect(page.getByRole('textbox', { name: 'New e-mail' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('signs out another device', async ({ world, page }) => {
  const user = await world.person();
  await openSetting(page, user, 'Signed-in devices');
  await expect(getVisibleText(page, 'This device')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out').click();
  await expect(getVisibleText(page, 'Unknown device')).toHaveCount(0);
  expect((await user.get('/account')).status).toBe(401);
});

test('downloads the export', async ({ world, page }) => {
  await signIn(page, await world.person({ alias: 'Overlap 3' }), '/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download your data' }).click();
  const exported = JSON.parse(await readFile(await (await download).path()));
  expect(exported.profiles).toMatchObject([{ alias: 'Overlap 3' }]);
});

test('a deleted account’s messages stay, from “Deleted user”', async ({ world, page }) => {
  const [user, club] = [await world.person(), await world.club()];
  const conversationId = await openConversation(user, club);
  await sendMessage(await connectSocket(world.origin, user), conversationId, 'See you on Monday.');
  await openSetting(page, user, 'Delete account');
  await submitDeletion(page);

  await signIn(page, club, `/conversations/${conversationId}`);
  await expect(getVisibleText(page, 'Deleted user', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'See you on Monday.')).toBeVisible();
});

test('an account with no profile is deleted from onboarding', async ({ world, page }) => {
  const user = await world.account();
  await signIn(page, user);
  await getButton(page, 'More actions').click();
  await page.getByRole('link', { name: 'Delete account' }).click();
  await submitDeletion(page);
  expect((await user.get('/account')).status).toBe(401);
});

test('the privacy notice names the operator before sign-up', async ({ world, page }) => {
  await page.goto('/sign-up');
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await expect(getVisibleText(page, world.ctx.config.operator.contact)).toBeVisible();
});
