import { decisionButton } from '../components/decision.js';
import { chosenStatus, statusTabs } from '../components/frame.js';
import { age, icon, levelTag, section, tag, userText } from '../components/marks.js';
import { partyLink } from '../components/pageCard.js';
import { emptyState, pagedList } from '../components/states.js';
import { html, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { resourceAt } from '../resources.js';

const STATUSES = ['open', 'resolved'];
const GRAVE_REASONS = ['child_safety', 'asked_for_money'];

/** A reason is one that the app offers, or else the reporter's own words. */
function reasonOf({ reason }) {
  const labels = t('reports.reasons', { returnObjects: true });
  return Object.hasOwn(labels, reason)
    ? { label: labels[reason] }
    : { label: labels.other, words: reason };
}

const renderQuote = (label, { title, photoUrl, videoUrl, role, level, texts }) => html`
  <div class="quote long stack close" role="group" tabindex="0" aria-label=${label}>
    ${photoUrl && html`<img src=${photoUrl} alt=${t('reports.photo')} />`}
    ${videoUrl && html`<video src=${videoUrl} controls preload="metadata"></video>`}
    ${title && html`<strong dir="auto">${title}</strong>`}
    ${role || level ? html`<div class="row">${level && levelTag(level)} ${role && tag(t(`vocabulary:role.${role}`))}</div>` : nothing}
    ${texts.map(userText)}
  </div>
`;

function renderVersion(label, content) {
  const deleted = html`<p class="soft">${t('reports.gone')}</p>`;
  return section(label, content ? renderQuote(label, content) : deleted);
}

const renderContent = ({ snapshot, content }) =>
  snapshot
    ? [renderVersion(t('reports.content'), snapshot), renderVersion(t('reports.current'), content)]
    : renderVersion(t('reports.content'), content);

function choices({ id, targetType, author, content }) {
  const about = { subject: author.name, path: `/reports/${id}/decision` };
  const against = { ...about, look: 'danger', needsReason: true };
  const neither = { remove: false, suspend: false };
  return [
    { ...about, name: 'dismiss', body: neither, icon: 'checkmark' },
    content && {
      ...against,
      name: `remove.${targetType}`,
      body: { ...neither, remove: true },
      icon: 'trash-outline',
    },
    {
      ...against,
      name: `suspendAuthor.${author.kind}`,
      body: { ...neither, suspend: true },
      option: content && 'remove',
      icon: 'ban-outline',
    },
  ]
    .filter(Boolean)
    .map(decisionButton);
}

const outcome = ({ id, author, removed, suspended, restorable }) => html`
  <div class="row">
    ${removed ? tag(t('reports.removed'), 'danger') : nothing}
    ${suspended ? tag(t('reports.suspended'), 'danger') : nothing}
    ${removed || suspended ? nothing : tag(t('reports.dismissed'))}
  </div>
  ${
    restorable
      ? decisionButton({
          name: 'restoreAuthor',
          subject: author.name,
          path: `/reports/${id}/restoration`,
          icon: 'refresh-outline',
        })
      : nothing
  }
`;

function reportCard(report) {
  const { label, words } = reasonOf(report);
  const told = [words, report.details].filter(Boolean).map(userText);
  return html`
    <article class="card stack">
      <header class="subject">
        <span class="avatar ${GRAVE_REASONS.includes(report.reason) ? 'danger' : ''}"
          >${icon('flag')}</span
        >
        <div>
          <h2>${label}</h2>
          <small class="soft"
            >${t(`reports.targets.${report.targetType}`)} · ${partyLink(report.author)}</small
          >
        </div>
        ${age(report.resolvedAt ?? report.createdAt)}
      </header>
      <div class="columns">
        ${renderContent(report)} ${told.length > 0 ? section(t('reports.details'), told) : nothing}
      </div>
      <footer class="actions">
        ${report.status === 'open' ? choices(report) : outcome(report)}
      </footer>
    </article>
  `;
}

export const reportsView = {
  name: 'reports',
  path: 'reports',
  icon: 'flag-outline',
  content: () => html`
    ${statusTabs('reports', STATUSES)}
    ${pagedList(resourceAt('/reports', { status: chosenStatus(STATUSES) }), {
      item: reportCard,
      empty: emptyState('checkmark-done', 'reports.empty', addressOf('')),
    })}
  `,
};
