import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { StyleSheet, View } from 'react-native';
import { NOTIFICATION_TOPIC_ICONS } from '../../constants/icons';
import { colors, radius, size, space } from '../../constants/theme';
import { Avatar, Icon } from '../ui';

const KIND_ICONS = {
  profile_unlocked: 'lock-open-outline',
  confirmation_requested: 'ribbon-outline',
  confirmation_confirmed: 'ribbon-outline',
  confirmation_declined: 'ribbon-outline',
  member_invited: 'people-outline',
};

const getIconName = (kind) =>
  KIND_ICONS[kind] ?? NOTIFICATION_TOPIC_ICONS[NOTIFICATIONS[kind].topic] ?? 'shield-outline';

/** The icon of the notification's `kind`, over the avatar of its `source` if it has one. */
export function NotificationAvatar({ notification: { kind, source } }) {
  return (
    <View>
      {source && <Avatar party={source} />}
      <View style={[styles.circle, source ? styles.overlay : styles.standalone]}>
        <Icon name={getIconName(kind)} size={source ? 'sm' : 'md'} tone="brand" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  standalone: { width: size.avatar.md, height: size.avatar.md, backgroundColor: colors.raised },
  overlay: {
    position: 'absolute',
    bottom: -space.sm,
    end: -space.sm,
    width: size.tag,
    height: size.tag,
    backgroundColor: colors.canvas,
  },
});
