import { describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { createRateLimiter } from '@levelpitch/backend/src/services/accounts/rates.js';
import { dataOf } from '../../support/client.js';
import { createShortlist } from '../../support/hiring.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

const inviteMember = (club, email) => club.post(`/pages/${club.id}/member-invitations`, { email });

async function consumeRate(rateName, user, count) {
  const limiter = createRateLimiter(world.ctx, rateName, user.accountId);
  for (let index = 0; index < count; index += 1) await limiter.consumeQuota();
}

describe('a page has at most 100 members and invitations', () => {
  /** Returns a club with its admin and 98 invitations. */
  async function createNearlyFullClub() {
    const club = await world.club();
    await world.ctx.db.run(sql`
      INSERT INTO member_invitations (page_id, sender_id, email, role, expires_at)
      SELECT ${club.id}, ${club.accountId}, index || '@example.test', 'member', now() + interval '1 day'
      FROM generate_series(1, 98) AS index`);
    return club;
  }

  test('when two invitations arrive at once', async () => {
    const club = await createNearlyFullClub();

    const responses = await Promise.all([
      inviteMember(club, 'first@example.test'),
      inviteMember(club, 'second@example.test'),
    ]);

    expect(responses.flatMap(({ error }) => error ?? [])).toMatchObject([
      { code: 'limit_reached', limit: 100 },
    ]);
  });

  test('and can renew an invitation at the limit', async () => {
    const club = await createNearlyFullClub();
    await dataOf(inviteMember(club, 'last@example.test'));

    expect((await inviteMember(club, 'last@example.test')).status).toBe(201);
  });
});

test('an account sends at most 100 member invitations a day', async () => {
  const club = await world.club();
  await consumeRate('memberInvitations', club, 99);
  await dataOf(inviteMember(club, 'first@example.test'));

  const { error } = await inviteMember(club, 'second@example.test');

  expect(error).toMatchObject({ code: 'too_many_today', limit: 100 });
});

test('an account sends at most 200 invitations to apply a day', async () => {
  const club = await world.club();
  const opening = await club.publish();
  const invitePerson = ({ id }) =>
    club.post(`/openings/${opening.id}/invitations`, { profileId: id });
  await consumeRate('openingInvitations', club, 199);
  await dataOf(invitePerson(await world.person()));

  const { error } = await invitePerson(await world.person());

  expect(error).toMatchObject({ code: 'too_many_today', limit: 200 });
});

test('a page has at most 30 shortlists', async () => {
  const club = await world.club();
  const postShortlist = (_, index) =>
    club.post(`/pages/${club.id}/shortlists`, { name: `List ${index}` });

  const responses = await Promise.all(Array.from({ length: 31 }, postShortlist));

  expect(responses.flatMap(({ error }) => error ?? [])).toMatchObject([
    { code: 'limit_reached', limit: 30 },
  ]);
});

describe('a shortlist of 200 people', () => {
  async function createFullShortlist() {
    const [club, person] = [await world.club(), await world.person()];
    const path = await createShortlist(club, []);
    // Copies of one profile, because 199 sign-ups would be slow.
    await world.ctx.db.run(sql`
      WITH new_actors AS (
        INSERT INTO actors (kind) SELECT 'profile' FROM generate_series(1, 199) RETURNING id
      ), copies AS (
        INSERT INTO profiles
        SELECT copy.* FROM new_actors, profiles, jsonb_populate_record(profiles, to_jsonb(new_actors)) AS copy
        WHERE profiles.id = ${person.id}
        RETURNING id
      )
      INSERT INTO shortlist_entries (shortlist_id, profile_id, created_at)
      SELECT shortlists.id, copies.id, now() FROM shortlists, copies WHERE page_id = ${club.id}`);
    const addEntry = ({ id }) => club.put(`${path}/entries/${id}`);
    await dataOf(addEntry(person));
    return { club, person, addEntry };
  }

  test('refuses another', async () => {
    const { addEntry } = await createFullShortlist();

    const { error } = await addEntry(await world.person());

    expect(error).toMatchObject({ code: 'limit_reached', limit: 200 });
  });

  test('does not count a person who hides from the page', async () => {
    const { club, person, addEntry } = await createFullShortlist();
    await dataOf(person.put(`/profiles/${person.id}/hidden-from/${club.id}`));

    expect((await addEntry(await world.person())).status).toBe(200);
  });
});
