import { enqueue } from '@levelpitch/backend/src/jobs/queue.js';
import { getButton, getVisibleText, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';

async function runJob(world, taskName) {
  await enqueue(world.ctx, taskName, {});
  await world.jobsDone();
}

test('notifies a saved search of a new match', async ({ world, page }) => {
  await signIn(page, await world.club(), '/people?position=GK&country=DK');
  await getButton(page, 'Tell me when one appears').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Search saved.')).toBeVisible();

  await world.person({ alias: 'Safe Hands', positions: ['GK'], country: 'DK' });
  await runJob(world, 'sendAlerts');
  await page.goto('/feed');
  await page.getByRole('link', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('link', { name: /has 1 new match/ }).click();

  await expect(page.getByRole('link', { name: 'Safe Hands' })).toBeVisible();
  await expect(getButton(page, 'Remove Denmark')).toBeVisible();
});

test('unsubscribes from the daily e-mail while signed out', async ({ world, page }) => {
  const club = await world.club();
  await club.post('/saved-searches', {
    name: 'Danes',
    list: 'people',
    search: { country: ['DK'] },
    dailyEmail: true,
  });
  await world.person({ country: 'DK' });
  await runJob(world, 'sendAlerts');
  await runJob(world, 'planDailyMail');
  const [mail] = await world.findMails(club.email, '/unsubscribe');

  await page.goto(mail.text.match(/\S+\/unsubscribe\S+/)[0]);
  await getButton(page, 'Unsubscribe').click();

  await expect(getVisibleText(page, 'The daily e-mail is off')).toBeVisible();
  expect((await club.get('/saved-searches')).data).toMatchObject([{ dailyEmail: false }]);
});

test('a truncated unsubscribe link leads to the saved searches', async ({ page }) => {
  await page.goto('/unsubscribe?token=truncated');
  await getButton(page, 'Unsubscribe').click();
  await expect(page.getByRole('link', { name: 'Saved searches' })).toBeVisible();
});
