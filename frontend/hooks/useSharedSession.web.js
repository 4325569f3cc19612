import { endSession, useSession } from '../store/session';
import { useWindowEvent } from './useWindowEvent';

async function syncStoredSession({ key }) {
  const { name, storage } = useSession.persist.getOptions();
  if (key !== name) return;
  const storedToken = (await storage.getItem(name))?.state.token;
  const { token } = useSession.getState();
  if (!token || token === storedToken) return;

  if (storedToken) window.location.reload();
  else await endSession();
}

/**
 * Browser tabs share one stored session. This ends the session of this tab when another has ended
 * or replaced it, even if the server could not be told. Otherwise this tab would store it again.
 */
export const useSharedSession = () => useWindowEvent('storage', syncStoredSession);
