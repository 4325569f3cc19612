import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import { useHeaderVisibilityStyle } from '../../hooks/keyboard';
import { useUnreadCount } from '../../hooks/notifications';
import { useLayout } from '../../hooks/useLayout';
import { navigateBack } from '../../services/navigation';
import { useActor } from '../../store/session';
import { SwitcherButton } from '../account/Switcher';
import { Avatar, Column, IconButton, Row, Text, TwoToneTitle } from '../ui';

function Bar({ style, children }) {
  const { isWide } = useLayout();
  return (
    <Row gap="xxs" style={[styles.bar, isWide && styles.wide, style]}>
      {children}
    </Row>
  );
}

/** A back button, an optional `title`, and `children` as actions. */
export function BackHeader({ title, children }) {
  const { t } = useTranslation();
  return (
    <Bar style={useHeaderVisibilityStyle()}>
      <IconButton icon="chevron-back" label={t('common:back')} onPress={navigateBack} />
      <Column fill>
        {title && (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
      </Column>
      {children}
    </Bar>
  );
}

function BellAndAvatar() {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  const label = unread
    ? t('account:notifications.unread', { count: unread })
    : t('common:nav.notifications');
  return (
    <>
      <IconButton icon="notifications-outline" label={label} count={unread} href="/notifications" />
      <SwitcherButton style={styles.avatar}>
        <Avatar party={useActor()} size="sm" ringed />
      </SwitcherButton>
    </>
  );
}

export const TitleHeader = ({ titleKey, children }) => (
  <Bar style={styles.tab}>
    <Column fill>
      <TwoToneTitle textKey={titleKey} />
    </Column>
    {children}
  </Bar>
);

/** In the wide layout the sidebar replaces the bell and the avatar. */
export function TabHeader({ titleKey, children }) {
  const { isWide } = useLayout();
  return (
    <TitleHeader titleKey={titleKey}>
      {children}
      {!isWide && <BellAndAvatar />}
    </TitleHeader>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target + 2 * space.sm,
    paddingVertical: space.sm,
    paddingStart: space.xs,
    paddingEnd: space.md,
  },
  wide: { marginTop: space.md },
  tab: { paddingStart: space.lg },
  avatar: { alignItems: 'center' },
});
