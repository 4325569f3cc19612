import { clearCache } from '../services/cache';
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

export const endSession = () => Promise.all([clearPersistedStores(), clearCache()]);

export const useAccount = () => useSession(({ account }) => account);

/** Returns the card of the active profile or page. */
export const useActor = () =>
  useSession(({ account, actorId }) => account?.actors.find(({ id }) => id === actorId));

export const useIsOwn = (actorId) =>
  useSession(({ account }) => account?.actors.some(({ id }) => id === actorId));
