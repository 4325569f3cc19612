import { fillField, getButton, getDialog, getVisibleText, signIn } from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';

test('the country sheet lists countries with results, then the rest by name', async ({
  world,
  page,
}) => {
  await signIn(page, await world.person({ country: 'ES' }), '/people');
  await getButton(page, 'Filters').click();
  await getButton(page, 'More: Country').click();

  const countries = getDialog(page).getByRole('checkbox');
  await expect(countries.first()).toContainText('Spain');
  await expect(countries.nth(1)).toContainText('Afghanistan');
});

test('submitting a query does not open the recent searches', async ({ world, page }) => {
  await signIn(page, await world.person(), '/people');
  await fillField(page, 'Search', 'striker');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('textbox', { name: 'Search' })).toHaveValue('');
  await expect(getVisibleText(page, 'Recent searches')).toHaveCount(0);
});

test('a saved search opens offline', async ({ world, page }) => {
  await signIn(page, await world.person(), '/people?country=ES');
  await getButton(page, 'Save search').click();
  await getButton(getDialog(page), 'Save').click();
  await expect(getVisibleText(page, 'Search saved.')).toBeVisible();
  await page.goto('/saved?show=searches');
  const savedSearch = page.getByRole('link', { name: /Spain/ });
  await savedSearch.waitFor();

  await page.context().setOffline(true);
  await savedSearch.click();

  await expect(page).toHaveURL(/\/people\?.*country=ES/);
});

test('a new comment on a long post scrolls into view', async ({ world, page }) => {
  const author = await world.person();
  const post = await dataOf(author.post('/posts', { text: 'Match report. '.repeat(300) }));
  await signIn(page, author, `/posts/${post.id}`);
  await page.getByRole('textbox', { name: /^Comment as/ }).fill('Well played.');
  await getButton(page, 'Send comment').click();

  await expect(getVisibleText(page, 'Well played.')).toBeInViewport();
});

test('an invitation is declined after a confirmation', async ({ world, page }) => {
  const club = await world.club();
  const colleague = await world.person();
  await dataOf(club.post(`/pages/${club.id}/member-invitations`, { email: colleague.email }));
  await signIn(page, colleague, '/join');
  await getButton(page, 'Decline').click();
  await getButton(getDialog(page), 'Decline').click();

  await expect(getVisibleText(page, 'No invitation is waiting')).toBeVisible();
});

test('the list of shortlists previews their people', async ({ world, page }) => {
  const club = await world.club();
  const player = await world.person({ alias: 'Carril 17' });
  const shortlist = await dataOf(club.post(`/pages/${club.id}/shortlists`, { name: 'Targets' }));
  await dataOf(club.put(`/shortlists/${shortlist.id}/entries/${player.id}`));
  await signIn(page, club, `/pages/${club.id}/shortlists`);

  await expect(page.getByRole('link', { name: /Targets/ })).toContainText('Carril 17');
});

test('a person followed from the suggestions is listed under Following', async ({
  world,
  page,
}) => {
  await world.person({ alias: 'Carril 17' });
  await signIn(page, await world.person(), '/following?show=suggested');
  await getButton(page, 'Follow Carril 17').click();
  await getButton(page, 'Following Carril 17. Unfollow').waitFor();
  await page.getByRole('radio', { name: 'Following' }).click();

  await expect(page.getByRole('link', { name: /Carril 17.*Since/ })).toBeVisible();
});

test('the sidebar marks Profile on a screen of the own profile', async ({ world, newDevice }) => {
  const page = await newDevice({ viewport: DESK });
  const person = await world.person();
  await signIn(page, person, `/profiles/${person.id}/privacy`);

  await expect(page.getByRole('navigation').locator('[aria-current=page]')).toContainText(
    'Profile',
  );
});
