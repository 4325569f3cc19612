import { getButton, getDialog, getVisibleText, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { moderatorIn } from '../support/moderator.js';
import { startChat } from '../support/sockets.js';

const PLAYER = { alias: 'Overlap 3', realName: 'Iago Castromil', level: 'pro', verified: true };

const getHeading = (page, name) => page.getByRole('heading', { name });

test('Acceptance check 3: Hidden from search', async ({ world, page, newDevice }) => {
  const player = await world.person(PLAYER);
  const clubPage = await newDevice();
  await signIn(clubPage, await world.club({ verified: true }), '/people?level=pro');
  await expect(clubPage.getByRole('link', { name: PLAYER.alias })).toBeVisible();

  await signIn(page, player, `/profiles/${player.id}/privacy`);
  await page.getByRole('switch', { name: /Appear in search/ }).click();
  await expect(page.getByRole('switch', { name: /Appear in search/ })).not.toBeChecked();
  await clubPage.reload();

  await expect(getVisibleText(clubPage, 'Nobody matches yet')).toBeVisible();
});

test('Acceptance check 4: Anonymity', async ({ world, newDevice }) => {
  const player = await world.person(PLAYER);

  const unverifiedPage = await newDevice();
  await signIn(unverifiedPage, await world.club(), `/profiles/${player.id}`);
  await expect(getHeading(unverifiedPage, PLAYER.alias)).toBeVisible();
  await expect(unverifiedPage.getByText(PLAYER.realName)).toHaveCount(0);

  const verifiedPage = await newDevice();
  await signIn(verifiedPage, await world.club({ verified: true }), `/profiles/${player.id}`);
  await getButton(verifiedPage, 'Unlock profile').click();
  await getButton(getDialog(verifiedPage), 'Unlock').click();
  await expect(getHeading(verifiedPage, PLAYER.realName)).toBeVisible();
});

test('revokes an unlock from its notification', async ({ world, page }) => {
  const player = await world.person(PLAYER);
  const club = await world.club({ name: 'Nordhavn BK', verified: true });
  await club.post(`/profiles/${player.id}/unlocks`);
  await signIn(page, player, '/notifications');

  await page.getByRole('link', { name: /Nordhavn BK.*unlocked/ }).click();
  await getButton(page, 'Revoke').click();
  await getButton(getDialog(page), 'Revoke').click();

  await expect(getVisibleText(page, 'Revoked')).toBeVisible();
  expect((await club.get(`/profiles/${player.id}`)).data.realName).toBeNull();
});

test('hides a profile from a chosen page', async ({ world, page }) => {
  const player = await world.person(PLAYER);
  const employer = await world.club({ name: 'Nordhavn BK' });
  await signIn(page, player, `/profiles/${player.id}/privacy`);

  await getButton(page, 'Choose a page').click();
  await page.getByRole('button', { name: /Nordhavn BK/ }).click();

  await expect(getButton(page, 'Stop hiding')).toBeVisible();
  expect((await employer.get(`/profiles/${player.id}`)).status).toBe(404);
});

test('"View as" shows the real name only after an unlock', async ({ world, page }) => {
  const player = await world.person(PLAYER);
  await signIn(page, player, `/profiles/${player.id}/preview`);
  await expect(getHeading(page, PLAYER.alias)).toBeVisible();

  await page.getByRole('radio', { name: 'After unlock' }).click();

  await expect(getHeading(page, PLAYER.realName)).toBeVisible();
});

test('removes a blocked profile from the screen', async ({ world, page }) => {
  const player = await world.person(PLAYER);
  await signIn(page, await world.person(), `/profiles/${player.id}`);

  await getButton(page, 'More actions').click();
  await getButton(page, `Block ${PLAYER.alias}`).click();
  await getButton(getDialog(page), 'Block').click();

  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
});

test('reports a message of a blocked sender', async ({ world, page }) => {
  const { club, person } = await startChat(world);
  const { data: message } = await club.send('Pay 350 today');
  await person.put(`/blocks/${club.id}`);
  await signIn(page, person, '/blocked');

  await getButton(page, 'Report a message').click();
  await getButton(page, 'Report this message').click();
  await page.getByRole('radio', { name: 'Asked for money' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  const reports = await (await moderatorIn(world)).get('/admin/reports');
  expect(reports.data).toMatchObject([{ targetId: message.id }]);
});

test('sends a report on an opening to the moderators', async ({ world, page }) => {
  const club = await world.club();
  const opening = await club.publish();
  await signIn(page, await world.person(), '/openings');
  await page.getByRole('link', { name: opening.title }).click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Asked for money' }).click();
  await getButton(page, 'Send report').click();

  await expect(getVisibleText(page, /A moderator will look at it/)).toBeVisible();
  const moderator = await moderatorIn(world);
  const reports = await moderator.get('/admin/reports');
  expect(reports.data).toMatchObject([{ targetId: opening.id, reason: 'asked_for_money' }]);
});

test('becoming anonymous warns that earlier posts link the alias to the name', async ({
  world,
  page,
}) => {
  const person = await world.person({ anonymous: false, realName: 'Iria Couto' });
  await signIn(page, person, `/profiles/${person.id}/privacy`);
  const anonymousSwitch = page.getByRole('switch', { name: 'Stay anonymous' });
  await anonymousSwitch.click();
  await expect(getDialog(page)).toContainText('can still tell who you are');

  await getButton(page, 'Use my alias').click();
  await expect(anonymousSwitch).toBeChecked();
});
