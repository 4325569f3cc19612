import { decisionButton, renderReviewButton } from '../components/decision.js';
import { chosenStatus, statusTabs } from '../components/frame.js';
import { age, avatar, callout, levelTag, section, tag, userText } from '../components/marks.js';
import { partyLink } from '../components/pageCard.js';
import { emptyState, pagedList } from '../components/states.js';
import { html, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { resourceAt } from '../resources.js';

const STATUSES = ['open', 'resolved'];
const STATUS_TONES = { pending: 'warning', accepted: 'good', stopped: 'danger' };

const renderYouth = ({ alias, birthYear, country, level, positions }) => html`
  <strong>${alias}</strong>
  <div class="row">
    ${tag(t('contactRequests.born', { year: birthYear }))} ${tag(t(`countries:${country}`))}
    ${levelTag(level)} ${tag(t(`vocabulary:position.${positions[0]}`))}
  </div>
`;

const renderStopButton = ({ id, page }) =>
  decisionButton({
    name: 'stop',
    subject: page.name,
    path: `/contact-requests/${id}/stop`,
    icon: 'hand-left-outline',
    look: 'danger',
    needsReason: true,
  });

function renderRequest(request) {
  const { id, page, youth, message, flags, createdAt } = request;
  const status = request.stopped ? 'stopped' : request.status;
  const isUnreviewed = chosenStatus(STATUSES) === 'open';
  return html`
    <article class="card stack">
      <header class="subject">
        ${avatar(page)}
        <div>
          <h2>${partyLink(page)}</h2>
          <small class="soft"
            >${t(`vocabulary:pageType.${page.type}`)} · ${t(`countries:${page.country}`)}</small
          >
        </div>
        ${age(createdAt)}
      </header>
      ${flags.map((flag) => callout('warning', t(`contactRequests.flags.${flag}`)))}
      <div class="columns">
        ${section(t('contactRequests.message'), html`<div class="quote">${userText(message)}</div>`)}
        ${section(t('contactRequests.player'), renderYouth(youth))}
      </div>
      <footer class="actions">
        <div class="row">${tag(t(`contactRequests.status.${status}`), STATUS_TONES[status])}</div>
        ${status === 'pending' ? renderStopButton(request) : nothing}
        ${isUnreviewed ? renderReviewButton(`/contact-requests/${id}/review`) : nothing}
      </footer>
    </article>
  `;
}

export const contactRequestsView = {
  name: 'contactRequests',
  path: 'contact-requests',
  icon: 'school-outline',
  content: () => html`
    ${statusTabs('contactRequests', STATUSES)}
    ${pagedList(resourceAt('/contact-requests', { status: chosenStatus(STATUSES) }), {
      item: renderRequest,
      empty: emptyState('checkmark-done', 'contactRequests.empty', addressOf('')),
    })}
  `,
};
