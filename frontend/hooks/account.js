import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { setLanguage } from '../services/language';
import { useGuestLanguage } from '../store/guestLanguage';
import { usePendingRedirect } from '../store/pendingRedirect';
import { startSession, endSession, storeAccount, useAccount } from '../store/session';
import { useAction } from './useAction';
import { useApiAs } from './useApi';
import { useApiMutation } from './useApiMutation';

/** Sends no actor header, so it still works after the active actor has been removed. */
export const useAccountService = () => useApiAs(null).account;

async function saveGuestLanguage(service) {
  const { language } = useGuestLanguage.getState();
  if (!language) return;
  await service.update({ language });
  useGuestLanguage.setState({ language: null });
}

/** Refreshes the stored account on mount, on app focus and after mutations. */
export function useAccountSync() {
  const service = useAccountService();
  useQuery({
    queryKey: ['account'],
    async queryFn({ signal }) {
      await saveGuestLanguage(service);
      const account = await service.get();
      if (!signal.aborted) storeAccount(account);
      return null;
    },
  });
}

/** Also asks the server, because the response that created the first actor may have been lost. */
export function useHadActorOnMount() {
  const service = useAccountService();
  const account = useAccount();
  const [hadActor, setHadActor] = useState(account?.actors.length > 0);
  const isSignedIn = Boolean(account);

  useEffect(() => {
    let isCancelled = false;
    function applyAccount(currentAccount) {
      if (isCancelled) return;
      storeAccount(currentAccount);
      setHadActor(currentAccount.actors.length > 0);
    }
    // After a failure the stored account is unchanged.
    if (isSignedIn) service.get().then(applyAccount, () => {});
    return () => {
      isCancelled = true;
    };
  }, [service, isSignedIn]);
  return hadActor;
}

export async function completeSignIn(session) {
  await setLanguage(useGuestLanguage.getState().language ?? session.account.language);
  startSession(session);
}

export function useSignOut() {
  const service = useAccountService();
  // Local data is cleared even if the request fails.
  return () => service.signOut().then(endSession, endSession);
}

export function useSwitchActor() {
  const service = useAccountService();
  return async (activeProfileId) => {
    storeAccount(await service.update({ activeProfileId }), activeProfileId);
    router.setParams({ actor: undefined });
  };
}

/** Returns a function that activates a newly created actor and navigates to `getHref(actor)`. */
export function useActivateNewActor(getHref) {
  const switchAction = useAction(useSwitchActor());
  return async (actor) => {
    const { href, resumesAfterOnboarding } = usePendingRedirect.getState();
    // Navigate even if the switch fails: resubmitting the form would create a duplicate.
    await switchAction.run(actor.id);
    router.replace(href && resumesAfterOnboarding ? href : getHref(actor));
  };
}

export function useSetLanguage() {
  const service = useAccountService();
  const isSignedIn = Boolean(useAccount());
  return async (language) => {
    await setLanguage(language);
    useGuestLanguage.setState({ language: isSignedIn ? null : language });
    if (isSignedIn) storeAccount(await service.update({ language }));
  };
}

export const useConfirmEmail = () =>
  useApiMutation((api, input) => api.account.confirmEmail(input));
