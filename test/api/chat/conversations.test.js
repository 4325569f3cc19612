import { describe, expect, test } from '@jest/globals';
import { sql } from '@levelpitch/backend/src/db/sql.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { MAX_LENGTH, RATES } from '@levelpitch/domain/limits.js';
import { dataOf } from '../../support/client.js';
import { addMember } from '../../support/hiring.js';
import { moderatorIn } from '../../support/moderator.js';
import { connectSocket, openConversation, sendMessage, startChat } from '../../support/sockets.js';
import { tablesHolding } from '../../support/tables.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

const getMessages = (user, id) => dataOf(user.get(`/conversations/${id}/messages`));

describe('opening a conversation', () => {
  test('both sides opening at once get the same one', async () => {
    const [club, person] = [await world.club(), await world.person()];
    const ids = await Promise.all([openConversation(club, person), openConversation(person, club)]);
    expect(ids[0]).toBe(ids[1]);
  });

  test('needs a confirmed e-mail', async () => {
    const [club, person] = [await world.club(), await world.person({}, { confirmed: false })];
    const { error } = await person.post('/conversations', { recipientId: club.id });
    expect(error.code).toBe('email_unconfirmed');
  });

  test('past the daily limit, only existing ones open', async () => {
    const { club, person, conversationId } = await startChat(world);
    const { limit } = RATES.newConversations;
    const stranger = await world.person();
    await world.ctx.db.run(sql`UPDATE rate_counters SET count = ${limit}`);

    const { error } = await club.post('/conversations', { recipientId: stranger.id });

    expect(error).toMatchObject({ code: 'too_many_conversations', limit });
    expect(await openConversation(club, person)).toBe(conversationId);
  });

  test('an unsearchable profile is reachable only after it has written', async () => {
    const [club, person] = [await world.club(), await world.person({ searchable: false })];
    const conversationId = await openConversation(person, club);
    expect((await club.get(`/profiles/${person.id}`)).status).toBe(404);
    expect((await club.post('/conversations', { recipientId: person.id })).status).toBe(404);

    await sendMessage(await connectSocket(world.origin, person), conversationId, 'Hello');

    expect((await club.get(`/profiles/${person.id}`)).status).toBe(200);
  });

  test('an empty conversation ends when its recipient leaves search', async () => {
    const { club, person } = await startChat(world);
    await dataOf(person.patch(`/profiles/${person.id}`, { searchable: false }));
    expect(await dataOf(club.get('/conversations'))).toEqual([]);
  });

  test('an empty conversation stays if its recipient has applied to the page', async () => {
    const { club, person, conversationId } = await startChat(world);
    const opening = await club.publish();
    await dataOf(person.post(`/openings/${opening.id}/applications`, { profileId: person.id }));
    await dataOf(person.patch(`/profiles/${person.id}`, { searchable: false }));
    expect(await dataOf(club.get('/conversations'))).toMatchObject([{ id: conversationId }]);
  });

  test('a conversation with a message outlasts its recipient leaving search', async () => {
    const { club, person, conversationId } = await startChat(world);
    await club.send('Hello');
    await dataOf(person.patch(`/profiles/${person.id}`, { searchable: false }));
    expect(await dataOf(club.get('/conversations'))).toMatchObject([{ id: conversationId }]);
  });
});

describe('sending', () => {
  test('a message over the limit is refused with the limit', async () => {
    const { club } = await startChat(world);
    const { error } = await club.send('a'.repeat(MAX_LENGTH.message + 1));
    expect(error.fields).toEqual({ body: { code: 'too_long', limit: MAX_LENGTH.message } });
  });

  test('messages sent from both sides at once are numbered without gaps, each side in order', async () => {
    const { club, person, conversationId } = await startChat(world);
    const bodies = Array.from({ length: 10 }, (_, index) => String(index));

    await Promise.all(bodies.flatMap((body) => [club.send(body), person.send(body)]));

    const messages = (await getMessages(club, conversationId)).reverse();
    expect(messages.map(({ sequence }) => sequence)).toEqual(messages.map((_, index) => index + 1));
    for (const { id } of [club, person]) {
      expect(messages.filter(({ senderId }) => senderId === id).map(({ body }) => body)).toEqual(
        bodies,
      );
    }
  });

  test('a clientId used in another conversation is refused', async () => {
    const { club } = await startChat(world);
    const otherId = await openConversation(club, await world.person());
    await club.send('First', { clientId: 'a' });

    const { error } = await sendMessage(club.socket, otherId, 'Second', { clientId: 'a' });

    expect(error.fields).toEqual({ clientId: { code: 'invalid' } });
  });

  test('an account on both sides must name its sender', async () => {
    const person = await world.person();
    const page = await dataOf(person.post('/pages', { type: 'scout', name: 'Own', country: 'ES' }));
    const conversationId = await openConversation(person, page);
    const socket = await connectSocket(world.origin, person);

    const ambiguous = await sendMessage(socket, conversationId, 'Hello');
    const named = await sendMessage(socket, conversationId, 'Hello', { senderId: page.id });

    expect(ambiguous.error.fields).toEqual({ senderId: { code: 'required' } });
    expect(named.data.senderId).toBe(page.id);
  });

  test('a page’s member writes as the page, whichever actor is active', async () => {
    const { club, conversationId } = await startChat(world);
    const member = await world.person();
    await addMember(club, member);

    const socket = await connectSocket(world.origin, member);

    expect((await sendMessage(socket, conversationId, 'Hello')).data.senderId).toBe(club.id);
  });
});

describe('privacy', () => {
  test('a profile cannot write to a page from which it hides', async () => {
    const { club, person } = await startChat(world);
    await person.put(`/profiles/${person.id}/hidden-from/${club.id}`);
    expect((await person.send('Hello')).error.code).toBe('hidden_from_page');
  });

  test('a suspended account’s conversations disappear for the other side', async () => {
    const { club, person, conversationId } = await startChat(world);
    await club.send('Hello');

    await changeStanding(world.ctx, club.accountId, { suspended: true });

    expect((await person.get('/conversations')).data).toEqual([]);
    expect((await person.get('/conversations/unread')).data).toEqual({});
    expect((await person.get(`/conversations/${conversationId}/messages`)).status).toBe(404);
  });

  test('an unlock names the person in a conversation only while the page acts', async () => {
    const club = await world.club({ verified: true });
    const person = await world.person({ alias: 'Overlap', realName: 'Ana Ruiz', verified: true });
    const path = `/conversations/${await openConversation(club, person)}`;
    const member = await world.person();
    await addMember(club, member);
    await club.post(`/profiles/${person.id}/unlocks`);

    expect((await member.as(club.id).get(path)).data.party.name).toBe('Ana Ruiz');
    expect((await member.get(path)).data.party.name).toBe('Overlap');
  });
});

describe('after the other actor is deleted', () => {
  const deleteActor = ({ id }) => world.ctx.db.run(sql`DELETE FROM actors WHERE id = ${id}`);

  test('its messages stay, with nothing that leads back', async () => {
    const { club, person, conversationId } = await startChat(world);
    await person.send('Goodbye', { clientId: 'ana-ruiz-phone-1' });

    await deleteActor(person);

    const conversation = await dataOf(club.get(`/conversations/${conversationId}`));
    expect(conversation).toMatchObject({
      party: null,
      lastMessage: { body: 'Goodbye', senderId: null },
    });
    expect(JSON.stringify(conversation)).not.toContain(person.id);
    expect(await tablesHolding(world, 'ana-ruiz-phone-1')).toEqual([]);
  });

  test('a reply is refused', async () => {
    const { club, person } = await startChat(world);
    await deleteActor(person);
    expect((await club.send('Hello?')).error.code).toBe('recipient_deleted');
  });

  test('deleting the second actor deletes the messages', async () => {
    const { club, person } = await startChat(world);
    await person.send('Nobody is left to read this');

    await deleteActor(person);
    await deleteActor(club);

    expect(await tablesHolding(world, 'Nobody is left to read this')).toEqual([]);
  });
});

describe('reporting a message', () => {
  const reportMessage = (reporter, { id }) =>
    reporter.post('/reports', { targetType: 'message', targetId: id, reason: 'asked_for_money' });

  test('moderators read only the reported one', async () => {
    const { club, person } = await startChat(world);
    await club.send('An unreported greeting');
    await reportMessage(person, (await club.send('Pay 350 today')).data);

    const reports = JSON.stringify(await dataOf((await moderatorIn(world)).get('/admin/reports')));

    expect(reports).toContain('Pay 350 today');
    expect(reports).not.toContain('An unreported greeting');
    expect(reports).not.toContain(person.id);
  });

  test('an outsider cannot report it', async () => {
    const { club } = await startChat(world);
    const { data: message } = await club.send('Hello');
    expect((await reportMessage(await world.person(), message)).status).toBe(404);
  });

  test('a recipient who has blocked the sender can report it', async () => {
    const { club, person } = await startChat(world);
    const { data: message } = await club.send('Pay now');
    await dataOf(person.put(`/blocks/${club.id}`));

    expect((await reportMessage(person, message)).status).toBe(201);
  });

  test('after a block, only the received messages are listed for reporting', async () => {
    const { club, person } = await startChat(world);
    await club.send('Pay now');
    await person.send('No');
    await dataOf(person.put(`/blocks/${club.id}`));

    const messages = await dataOf(person.get(`/blocks/${club.id}/messages`));

    expect(messages).toMatchObject([{ body: 'Pay now' }]);
  });

  test('a blocked sender who hides from the page has no listed messages', async () => {
    const { club, person } = await startChat(world);
    await person.send('Hello');
    await dataOf(club.put(`/blocks/${person.id}`));
    await dataOf(person.put(`/profiles/${person.id}/hidden-from/${club.id}`));

    expect(await dataOf(club.get(`/blocks/${person.id}/messages`))).toEqual([]);
  });

  test('removal clears its body and keeps its sequence', async () => {
    const { club, person, conversationId } = await startChat(world);
    const report = await dataOf(reportMessage(person, (await club.send('Pay now')).data));
    const moderator = await moderatorIn(world);

    await dataOf(
      moderator.post(`/admin/reports/${report.id}/decision`, {
        remove: true,
        suspend: false,
        note: 'Scam',
      }),
    );

    expect(await getMessages(person, conversationId)).toMatchObject([{ sequence: 1, body: null }]);
  });
});
