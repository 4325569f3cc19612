import { AxeBuilder } from '@axe-core/playwright';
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
import { dataOf } from '../support/client.js';
import { moderatorIn } from '../support/moderator.js';
import {
  createGuardian,
  createYouthProfile,
  GUARDIAN,
  REQUEST_MESSAGE,
  sendContactRequest,
  YOUTH_INPUT,
} from '../support/youth.js';

const confirmDialog = (page, label) => getButton(getDialog(page), label).click();

async function sendChatMessage(page, text) {
  await fillField(page, 'Write a message', text);
  await getButton(page, 'Send').click();
}

async function createPendingRequest(world, pageValues) {
  const guardian = await createGuardian(world);
  const youth = await createYouthProfile(guardian);
  const club = await world.club({ name: 'Ribamar', verified: true, ...pageValues });
  await dataOf(sendContactRequest(club, youth));
  return { guardian, club };
}

test('Acceptance check 7: Youth contact', async ({ world, page, newDevice }) => {
  const guardian = await createGuardian(world);
  await createYouthProfile(guardian);
  const club = await world.club({ name: 'Ribamar', verified: true });
  const guardianPage = await newDevice();

  await test.step('Message is blocked', async () => {
    await signIn(page, club, '/people');
    await page.getByRole('link', { name: 'Youth space' }).click();
    await getButton(page, 'Message').click();
    await expect(getDialog(page)).toContainText('Young players can’t be messaged');
  });

  await test.step('Request contact creates a pending request', async () => {
    await confirmDialog(page, 'Request contact');
    await fillField(page, 'Your message', REQUEST_MESSAGE);
    await getButton(page, 'Send request').click();
    await expect(getVisibleText(page, 'Waiting for an answer')).toBeVisible();
    expect((await guardian.get('/contact-requests')).data).toMatchObject([{ status: 'pending' }]);
  });

  await test.step('the representative is notified and accepts', async () => {
    await signIn(guardianPage, guardian, '/notifications');
    await guardianPage.getByRole('link', { name: /Ribamar asks to talk to you/ }).click();
    await expect(getVisibleText(guardianPage, REQUEST_MESSAGE)).toBeVisible();
    await getButton(guardianPage, 'Accept').click();
    await confirmDialog(guardianPage, 'Accept');
  });

  await test.step('the page chats with the representative', async () => {
    await sendChatMessage(guardianPage, 'Which date is it?');
    await page.getByRole('link', { name: 'Requests' }).click();
    await page.getByRole('link', { name: 'Open conversation' }).click();
    await expect(getVisibleText(page, GUARDIAN.alias).first()).toBeVisible();
    await expect(getVisibleText(page, 'Which date is it?')).toBeVisible();
    await sendChatMessage(page, 'The first Saturday.');
    await expect(getVisibleText(guardianPage, 'The first Saturday.')).toBeVisible();
  });
});

test('a parent goes from onboarding to a listed player', async ({ world, page }) => {
  const parent = await world.account();
  await signIn(page, parent);
  await page.getByRole('radio', { name: /I’m here for a young player/ }).click();
  await selectOption(page, 'Country', 'Spain');
  await getButton(page, 'Create profile').click();

  await page.getByRole('link', { name: 'Verify your identity' }).click();
  await page.getByRole('radio', { name: /Keep my name and photo hidden/ }).click();
  await getButton(page, 'Start identity check').click();
  await page.getByLabel('Full name').fill(GUARDIAN.realName);
  await page.getByLabel('Date of birth').fill('1984-05-17');
  await getButton(page, 'Pass').click();

  await page.getByRole('link', { name: 'Add a player' }).click();
  await page.getByRole('radio', { name: String(YOUTH_INPUT.birthYear) }).click();
  await page.getByRole('checkbox', { name: 'Left-back' }).click();
  await selectOption(page, 'Level', 'Amateur');
  await selectOption(page, 'Country', 'Spain');
  await fillField(page, '30 m sprint (seconds)', '4,12');
  await getButton(page, 'Add to the youth space').click();
  await expect(getVisibleText(page, 'only with this consent')).toBeVisible();
  await page.getByRole('checkbox', { name: /I am the parent or legal guardian/ }).click();
  await getButton(page, 'Add to the youth space').click();

  await expect(getVisibleText(page, 'Visible', { exact: true })).toBeVisible();
  const expected = { state: 'listed', relation: 'guardian', metrics: { sprint30mSec: 4.12 } };
  expect((await parent.get('/account/youth')).data).toMatchObject([expected]);
  expect((await parent.get('/people')).meta.total).toBe(0);
});

test('a representative edits, pauses and deletes a player', async ({ world, page }) => {
  const guardian = await createGuardian(world);
  await createYouthProfile(guardian);
  await signIn(page, guardian, '/my-youth');

  await page.getByRole('link', { name: 'Edit', exact: true }).click();
  await fillField(page, 'Height (cm)', '163');
  await getButton(page, 'Save').click();
  await getButton(page, 'Pause').click();
  await expect(getVisibleText(page, 'Paused')).toBeVisible();
  await expect(getVisibleText(page, '163 cm')).toBeVisible();

  await getButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Clubs can see' })).toBeVisible();
  expect((await guardian.get('/account/youth')).data).toEqual([]);
});

test('a range filter shows its count and narrows the list', async ({ world, newDevice }) => {
  const guardian = await createGuardian(world);
  await createYouthProfile(guardian);
  const tallPlayer = await createYouthProfile(guardian, { metrics: { heightCm: 184 } });
  const page = await newDevice({ viewport: DESK });
  await signIn(page, await world.club({ verified: true }), '/youth');

  await page.getByRole('checkbox', { name: '180–189 cm 1' }).click();
  await expect(page.getByRole('link', { name: /^Y-/ })).toHaveText([new RegExp(tallPlayer.alias)]);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('a representative reports a flagged request', async ({ world, page }) => {
  const { guardian } = await createPendingRequest(world, { country: 'PT' });
  const moderator = await moderatorIn(world);
  await signIn(page, guardian, '/my-youth?show=requests');
  await expect(getVisibleText(page, 'This comes from abroad')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: /child/i }).click();
  await getButton(page, 'Send report').click();
  await expect
    .poll(() => dataOf(moderator.get('/admin/reports')))
    .toMatchObject([{ targetType: 'contact_request', reason: 'child_safety' }]);
});

test('a moderator stops a flagged request', async ({ world, page }) => {
  const { club } = await createPendingRequest(world, { type: 'agency', level: null });
  const moderator = await moderatorIn(world);
  await page.goto('/admin/contact-requests');
  await page.getByLabel('E-mail').fill(moderator.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('From an agency.')).toBeVisible();

  await getButton(page, 'Stop request').click();
  await getDialog(page).getByRole('textbox').fill('Asks for a fee.');
  await confirmDialog(page, 'Stop request');
  await expect(page.getByText('No requests here')).toBeVisible();
  expect((await club.get('/contact-requests/sent')).data).toMatchObject([{ stopped: true }]);
});

test('a guardian’s inbox has no link to applications', async ({ world, page }) => {
  await signIn(page, await createGuardian(world), '/inbox');
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await expect(page.getByRole('link', { name: 'My applications' })).toHaveCount(0);
});

test('a guardian’s default search lists clubs', async ({ world, page }) => {
  await signIn(page, await createGuardian(world), '/openings');
  await expect(page).toHaveURL(/kind=club/);
  await expect(page).not.toHaveURL(/category=/);
});
