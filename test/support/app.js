import { expect } from '@playwright/test';
import { PASSWORD } from './cast.js';

/** Fills in and submits the sign-in form, which `page` must already show. */
export async function submitSignIn(page, { email, password = PASSWORD }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens `path` while signed out, signs in as `user` and waits for the redirect back. */
export async function signInWithForm(page, user, path = '/feed') {
  await page.goto(path);
  await getButton(page, 'Sign in').waitFor();
  // The link to an opening or a club opens its public screen first.
  if (page.url().includes('/public/')) await getButton(page, 'Sign in').click();
  await submitSignIn(page, user);
  await expect(page).not.toHaveURL(/\/welcome/);
}

/** Opens `path` with `session` already in the app's storage. */
export async function openWithSession(page, { token, account }, path) {
  const initScript = await page.addInitScript(
    (state) => (localStorage['levelpitch.store.session'] = JSON.stringify({ state, version: 0 })),
    { token, account, actorId: account.activeProfileId },
  );
  await page.goto(path);
  await initScript.dispose();
  await page.getByRole('main').first().waitFor();
}

/** Opens `path` in a new session of the user, without the form. The language stays the device's. */
export async function signIn(page, { email, password = PASSWORD }, path = '/feed') {
  const options = { data: { email, password }, failOnStatusCode: true };
  const response = await page.request.post('/api/auth/login', options);
  await openWithSession(page, (await response.json()).data, path);
}

/** Screens lower in the navigation stack stay mounted, so hidden matches are excluded. */
export const getVisibleText = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Returns the topmost sheet or dialog. */
export const getDialog = (page) => page.getByRole('dialog').last();

/** Opens a tab from the tab bar or the sidebar. */
export const openTab = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export const fillField = (scope, name, text) =>
  scope.getByRole('textbox', { name, exact: true }).fill(text);

export const selectOption = (scope, name, label) =>
  scope.getByRole('combobox', { name, exact: true }).selectOption({ label });

/** Creates an account through the sign-up form, starting from the Welcome screen. */
export async function signUp(page, email) {
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByRole('checkbox', { name: /I am 18 or older/ }).click();
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create account').click();
}
