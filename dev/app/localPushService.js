import { SECOND } from '@levelpitch/domain/time.js';
import { AppState } from 'react-native';
import { requestPermission, showSystemNotification } from './systemNotifications';

const POLL_INTERVAL = 5 * SECOND;

/** A `PushService` with no vendor: it polls the in-app list over `http` for new notifications. */
export function createLocalPushService(http) {
  const callbacks = new Set();
  const emitNotification = (notification, wasOpened) =>
    callbacks.forEach((callback) => callback(notification, { wasOpened }));

  function register({ token, title }) {
    const controller = new AbortController();
    const request = {
      url: '/notifications',
      headers: { Authorization: `Bearer ${token}` },
      signal: controller.signal,
    };
    // Undefined until the first poll, whose notifications predate the registration.
    let seenIds;

    function raiseNotification(notification) {
      if (AppState.currentState === 'active') emitNotification(notification, false);
      else showSystemNotification(title, () => emitNotification(notification, true));
    }

    async function pollNotifications() {
      const response = await http.request(request).catch(() => null);
      if (!response) return;
      const unread = response.data.data.filter(({ readAt }) => !readAt);
      if (seenIds) unread.filter(({ id }) => !seenIds.has(id)).forEach(raiseNotification);
      seenIds = new Set(unread.map(({ id }) => id));
    }

    pollNotifications();
    const timer = setInterval(pollNotifications, POLL_INTERVAL);
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }

  function onNotification(callback) {
    callbacks.add(callback);
    return () => callbacks.delete(callback);
  }
  return { requestPermission, register, onNotification };
}
