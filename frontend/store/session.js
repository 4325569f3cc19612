import { Image } from 'expo-image';
import { createContext, use } from 'react';
import { getI18n } from 'react-i18next';
import { clearCache } from '../services/cache';
import { deleteCachedMedia } from '../services/cachedMedia';
import { deleteExportFile } from '../services/exportFile';
import { showToast } from './overlays';
import { createPersistedStore, clearPersistedStores } from './persisted';

export const useSession = createPersistedStore('session', {
  token: null,
  account: null,
  actorId: null,
});

/** Keeps this device's active actor, even if another device has changed `activeProfileId`. */
export const storeAccount = (account, preferredId) =>
  useSession.setState((session) => {
    if (account.id !== session.account?.id) return session;
    const actorIds = account.actors.map(({ id }) => id);
    const candidateIds = [preferredId, session.actorId, account.activeProfileId, ...actorIds];
    return { account, actorId: candidateIds.find((id) => actorIds.includes(id)) ?? null };
  });

export function startSession({ token, account }) {
  useSession.setState({ token, account, actorId: null });
  storeAccount(account);
}

export const endSession = () =>
  Promise.all([
    clearPersistedStores(),
    clearCache(),
    deleteCachedMedia(),
    deleteExportFile(),
    Image.clearDiskCache(),
  ]);

/** For a session that the server has ended, which the user did not ask for on this device. */
export function endRevokedSession() {
  showToast(getI18n().t('errors:signed_out'), 'warning');
  return endSession();
}

export const useAccount = () => useSession(({ account }) => account);

/** Makes its subtree act as another of the account's actors, without switching the active one. */
export const ActorContext = createContext(null);

export function useActorId() {
  const contextActorId = use(ActorContext);
  const activeActorId = useSession(({ actorId }) => actorId);
  return useIsOwn(contextActorId) ? contextActorId : activeActorId;
}

/** Returns the card of the acting profile or page. */
export function useActor() {
  const actorId = useActorId();
  return useSession(({ account }) => account?.actors.find(({ id }) => id === actorId));
}

export const useIsOwn = (actorId) =>
  useSession(({ account }) => account?.actors.some(({ id }) => id === actorId));

/** Returns the card of `actorId` if it is one of the account's actors, but not the active one. */
export const findInactiveActor = (session, actorId) =>
  session.account?.actors.find(({ id }) => id === actorId && id !== session.actorId);

export const useInactiveActor = (actorId) =>
  useSession((session) => findInactiveActor(session, actorId));
