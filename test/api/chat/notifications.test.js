import { describe, expect, test } from '@jest/globals';
import { planUnreadMail } from '@levelpitch/backend/src/services/chat/mailing.js';
import { MINUTE } from '@levelpitch/domain/time.js';
import { dataOf } from '../../support/client.js';
import { startChat } from '../../support/sockets.js';
import { useWorld } from '../../support/useWorld.js';

const world = useWorld();

async function getUnreadMailsAfter(minutes, { email }) {
  world.clock.advance(minutes * MINUTE);
  await planUnreadMail(world.ctx);
  return world.findMails(email, 'unread messages');
}

describe('the e-mail for unread messages', () => {
  test('is sent once, after 15 minutes', async () => {
    const { club, person } = await startChat(world);
    await club.send('Hello');
    expect(await getUnreadMailsAfter(14, person)).toHaveLength(0);
    expect(await getUnreadMailsAfter(2, person)).toHaveLength(1);

    await club.send('Are you there?');

    expect(await getUnreadMailsAfter(60, person)).toHaveLength(1);
  });

  test('links the conversation, and neither names nor quotes the sender', async () => {
    const { club, person, conversationId } = await startChat(world);
    await club.send('A secret offer');

    const [{ subject, text }] = await getUnreadMailsAfter(16, person);

    expect(text).toContain(`/conversations/${conversationId}`);
    expect(subject + text).not.toMatch(/secret offer|Club \d/);
  });

  test('is not sent for messages that were read', async () => {
    const { club, person, conversationId } = await startChat(world);
    await club.send('Hello');
    await person.socket.emitWithAck('message:read', { conversationId });
    expect(await getUnreadMailsAfter(16, person)).toEqual([]);
  });

  test('is not sent after a block', async () => {
    const { club, person } = await startChat(world);
    await club.send('Hello');
    await person.put(`/blocks/${club.id}`);
    expect(await getUnreadMailsAfter(16, person)).toEqual([]);
  });

  test('is not sent in the mode `app`', async () => {
    const { club, person } = await startChat(world);
    await person.patch('/notifications/settings', { messages: 'app' });
    await club.send('Hello');
    expect(await getUnreadMailsAfter(16, person)).toEqual([]);
  });
});

test('reading a conversation marks its notification read', async () => {
  const { club, person, conversationId } = await startChat(world);
  await club.send('Hello');
  await person.socket.emitWithAck('message:read', { conversationId });
  expect((await person.get('/notifications')).meta.unread).toBe(0);
});

test('the mode `app` keeps a notification and drops its e-mail', async () => {
  const [club, person] = [await world.club(), await world.person()];
  await person.patch('/notifications/settings', { applications: 'app' });
  const opening = await club.publish();
  const { id } = await dataOf(
    person.post(`/openings/${opening.id}/applications`, { profileId: person.id }),
  );
  const mailCount = (await world.mailsTo(person.email)).length;

  await club.patch(`/applications/${id}`, { status: 'offered' });

  expect((await person.get('/notifications')).data[0].kind).toBe('application_offered');
  expect(await world.mailsTo(person.email)).toHaveLength(mailCount);
});

test('an unknown mode is refused', async () => {
  const person = await world.person();
  const { error } = await person.patch('/notifications/settings', { messages: 'loud' });
  expect(error.fields).toEqual({ messages: { code: 'invalid' } });
});
