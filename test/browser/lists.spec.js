import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { getVisibleText, openTab, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { holdRequests } from '../support/holdRequests.js';
import { followActor, publishPost } from '../support/posts.js';

const FIRST_PAGE_URL = '**/api/feed';
const NEXT_PAGE_URL = '**/api/feed?cursor=*';

/** Opens a feed of two pages, in which "Post 0" is the second page's only post. */
async function openLongFeed(world, page) {
  const [club, reader] = [await world.club(), await world.person()];
  const posts = [];
  for (let index = 0; index <= PAGE_SIZE.usual; index++) {
    world.clock.advance(1);
    posts.push(await publishPost(club, { text: `Post ${index}` }));
  }
  await followActor(reader, club);
  await signIn(page, reader);
  await expect(page.getByRole('article').first()).toBeVisible();
  return { club, posts };
}

const getPost = (page, text) =>
  page.getByRole('article').filter({ has: getVisibleText(page, text, { exact: true }) });

async function scrollToPost(page, text) {
  await page.getByRole('main').last().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    // The list renders rows beyond the viewport, which count as visible.
    await expect(getPost(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('loading the next page during a refetch keeps the refetched posts', async ({
  world,
  page,
}) => {
  const { club, posts } = await openLongFeed(world, page);
  await openTab(page, 'Inbox');
  await club.patch(`/posts/${posts[1].id}`, { text: 'Corrected' });
  const refetch = await holdRequests(page, FIRST_PAGE_URL);
  await openTab(page, 'Feed');

  await scrollToPost(page, 'Post 1');
  refetch.release();

  await expect(getPost(page, 'Corrected')).toBeVisible();
});

test('a like that is given while the next page loads stays', async ({ world, page }) => {
  const nextPage = await holdRequests(page, NEXT_PAGE_URL);
  await openLongFeed(world, page);
  await scrollToPost(page, 'Post 1');
  await nextPage.waitForRequest();
  const likeButton = getPost(page, 'Post 1').getByRole('checkbox');

  await likeButton.click();
  nextPage.release();

  await expect(page.getByRole('button', { name: 'Show more' })).toBeHidden();
  await expect(likeButton).toBeChecked();
});
