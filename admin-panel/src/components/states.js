import { errorText } from '../api.js';
import { html, nothing, repeat, t } from '../libraries.js';
import { icon } from './marks.js';

const skeleton = () => html`
  <div class="stack" role="progressbar" aria-label=${t('common.loading')}>
    ${Array.from({ length: 3 }, () => html`<div class="card skeleton"><i></i><i></i><i></i></div>`)}
  </div>
`;

const notice = (symbol, title, message, action) => html`
  <div class="card notice">
    <span class="avatar large">${icon(symbol)}</span>
    <h2>${title}</h2>
    <p class="soft">${message}</p>
    ${action}
  </div>
`;

/** `key` holds a `title`, a `message` and, if there is an `address` to go on to, an `action`. */
export const emptyState = (symbol, key, address) =>
  notice(
    symbol,
    t(`${key}.title`),
    t(`${key}.message`),
    address && html`<a class="button" href=${address}>${t(`${key}.action`)}</a>`,
  );

const failure = ({ error, retry }) => html`
  <div role="alert">
    ${notice(
      'cloud-offline-outline',
      t('common.failed'),
      errorText(error.fields?.q ?? error),
      html`<button class="button primary" @click=${retry}>${t('common.retry')}</button>`,
    )}
  </div>
`;

/** A resource's content once it has some; otherwise that it is loading, or why it failed. */
export function whenLoaded(resource, content) {
  const { data, error } = resource;
  if (!data && !error) return skeleton();
  return html`${data ? content(data) : nothing} ${error ? failure(resource) : nothing}`;
}

const moreButton = ({ loading, more }) =>
  html`<button class="button" aria-disabled=${loading} @click=${more}>${t('common.more')}</button>`;

export const pagedList = (resource, { item, empty, look = 'stack' }) =>
  whenLoaded(resource, (rows) =>
    rows.length === 0
      ? empty
      : html`
          <ul class=${look}>
            ${repeat(
              rows,
              ({ id }) => id,
              (row) => html`<li>${item(row)}</li>`,
            )}
          </ul>
          ${resource.hasMore && !resource.error ? moreButton(resource) : nothing}
        `,
  );
