import * as z from 'zod';
import { NOTIFICATIONS } from './notifications.js';

const KINDS = Object.values(NOTIFICATIONS);

/** What an account can configure. A kind of notification with no `topic` is always delivered. */
export const NOTIFICATION_TOPICS = [
  'messages',
  'applications',
  'views',
  'alerts',
  'feed',
  'contact_requests',
];

// Unread messages have an e-mail of their own, rather than one per notification.
const hasEmail = (topic) =>
  topic === 'messages' || KINDS.some((kind) => kind.topic === topic && kind.mailed);

/** The modes of `topic`, the default first: `all` is in the app and by e-mail. */
export const getDeliveryModes = (topic) =>
  hasEmail(topic) ? ['all', 'app', 'off'] : ['app', 'off'];

const mapTopics = (getValue) =>
  Object.fromEntries(NOTIFICATION_TOPICS.map((topic) => [topic, getValue(topic)]));

export const DEFAULT_NOTIFICATION_SETTINGS = mapTopics((topic) => getDeliveryModes(topic)[0]);

export const notificationSettingsInput = z
  .strictObject(mapTopics((topic) => z.enum(getDeliveryModes(topic))))
  .partial();
