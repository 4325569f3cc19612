import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { TabBar } from '../../../components/layout/TabBar';
import { useLayout } from '../../../hooks/useLayout';

const OPTIONS = { headerShown: false };
// A browser's Back retraces every step. Android's visits each tab once and then leaves the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

export default function TabsLayout() {
  const { isWide } = useLayout();
  return (
    <Tabs
      backBehavior={BACK_BEHAVIOR}
      screenOptions={OPTIONS}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    />
  );
}
