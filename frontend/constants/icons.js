export const CATEGORY_ICONS = {
  player: 'football-outline',
  coaching: 'clipboard-outline',
  analyst_scout: 'stats-chart-outline',
  medical_performance: 'medkit-outline',
  academy_youth: 'school-outline',
  media_commercial: 'megaphone-outline',
};
