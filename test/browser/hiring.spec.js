import { getButton, getDialog, getVisibleText, openTab, signIn } from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';
import { addMember, createShortlist, submitApplication } from '../support/hiring.js';

const CLUB = { name: 'Atlético Ribamar', verified: true };
const PLAYER = {
  alias: 'Overlap 3',
  realName: 'Iria Couto',
  bio: 'Captain at Torrebruma.',
  level: 'pro',
};
const TITLE = 'First-team left-back';

const getLink = (scope, name) => scope.getByRole('link', { name });
const getTextbox = (scope, name) => scope.getByRole('textbox', { name });
const getTimelineEvent = (page, text) => page.getByRole('listitem').filter({ hasText: text });

/** Presses the button `name` in the topmost sheet, and waits for every sheet to close. */
async function submitSheet(page, name) {
  await getButton(getDialog(page), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a club hires a player, and each side sees every step without a reload', async ({
  world,
  newDevice,
}) => {
  const [club, player] = [await world.club(CLUB), await world.person(PLAYER)];
  const [clubPage, playerPage] = [await newDevice({ viewport: DESK }), await newDevice()];
  await signIn(clubPage, club, '/me');
  await signIn(playerPage, player, '/applications');

  await test.step('publish', async () => {
    await getLink(clubPage, 'New opening').click();
    await getTextbox(clubPage, 'Title').fill(TITLE);
    await clubPage.getByRole('radio', { name: 'Players' }).click();
    await clubPage.getByRole('radio', { name: 'Player', exact: true }).click();
    await clubPage.getByRole('combobox', { name: 'Contract' }).selectOption('Full-time');
    await getTextbox(clubPage, 'About the role').fill('Five sessions a week.');
    await expect(getVisibleText(clubPage, '1 person matches')).toBeVisible();
    await getButton(clubPage, 'Publish').click();
  });

  await test.step('find and shortlist', async () => {
    await getLink(clubPage, 'Find candidates').click();
    await getButton(clubPage, 'Save to a shortlist').first().click();
    await submitSheet(clubPage, 'Save');
    await expect(getButton(clubPage, 'On a shortlist').first()).toBeVisible();
  });

  await test.step('invite', async () => {
    await openTab(clubPage, 'Page');
    await getLink(clubPage, 'Shortlists').click();
    await getLink(clubPage, 'Targets').click();
    await getButton(clubPage, 'Invite to apply').click();
    await getButton(getDialog(clubPage), 'Invite').click();
    await expect(getDialog(clubPage).getByText('Invited')).toBeVisible();
    await submitSheet(clubPage, 'Close');
    await openTab(clubPage, 'Page');
    await expect(getVisibleText(clubPage, 'Nobody is waiting')).toBeVisible();
  });

  await test.step('apply', async () => {
    await getLink(playerPage, /^Apply$/).click();
    const sheet = getDialog(playerPage);
    await expect(sheet.getByText(PLAYER.alias)).toBeVisible();
    await expect(sheet.getByText(PLAYER.bio)).toBeHidden();
    await sheet.getByRole('switch', { name: 'Share my details' }).click();
    await expect(sheet.getByText(PLAYER.bio)).toBeVisible();
    await submitSheet(playerPage, 'Send application');
    await getLink(playerPage, 'View application').click();
  });

  await test.step('view', async () => {
    await getLink(clubPage, PLAYER.alias).click();
    await expect(getVisibleText(clubPage, PLAYER.bio)).toBeVisible();
    await expect(clubPage.getByText(PLAYER.realName)).toHaveCount(0);
    await expect(getTimelineEvent(playerPage, 'Viewed')).toBeVisible();
  });

  await test.step('reply', async () => {
    await getButton(clubPage, 'Reply').click();
    await getTextbox(clubPage, 'Message').fill('Can you train on Tuesday?');
    await submitSheet(clubPage, 'Send');
    await expect(getTimelineEvent(playerPage, 'Can you train on Tuesday?')).toBeVisible();
  });

  await test.step('offer', async () => {
    await getButton(clubPage, 'Offer').click();
    await submitSheet(clubPage, 'Offer');
    await expect(getTimelineEvent(playerPage, 'Offered')).toBeVisible();
  });

  await test.step('close', async () => {
    await getLink(clubPage, TITLE).click();
    await getButton(clubPage, 'Close opening').click();
    await submitSheet(clubPage, 'Close opening');
    await expect(getButton(clubPage, 'Reopen')).toBeVisible();
    await expect(getVisibleText(playerPage, 'Closed', { exact: true })).toBeVisible();
  });
});

test('Acceptance check 6: Replying as the page', async ({ world, page, newDevice }) => {
  const [club, player] = [await world.club(CLUB), await world.person(PLAYER)];
  const member = await world.person({ alias: 'Touchline 9' });
  await addMember(club, member);
  await submitApplication(player, await club.publish());
  const playerPage = await newDevice();
  await signIn(playerPage, player, '/inbox');

  await signIn(page, member, '/me');
  await getLink(page, CLUB.name).click();
  await getLink(page, PLAYER.alias).click();
  await getButton(page, 'Reply').click();
  await getTextbox(page, 'Message').fill('Come to training on Monday.');
  await submitSheet(page, 'Send');

  await expect(getLink(playerPage, CLUB.name)).toContainText('Come to training on Monday.');
  await expect(playerPage.getByText('Touchline 9')).toHaveCount(0);
  expect((await dataOf(member.get('/account'))).activeProfileId).toBe(member.id);
});

test('one decision moves every selected applicant to its column', async ({ world, newDevice }) => {
  const club = await world.club(CLUB);
  const opening = await club.publish();
  await submitApplication(await world.person(), opening);
  await submitApplication(await world.person(), opening);
  const page = await newDevice({ viewport: DESK });
  const getColumn = (name) => page.getByRole('group', { name });
  await signIn(page, club, `/openings/${opening.id}/applicants`);

  await getColumn('New').getByRole('checkbox', { name: 'Select all' }).click();
  await getButton(page, 'Reject').click();
  await getTextbox(page, 'Message').fill('The post is filled.');
  await submitSheet(page, 'Reject');

  await expect(getColumn('Rejected').getByRole('link')).toHaveCount(2);
  await expect(getColumn('New').getByRole('link')).toHaveCount(0);
});

test('a note appears in the comparison of two people', async ({ world, page }) => {
  const club = await world.club(CLUB);
  const people = [
    await world.person(PLAYER),
    await world.person({ alias: 'Carril 17', country: 'PT' }),
  ];
  await signIn(page, club, await createShortlist(club, people));

  await getButton(page, 'Note').first().click();
  await getTextbox(page, 'Note').fill('Strong in the air.');
  await submitSheet(page, 'Save');
  await page.getByRole('checkbox', { name: PLAYER.alias }).click();
  await page.getByRole('checkbox', { name: 'Carril 17' }).click();
  await getLink(page, 'Compare').click();

  for (const text of ['Spain', 'Portugal', 'Strong in the air.'])
    await expect(getVisibleText(page, text, { exact: true })).toBeVisible();
});

test('the editor restores unsaved changes after a reload', async ({ world, page }) => {
  const club = await world.club(CLUB);
  await signIn(page, club, `/pages/${club.id}/new-opening`);
  await getTextbox(page, 'Title').fill(TITLE);
  await getButton(page, 'Preview').click();
  await expect(getDialog(page).getByRole('heading', { name: TITLE })).toBeVisible();

  await page.reload();
  await expect(getTextbox(page, 'Title')).toHaveValue(TITLE);
});

test('a duplicate is saved as a second opening, and leaves no unsaved changes', async ({
  world,
  page,
}) => {
  const club = await world.club(CLUB);
  const { id } = await club.publish();
  await signIn(page, club, `/openings/${id}`);
  await getLink(page, 'Duplicate').click();
  await getTextbox(page, 'Title').fill('Reserve left-back');
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, 'Delete draft')).toBeVisible();

  await page.goto(`/openings/${id}/duplicate`);
  await expect(getTextbox(page, 'Title')).toHaveValue(TITLE);
});

test('a removed member loses the open screen of the page', async ({ world, page, newDevice }) => {
  const [club, member] = [await world.club(CLUB), await world.person()];
  await addMember(club, member);
  const memberPage = await newDevice();
  await signIn(memberPage, member, `/pages/${club.id}/manage`);
  await expect(getLink(memberPage, 'Shortlists')).toBeVisible();

  await signIn(page, club, `/pages/${club.id}/members`);
  await page.getByRole('button', { name: member.email }).click();
  await getButton(page, 'Remove').click();
  await expect(getDialog(page)).toContainText('They lose access');
  await submitSheet(page, 'Remove');

  await expect(memberPage).toHaveURL(`/pages/${club.id}`);
});

test('the list of all applicants omits withdrawals, as the count does', async ({ world, page }) => {
  const club = await world.club(CLUB);
  const opening = await club.publish();
  await submitApplication(await world.person({ alias: 'Overlap 3' }), opening);
  const formerApplicant = await world.person({ alias: 'Sweeper 5' });
  const { id } = await submitApplication(formerApplicant, opening);
  await dataOf(formerApplicant.patch(`/applications/${id}`, { status: 'withdrawn' }));

  await signIn(page, club, `/openings/${opening.id}/applicants`);
  await expect(page.getByRole('radio', { name: /^All/ })).toContainText('1');
  await expect(getVisibleText(page, 'Overlap 3')).toBeVisible();
  await expect(getVisibleText(page, 'Sweeper 5')).toHaveCount(0);
});

test('retrying a new shortlist whose first entry failed creates no second one', async ({
  world,
  page,
}) => {
  const [club, person] = [await world.club(), await world.person()];
  await dataOf(club.post(`/pages/${club.id}/shortlists`, { name: 'Summer' }));
  await signIn(page, club, `/profiles/${person.id}`);
  await page.route('**/api/shortlists/*/entries/*', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Save to a shortlist').click();
  await getButton(page, 'New shortlist').click();
  await getTextbox(page, 'Name').fill('Winter');
  await getButton(getDialog(page), 'Save').click();
  await expect(getDialog(page).getByRole('alert')).toBeVisible();

  await getButton(getDialog(page), 'Save').click();
  await expect(getTextbox(page, 'Name')).toBeHidden();

  expect(await dataOf(club.get(`/pages/${club.id}/shortlists`))).toMatchObject([
    { name: 'Winter', profileIds: [person.id] },
    { name: 'Summer' },
  ]);
});
