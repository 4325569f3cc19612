import AxeBuilder from '@axe-core/playwright';
import {
  getButton,
  getDialog,
  getVisibleText,
  openTab,
  signIn,
  submitSignIn,
} from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';
import { startChat } from '../support/sockets.js';

const getComposer = (page) => page.getByRole('textbox', { name: 'Write a message' });

const getBubbles = (page) => page.getByTestId('message-body').filter({ visible: true });

async function sendFromComposer(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Closes every socket and refuses new ones, until the returned function is called. */
function blockSockets({ ctx: { io } }) {
  let isBlocked = true;
  io.engine.use((_req, _res, next) => next(isBlocked ? new Error('blocked') : undefined));
  io.of('/').sockets.forEach((socket) => socket.conn.close());
  return () => (isBlocked = false);
}

const getStoredMessages = (user, id) => dataOf(user.get(`/conversations/${id}/messages`));

const waitUntilCached = (page, text) =>
  page.waitForFunction((value) => localStorage.getItem('levelpitch.cache')?.includes(value), text);

test('Acceptance check 9: Offline messaging', async ({ world, page, newDevice }) => {
  const person = await world.person({ alias: 'Overlap 3' });
  const club = await world.club({ name: 'Ribamar' });
  const personPage = await newDevice({ viewport: DESK });
  await signIn(personPage, person, '/inbox');
  await signIn(page, club, '/people');
  await getButton(page, 'Message').click();
  await expect(getVisibleText(page, 'Speaking as Ribamar')).toBeVisible();

  await page.context().setOffline(true);
  await sendFromComposer(page, 'First, from the tunnel');
  await sendFromComposer(page, 'Second, see ribamar.example.com');
  await expect(getVisibleText(page, 'Sending')).toBeVisible();
  await expect(getVisibleText(personPage, 'No messages yet')).toBeVisible();

  await page.context().setOffline(false);
  await personPage.getByRole('link', { name: /Ribamar.*Second/ }).click();
  await expect(getBubbles(personPage)).toHaveText([/^First/, /^Second/]);
  await expect(getVisibleText(page, 'Read', { exact: true })).toBeVisible();
});

test('a restart with the API unreachable keeps the session, the thread and the queue', async ({
  world,
  page,
}) => {
  const { club, person, conversationId } = await startChat(world);
  await club.send('Cached question');
  await club.send('Latest question');
  await signIn(page, person, `/conversations/${conversationId}`);
  await waitUntilCached(page, 'Cached question');

  const unblockSockets = blockSockets(world);
  await page.route('**/api/**', (route) => route.abort());
  await sendFromComposer(page, 'One');
  await sendFromComposer(page, 'Two');
  await getComposer(page).fill('A draft');
  await page.reload();

  const expectedBodies = ['Cached question', 'Latest question', 'One', 'Two'];
  await expect(getBubbles(page)).toHaveText(expectedBodies);
  await expect(getVisibleText(page, 'Offline. Showing what was saved.')).toBeVisible();
  await expect(getVisibleText(page, 'Sending')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('A draft');

  await page.unroute('**/api/**');
  unblockSockets();
  await expect(getVisibleText(page, 'Sending')).toBeHidden();
  const messages = await getStoredMessages(club, conversationId);
  expect(messages.map(({ body }) => body)).toEqual(expectedBodies.toReversed());
});

test('another write says that it is offline and keeps its form', async ({ world, page }) => {
  const { club, person, conversationId } = await startChat(world);
  await club.send('Pay 350 today');
  await signIn(page, person, `/conversations/${conversationId}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Report a message').click();
  await getButton(page, 'Report this message').click();
  await page.getByRole('radio', { name: /money/ }).click();
  await getDialog(page).getByRole('textbox').fill('They want a fee.');

  await page.context().setOffline(true);
  await getButton(page, 'Send report').click();

  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(getDialog(page).getByRole('textbox')).toHaveValue('They want a fee.');
});

test('the next account on a device sees and sends nothing of the last', async ({ world, page }) => {
  const { club, person, conversationId } = await startChat(world);
  await club.send('Private question');
  const unblockSockets = blockSockets(world);
  await page.setViewportSize(DESK);
  await signIn(page, person, `/conversations/${conversationId}`);
  await sendFromComposer(page, 'Private answer');
  await getComposer(page).fill('Private draft');

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, '1 message has not been sent')).toBeVisible();
  await getButton(getDialog(page), 'Sign out').click();
  unblockSockets();
  await submitSignIn(page, await world.person());
  await openTab(page, 'Inbox');

  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private');
  expect(await dataOf(club.get(`/conversations/${conversationId}/messages`))).toHaveLength(1);
});

test('switching profile keeps a queued message’s sender', async ({ world, page }) => {
  const { club, person, conversationId } = await startChat(world);
  await dataOf(person.post('/pages', { type: 'scout', name: 'Own Scouting', country: 'ES' }));
  const unblockSockets = blockSockets(world);
  await page.setViewportSize(DESK);
  await signIn(page, person, `/conversations/${conversationId}`);
  await sendFromComposer(page, 'As the player');

  await page.getByRole('button', { name: /switch profile/ }).click();
  await page.getByRole('radio', { name: /Own Scouting/ }).click();
  await expect(getButton(page, 'Own Scouting: switch profile')).toBeVisible();
  unblockSockets();

  await expect
    .poll(() => getStoredMessages(club, conversationId))
    .toMatchObject([{ body: 'As the player', senderId: person.id }]);
});

test('the switcher counts the unread messages of another profile', async ({ world, page }) => {
  const { club, person } = await startChat(world);
  const scouting = await dataOf(
    person.post('/pages', { type: 'scout', name: 'Own', country: 'ES' }),
  );
  await person.patch('/account', { activeProfileId: scouting.id });
  await signIn(page, person, '/inbox');

  await club.send('One');
  await club.send('Two');
  await page.getByRole('button', { name: /switch profile/ }).click();

  await expect(
    page.getByRole('radio', { name: /Alias/ }).getByText('2', { exact: true }),
  ).toBeVisible();
});

test('Privacy reveals the identity in one conversation', async ({ world, page }) => {
  const { club, person, conversationId } = await startChat(world);
  await dataOf(person.patch(`/profiles/${person.id}`, { realName: 'Ana Ruiz' }));
  await club.send('Who are you?');
  await signIn(page, person, `/profiles/${person.id}/privacy`);

  await getButton(page, 'Reveal identity to…').click();
  await getDialog(page).getByRole('button', { name: /Club/ }).click();
  await getButton(page, 'Reveal identity').click();

  await expect(getVisibleText(page, 'Identity revealed')).toBeVisible();
  expect((await club.get(`/conversations/${conversationId}`)).data.party.name).toBe('Ana Ruiz');
});

test('scrolling up loads older messages back to the first', async ({ world, page }) => {
  const { club, person, conversationId } = await startChat(world);
  for (let number = 1; number <= 60; number++) await club.send(`Message ${number}`);
  await signIn(page, person, `/conversations/${conversationId}`);
  await expect(getVisibleText(page, 'Message 60')).toBeInViewport();
  await getVisibleText(page, 'Message 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('a thread with a link passes the accessibility checks', async ({ world, page }) => {
  const { club, person, conversationId } = await startChat(world);
  await club.send('See ribamar.example.com/trial, not javascript:alert(1)');
  await person.send('Thanks');
  await signIn(page, person, `/conversations/${conversationId}`);

  await expect(getBubbles(page).getByRole('link')).toHaveAttribute(
    'href',
    'https://ribamar.example.com/trial',
  );
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
});

test('a club’s decision shows on the candidate’s open screen without a reload', async ({
  world,
  page,
}) => {
  const [club, person] = [await world.club(), await world.person()];
  const opening = await club.publish();
  const { id } = await dataOf(
    person.post(`/openings/${opening.id}/applications`, { profileId: person.id }),
  );
  await signIn(page, person, '/applications');
  await expect(getVisibleText(page, opening.title)).toBeVisible();

  await club.patch(`/applications/${id}`, { status: 'shortlisted' });

  await expect(page.getByRole('link', { name: opening.title }).locator('..')).toContainText(
    'Shortlisted',
  );
});
