import { chatEventInput } from '@levelpitch/domain/inputs/chat.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { sql } from '../../db/sql.js';
import { emitToAccounts } from '../../realtime/events.js';
import { requireReachablePeer, requireSender } from './participants.js';

/** Shows the sender's name and photo in one conversation. The event itself carries only ids. */
export async function revealIdentity(ctx, viewer, input) {
  const sender = await requireSender(ctx, viewer, accept(chatEventInput, input));
  if (sender.actorKind !== 'profile') throw new Refusal('nothing_to_reveal');
  requireReachablePeer(sender);

  const { conversationId, actorId, subscriberIds } = sender;
  await ctx.db.run(sql`
    UPDATE participants SET revealed = true
    WHERE conversation_id = ${conversationId} AND actor_id = ${actorId}`);
  const reveal = { conversationId, participantId: actorId };
  emitToAccounts(ctx, subscriberIds, 'identity:reveal', reveal);
  return reveal;
}
