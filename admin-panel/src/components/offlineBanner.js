import { html, nothing, t } from '../libraries.js';
import { icon } from './marks.js';

// Ionicons fetches an icon at its first use, and these can first be used while offline.
const PRELOADED_ICONS = ['cloud-offline-outline', 'warning-outline', 'alert-circle', 'close'];

const renderMessage = () =>
  html`<p class="callout">${icon('cloud-offline-outline')}${t('common.offline')}</p>`;

export const renderOfflineBanner = () => html`
  <div class="offline" role="status">${navigator.onLine ? nothing : renderMessage()}</div>
  <div hidden>${PRELOADED_ICONS.map(icon)}</div>
`;
