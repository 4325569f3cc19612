/** Dynamic imports, so that the web app downloads only the current language. */
export const LOCALES = {
  en: () => import('./bundles/en'),
  es: () => import('./bundles/es'),
};
