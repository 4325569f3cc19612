import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import axe from 'axe-core';
import { navigateInApp, trackLoading } from './accessibility/navigation.js';
import { submitSignIn } from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { takeIdentityCheck } from '../support/identity.js';
import { moderatorIn } from '../support/moderator.js';
import { createGuardian, createYouthProfile, sendContactRequest } from '../support/youth.js';

const MARKUP = '<img src=x onerror=alert(1)> <b>FC</b>';
const VIEWPORTS = [{ width: 390, height: 844 }, DESK];
const VIEWS = [
  '',
  'page-requests',
  'identity-results',
  'accounts?q=user',
  'pages?q=none',
  'audit',
  'nowhere',
  'reports',
];

const button = (within, name) => within.getByRole('button', { name, exact: true });

async function signIn(page, { email }, view = '') {
  await page.goto(`/admin/${view}`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
}

async function confirm(page, action, note) {
  const dialog = page.getByRole('dialog');
  if (note) await dialog.getByRole('textbox').fill(note);
  await button(dialog, action).click();
}

const requestVerification = (club, evidence = MARKUP) =>
  dataOf(club.post(`/pages/${club.id}/verification`, { evidence }));

async function createPendingClub(world, name, evidence) {
  const club = await world.club({ name, website: 'ribamar.example.org' });
  await takeIdentityCheck(club);
  await requestVerification(club, evidence);
  return club;
}

const report = (by, targetType, { id }, reason) =>
  dataOf(by.post('/reports', { targetType, targetId: id, reason }));

/** Runs axe, which `page` must have loaded, and checks for horizontal overflow at each width. */
async function expectAccessible(page) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    const faults = await page.evaluate(async () => ({
      violations: (await window.axe.run({ resultTypes: ['violations'] })).violations,
      overflowWidth: document.documentElement.scrollWidth - innerWidth,
    }));
    expect(faults, `${page.url()} at ${viewport.width} px`).toEqual({
      violations: [],
      overflowWidth: 0,
    });
  }
}

test('a page named with markup is approved, and stays text on the desk and in e-mail', async ({
  world,
  page,
}) => {
  const moderator = await moderatorIn(world);
  const club = await createPendingClub(world, MARKUP);
  await signIn(page, moderator, 'page-requests');

  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByRole('dialog', { name: `Verify ${MARKUP}?` })).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
  await confirm(page, 'Approve');
  await expect(page.getByText('No page is waiting')).toBeVisible();
  expect((await club.get(`/pages/${club.id}`)).data.verified).toBe(true);

  await button(page, 'Menu').click();
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('listitem').first()).toContainText(`Page verified · ${MARKUP}`);

  for (const { email } of [moderator, club]) {
    expect(await world.findMails(email, MARKUP)).toMatchObject([{ html: false }]);
  }
});

test('a request that changed while it was being read is not approved, and the note is kept', async ({
  world,
  page,
}) => {
  const club = await createPendingClub(world, 'Ribamar');
  await signIn(page, await moderatorIn(world), 'page-requests');
  await button(page, 'Approve').click();
  await dataOf(club.patch(`/pages/${club.id}`, { name: 'Nordhavn BK' }));
  await requestVerification(club);

  await confirm(page, 'Approve', 'Checked by phone.');
  await expect(page.getByRole('alert')).toContainText('The page changed');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Nordhavn BK' })).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByRole('textbox')).toHaveValue('Checked by phone.');
});

test('a reported opening is removed, and its admin suspended, found and restored', async ({
  world,
  page,
}) => {
  const [moderator, club] = [await moderatorIn(world), await world.club()];
  const opening = await club.publish();
  await report(await world.person(), 'opening', opening, 'asked_for_money');
  await page.setViewportSize(DESK);
  await signIn(page, moderator);

  await page.getByRole('link', { name: 'Reports 1', exact: true }).click();
  await button(page, 'Suspend admins').click();
  await page.getByLabel('Also remove').check();
  await confirm(page, 'Suspend admins');
  await expect(page.getByLabel('Reason')).toHaveAccessibleDescription('This is needed.');
  await confirm(page, 'Suspend admins', 'Charges for trials.');
  await expect(page.getByText('No reports here')).toBeVisible();
  expect((await club.get('/account')).status).toBe(401);

  await page.getByRole('link', { name: 'Accounts' }).click();
  await page.getByRole('searchbox').fill(club.email);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.reload();
  await button(page, 'Restore').click();
  await confirm(page, 'Restore');
  await expect(button(page, 'Suspend')).toBeVisible();
  expect((await moderator.get(`/pages/${club.id}`)).status).toBe(200);
  expect((await moderator.get(`/openings/${opening.id}`)).status).toBe(404);
});

test("a check passed on the provider's page arrives in the queue and is reviewed", async ({
  world,
  page,
  newDevice,
}) => {
  const [account, phone] = [await world.account(), await newDevice()];
  await phone.goto((await dataOf(account.post('/account/kyc'))).url);
  await phone.evaluate(axe.source);
  await expectAccessible(phone);
  await phone.getByLabel('Full name').fill('Iria Souto');
  await button(phone, 'Pass').click();
  await expect
    .poll(async () => (await account.get('/account/kyc')).data.kycStatus)
    .toBe('verified');

  await signIn(page, await moderatorIn(world), 'identity-results');
  await button(page, 'Mark reviewed').click();
  await expect(page.getByText('No results here')).toBeVisible();
  await page.getByRole('link', { name: 'Reviewed' }).click();
  await expect(page.getByRole('article')).toContainText('Iria Souto');
});

test('the desk turns others away, retries, pages, speaks Spanish and signs out', async ({
  world,
  page,
}) => {
  const moderator = await moderatorIn(world);
  const clubs = await Promise.all(Array.from({ length: PAGE_SIZE.usual + 1 }, () => world.club()));
  await page.setViewportSize(DESK);
  await signIn(page, clubs[0]);
  await expect(page.getByRole('alert')).toContainText('not a moderator');

  await page.route('**/api/admin/pages?*', (route) => route.abort(), { times: 1 });
  await signIn(page, moderator, 'pages');
  await button(page, 'Retry').click();
  await button(page, 'Show more').click();
  await expect(page.getByRole('article')).toHaveCount(clubs.length);

  await page.getByLabel('Language').selectOption('Español');
  await expect(page).toHaveTitle('Buscar una página · Levelpitch');
  await page.reload();
  await expect(page.getByRole('article').first()).toContainText('España');
  await button(page, 'Cerrar sesión').click();
  await expect(page.getByLabel('Contraseña')).toBeVisible();
});

test('stopping a youth request that was just answered says so', async ({ world, page }) => {
  const guardian = await createGuardian(world);
  const club = await world.club({ verified: true });
  const request = await dataOf(sendContactRequest(club, await createYouthProfile(guardian)));
  await signIn(page, await moderatorIn(world), 'contact-requests');
  await button(page, 'Stop request').click();
  await dataOf(guardian.patch(`/contact-requests/${request.id}`, { status: 'accepted' }));

  await confirm(page, 'Stop request', 'Asks for a phone number.');

  await expect(page.getByRole('alert')).toContainText('already answered');
});

test('a link in the evidence is readable and shows its real host', async ({ world, page }) => {
  const href = 'https://uaf.example@register.example/%D1%84%D0%BA';
  await createPendingClub(world, 'Ribamar', `See ${href}.`);
  await signIn(page, await moderatorIn(world), 'page-requests');

  const link = page.getByRole('link', { name: 'https://register.example/фк', exact: true });

  await expect(link).toHaveAttribute('href', href);
});

test('the empty page list gives search advice only after a search', async ({ world, page }) => {
  await signIn(page, await moderatorIn(world), 'pages');
  await expect(page.getByText('No pages yet')).toBeVisible();

  await page.getByRole('searchbox').fill('Ribamar');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Try a shorter part of the name.')).toBeVisible();
});

test('a view that failed offline loads on reconnecting', async ({ world, page }) => {
  await signIn(page, await moderatorIn(world));
  await expect(page.getByText('Moderator appointed')).toBeVisible();
  await expect(page.locator('ion-icon:not(:has(svg))')).toHaveCount(0);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing what was last loaded.')).toBeVisible();
  await page.getByRole('link', { name: 'Reports' }).click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');

  await page.context().setOffline(false);

  await expect(page.getByText('No reports here')).toBeVisible();
});

test('every view fits a phone and a desktop, and axe finds nothing', async ({ world, page }) => {
  const club = await createPendingClub(world, 'Ribamar'.repeat(9));
  const person = await world.person();
  await takeIdentityCheck(person);
  await report(club, 'profile', person, 'constructor');
  const opening = await club.publish({ description: 'Pay.\n'.repeat(50) });
  await report(person, 'opening', opening, 'child_safety');
  const waitUntilLoaded = trackLoading(page);

  await page.goto('/admin');
  await page.evaluate(axe.source);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('E-mail')).toBeFocused();
  await expectAccessible(page);
  await submitSignIn(page, await moderatorIn(world));
  await expect(page.getByText('2 identity checks were passed')).toBeVisible();

  for (const view of VIEWS) {
    await navigateInApp(page, `/admin/${view}`);
    await waitUntilLoaded();
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expectAccessible(page);
  }
  await button(page, 'Suspend admins').click();
  await expectAccessible(page);
});
