import { StyleSheet } from 'react-native';
import { colors, maxFontScale, size, space } from '../../constants/theme';
import { CountBadge, Icon, Row, Text, Touchable } from '../ui';
import { useTabs } from './useTabs';

function Tab({ name, icon, label, count, isCurrent, onPress }) {
  const tone = isCurrent ? 'brand' : 'soft';
  return (
    <Touchable
      href={`/${name}`}
      aria-current={isCurrent && 'page'}
      // iOS and Android have no `aria-current`.
      accessibilityState={{ selected: isCurrent }}
      // With large text on iOS, a long press shows the label enlarged.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} size="lg" tone={tone} />
      <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={maxFontScale.bar}>
        {label}
      </Text>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

export function TabBar({ state: { routes, index }, navigation, insets }) {
  function openTab(name) {
    const { key, params } = routes.find((route) => route.name === name);
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    // Passing the route's params preserves a list's filters.
    navigation.navigate(name, params);
  }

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
