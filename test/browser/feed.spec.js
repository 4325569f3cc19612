import { HOUR, MINUTE, SECOND } from '@levelpitch/domain/time.js';
import { getButton, getDialog, getVisibleText, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';
import { moderatorIn } from '../support/moderator.js';
import { addComment, followActor, publishPost } from '../support/posts.js';

const getArticle = (page, hasText) => page.getByRole('article').filter({ hasText });

const waitUntilCached = (page, text) =>
  page.waitForFunction((value) => JSON.stringify(localStorage).includes(value), text);

test('Acceptance check 2: Editing window', async ({ page, world }) => {
  const author = await world.person();
  const post = await publishPost(author, { text: 'One assist.' });
  world.clock.advance(5 * MINUTE);
  await signIn(page, author);

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Two assists.');
  await getButton(page, 'Save').click();
  await expect(getArticle(page, 'Two assists.')).toContainText('edited');

  world.clock.advance(6 * MINUTE);
  await page.reload();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  expect((await author.patch(`/posts/${post.id}`, { text: 'Three.' })).status).toBe(403);
});

for (const [name, offsetMs] of [
  ['fast', HOUR],
  ['slow', -HOUR],
]) {
  test(`Edit goes by itself on time when the device clock is an hour ${name}`, async ({
    page,
    world,
  }) => {
    const author = await world.person();
    world.clock.freeze();
    const post = await publishPost(author);
    await addComment(author, post);
    world.clock.advance(5 * MINUTE);
    await page.clock.install({ time: Date.now() + offsetMs });
    await signIn(page, author, `/posts/${post.id}`);
    await expect(getButton(page, 'Edit')).toHaveCount(2);

    // With no further response, only the app's own timer can remove the control.
    await page.route('**/api/**', (route) => route.abort());
    await page.clock.fastForward(4 * MINUTE);
    await expect(getButton(page, 'Edit')).toHaveCount(2);
    await page.clock.fastForward(MINUTE + SECOND);
    await expect(getButton(page, 'Edit')).toHaveCount(0);
  });
}

test('following a suggested club fills an empty feed', async ({ page, world }) => {
  const club = await world.club({ name: 'Vale Douro SC', level: 'pro', verified: true });
  await publishPost(club, { text: 'Unbeaten in six.' });
  await signIn(page, await world.person({ level: 'pro' }));
  await expect(getVisibleText(page, 'No posts yet')).toBeVisible();

  await getButton(page, 'Follow Vale Douro SC').click();
  await expect(getArticle(page, 'Unbeaten in six.')).toBeVisible();
});

test('a profile shows its posts and counts a new follower', async ({ page, world }) => {
  const author = await world.person({ alias: 'Overlap 3' });
  await publishPost(author, { text: 'Clean sheet.' });
  await signIn(page, await world.club(), `/profiles/${author.id}`);

  await getButton(page, 'Follow Overlap 3').click();
  await expect(getVisibleText(page, '1 follower')).toBeVisible();
  await page.getByRole('link', { name: 'More: Posts' }).click();
  await expect(getArticle(page, 'Clean sheet.')).toBeVisible();
});

test('a reader writes, edits and deletes a comment', async ({ page, world }) => {
  const post = await publishPost(await world.club());
  await signIn(page, await world.person({ alias: 'Overlap 3' }), `/posts/${post.id}`);

  const input = page.getByRole('textbox', { name: 'Comment as Overlap 3' });
  await input.fill('Waht a cross.');
  await input.press('Enter');
  await expect(input).toHaveValue('');

  await getButton(getArticle(page, 'Waht a cross.'), 'Edit').click();
  await getDialog(page).getByRole('textbox').fill('What a cross.');
  await getButton(page, 'Save').click();
  await expect(getArticle(page, 'What a cross.')).toContainText('edited');

  await getButton(page, 'Delete').click();
  await getButton(getDialog(page), 'Delete').click();
  await expect(getVisibleText(page, 'No comments yet')).toBeVisible();
});

test('an author deletes a post from its own screen', async ({ page, world }) => {
  const author = await world.person();
  await publishPost(author, { text: 'Clean sheet.' });
  await signIn(page, author);

  await page.getByRole('link', { name: 'Clean sheet.' }).click();
  await expect(getVisibleText(page, 'No comments yet')).toBeVisible();
  await getButton(page, 'Delete').click();
  await getButton(getDialog(page), 'Delete').click();
  await expect(getVisibleText(page, 'No posts yet')).toBeVisible();
});

test('a reported post reaches the desk', async ({ page, world }) => {
  const post = await publishPost(await world.club());
  await signIn(page, await world.person(), `/posts/${post.id}`);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Asked for money' }).click();
  await getButton(page, 'Send report').click();
  await expect(getDialog(page)).toBeHidden();

  const moderator = await moderatorIn(world);
  expect(await dataOf(moderator.get('/admin/reports'))).toMatchObject([{ targetId: post.id }]);
});

test('a like is stored, and one made offline is rolled back', async ({ page, world }) => {
  const [reader, club] = [await world.person(), await world.club()];
  const post = await publishPost(club);
  await followActor(reader, club);
  await signIn(page, reader);

  const likeButton = page.getByRole('checkbox', { name: 'Like' });
  await likeButton.click();
  await expect.poll(async () => (await club.get(`/posts/${post.id}`)).data.reactionCount).toBe(1);

  await page.context().setOffline(true);
  await likeButton.click();
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(likeButton).toBeChecked();
});

test('new posts do not move the post that is being read', async ({ page, world }) => {
  const [reader, club] = [await world.person(), await world.club()];
  await followActor(reader, club);
  for (let index = 0; index < 15; index++) await publishPost(club, { text: `Match ${index}.` });
  await signIn(page, reader);
  await getArticle(page, 'Match 14.').hover();
  await page.mouse.wheel(0, 900);
  const currentPost = getArticle(page, 'Match 7.');
  await expect(currentPost).toBeInViewport();

  await page.context().setOffline(true);
  for (let index = 0; index < 5; index++) await publishPost(club, { text: 'Newer' });
  await page.context().setOffline(false);
  await waitUntilCached(page, 'Newer');
  await expect(currentPost).toBeInViewport();
});

test('the feed is readable after a restart without the server', async ({ page, world }) => {
  const [reader, club] = [await world.person(), await world.club()];
  await publishPost(club, { text: 'Unbeaten in six.' });
  await followActor(reader, club);
  await signIn(page, reader);
  await waitUntilCached(page, 'Unbeaten in six.');

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(getArticle(page, 'Unbeaten in six.')).toBeVisible();
});
