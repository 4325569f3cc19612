import { SECOND } from '../time.js';

const MIN_RETRY_DELAY = SECOND;
const MAX_RETRY_DELAY = 30 * SECOND;
const TRANSIENT_ERROR_CODES = ['unavailable', 'too_many_requests', 'signed_out'];

/**
 * Sends a client's queued messages over `socket`, one at a time and in order. `getNextMessage`
 * must return the same message until `onSent(stored)` or `onRefused(message, error)` is called for
 * it; the server ignores a repeated `clientId`. Call `flush` when the queue or connection changes.
 */
export function createOutboxSender(socket, { getNextMessage, onSent, onRefused }) {
  let isFlushing = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  /** Resolves to false if `message` must be sent again. */
  async function sendMessage(message) {
    const { conversationId, senderId, clientId, body } = message;
    const response = await socket
      .emitWithAck('message:send', { conversationId, senderId, clientId, body })
      // Rejects if the socket disconnects or the acknowledgement times out.
      .catch(() => null);
    if (isStopped || !response || TRANSIENT_ERROR_CODES.includes(response.error?.code))
      return false;

    if (response.error) onRefused(message, response.error);
    else onSent(response.data);
    return true;
  }

  function scheduleRetry() {
    const delay = Math.min(MIN_RETRY_DELAY * 2 ** failureCount, MAX_RETRY_DELAY);
    failureCount += 1;
    retryTimer = setTimeout(flush, delay);
  }

  async function flush() {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    while (!isStopped && socket.connected && getNextMessage()) {
      if (!(await sendMessage(getNextMessage()))) {
        if (!isStopped) scheduleRetry();
        break;
      }
      failureCount = 0;
    }
    isFlushing = false;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }
  return { flush, stop };
}
