import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useConnection } from '../../store/connection';
import { Hint, Icon, Row } from '../ui';

const subscribe = (listener) => onlineManager.subscribe(listener);

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(subscribe, () => onlineManager.isOnline());
  const isApiReachable = useConnection((connection) => connection.isApiReachable);
  if (isOnline && isApiReachable) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size="sm" tone="soft" />
      <Hint>{t('common:offlineBanner')}</Hint>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.raised },
});
