import { Redirect } from 'expo-router';
import { ScreenStack } from '../../components/layout/ScreenStack';
import { usePendingRedirect } from '../../store/pendingRedirect';
import { useAccount } from '../../store/session';

export default function SignedOutLayout() {
  const { href } = usePendingRedirect();
  return useAccount() ? <Redirect href={href ?? '/feed'} /> : <ScreenStack />;
}
