import { useIsRestoring } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { startLiveSync } from '../services/liveSync';
import { keepSocketConnected } from '../services/socket';
import { useOutbox } from '../store/outbox';
import { endRevokedSession, useSession } from '../store/session';
import { ConnectionsContext } from './useApi';
import { useWindowEvent } from './useWindowEvent';

/** Holds one socket for as long as the session lasts. */
export function useLiveSync() {
  const { connectChat } = use(ConnectionsContext);
  const token = useSession((session) => session.token);
  const accountId = useSession((session) => session.account?.id);
  // An event applied before the cache is restored would replace the stored thread.
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (!token || isRestoring) return undefined;
    const socket = connectChat(token);
    const stopLiveSync = startLiveSync(socket, accountId);
    const closeSocket = keepSocketConnected(socket, endRevokedSession);
    return () => {
      stopLiveSync();
      closeSocket();
    };
  }, [connectChat, token, accountId, isRestoring]);

  // Browser tabs share one stored outbox, so none may overwrite it with a stale copy.
  useWindowEvent('storage', ({ key }) => {
    if (key === useOutbox.persist.getOptions().name) useOutbox.persist.rehydrate();
  });
}
