import { decisionDialog } from './components/decision.js';
import { renderShell } from './components/shell.js';
import { toastRegion } from './components/toast.js';
import { html } from './libraries.js';
import { followLinks } from './navigation.js';
import { startAutoReload } from './resources.js';
import { mount } from './screen.js';
import { currentSession } from './session.js';
import { signInView } from './views/signIn.js';
import { loadTranslations } from './words.js';

await loadTranslations();
followLinks();
startAutoReload();
mount(() =>
  currentSession() ? html`${renderShell()} ${decisionDialog()} ${toastRegion()}` : signInView(),
);
