import {
  fillField,
  getButton,
  getDialog,
  getVisibleText,
  selectOption,
  signIn,
} from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';
import { holdRequests } from '../support/holdRequests.js';

/** Presses `button`, whose request to `url` reaches the server but gets no response. */
async function submitWithLostResponse(page, url, button) {
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(url, dropResponse, { times: 1 });
  await button.click();
  await getVisibleText(page, 'Check your connection').waitFor();
}

async function createProfileWithLostResponse(world, page) {
  const user = await world.account();
  await signIn(page, user, '/onboarding');
  await page.getByRole('radio', { name: 'Players' }).click();
  await fillField(page, 'Alias', 'Overlap 3');
  await selectOption(page, 'Country', 'Spain');
  await submitWithLostResponse(page, '**/api/profiles', getButton(page, 'Create profile'));
  return user;
}

test.describe('after the response to a new profile is lost', () => {
  test('a retry creates no second profile', async ({ world, page }) => {
    const user = await createProfileWithLostResponse(world, page);

    await getButton(page, 'Create profile').click();

    await expect(page).toHaveURL(/\/edit$/);
    expect((await dataOf(user.get('/account'))).actors).toHaveLength(1);
  });

  test('a retry with changes offers the first attempt', async ({ world, page }) => {
    await createProfileWithLostResponse(world, page);
    await fillField(page, 'Alias', 'Underlap 3');

    await getButton(page, 'Create profile').click();
    await expect(getDialog(page)).toContainText('An earlier attempt was saved');
    await getButton(getDialog(page), 'Discard').click();

    await expect(page.getByRole('textbox', { name: 'Alias' })).toHaveValue('Overlap 3');
  });

  test('a restart skips the form', async ({ world, page }) => {
    await createProfileWithLostResponse(world, page);
    page.on('dialog', (dialog) => dialog.accept());

    await page.reload();

    await expect(page).toHaveURL('/feed');
  });
});

test('a reply that is corrected after a lost response is sent', async ({ world, page }) => {
  const [club, person] = [await world.club(), await world.person()];
  const path = `/openings/${(await club.publish()).id}/applications`;
  const application = await dataOf(person.post(path, { profileId: person.id }));
  await signIn(page, club, `/applications/${application.id}`);
  await getButton(page, 'Reply').click();
  await fillField(page, 'Message', 'Monday?');
  await submitWithLostResponse(page, '**/replies', getButton(page, 'Send'));

  await fillField(page, 'Message', 'Tuesday?');
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page.getByRole('main'), 'Tuesday?')).toBeVisible();
});

test('a form stays open while it is being saved', async ({ world, page }) => {
  const user = await world.person();
  await signIn(page, user, '/me');
  await page.getByRole('link', { name: 'Edit profile' }).click();
  await fillField(page, 'Bio', 'Unsaved text');
  const save = await holdRequests(page, `**/api/profiles/${user.id}`);
  await getButton(page, 'Save').click();
  await save.waitForRequest();

  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Saving…').first()).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue('Unsaved text');
});

test('a sign-out that does not reach the server signs out the other tabs', async ({
  world,
  page,
}) => {
  await signIn(page, await world.person(), '/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/me');
  await otherTab.getByRole('link', { name: 'Edit profile' }).waitFor();
  await page.route('**/api/auth/logout', (route) => route.abort());

  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out').click();

  await expect(otherTab).toHaveURL('/welcome');
});
