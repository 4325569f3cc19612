import { StyleSheet, View } from 'react-native';
import { useAccountSync } from '../../hooks/account';
import { useLayout } from '../../hooks/useLayout';
import { useLiveSync } from '../../hooks/useLiveSync';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { RouteActor } from './RouteActor';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';

const renderScreenLayout = (props) => <RouteActor {...props} />;

export function SignedInShell() {
  const { isWide } = useLayout();
  useAccountSync();
  useLiveSync();
  usePushNotifications();
  return (
    <View style={styles.shell}>
      {isWide && <Sidebar />}
      <ScreenStack screenLayout={renderScreenLayout} />
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' } });
