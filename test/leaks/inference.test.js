import { describe, expect, test } from '@jest/globals';
import { PASSWORD } from '../support/cast.js';
import { dataOf } from '../support/client.js';
import { requestConfirmation } from '../support/confirmations.js';
import { addMember, getMemberPath, submitApplication } from '../support/hiring.js';
import { moderatorIn } from '../support/moderator.js';
import { addComment, followActor, publishPost } from '../support/posts.js';
import { useWorld } from '../support/useWorld.js';

const world = useWorld();

const blockActor = (blocker, blocked) => dataOf(blocker.put(`/blocks/${blocked.id}`));
const hideFromPage = (person, page) =>
  dataOf(person.put(`/profiles/${person.id}/hidden-from/${page.id}`));
const createVerifiedPerson = () => world.person({ verified: true, realName: 'Iria Couto' });
const listConfirmations = (club) => dataOf(club.get(`/pages/${club.id}/confirmations`));
const listConversations = (user) => dataOf(user.get('/conversations'));
const deleteAccount = (user) => dataOf(user.delete('/account', { password: PASSWORD }));

async function startConversation(person, club) {
  const application = await submitApplication(person, await club.publish());
  const reply = { body: 'Thank you for applying, Iria.', clientId: 'reply-1' };
  await dataOf(club.post(`/applications/${application.id}/replies`, reply));
}

describe('blocking a profile does not reveal', () => {
  test('whom it follows', async () => {
    const [person, club, otherClub] = [
      await world.person(),
      await world.club(),
      await world.club(),
    ];
    await followActor(person, otherClub);
    await blockActor(club, person);

    expect((await club.get(`/actors/${otherClub.id}/stats`)).data.followerCount).toBe(1);
  });

  test('whether it follows the blocker', async () => {
    const [person, club] = [await world.person(), await world.club()];
    await followActor(person, club);
    await blockActor(club, person);

    expect((await club.get(`/actors/${club.id}/stats`)).data.followerCount).toBe(1);
  });

  test('which posts it liked', async () => {
    const [person, club] = [await world.person(), await world.club()];
    const post = await publishPost(await world.club());
    await dataOf(person.put(`/posts/${post.id}/reaction`));
    await blockActor(club, person);

    expect((await club.get(`/posts/${post.id}`)).data.reactionCount).toBe(1);
  });

  test('which checked name is its own', async () => {
    const [person, club] = [await createVerifiedPerson(), await world.club({ verified: true })];
    await requestConfirmation(person, club);
    await blockActor(club, person);

    expect(await listConfirmations(club)).toHaveLength(1);
  });
});

test('a club that a person blocks no longer sees their confirmation request', async () => {
  const [person, club] = [await createVerifiedPerson(), await world.club({ verified: true })];
  await requestConfirmation(person, club);
  await blockActor(person, club);

  expect(await listConfirmations(club)).toEqual([]);
});

test('the answer rate does not reveal that two pages have one owner', async () => {
  const club = await world.club();
  const otherPage = await dataOf(
    club.post('/pages', { type: 'agency', name: 'Nordés', country: 'ES' }),
  );
  const opening = await club.publish();
  const applicants = await Promise.all(Array.from({ length: 5 }, () => world.person()));
  for (const applicant of applicants) await submitApplication(applicant, opening);
  await hideFromPage(applicants[0], otherPage);

  const { answerRate } = await dataOf(applicants[0].get(`/openings/${opening.id}`));

  expect(answerRate).toEqual({ percent: 0, usualDays: null });
});

test("a member's comment under an alias notifies the page like any other", async () => {
  const [club, member] = [await world.club(), await world.person()];
  await addMember(club, member);

  await addComment(member, await publishPost(club));

  expect(await dataOf(club.get('/notifications'))).toMatchObject([{ kind: 'post_commented' }]);
});

test.each([
  ['hid from', hideFromPage],
  ['blocked', blockActor],
])(
  'deleting an account gives no conversation back to a page that it %s',
  async (_name, conceal) => {
    const [person, club] = [await world.person(), await world.club()];
    await startConversation(person, club);
    await conceal(person, club);

    await deleteAccount(person);

    expect(await listConversations(club)).toEqual([]);
  },
);

test("a former member exports no moderator's note about the page", async () => {
  const club = await world.club({}, { checkedName: 'Nuria Valcarce' });
  await addMember(club, await createVerifiedPerson(), 'admin');
  await dataOf(club.post(`/pages/${club.id}/verification`, { evidence: 'League licence' }));
  await dataOf(club.delete(await getMemberPath(club, club)));
  const moderator = await moderatorIn(world);

  const decision = { approve: false, note: 'The licence has expired.' };
  await dataOf(moderator.post(`/admin/pages/${club.id}/decision`, decision));

  expect((await club.get('/account/export')).data.auditLog).toEqual([]);
});

describe('a member of two pages, from one of which a person hides,', () => {
  async function createHiddenPerson() {
    const [employer, club] = [await world.club(), await world.club({ verified: true })];
    const person = await createVerifiedPerson();
    await addMember(club, employer);
    await hideFromPage(person, employer);
    return { person, employer, club };
  }

  test('exports no message that the other page sent to that person', async () => {
    const { person, employer, club } = await createHiddenPerson();
    await startConversation(person, club);

    expect((await club.get('/account/export')).data.messages).toHaveLength(1);
    expect((await employer.get('/account/export')).data.messages).toEqual([]);
  });

  test("still sees none of that person's conversations after their deletion", async () => {
    const { person, employer, club } = await createHiddenPerson();
    await startConversation(person, club);

    await deleteAccount(person);

    expect(await listConversations(club)).toHaveLength(1);
    expect(await listConversations(employer.as(club.id))).toEqual([]);
    expect((await employer.get('/account/export')).data.messages).toEqual([]);
  });

  test('is not notified of their confirmation request to the other page', async () => {
    const { person, employer, club } = await createHiddenPerson();
    const listKinds = async (user) =>
      (await user.get('/notifications')).data.map(({ kind }) => kind);
    await requestConfirmation(person, club);

    expect(await listKinds(club)).toContain('confirmation_requested');
    expect(await listKinds(employer)).not.toContain('confirmation_requested');
  });
});
