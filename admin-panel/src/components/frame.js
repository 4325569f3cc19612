import { ADMIN_LANGUAGES, html, i18next, keyed, LANGUAGE_NAMES, nothing, t } from '../libraries.js';
import { addressOf, currentQuery, currentView, go } from '../navigation.js';
import { chooseLanguage } from '../words.js';
import { icon } from './marks.js';

/** Titles the view and the browser's tab. The words between asterisks take the accent. */
export function heading(name) {
  const [before, accent, after] = t(`${name}.title`).split('*');
  document.title = `${before}${accent}${after} · Levelpitch`;
  return html`
    <header class="stack close">
      <h1 tabindex="-1">${before}<em>${accent}</em>${after}</h1>
      <p class="soft">${t(`${name}.lead`)}</p>
    </header>
  `;
}

export const chosenStatus = (statuses) =>
  statuses.find((status) => status === currentQuery().status) ?? statuses[0];

export const statusTabs = (name, statuses) => html`
  <nav class="row" aria-label=${t('common.filter')}>
    ${statuses.map(
      (status) => html`
        <a
          class="chip"
          href=${addressOf(currentView(), { status })}
          aria-current=${status === chosenStatus(statuses) ? 'true' : nothing}
        >
          ${t(`${name}.tabs.${status}`)}
        </a>
      `,
    )}
  </nav>
`;

export const typedQuery = () => currentQuery().q?.trim() ?? '';

function search(event) {
  event.preventDefault();
  go(addressOf(currentView(), new FormData(event.target)));
  event.target.elements.q.focus();
}

export const searchForm = (label) => html`
  <form class="search" role="search" @submit=${search}>
    ${icon('search-outline')}
    ${keyed(
      typedQuery(),
      html`<input
        type="search"
        name="q"
        value=${typedQuery()}
        placeholder=${label}
        aria-label=${label}
        autocomplete="off"
        autocapitalize="none"
      />`,
    )}
    <button class="button">${t('common.search')}</button>
  </form>
`;

export const renderLanguagePicker = () => html`
  <label class="picker">
    ${icon('language-outline')}
    <select
      aria-label=${t('common.language')}
      @change=${({ target }) => chooseLanguage(target.value)}
    >
      ${ADMIN_LANGUAGES.map(
        (code) =>
          html`<option value=${code} lang=${code} ?selected=${code === i18next.language}>
            ${LANGUAGE_NAMES[code]}
          </option>`,
      )}
    </select>
  </label>
`;
