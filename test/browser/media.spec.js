import { truncate, writeFile } from 'node:fs/promises';
import { VIDEO } from '@levelpitch/domain/limits.js';
import { HOUR } from '@levelpitch/domain/time.js';
import { getButton, getVisibleText, openTab, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';
import { getVideoPath, readVideo } from '../support/media.js';
import { photo } from '../support/photos.js';
import { addComment, followActor, getFeedTexts, publishPost } from '../support/posts.js';

const YOUTUBE_LINK = 'https://youtu.be/aqz-KE-bpKQ?t=80';

async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

async function draftVideoPost(page, author, fileName) {
  await signIn(page, author);
  await page.getByRole('link', { name: 'New post' }).click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Assist number seven.');
  await pickFile(page, 'Video', getVideoPath(fileName));
  await expect(getButton(page, 'Remove')).toBeVisible();
}

async function publishVideo(author, fileName) {
  const { url } = await dataOf(author.upload(await readVideo(fileName)));
  return publishPost(author, { text: fileName, mediaUrl: url });
}

const expectPlayback = (scope) =>
  expect
    .poll(() => scope.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);

/** Answers every request to another site with an empty page, and returns the list of their URLs. */
async function interceptExternalRequests(page, world) {
  const urls = [];
  await page.route(
    (url) => url.origin !== world.origin,
    (route) => {
      urls.push(route.request().url());
      return route.fulfill({ contentType: 'text/html', body: '' });
    },
  );
  return urls;
}

for (const [fileName, width] of [
  ['portrait.mov', 72],
  ['no-duration.webm', 128],
]) {
  test(`a picked ${fileName} shows its poster, plays and seeks in a follower's feed`, async ({
    page,
    newDevice,
    world,
  }) => {
    const [author, follower] = [await world.person(), await world.club()];
    await followActor(follower, author);
    await draftVideoPost(page, author, fileName);
    await getButton(page, 'Publish').click();
    await expect(page.getByRole('article')).toContainText('Assist number seven.');

    const followerPage = await newDevice();
    await signIn(followerPage, follower);
    const post = followerPage.getByRole('article');
    await expect(post.locator('img').last()).toHaveJSProperty('naturalWidth', width);

    await getButton(post, 'Play video').click();
    await expectPlayback(post);
    const video = post.locator('video');
    await expect(video).toHaveJSProperty('videoWidth', width);

    await video.evaluate((element) => {
      element.pause();
      element.currentTime = 2.5;
    });
    await expect(video).toHaveJSProperty('seeking', false);
    await expect(video).toHaveJSProperty('currentTime', 2.5);
  });
}

test('a rotated photo is published upright', async ({ page, world }) => {
  await signIn(page, await world.person(), '/posts/new');
  await pickFile(page, 'Photo', {
    name: 'IMG_1.JPG',
    mimeType: 'image/jpeg',
    buffer: await photo({ width: 60, height: 40 }),
  });
  await expect(getButton(page, 'Remove')).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('img', { name: 'Photo posted by' })).toHaveJSProperty(
    'naturalWidth',
    40,
  );
});

test('the composer refuses an overlong or oversized video when it is picked', async ({
  page,
  world,
}, testInfo) => {
  const oversizedPath = testInfo.outputPath('oversized.mp4');
  await writeFile(oversizedPath, await readVideo('fast-start.mp4'));
  await truncate(oversizedPath, VIDEO.maxBytes + 1);
  await signIn(page, await world.person(), '/posts/new');

  await pickFile(page, 'Video', getVideoPath('181-seconds.mp4'));
  await expect(getVisibleText(page, '3 minutes at most')).toBeVisible();
  await pickFile(page, 'Video', oversizedPath);
  await expect(getVisibleText(page, '200 MB at most')).toBeVisible();
});

test("the composer shows the server's refusal of a file and keeps the text", async ({
  page,
  world,
}) => {
  await draftVideoPost(page, await world.person(), 'audio-only.mp4');
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'That video is damaged')).toBeVisible();

  await getButton(page, 'Remove').click();
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('article')).toContainText('Assist number seven.');
});

test('a failed upload keeps the draft and succeeds on Retry', async ({ page, world }) => {
  await draftVideoPost(page, await world.person(), 'fast-start.mp4');
  await page.route('**/api/media', (route) => route.abort('connectionreset'), { times: 1 });
  await getButton(page, 'Publish').click();

  await getButton(page, 'Retry').click();
  await expect(page.getByRole('article')).toContainText('Assist number seven.');
  await expect(getButton(page, 'Play video')).toBeVisible();
});

test('cancelling an upload keeps the draft and publishes nothing', async ({ page, world }) => {
  const author = await world.person();
  await draftVideoPost(page, author, 'fast-start.mp4');
  // The request is never answered, so the upload stays in progress.
  await page.route('**/api/media', () => {});
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();

  await getButton(page, 'Cancel').click();
  await expect(getVisibleText(page, 'The upload was cancelled')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Assist number seven.');
  expect(await getFeedTexts(author)).toEqual([]);
});

test('a photo whose URL expired before it was scrolled to still loads', async ({ page, world }) => {
  const author = await world.person();
  await publishPost(author, { mediaUrl: (await dataOf(author.upload(await photo()))).url });
  await Promise.all(Array.from({ length: 15 }, () => publishPost(author)));
  await signIn(page, author);
  await page.getByRole('article').first().hover();

  world.clock.advance(HOUR);
  await page.mouse.wheel(0, 2200);
  await expect(page.getByRole('img', { name: 'Photo posted by' })).toHaveJSProperty(
    'naturalWidth',
    40,
  );
});

test('starting a clip removes the previous player', async ({ page, world }) => {
  const author = await world.person();
  await publishVideo(author, 'fast-start.mp4');
  await publishVideo(author, 'vp9.webm');
  await signIn(page, author);

  for (const hasText of ['vp9.webm', 'fast-start.mp4']) {
    const post = page.getByRole('article').filter({ hasText });
    await getButton(post, 'Play video').click();
    await expectPlayback(post);
    await expect(page.locator('video')).toHaveCount(1);
  }
});

for (const [name, leavePost] of [
  ['scrolls out of view', (page) => page.mouse.wheel(0, 450)],
  ['is on a tab that is left', (page) => openTab(page, 'Openings')],
]) {
  test(`a post that ${name} loses its player`, async ({ page, world }) => {
    const author = await world.person();
    await Promise.all(Array.from({ length: 6 }, () => publishPost(author)));
    await publishVideo(author, '180-seconds.mp4');
    await signIn(page, author);
    await getButton(page, 'Play video').click();
    await expectPlayback(page);

    await leavePost(page);
    await expect(page.locator('video')).toHaveCount(0);
  });
}

test('a post loses its player when its comments scroll it out of view', async ({ page, world }) => {
  const author = await world.person();
  const post = await publishVideo(author, '180-seconds.mp4');
  await Promise.all(Array.from({ length: 18 }, () => addComment(author, post)));
  await signIn(page, author, `/posts/${post.id}`);
  await getButton(page, 'Play video').click();
  await expectPlayback(page);

  await page.mouse.wheel(0, 900);
  await expect(page.locator('video')).toHaveCount(0);
});

test('a clip that the browser cannot decode shows a message', async ({ page, world }) => {
  const author = await world.person();
  await publishVideo(author, 'hevc.mov');
  await signIn(page, author);
  const supportsHevc = await page.evaluate(() =>
    MediaSource.isTypeSupported('video/mp4; codecs="hvc1.1.6.L93.90"'),
  );
  test.skip(supportsHevc, 'This Chromium has an HEVC decoder.');

  await getButton(page, 'Play video').click();
  await expect(getVisibleText(page, 'can’t play this clip’s format')).toBeVisible();
});

for (const [name, path, addLink] of [
  ['a post', '/feed', (author) => publishPost(author, { linkUrl: YOUTUBE_LINK })],
  ["a post's text", '/feed', (author) => publishPost(author, { text: `Watch ${YOUTUBE_LINK}.` })],
  [
    'a highlight',
    '/me',
    (author) => author.patch(`/profiles/${author.id}`, { highlights: [{ url: YOUTUBE_LINK }] }),
  ],
]) {
  test(`a YouTube link in ${name} contacts YouTube only after a tap`, async ({ page, world }) => {
    const author = await world.person();
    await addLink(author);
    const externalUrls = await interceptExternalRequests(page, world);
    await signIn(page, author, path);

    const playButton = page.getByRole('button', { name: 'Plays here, from YouTube' });
    await expect(playButton).toBeVisible();
    expect(externalUrls).toEqual([]);
    await playButton.click();
    await expect
      .poll(() => externalUrls)
      .toEqual(['https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ?start=80&autoplay=1']);
  });
}
