import { html, nothing, t } from '../libraries.js';
import { formatAge, formatTime } from '../words.js';

const INITIAL = /(?<![\p{L}\p{N}\p{M}])[\p{L}\p{N}]/gu;

export const icon = (name) => html`<ion-icon name=${name} aria-hidden="true"></ion-icon>`;

export const wordmark = () =>
  html`<span class="wordmark" translate="no">level<em>pitch</em></span>`;

/** `tone` is `good`, `warning`, `danger` or none. */
export const tag = (content, tone = '') => html`<span class="tag ${tone}">${content}</span>`;

export const levelTag = (level) =>
  tag(
    html`<span class="meter ${level}"><i></i><i></i><i></i><i></i></span
      >${t(`vocabulary:level.${level}`)}`,
  );

export const age = (time) =>
  html`<time datetime=${time} title=${formatTime(time)}>${formatAge(time)}</time>`;

export function avatar({ kind, name, photoUrl }) {
  if (photoUrl) return html`<img class="avatar ${kind}" src=${photoUrl} alt="" />`;
  const mark = kind === 'page' ? name.match(INITIAL)?.slice(0, 2).join('') : icon('person');
  return html`<span class="avatar ${kind}" aria-hidden="true">${mark}</span>`;
}

const badge = () =>
  html`<span class="badge good" role="img" aria-label=${t('verification.verified')}
    >${icon('shield-checkmark')}</span
  >`;

export const partyName = ({ name, verified }) =>
  html`<bdi>${name}</bdi>${verified ? badge() : nothing}`;

/** What a user wrote, with its line breaks and in its own direction. */
export const userText = (text) =>
  text ? html`<p class="written" dir="auto">${text}</p>` : nothing;

export const section = (label, content) => html`
  <section class="stack close">
    <h3 class="overline">${label}</h3>
    ${content}
  </section>
`;

export const callout = (tone, content) =>
  html`<div class="callout ${tone}">
    ${icon('warning-outline')}
    <div>${content}</div>
  </div>`;
