import { readFile } from 'node:fs/promises';
import { openConversation } from '@levelpitch/backend/src/services/chat/conversations.js';
import { planUnreadMail } from '@levelpitch/backend/src/services/chat/mailing.js';
import { revealIdentity } from '@levelpitch/backend/src/services/chat/reveal.js';
import { sendMessage } from '@levelpitch/backend/src/services/chat/sending.js';
import { markMessagesRead } from '@levelpitch/backend/src/services/chat/unread.js';
import { fileReport } from '@levelpitch/backend/src/services/moderation/reports.js';

/** `between` holds login keys or page names. A message is `[sender index, age in days, body]`. */
const SCRIPTS = JSON.parse(await readFile(new URL('../words/conversations.json', import.meta.url)));

const SCAM_SCRIPT = {
  between: ['Golden Ticket Trials', 'player'],
  unreadCount: 0,
  messages: [[0, 4, 'You have been selected for our showcase! Pay €350 today to keep your place.']],
};

/** Returns the stored messages. The last `unreadCount` of them stay unread. */
async function seedConversation({ at, logins, pageNamed }, script) {
  const actors = script.between.map((name) => logins[name] ?? pageNamed(name));
  const [[, firstAge]] = script.messages;
  const { id: conversationId } = await openConversation(at(firstAge), actors[0].viewer, {
    recipientId: actors[1].id,
  });

  const messages = [];
  for (const [index, [senderIndex, age, body]] of script.messages.entries()) {
    const [sender, recipient] = [actors[senderIndex], actors[1 - senderIndex]];
    const input = {
      conversationId,
      senderId: sender.id,
      body,
      clientId: `${conversationId}/${index}`,
    };
    messages.push(await sendMessage(at(age), sender.viewer, input));
    if (index < script.messages.length - script.unreadCount) {
      await markMessagesRead(at(age), recipient.viewer, { conversationId, senderId: recipient.id });
    }
  }
  if (script.reveals)
    await revealIdentity(at(0), actors[1].viewer, { conversationId, senderId: actors[1].id });
  return messages;
}

export async function seedConversations(world) {
  const { at, logins } = world;
  for (const script of SCRIPTS) await seedConversation(world, script);

  const [scam] = await seedConversation(world, SCAM_SCRIPT);
  const report = { targetType: 'message', targetId: scam.id, reason: 'asked_for_money' };
  await fileReport(at(1), logins.player.viewer, report);
  // Queued now, these e-mails are discarded with the rest of the seed's.
  await planUnreadMail(at(0));
}
