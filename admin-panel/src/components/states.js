import { errorText } from '../api.js';
import { html, nothing, repeat, t } from '../libraries.js';
import { icon } from './marks.js';

const SKELETON_ITEM_COUNT = 4;

/** `layout` is the class of the content's container, which gives the skeleton its shape. */
const renderSkeleton = (layout) => html`
  <div class=${layout} role="progressbar" aria-label=${t('common.loading')}>
    ${Array(SKELETON_ITEM_COUNT).fill(html`<div class="card skeleton"><i></i><i></i><i></i></div>`)}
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
export const emptyState = (symbol, key, address, values) =>
  notice(
    symbol,
    t(`${key}.title`),
    t(`${key}.message`, values),
    address && html`<a class="button" href=${address}>${t(`${key}.action`)}</a>`,
  );

const getErrorMessage = (error) => errorText(error.fields?.q ?? error);

const renderFailure = ({ error, retry }) => html`
  <div role="alert">
    ${notice(
      'cloud-offline-outline',
      t('common.failed'),
      getErrorMessage(error),
      html`<button class="button primary" @click=${retry}>${t('common.retry')}</button>`,
    )}
  </div>
`;

const renderReloadFailure = ({ error, retry }) => html`
  <div class="card actions reload-failure" role="alert">
    <p>${getErrorMessage(error)}</p>
    <button class="button" @click=${retry}>${t('common.retry')}</button>
  </div>
`;

/** A resource's content once it has some; otherwise that it is loading, or why it failed. */
export function whenLoaded(resource, layout, renderContent) {
  const { data, error } = resource;
  if (!data) return error ? renderFailure(resource) : renderSkeleton(layout);
  // While offline, the banner already says that the content is not current.
  return html`${renderContent(data)}
  ${error && navigator.onLine ? renderReloadFailure(resource) : nothing}`;
}

const moreButton = ({ loading, more }) =>
  html`<button class="button" aria-disabled=${loading} @click=${more}>${t('common.more')}</button>`;

export const pagedList = (resource, { item, empty, look = 'stack' }) =>
  whenLoaded(resource, look, (rows) =>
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
