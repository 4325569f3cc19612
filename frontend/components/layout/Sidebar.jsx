import { usePathname, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space, width } from '../../constants/theme';
import { useUnreadCount } from '../../hooks/notifications';
import { useActor } from '../../store/session';
import { SwitcherButton } from '../account/Switcher';
import { Column, CountBadge, Icon, PartyLine, Row, Text, Touchable, Wordmark } from '../ui';
import { useTabs } from './useTabs';

/** The sidebar item that a screen belongs to, by the first segment of its path. */
const ITEM_BY_SEGMENT = {
  posts: 'feed',
  following: 'feed',
  actors: 'feed',
  pages: 'openings',
  profiles: 'people',
  conversations: 'inbox',
  applications: 'me',
  saved: 'me',
  shortlists: 'me',
  verification: 'me',
  blocked: 'settings',
  'notification-settings': 'settings',
};

function useCurrentItemName() {
  const [, segment, id] = usePathname().split('/');
  return id === useActor().id ? 'me' : (ITEM_BY_SEGMENT[segment] ?? segment);
}

/** Returns `path` with the query of its last visit, so that a list keeps its filters. */
function useLastVisitedHref(path) {
  const currentHref = useUnstableGlobalHref();
  const [lastHref, setLastHref] = useState(path);
  if (usePathname() === path && lastHref !== currentHref) setLastHref(currentHref);
  return lastHref;
}

function SidebarItem({ name, icon, label, count }) {
  const path = `/${name}`;
  const href = useLastVisitedHref(path);
  const isCurrent = useCurrentItemName() === name;
  const tone = isCurrent ? 'brand' : 'soft';
  return (
    <Touchable
      href={href}
      aria-current={isCurrent && 'page'}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Row gap="md">
        <Icon name={`${icon}-outline`} size="lg" tone={tone} />
        <Column fill>
          <Text tone={tone}>{label}</Text>
        </Column>
        <CountBadge count={count} style={styles.count} />
      </Row>
    </Touchable>
  );
}

export function Sidebar() {
  const { t } = useTranslation();
  const { kind, category } = useActor();
  const { top, bottom } = useSafeAreaInsets();
  const items = [
    ...useTabs(),
    kind === 'page' && { name: 'youth', icon: 'shirt', label: t('youth:space') },
    category === 'academy_youth' && {
      name: 'my-youth',
      icon: 'shirt',
      label: t('youth:own.title'),
    },
    {
      name: 'notifications',
      icon: 'notifications',
      label: t('common:nav.notifications'),
      count: useUnreadCount(),
    },
    { name: 'settings', icon: 'settings', label: t('common:nav.settings') },
  ].filter(Boolean);
  return (
    <Column role="navigation" style={[styles.sidebar, { marginTop: top, marginBottom: bottom }]}>
      <Column style={styles.wordmark}>
        <Wordmark />
      </Column>
      <ScrollView contentContainerStyle={styles.items}>
        {items.map((item) => (
          <SidebarItem key={item.name} {...item} />
        ))}
      </ScrollView>
      <SwitcherButton>
        <PartyLine party={useActor()} caption={t('account:switcher.short')} />
      </SwitcherButton>
    </Column>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: width.sidebar,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
    borderEndWidth: size.border,
    borderColor: colors.line,
  },
  wordmark: { padding: space.md, paddingBottom: space.xl },
  items: { gap: space.xs },
  item: { paddingHorizontal: space.md },
  // Over the icon, so that a long label is not broken.
  count: { position: 'absolute', top: -space.sm, start: space.md },
  current: { backgroundColor: colors.tint },
});
