import { createContext, use, useMemo } from 'react';
import { createApi } from '../services';
import { queryClient } from '../services/cache';
import { createClient } from '../services/client';
import { endRevokedSession, useActorId, useSession } from '../store/session';

export const ConnectionsContext = createContext(null);

/** Returns the API services bound to `actorId`, or to the account alone if it is null. */
export function useApiAs(actorId) {
  const { http } = use(ConnectionsContext);
  const token = useSession((session) => session.token);

  return useMemo(() => {
    function onError({ code }) {
      if (code === 'signed_out' && token === useSession.getState().token) endRevokedSession();
      if (code === 'unknown_actor') queryClient.invalidateQueries({ queryKey: ['account'] });
    }
    return createApi(createClient(http, { token, actorId, onError }));
  }, [http, token, actorId]);
}

export const useApi = () => useApiAs(useActorId());
