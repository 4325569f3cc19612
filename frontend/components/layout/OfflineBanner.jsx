import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useConnection } from '../../store/connection';
import { useActor } from '../../store/session';
import { Icon, LiveText, Row } from '../ui';

const subscribe = (listener) => onlineManager.subscribe(listener);

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(subscribe, () => onlineManager.isOnline());
  const isApiReachable = useConnection((connection) => connection.isApiReachable);
  // Sign-in and onboarding have no saved content to show.
  const hasActor = Boolean(useActor());
  if (isOnline && isApiReachable) return null;
  return (
    <Row style={styles.banner}>
      <Icon name="cloud-offline-outline" size="sm" tone="soft" />
      <LiveText role="status" variant="small" tone="soft">
        {t(hasActor ? 'common:offlineBanner' : 'common:offline')}
      </LiveText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.raised },
});
