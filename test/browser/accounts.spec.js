import { SECOND } from '@levelpitch/domain/time.js';
import {
  fillField,
  getButton,
  getDialog,
  getVisibleText,
  openTab,
  selectOption,
  signIn,
  signInWithForm,
  signUp,
  submitSignIn,
} from '../support/app.js';
import { expect, test } from '../support/browser.js';

test('Acceptance check 1: Sign-up and onboarding', async ({ page }) => {
  await page.goto('/');
  await signUp(page, 'iago@example.test');
  await page.getByRole('radio', { name: 'Players' }).click();
  await fillField(page, 'Alias', 'Overlap 3');
  await selectOption(page, 'Country', 'Spain');
  await getButton(page, 'Create profile').click();

  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeVisible();
  await expect(getVisibleText(page, '20% complete')).toBeVisible();
});

test('Acceptance check 10: Profile persistence', async ({ world, page }) => {
  const user = await world.person({ alias: 'First Touch' });
  await user.post('/profiles', {
    category: 'coaching',
    role: 'head_coach',
    alias: 'Second Half',
    country: 'ES',
  });
  await signInWithForm(page, user);
  await getButton(page, 'First Touch: switch profile').click();
  await page.getByRole('radio', { name: /Second Half/ }).click();
  await expect(getButton(page, 'Second Half: switch profile')).toBeVisible();

  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out').click();
  await submitSignIn(page, user);

  await expect(getButton(page, 'Second Half: switch profile')).toBeVisible();
});

test('opens the requested URL after signing in', async ({ world, page }) => {
  await signInWithForm(page, await world.club(), '/people?position=LB');

  await expect(getButton(page, 'Remove Left-back')).toBeVisible();
});

test('shows an inline error for a wrong password', async ({ world, page }) => {
  const { email } = await world.person();
  await page.goto('/');
  await submitSignIn(page, { email, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password.');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
});

test('signs in with an e-mailed code', async ({ world, page }) => {
  const { email } = await world.person();
  await page.goto('/sign-in-code');
  await fillField(page, 'E-mail', ` ${email.toUpperCase()} `);
  await getButton(page, 'Send the code').click();
  await expect(getVisibleText(page, /a code is on its way/)).toBeVisible();
  await fillField(page, 'Six-digit code', await world.getCode(email, 'sign_in'));
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/feed');
});

test('keeps the typed e-mail when the password is forgotten', async ({ page }) => {
  await page.goto('/welcome');
  await fillField(page, 'E-mail', 'iria@example.test');
  await page.getByRole('link', { name: 'Forgot password?' }).click();

  await expect(page).toHaveURL('/reset-password');
  await expect(getButton(page, 'Send the code')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('iria@example.test');
});

test('resets the password with an e-mailed code', async ({ world, page }) => {
  const { email } = await world.person();
  const password = 'a brand new password';
  await page.goto('/reset-password');
  await fillField(page, 'E-mail', email);
  await getButton(page, 'Send the code').click();
  await fillField(page, 'New password', password);
  await fillField(page, 'Six-digit code', await world.getCode(email, 'reset'));
  await getButton(page, 'Save and sign in').click();
  await expect(page).toHaveURL('/feed');

  const { status } = await world.guest.post('/auth/login', { email, password });
  expect(status).toBe(200);
});

test('offers Retry after a request times out', async ({ world, page }) => {
  const user = await world.person();
  let requestCount = 0;
  await page.route('**/api/auth/login', (route) => {
    requestCount += 1;
    if (requestCount > 1) route.continue();
  });
  await page.goto('/');
  await submitSignIn(page, user);
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await getButton(page, 'Retry').click({ timeout: 30 * SECOND });

  await expect(page).toHaveURL('/feed');
});

test('returns to Welcome on a 401 response', async ({ world, page }) => {
  const { email } = await world.person();
  await signIn(page, { email }, '/me');
  await expect(page.getByRole('link', { name: 'Edit profile' })).toBeVisible();
  await page.route('**/api/board?*', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );

  await openTab(page, 'Openings');

  await expect(
    getVisibleText(page, 'Your session has ended. Sign in again.').first(),
  ).toBeVisible();
  await expect(page).toHaveURL('/welcome');
});

test('asks before another account type replaces a typed form', async ({ world, page }) => {
  await signIn(page, await world.account(), '/onboarding');
  await fillField(page, 'Alias', 'Overlap 3');

  await page.getByRole('radio', { name: /young player/ }).click();
  await getButton(getDialog(page), 'Cancel').click();

  await expect(page.getByRole('textbox', { name: 'Alias' })).toHaveValue('Overlap 3');
});

test('changes the language from Welcome', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'English').click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('textbox', { name: 'Contraseña' })).toBeVisible();
});
