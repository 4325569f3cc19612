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
import { photo } from '../support/photos.js';

async function openProfileEditor(world, page) {
  const user = await world.person({ alias: 'Overlap 3' });
  await signIn(page, user, '/me');
  await page.getByRole('link', { name: 'Edit profile' }).click();
  return user;
}

async function saveProfile(page, user) {
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/me');
  return dataOf(user.get(`/profiles/${user.id}`));
}

test('shows a field error and preserves the other values', async ({ world, page }) => {
  await openProfileEditor(world, page);
  await fillField(page, 'Bio', 'Ninety senior matches.');
  await fillField(page, 'Lowest monthly pay', 'two grand');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Enter one number, in digits.')).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue('Ninety senior matches.');
});

test('saves a salary typed with a separator and a symbol', async ({ world, page }) => {
  const user = await openProfileEditor(world, page);
  await fillField(page, 'Lowest monthly pay', '€2,000');
  await selectOption(page, 'Currency', 'EUR');

  const { expectations } = await saveProfile(page, user);
  expect(expectations).toMatchObject({ salaryMin: 2000, currency: 'EUR' });
});

test('saves a highlight link typed without a scheme', async ({ world, page }) => {
  const user = await openProfileEditor(world, page);
  await getButton(page, 'Add a highlight').click();
  await fillField(page, 'Link', 'example.test/clip');

  const { highlights } = await saveProfile(page, user);
  expect(highlights).toMatchObject([{ url: 'https://example.test/clip' }]);
});

async function choosePhoto(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a picture').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'IMG_0001.JPG',
    mimeType: 'image/jpeg',
    buffer: await photo(),
  });
}

test('uploads a profile photo', async ({ world, page }) => {
  const user = await openProfileEditor(world, page);
  await choosePhoto(page);
  await expect(getButton(page, 'Remove')).toBeVisible();

  const { photoUrl } = await saveProfile(page, user);
  expect((await user.download(photoUrl)).status).toBe(200);
});

test('disables Save until the photo has been uploaded', async ({ world, page }) => {
  await openProfileEditor(world, page);
  const upload = await holdRequests(page, '**/api/media');

  await choosePhoto(page);
  await expect(getButton(page, 'Save')).toBeDisabled();

  upload.release();
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('creates one experience entry on a double tap', async ({ world, page }) => {
  const user = await openProfileEditor(world, page);
  await fillField(page, 'Bio', 'Typed before the entry was added.');
  await getButton(page, 'Add experience').click();
  await fillField(page, 'Job or position', 'Left-back');
  await fillField(page, 'Club or organization', 'CD Faro');
  await fillField(page, 'From', '2023-07-01');
  await getButton(getDialog(page), 'Save').dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();

  const profile = await saveProfile(page, user);
  expect(profile).toMatchObject({
    bio: 'Typed before the entry was added.',
    experience: [{ organization: 'CD Faro' }],
  });
});

test('asks before discarding unsaved changes', async ({ world, page }) => {
  await openProfileEditor(world, page);
  await fillField(page, 'Bio', 'Unsaved text');
  await getButton(page, 'Back').click();
  await getButton(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Cancel').click();

  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue('Unsaved text');
});

test('saves the visibility of experience at once, like its entries', async ({ world, page }) => {
  const user = await openProfileEditor(world, page);

  await getButton(page, /^Who sees .*Experience/).click();
  await page.getByRole('radio', { name: /^Hidden/ }).click();

  await expect
    .poll(() => dataOf(user.get(`/profiles/${user.id}`)))
    .toMatchObject({ fieldVisibility: { experience: 'hidden' } });
});
