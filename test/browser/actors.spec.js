import { addActorParam } from '@levelpitch/domain/actorLinks.js';
import {
  fillField,
  getButton,
  getDialog,
  getVisibleText,
  signIn,
  signInWithForm,
} from '../support/app.js';
import { DESK, expect, test } from '../support/browser.js';
import { dataOf } from '../support/client.js';
import { addComment, publishPost } from '../support/posts.js';
import { openConversation } from '../support/sockets.js';
import { createGuardian, createYouthProfile, sendContactRequest } from '../support/youth.js';

/** Gives the account of `person` a page, and makes that page the active actor. */
async function activateNewPage(person) {
  const { id } = await dataOf(
    person.post('/pages', { type: 'scout', name: 'Own Scouting', country: 'ES' }),
  );
  await dataOf(person.patch('/account', { activeProfileId: id }));
}

async function activateNewProfile(person) {
  const input = { category: 'coaching', role: 'head_coach', alias: 'Dugout', country: 'ES' };
  const { id: activeProfileId } = await dataOf(person.post('/profiles', input));
  await dataOf(person.patch('/account', { activeProfileId }));
}

test('Block in a conversation acts as its profile, not as the active page', async ({
  world,
  page,
}) => {
  const [club, person] = [await world.club(), await world.person()];
  const conversationId = await openConversation(person, club);
  await activateNewPage(person);
  await signIn(page, person, `/conversations/${conversationId}`);

  await getButton(page, 'More actions').click();
  await getButton(page, /^Block/).click();
  await getButton(getDialog(page), 'Block').click();

  await expect
    .poll(() => dataOf(person.as(person.id).get('/blocks')))
    .toMatchObject([{ id: club.id }]);
});

test('leaving the form of a second profile asks before discarding it', async ({ world, page }) => {
  await signIn(page, await world.person());
  await page.getByRole('button', { name: 'switch profile' }).click();
  await getButton(page, 'New profile or page').click();
  await fillField(page, 'Alias', 'Carril 17');

  await getButton(page, 'Back').click();

  await expect(getButton(getDialog(page), 'Discard')).toBeVisible();
});

test('a comment on a profile’s own post is from that profile', async ({ world, page }) => {
  const person = await world.person();
  const path = `/posts/${(await publishPost(person)).id}`;
  await activateNewPage(person);
  await signIn(page, person, path);

  await page.getByRole('textbox', { name: /^Comment as/ }).fill('Thank you.');
  await getButton(page, 'Send comment').click();

  await expect
    .poll(() => dataOf(person.get(`${path}/comments`)))
    .toMatchObject([{ authorProfileId: person.id }]);
});

test('switching actor beside an unsaved form asks first', async ({ world, newDevice }) => {
  const page = await newDevice({ viewport: DESK });
  const person = await world.person({ alias: 'Carril 17' });
  await activateNewPage(person);
  await signIn(page, person, `/profiles/${person.id}/edit`);
  await fillField(page, 'Bio', 'Unsaved text');

  await page.getByRole('button', { name: 'switch profile' }).click();
  await page.getByRole('radio', { name: /Carril 17/ }).click();

  await expect(getButton(getDialog(page), 'Discard')).toBeVisible();
});

/** Each makes `club` appear on a screen of `person`, and returns that screen's path. */
const SET_UP_BY_SCREEN = {
  conversation: async (club, person) => `/conversations/${await openConversation(person, club)}`,
  async 'viewer list'(club, person) {
    await dataOf(club.get(`/profiles/${person.id}`));
    return `/actors/${person.id}/analytics`;
  },
  async post(club, person) {
    const post = await publishPost(person);
    await addComment(club, post);
    return `/posts/${post.id}`;
  },
  async 'contact request'(club, person) {
    await dataOf(sendContactRequest(club, await createYouthProfile(person)));
    return '/my-youth?show=requests';
  },
};

for (const [screenName, setUpScreen] of Object.entries(SET_UP_BY_SCREEN)) {
  test(`a club opened from a profile’s ${screenName} is viewed by it, not by the active page`, async ({
    world,
    page,
  }) => {
    const club = await world.club({ name: 'Ribamar', verified: true });
    const person = await createGuardian(world, { searchable: true });
    const path = await setUpScreen(club, person);
    await activateNewPage(person);
    await signIn(page, person, path);

    await page.getByRole('link', { name: 'Ribamar' }).click();

    await expect
      .poll(() => dataOf(club.get('/analytics/views')))
      .toMatchObject({ viewers: [{ kind: 'profile', anonymous: true }] });
  });
}

test.describe('an invitation to a profile that is not the active one', () => {
  async function inviteInactiveProfile(world) {
    const [club, person] = [
      await world.club({ verified: true }),
      await world.person({ alias: 'Carril 17' }),
    ];
    const opening = await club.publish();
    await dataOf(club.post(`/openings/${opening.id}/invitations`, { profileId: person.id }));
    await activateNewProfile(person);
    return person;
  }

  test('opens as that profile from its notification', async ({ world, page }) => {
    const person = await inviteInactiveProfile(world);
    await signIn(page, person, '/notifications');

    await page.getByRole('link', { name: /invite/ }).click();

    await expect(getButton(page, 'Apply as Carril 17')).toBeVisible();
    await expect(getVisibleText(page, 'Acting as Carril 17')).toBeVisible();
    expect(page.url()).not.toContain(person.id);
  });

  test('opens as that profile from its e-mail, after signing in', async ({ world, page }) => {
    const person = await inviteInactiveProfile(world);
    const [mail] = await world.findMails(person.email, '/openings/');

    await signInWithForm(page, person, mail.text.match(/http\S+/)[0]);

    await expect(getButton(page, 'Apply as Carril 17')).toBeVisible();
  });
});

test('a search saved by an inactive profile opens after switching to it', async ({
  world,
  page,
}) => {
  const person = await world.person({ alias: 'Carril 17' });
  const { id } = await dataOf(
    person.post('/saved-searches', { name: 'Pro', list: 'board', search: { level: ['pro'] } }),
  );
  await activateNewPage(person);
  await signIn(page, person, addActorParam(`/saved-searches/${id}`, person.accountId, person.id));

  await getButton(page, 'Switch to Carril 17').click();

  await expect(page).toHaveURL(/\/openings\?.*level=pro/);
});

test('a screen that acts as a page applies as the active profile', async ({ world, page }) => {
  const person = await world.person();
  const opening = await (await world.club()).publish();
  const ownPage = await dataOf(
    person.post('/pages', { type: 'scout', name: 'Own Scouting', country: 'ES' }),
  );
  await activateNewProfile(person);

  await signIn(
    page,
    person,
    addActorParam(`/openings/${opening.id}`, person.accountId, ownPage.id),
  );

  await expect(getButton(page, 'Apply as Dugout')).toBeVisible();
});
