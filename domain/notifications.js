const application = ({ subjectId }) => `/applications/${subjectId}`;
const getAnalyticsPath = ({ actorId }) => `/actors/${actorId}/analytics`;
const identity = () => '/verification';
const getReceivedRequestsPath = () => '/my-youth?show=requests';
const getSentRequestsPath = () => '/youth/requests';
const pageVerification = ({ actorId }) => `/pages/${actorId}/verification`;

/**
 * Each kind of notification: the `path` of its screen, whether it is also `mailed`, and the `topic`
 * under which an account can turn it off.
 */
export const NOTIFICATIONS = {
  message_received: { path: ({ subjectId }) => `/conversations/${subjectId}`, topic: 'messages' },
  profile_unlocked: { path: ({ actorId }) => `/profiles/${actorId}/privacy`, mailed: true },
  profile_viewed: { path: getAnalyticsPath, topic: 'views' },
  profile_viewed_by_anonymous_page: { path: getAnalyticsPath, topic: 'views' },
  profile_viewed_by_anonymous_profile: { path: getAnalyticsPath, topic: 'views' },
  confirmation_requested: {
    path: ({ actorId }) => `/pages/${actorId}/confirmations`,
    mailed: true,
  },
  confirmation_confirmed: { path: ({ actorId }) => `/profiles/${actorId}` },
  confirmation_declined: { path: ({ actorId }) => `/profiles/${actorId}/edit` },
  identity_verified: { path: identity },
  identity_rejected: { path: identity },
  page_verified: { path: pageVerification, mailed: true },
  page_rejected: { path: pageVerification, mailed: true },
  page_unverified: { path: pageVerification, mailed: true },
  profile_removed: { path: ({ actorId }) => `/profiles/${actorId}/edit`, mailed: true },
  page_removed: { path: ({ actorId }) => `/pages/${actorId}`, mailed: true },
  opening_removed: { path: ({ actorId }) => `/pages/${actorId}`, mailed: true },
  application_removed: { path: () => '/applications', mailed: true },
  post_commented: { path: ({ subjectId }) => `/posts/${subjectId}`, topic: 'feed' },
  post_removed: { path: () => '/notifications', mailed: true },
  message_removed: { path: () => '/notifications', mailed: true },
  comment_removed: { path: () => '/notifications', mailed: true },
  contact_requested: { path: getReceivedRequestsPath, mailed: true, topic: 'contact_requests' },
  contact_accepted: { path: getSentRequestsPath, mailed: true, topic: 'contact_requests' },
  contact_declined: { path: getSentRequestsPath, topic: 'contact_requests' },
  contact_intercepted: { path: getReceivedRequestsPath, mailed: true },
  contact_stopped: { path: getSentRequestsPath, mailed: true },
  contact_request_removed: { path: getSentRequestsPath, mailed: true },
  report_upheld: { path: () => '/notifications' },
  report_dismissed: { path: () => '/notifications' },
  saved_search_matches: {
    path: ({ subjectId }) => `/saved-searches/${subjectId}`,
    topic: 'alerts',
  },
  readiness_check: { path: ({ actorId }) => `/profiles/${actorId}`, mailed: true, topic: 'alerts' },
  application_received: { path: application, topic: 'applications' },
  application_withdrawn: { path: application, topic: 'applications' },
  application_viewed: { path: application, mailed: true, topic: 'applications' },
  application_shortlisted: { path: application, mailed: true, topic: 'applications' },
  application_offered: { path: application, mailed: true, topic: 'applications' },
  application_rejected: { path: application, mailed: true, topic: 'applications' },
  opening_closed: { path: application, mailed: true, topic: 'applications' },
  opening_invited: {
    path: ({ subjectId }) => `/openings/${subjectId}`,
    mailed: true,
    topic: 'applications',
  },
  opening_deleted: { path: () => '/applications', mailed: true },
  page_inherited: { path: ({ actorId }) => `/pages/${actorId}/members`, mailed: true },
  member_invited: { path: () => '/join' },
  opening_expired: { path: ({ subjectId }) => `/openings/${subjectId}`, topic: 'applications' },
};

export const notificationPath = (notification) =>
  NOTIFICATIONS[notification.kind].path(notification);

/** One sentence, the same in the app and in an e-mail. */
export const notificationText = (t, { kind, source, details }) =>
  t(`notices:${kind}`, { count: details.count, replace: { ...details, source: source?.name } });
