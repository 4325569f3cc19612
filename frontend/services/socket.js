import { SECOND } from '@levelpitch/domain/time.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useConnection } from '../store/connection';
import { ApiError } from './client';

const HANDSHAKE_RETRY_DELAY = 5 * SECOND;
// After this long in the background, the system may have closed the connection without an event.
const MAX_BACKGROUND_DURATION = 10 * SECOND;

/**
 * Keeps `socket` connected while the device is online, and calls `onSignedOut` if the server
 * rejects its token. Returns a function that closes it.
 */
export function keepSocketConnected(socket, onSignedOut) {
  let retryTimer;
  let blurTime = null;

  // Disconnecting first discards the pending backoff delay.
  function reconnectNow() {
    if (onlineManager.isOnline() && !socket.connected) socket.disconnect().connect();
  }

  function handleFocusChange(isFocused) {
    if (!isFocused) {
      blurTime = Date.now();
      return;
    }
    if (blurTime !== null && Date.now() - blurTime > MAX_BACKGROUND_DURATION) socket.disconnect();
    blurTime = null;
    reconnectNow();
  }

  // Socket.IO retries network failures with backoff, but not the two cases below.
  socket.on('disconnect', (reason) => {
    useConnection.setState({ isSocketConnected: false });
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', ({ data: refusal }) => {
    if (refusal?.code === 'signed_out') onSignedOut();
    else if (refusal) retryTimer = setTimeout(reconnectNow, HANDSHAKE_RETRY_DELAY);
  });
  socket.on('connect', () => useConnection.setState({ isSocketConnected: true }));

  const unsubscribers = [
    onlineManager.subscribe((isOnline) => (isOnline ? reconnectNow() : socket.disconnect())),
    focusManager.subscribe(handleFocusChange),
  ];
  useConnection.setState({ socket });

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
    socket.disconnect().removeAllListeners();
    useConnection.setState({ socket: null });
  };
}

/** Resolves to the acknowledgement's `data`, or rejects with an `ApiError`, at once if offline. */
export async function emitSocketEvent(event, payload) {
  const { socket } = useConnection.getState();
  if (!socket?.connected) throw new ApiError({ code: 'offline' });

  const { data, error } = await socket
    .emitWithAck(event, payload)
    .catch(() => ({ error: { code: 'offline' } }));
  if (error) throw new ApiError(error);
  return data;
}
