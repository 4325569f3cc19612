import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../../components/layout/TabBar';
import { useLayout } from '../../../hooks/useLayout';

const OPTIONS = { headerShown: false };

export default function TabsLayout() {
  const { isWide } = useLayout();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={OPTIONS}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    />
  );
}
