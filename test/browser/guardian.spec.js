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
import {
  createGuardian,
  createYouthProfile,
  GUARDIAN,
  sendContactRequest,
  YOUTH_INPUT,
} from '../support/youth.js';

const REPRESENTATIVE_CAPTION = 'Player’s representative';

test('a guardian edits a profile that has no job fields', async ({ world, page }) => {
  const guardian = await createGuardian(world);
  await signIn(page, guardian, `/profiles/${guardian.id}/edit`);
  await fillField(page, 'Alias', 'Sideline Mum');
  await expect(getVisibleText(page, /% complete|Your football|Career expectations/)).toHaveCount(0);
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Profile saved.')).toBeVisible();
  const profile = await dataOf(guardian.get(`/profiles/${guardian.id}`));
  expect(profile).toMatchObject({ alias: 'Sideline Mum', searchable: false, level: null });
});

test('a guardian is asked before appearing in search', async ({ world, page }) => {
  const guardian = await createGuardian(world);
  await signIn(page, guardian, `/profiles/${guardian.id}/privacy`);
  await page.getByRole('switch', { name: 'Appear in search' }).click();
  await getButton(getDialog(page), 'Cancel').click();

  expect((await dataOf(guardian.get(`/profiles/${guardian.id}`))).searchable).toBe(false);
});

test('an accepted club sees the representative of that player alone', async ({ world, page }) => {
  const guardian = await createGuardian(world);
  const youth = await createYouthProfile(guardian);
  const sibling = await createYouthProfile(guardian);
  const club = await world.club({ verified: true });
  const request = await dataOf(sendContactRequest(club, youth));
  await dataOf(sendContactRequest(club, sibling));
  await dataOf(guardian.patch(`/contact-requests/${request.id}`, { status: 'accepted' }));
  await signIn(page, club, `/profiles/${guardian.id}`);

  await expect(getVisibleText(page, REPRESENTATIVE_CAPTION)).toBeVisible();
  await expect(getVisibleText(page, youth.alias)).toBeVisible();
  await expect(getVisibleText(page, sibling.alias)).toHaveCount(0);
});

test('a child added from a job profile gets the guardian as representative', async ({
  world,
  page,
}) => {
  const guardian = await createGuardian(world);
  const coachInput = { category: 'coaching', role: 'head_coach', alias: 'Mister', country: 'ES' };
  const coach = await dataOf(guardian.post('/profiles', coachInput));
  await dataOf(guardian.patch('/account', { activeProfileId: coach.id }));
  await signIn(page, guardian, '/my-youth/new');

  await page.getByRole('radio', { name: String(YOUTH_INPUT.birthYear) }).click();
  await page.getByRole('checkbox', { name: 'Left-back' }).click();
  await selectOption(page, 'Level', 'Amateur');
  await page.getByRole('checkbox', { name: /I am the parent or legal guardian/ }).click();
  await getButton(page, 'Add to the youth space').click();

  await expect
    .poll(() => dataOf(guardian.get('/account/youth')))
    .toMatchObject([{ representativeProfileId: guardian.id }]);
});

test('hides name and photo on a guardian profile created after the check', async ({
  world,
  page,
}) => {
  const user = await world.person({ verified: true, realName: GUARDIAN.realName });
  await signIn(page, user, '/new?type=guardian');
  await selectOption(page, 'Country', 'Spain');

  await getButton(page, 'Create profile').click();
  await expect(page).toHaveURL('/my-youth');

  const { activeProfileId } = await dataOf(user.get('/account'));
  const { fieldVisibility } = await dataOf(user.get(`/profiles/${activeProfileId}`));
  expect(fieldVisibility).toMatchObject({ realName: 'hidden', photo: 'hidden' });
});

test('a guardian who posts is not shown as a representative', async ({ world, page }) => {
  const guardian = await createGuardian(world);
  await createYouthProfile(guardian);
  await dataOf(guardian.post('/posts', { text: 'A fine match today.' }));
  await signIn(page, await world.club({ verified: true }), `/profiles/${guardian.id}`);

  await expect(page.getByRole('heading', { name: GUARDIAN.alias })).toBeVisible();
  await expect(getVisibleText(page, REPRESENTATIVE_CAPTION)).toHaveCount(0);
});
