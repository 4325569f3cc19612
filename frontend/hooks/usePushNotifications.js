import { notificationPath, notificationText } from '@levelpitch/domain/notifications.js';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getActorHref, navigateTo } from '../services/navigation';
import { showToast } from '../store/overlays';
import { useSession } from '../store/session';
import { ConnectionsContext } from './useApi';

/**
 * The optional `pushService` parameter of `startApp`.
 *
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} requestPermission Prompts only if it has no stored answer.
 * @property {(options: { token: string, title: string }) => () => void} register Starts delivery
 *   for the session of `token`, and returns a function that stops it. `title` is all that a lock
 *   screen may show.
 * @property {(callback: (notification: object, state: { wasOpened: boolean }) => void) => () => void}
 *   onNotification Calls back when one arrives in the foreground or is opened from outside the
 *   app. Returns an unsubscribe function.
 */

/** Asks for push permission and, if it is granted, handles notifications until sign-out. */
export function usePushNotifications() {
  const { t } = useTranslation();
  const { pushService } = use(ConnectionsContext);
  const token = useSession((session) => session.token);
  const title = t('notifications:pushTitle');

  const handleNotification = useEffectEvent((notification, { wasOpened }) => {
    const path = notificationPath(notification);
    if (wasOpened) navigateTo(getActorHref(useSession.getState(), path, notification.actorId));
    else showToast(notificationText(t, notification));
  });

  useEffect(() => {
    if (!pushService || !token) return undefined;
    let isCancelled = false;
    let unregister;
    const unsubscribe = pushService.onNotification((...args) => handleNotification(...args));
    pushService.requestPermission().then((isGranted) => {
      if (isGranted && !isCancelled) unregister = pushService.register({ token, title });
    });
    return () => {
      isCancelled = true;
      unsubscribe();
      unregister?.();
    };
  }, [pushService, token, title]);
}
