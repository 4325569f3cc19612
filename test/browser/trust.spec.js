import {
  fillField,
  getButton,
  getDialog,
  getVisibleText,
  selectOption,
  signIn,
} from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';
import { PASSWORD } from '../support/cast.js';
import { moderatorIn } from '../support/moderator.js';

const PLAYER = { alias: 'Overlap 3', realName: 'Iago Castromil', level: 'pro', verified: true };

async function submitIdentityCheck(page, result) {
  await page.getByLabel('Full name').fill('Nuria Valcarce');
  await page.getByLabel('Date of birth').fill('1988-03-09');
  await getButton(page, result).click();
}

test('a club is verified and then unlocks a player', async ({ world, page, newDevice }) => {
  await world.person(PLAYER);
  const club = await world.club({ name: 'Atlético Ribamar' });
  const moderator = await moderatorIn(world);

  await test.step('Unlock leads an unverified page to the identity check', async () => {
    await signIn(page, club, '/people');
    await getButton(page, 'Unlock').click();
    await getButton(page, 'Get verified').click();
    await page.getByRole('link', { name: 'Verify your identity' }).click();
    await getButton(page, 'Start identity check').click();
    await submitIdentityCheck(page, 'Pass');
    await expect(getVisibleText(page, 'You were checked as Nuria Valcarce.')).toBeVisible();
  });

  await test.step('the admin requests verification', async () => {
    await page.getByRole('link', { name: 'Get verified' }).click();
    await fillField(page, 'Evidence', 'Federation register entry 4411.');
    await getButton(page, 'Ask for verification').click();
    await expect(getVisibleText(page, 'With a moderator')).toBeVisible();
  });

  await test.step('a moderator approves the request', async () => {
    const adminPage = await newDevice({ viewport: DESK });
    await adminPage.goto('/admin/page-requests');
    await adminPage.getByLabel('E-mail').fill(moderator.email);
    await adminPage.getByLabel('Password').fill(PASSWORD);
    await getButton(adminPage, 'Sign in').click();
    await getButton(adminPage, 'Approve').click();
    await getButton(getDialog(adminPage), 'Approve').click();
    await expect(getButton(adminPage, 'Approve')).toHaveCount(0);
  });

  await test.step('the club is listed among the openings', async () => {
    await page.goto('/openings');
    await expect(page.getByRole('link', { name: /Atlético Ribamar Verified/ })).toBeVisible();
  });

  await test.step('the club unlocks the player', async () => {
    await page.goto('/people');
    await getButton(page, 'Unlock').click();
    await getButton(getDialog(page), 'Unlock').click();
    await expect(page.getByRole('link', { name: PLAYER.realName })).toBeVisible();
  });
});

test('allows a retry after a failed identity check', async ({ world, page }) => {
  await signIn(page, await world.club(), '/verification');
  await getButton(page, 'Start identity check').click();
  await submitIdentityCheck(page, 'Fail');
  await expect(getVisibleText(page, 'Not passed')).toBeVisible();

  await getButton(page, 'Try the check again').click();
  await submitIdentityCheck(page, 'Pass');

  await expect(getVisibleText(page, 'Passed', { exact: true })).toBeVisible();
});

test('hides name and photo before the check if the user chooses to', async ({ world, page }) => {
  const user = await world.person();
  await signIn(page, user, '/verification');
  await page.getByRole('radio', { name: /Keep my name and photo hidden/ }).click();
  await getButton(page, 'Start identity check').click();
  await expect(page.getByLabel('Full name')).toBeVisible();

  const { data } = await user.get(`/profiles/${user.id}`);
  expect(data.fieldVisibility).toMatchObject({ realName: 'hidden', photo: 'hidden' });
});

test('hides name and photo on an anonymous profile created after the check', async ({
  world,
  page,
}) => {
  const user = await world.club({ verified: true });
  await signIn(page, user, '/new');
  await page.getByRole('radio', { name: 'Players' }).click();
  await fillField(page, 'Alias', 'Overlap 3');
  await selectOption(page, 'Country', 'Spain');
  await getButton(page, 'Create profile').click();
  await expect(page).toHaveURL(/\/edit$/);

  const account = await user.get('/account');
  const profile = await user.get(`/profiles/${account.data.activeProfileId}`);
  expect(profile.data.fieldVisibility).toMatchObject({ realName: 'hidden', photo: 'hidden' });
});

test('shows the badge once a club confirms an experience entry', async ({
  world,
  page,
  newDevice,
}) => {
  const club = await world.club({ name: 'Atlético Ribamar', verified: true });
  const player = await world.person(PLAYER);
  await player.post(`/profiles/${player.id}/experience`, {
    title: 'Left-back',
    organization: 'Ribamar',
    level: 'pro',
    fromDate: '2024-07-01',
  });
  await signIn(page, player, `/profiles/${player.id}/edit`);
  await getButton(page, 'Ask a club to confirm').click();
  await page.getByRole('button', { name: /Atlético Ribamar/ }).click();
  await getButton(page, 'Send request').click();
  await expect(getVisibleText(page, 'Waiting for the club')).toBeVisible();

  const clubPage = await newDevice();
  await signIn(clubPage, club, `/pages/${club.id}/confirmations`);
  await getButton(clubPage, 'Confirm').click();
  await getButton(getDialog(clubPage), 'Confirm').click();
  await expect(getVisibleText(clubPage, 'Confirmed')).toBeVisible();
  await clubPage.goto('/people');

  await expect(clubPage.getByRole('link', { name: PLAYER.alias })).toContainText('Club-confirmed');
});
