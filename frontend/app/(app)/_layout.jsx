import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { SignedInShell } from '../../components/layout/SignedInShell';
import { useSavePendingRedirect } from '../../hooks/useSavePendingRedirect';
import { useAccount, useActor } from '../../store/session';

const SHAREABLE_PATH = /^\/(openings|pages)\/[^/]+$/;

/** A shared link opened without a session has a public screen. A session that ends later does not. */
function useSignedOutHref(account) {
  const pathname = usePathname();
  // A link with an actor is from the account's own e-mail, and the public screen would drop it.
  const isShared = !useGlobalSearchParams().actor && SHAREABLE_PATH.test(pathname);
  const [href] = useState(!account && isShared ? `/public${pathname}` : '/welcome');
  return href;
}

export default function SignedInLayout() {
  const account = useAccount();
  const signedOutHref = useSignedOutHref(account);
  const actor = useActor();
  useSavePendingRedirect();

  if (!account) return <Redirect href={signedOutHref} />;
  return actor ? <SignedInShell /> : <Redirect href="/onboarding" />;
}
