import { Redirect } from 'expo-router';
import { SignedInShell } from '../../components/layout/SignedInShell';
import { useSavePendingRedirect } from '../../hooks/useSavePendingRedirect';
import { useAccount, useActor } from '../../store/session';

export default function SignedInLayout() {
  const account = useAccount();
  const actor = useActor();
  useSavePendingRedirect();

  if (!account) return <Redirect href="/welcome" />;
  return actor ? <SignedInShell /> : <Redirect href="/onboarding" />;
}
