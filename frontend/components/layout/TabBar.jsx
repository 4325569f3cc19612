import { StyleSheet } from 'react-native';
import { colors, size, space } from '../../constants/theme';
import { CountBadge, Icon, Row, Text, Touchable } from '../ui';
import { useTabs } from './useTabs';

function Tab({ name, icon, label, count, isCurrent, onPress }) {
  const tone = isCurrent ? 'brand' : 'soft';
  return (
    <Touchable
      href={`/${name}`}
      aria-current={isCurrent && 'page'}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} size="lg" tone={tone} />
      <Text variant="micro" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

export function TabBar({ state: { routes, index }, navigation, insets }) {
  // Passing the route's params preserves a list's filters.
  const openTab = (name) =>
    navigation.navigate(name, routes.find((route) => route.name === name).params);

  return (
    <Row
      gap={null}
      role="navigation"
      style={[styles.bar, { paddingBottom: space.sm + insets.bottom }]}
    >
      {useTabs().map((tab) => (
        <Tab
          key={tab.name}
          isCurrent={tab.name === routes[index].name}
          onPress={() => openTab(tab.name)}
          {...tab}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm,
    borderTopWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs },
  count: { position: 'absolute', top: -space.xs, start: '55%' },
});
