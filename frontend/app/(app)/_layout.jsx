import { addActorHandle } from '@levelpitch/domain/actorLinks.js';
import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { SignedInShell } from '../../components/layout/SignedInShell';
import { useSavePendingRedirect } from '../../hooks/useSavePendingRedirect';
import { useAccount, useActor } from '../../store/session';

const SHAREABLE_PATH = /^\/(openings|pages)\/[^/]+$/;

/** A shared link opened without a session has a public screen. A session that ends later does not. */
function useSignedOutHref(account) {
  const pathname = usePathname();
  const { actor } = useGlobalSearchParams();
  const publicHref = addActorHandle(`/public${pathname}`, actor);
  const [href] = useState(!account && SHAREABLE_PATH.test(pathname) ? publicHref : '/welcome');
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
