import { getButton, getDialog, getVisibleText, signIn, signInWithForm } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { photo } from '../support/photos.js';

const CLUB = { name: 'Atlético Ribamar', verified: true };
const NEW_EMAIL = 'newcomer@example.test';

async function submitSignUp(page) {
  await expect(page).toHaveURL('/sign-up');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(NEW_EMAIL);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();
}

async function submitConfirmationCode(world, page) {
  const codeField = page.getByRole('textbox', { name: 'code' });
  await codeField.waitFor();
  await codeField.fill(await world.getCode(NEW_EMAIL, 'confirm'));
  await codeField.press('Enter');
}

const getOpenGraphValue = (page, name) =>
  page.locator(`meta[property="og:${name}"]`).getAttribute('content');

test('Apply on a shared opening leads through sign-up and back', async ({ world, page }) => {
  const club = await world.club(CLUB);
  await club.publish();
  await page.goto(`/pages/${club.id}`);
  await page.getByRole('link', { name: 'First-team left-back' }).click();
  await getButton(page, 'Apply').click();

  await submitSignUp(page);
  await page.getByRole('radio', { name: 'Players' }).click();
  await page.getByRole('radio', { name: 'Player', exact: true }).click();
  await page.getByRole('textbox', { name: 'Alias' }).fill('Overlap 3');
  await page.getByRole('combobox', { name: 'Country' }).selectOption('Spain');
  await getButton(page, 'Create profile').click();
  await submitConfirmationCode(world, page);
  await getButton(getDialog(page), 'Send application').click();

  await expect(getVisibleText(page, 'Already applied')).toBeVisible();
});

test('Sign in on a shared opening leads back to it', async ({ world, page }) => {
  const { id } = await (await world.club(CLUB)).publish();

  await signInWithForm(page, await world.person({ alias: 'Overlap 3' }), `/openings/${id}`);

  await expect(getButton(page, 'Apply as Overlap 3')).toBeVisible();
});

test('an invited colleague signs up and joins without a profile', async ({ world, page }) => {
  const club = await world.club(CLUB);
  await dataOf(club.post(`/pages/${club.id}/member-invitations`, { email: NEW_EMAIL }));
  const [mail] = await world.mailsTo(NEW_EMAIL);
  await page.goto(mail.text.match(/http\S+/)[0]);

  await page.getByRole('link', { name: 'Create an account' }).click();
  await submitSignUp(page);
  await submitConfirmationCode(world, page);
  await getButton(page, 'Join page').click();

  await expect(page.getByRole('link', { name: 'New opening' })).toBeVisible();
});

test('markup in a title stays text on the shared page', async ({ world, page }) => {
  const title = `</script></title>"><h1 id="injected">$& Coach`;
  const { shareUrl } = await (await world.club(CLUB)).publish({ title });
  await page.goto(shareUrl);

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
  expect(await getOpenGraphValue(page, 'title')).toBe(`${title} · ${CLUB.name}`);
  const jsonLd = await page.locator('script[type="application/ld+json"]').textContent();
  expect(JSON.parse(jsonLd).title).toBe(title);
});

test('a pasted advert of 15,000 characters keeps its paragraphs and bullets', async ({
  world,
  page,
  newDevice,
}) => {
  const sectionCount = 30;
  const paragraph = 'We train five times a week and play on Sundays. '.repeat(10).trim();
  const section = `${paragraph}\r\n\uF0B7\tDefend one against one\r\n•\tOverlap\r\no\tCross early\r\n\r\n`;
  const advert = section.repeat(sectionCount);
  expect(advert.length).toBeGreaterThan(15_000);

  const club = await world.club(CLUB);
  const { id } = await club.publish({ status: 'draft' });
  await signIn(page, club, `/openings/${id}/edit`);
  await page.getByRole('textbox', { name: 'About the role' }).fill(advert);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Share link')).toBeVisible();

  const guestPage = await newDevice();
  await guestPage.goto(`/openings/${id}`);
  await expect(guestPage.getByText(paragraph, { exact: true })).toHaveCount(sectionCount);
  await expect(guestPage.getByText('•', { exact: true })).toHaveCount(3 * sectionCount);
  await expect(guestPage.getByText('Cross early', { exact: true })).toHaveCount(sectionCount);
});

test("a club's link preview has its logo", async ({ world, page }) => {
  const club = await world.club(CLUB);
  const { url: photoUrl } = await dataOf(club.upload(await photo()));
  const { shareUrl } = await dataOf(club.patch(`/pages/${club.id}`, { photoUrl }));
  await page.goto(shareUrl);

  const response = await page.request.get(await getOpenGraphValue(page, 'image'));
  expect(response.headers()['content-type']).toMatch(/^image\//);
});

test("a draft's link reveals nothing and asks for sign-in", async ({ world, page }) => {
  const { id, title } = await (await world.club(CLUB)).publish({ status: 'draft' });
  const response = await page.goto(`/openings/${id}`);

  expect(await response.text()).not.toContain(title);
  await expect(page).toHaveURL('/welcome');
});
