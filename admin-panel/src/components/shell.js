import { signOut } from '../api.js';
import { html, keyed, nothing, t } from '../libraries.js';
import { addressOf, currentView, menu } from '../navigation.js';
import { overview } from '../resources.js';
import { redraw } from '../screen.js';
import { currentSession } from '../session.js';
import { VIEW_GROUPS } from '../views/index.js';
import { formatNumber } from '../words.js';
import { heading, renderLanguagePicker } from './frame.js';
import { icon, wordmark } from './marks.js';
import { renderOfflineBanner } from './offlineBanner.js';
import { emptyState } from './states.js';

const NOT_FOUND = {
  name: 'notFound',
  content: () => emptyState('compass-outline', 'notFound.empty', addressOf('')),
};

function toggleMenu() {
  menu.open = !menu.open;
  redraw();
}

function link(view) {
  const waiting = overview().data?.queues[view.name]?.count;
  return html`
    <a href=${addressOf(view.path)} aria-current=${view.path === currentView() ? 'page' : nothing}>
      ${icon(view.icon)}${t(`${view.name}.label`)}
      ${waiting ? html`<span class="count">${formatNumber(waiting)}</span>` : nothing}
    </a>
  `;
}

const group = ([name, views]) => html`
  <div role="group" aria-labelledby="group-${name}">
    <p id="group-${name}" class="group">${t(`groups.${name}`)}</p>
    ${views.map(link)}
  </div>
`;

export function renderShell() {
  const view =
    Object.values(VIEW_GROUPS)
      .flat()
      .find(({ path }) => path === currentView()) ?? NOT_FOUND;
  return html`
    <div class="shell">
      <header class="sidebar">
        <div class="masthead">
          ${wordmark()}
          <button
            class="round"
            aria-label=${t('common.menu')}
            aria-expanded=${menu.open}
            @click=${toggleMenu}
          >
            ${icon(menu.open ? 'close' : 'menu')}
          </button>
        </div>
        <nav class="menu" aria-label=${t('common.menu')}>
          ${Object.entries(VIEW_GROUPS).map(group)}
        </nav>
        <div class="whoami stack close">
          <small class="soft">${currentSession().email}</small>
          <div class="row apart">
            ${renderLanguagePicker()}
            <button
              class="round"
              aria-label=${t('common.signOut')}
              title=${t('common.signOut')}
              @click=${signOut}
            >
              ${icon('log-out-outline')}
            </button>
          </div>
        </div>
      </header>
      <div>
        ${renderOfflineBanner()}
        <main class="stack">${keyed(view, html`${heading(view.name)} ${view.content()}`)}</main>
      </div>
    </div>
  `;
}
