import { AxeBuilder } from '@axe-core/playwright';
import { MINUTE } from '@levelpitch/domain/time.js';
import { getButton, getDialog, getVisibleText, signIn } from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';
import { followActor, publishPost } from '../support/posts.js';

const getSummary = (owner) => dataOf(owner.get('/analytics/views'));

test('Acceptance check 8: Profile views', async ({ world, page, newDevice }) => {
  const club = await world.club({ name: 'CD Ribeira' });
  const player = await world.person({ alias: 'Overlap 3' });
  const clubPage = await newDevice();
  await signIn(clubPage, club, `/profiles/${player.id}`);
  await expect(clubPage.getByRole('heading', { name: 'Overlap 3' })).toBeVisible();

  await signIn(page, player, '/me');
  await page.getByRole('link', { name: 'Analytics' }).click();
  await expect(page.getByRole('link', { name: 'CD Ribeira' })).toContainText('1 view');
});

test('a view notification opens a chart that has a text equivalent', async ({ world, page }) => {
  // Otherwise midnight could move the view to the day before.
  world.clock.freeze();
  const player = await world.person();
  await dataOf((await world.person()).get(`/profiles/${player.id}`));
  await signIn(page, player, '/notifications');
  await page.getByRole('link', { name: 'An anonymous profile viewed your profile.' }).click();

  await expect(page.getByRole('img', { name: /Busiest day: .+, with 1\./ })).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await getButton(page, 'By day').click();
  await expect(getDialog(page).getByText(/^\d+ views?$/)).toHaveText([
    '1 view',
    ...Array(6).fill('0 views'),
  ]);
});

test('a post counts as viewed only when it was on screen', async ({ world, page }) => {
  const [club, reader] = [await world.club(), await world.person()];
  for (const title of ['Oldest', 'Older', 'Newer', 'Newest']) {
    await publishPost(club, {
      text: `${title}${'\nMatch report'.repeat(6)}`,
      linkUrl: 'example.test',
    });
  }
  await followActor(reader, club);
  const getViewCounts = async () =>
    (await dataOf(club.get('/analytics/posts'))).map(({ viewCount }) => viewCount);

  await signIn(page, reader);
  await expect.poll(async () => (await getViewCounts())[0]).toBe(1);
  expect((await getViewCounts()).at(-1)).toBe(0);

  await getVisibleText(page, /^Newest/).hover();
  await page.mouse.wheel(0, 2000);
  await expect.poll(async () => (await getViewCounts()).at(-1)).toBe(1);
});

test('a profile that is opened offline counts on reconnecting', async ({ world, page }) => {
  const player = await world.person({ alias: 'Overlap 3' });
  async function openAndCloseProfile() {
    await page.getByRole('link', { name: 'Overlap 3' }).click();
    await expect(page.getByRole('heading', { name: 'Overlap 3' })).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await signIn(page, await world.club(), '/people');
  await openAndCloseProfile();

  await page.context().setOffline(true);
  world.clock.advance(MINUTE);
  await openAndCloseProfile();
  await page.context().setOffline(false);
  await expect.poll(async () => (await getSummary(player)).total).toBe(2);
});

test('refetching an open profile counts no second view', async ({ world, page }) => {
  const player = await world.person({ alias: 'Overlap 3' });
  await signIn(page, await world.club(), `/profiles/${player.id}`);
  await expect.poll(async () => (await getSummary(player)).total).toBe(1);

  world.clock.advance(MINUTE);
  await dataOf(player.patch(`/profiles/${player.id}`, { alias: 'Overlap 4' }));
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Offline.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Overlap 4' })).toBeVisible();
  expect((await getSummary(player)).total).toBe(1);
});

test('switching the actor on an open profile counts no view by the second actor', async ({
  world,
  newDevice,
}) => {
  const [player, club] = [await world.person({ alias: 'Overlap 3' }), await world.club()];
  await dataOf(
    club.post('/profiles', {
      category: 'player',
      role: 'player',
      alias: 'Carril 17',
      country: 'ES',
    }),
  );
  await dataOf(club.patch('/account', { activeProfileId: club.id }));
  const page = await newDevice({ viewport: DESK });
  await signIn(page, club, `/profiles/${player.id}`);
  await expect.poll(async () => (await getSummary(player)).total).toBe(1);

  await dataOf(player.patch(`/profiles/${player.id}`, { alias: 'Overlap 4' }));
  await page.getByRole('button', { name: 'switch profile' }).click();
  await page.getByRole('radio', { name: 'Carril 17' }).click();
  await expect(page.getByRole('heading', { name: 'Overlap 4' })).toBeVisible();
  expect((await getSummary(player)).total).toBe(1);
});

test("a page's admin turns on anonymous browsing", async ({ world, page }) => {
  const [club, player] = [await world.club(), await world.person()];
  await signIn(page, club, '/me');
  const anonymousSwitch = page.getByRole('switch', { name: 'Browse anonymously' });
  await anonymousSwitch.click();
  await expect(anonymousSwitch).toBeChecked();

  await dataOf(club.get(`/profiles/${player.id}`));
  expect((await getSummary(player)).viewers).toMatchObject([{ name: 'anonymous organization' }]);
});
