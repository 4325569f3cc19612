import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../store/connection';
import { useActor } from '../../store/session';
import { Banner } from './Banner';

const subscribe = (listener) => onlineManager.subscribe(listener);

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(subscribe, () => onlineManager.isOnline());
  const isApiReachable = useConnection((connection) => connection.isApiReachable);
  // Sign-in and onboarding have no saved content to show.
  const hasActor = Boolean(useActor());
  if (isOnline && isApiReachable) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t(hasActor ? 'common:offlineBanner' : 'common:offline')}
    />
  );
}
