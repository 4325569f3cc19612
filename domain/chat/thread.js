// A thread is a client's copy of a conversation's latest messages, in ascending `sequence`.

// A client that missed more than this drops its older messages instead of fetching them all.
const MAX_MISSED_MESSAGES = 500;

const countMissedBefore = (thread, index) =>
  index === 0 ? 0 : thread[index].sequence - thread[index - 1].sequence - 1;

/** Returns `thread` with `messages` added, each once and in order, however they arrived. */
export function mergeMessages(thread, messages) {
  const bySequence = new Map(thread.map((message) => [message.sequence, message]));
  for (const message of messages) {
    // An acknowledgement can arrive after the message's read receipt.
    const readAt = message.readAt ?? bySequence.get(message.sequence)?.readAt ?? null;
    bySequence.set(message.sequence, { ...message, readAt });
  }
  const merged = [...bySequence.values()].sort((a, b) => a.sequence - b.sequence);
  const startIndex = merged.findLastIndex(
    (_, index) => countMissedBefore(merged, index) > MAX_MISSED_MESSAGES,
  );
  return merged.slice(Math.max(startIndex, 0));
}

/** Returns the first message that follows a missed one, if any. */
export const findMessageAfterGap = (thread) =>
  thread.find((_, index) => countMissedBefore(thread, index) > 0);

/** The messages to show to `actorId`. A received one waits until those before it have arrived. */
export function selectVisibleMessages(thread, actorId) {
  const gapEnd = findMessageAfterGap(thread)?.sequence ?? Infinity;
  return thread.filter(({ sequence, senderId }) => sequence < gapEnd || senderId === actorId);
}

export const applyReadReceipt = (thread, { readerId, sequence, readAt }) =>
  thread.map((message) =>
    message.senderId !== readerId && message.sequence <= sequence && !message.readAt
      ? { ...message, readAt }
      : message,
  );

/**
 * Adds the newest messages to a thread and fills its gaps. `fetchPage(cursor)` resolves to the
 * messages before that sequence. Live events may call `addMessages` at any time meanwhile.
 */
export async function syncThread({ getThread, addMessages, fetchPage }) {
  let cursor = null;
  do {
    addMessages(await fetchPage(cursor));
    cursor = findMessageAfterGap(getThread())?.sequence;
  } while (cursor);
}
