export const CATEGORY_ICONS = {
  player: 'football-outline',
  coaching: 'clipboard-outline',
  analyst_scout: 'stats-chart-outline',
  medical_performance: 'medkit-outline',
  academy_youth: 'school-outline',
  media_commercial: 'megaphone-outline',
};

export const NOTIFICATION_TOPIC_ICONS = {
  messages: 'chatbubble-outline',
  applications: 'paper-plane-outline',
  views: 'eye-outline',
  alerts: 'search-outline',
  feed: 'newspaper-outline',
  contact_requests: 'shirt-outline',
};
