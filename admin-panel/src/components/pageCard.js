import { html, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { accountLink, CHECK_TONES, sameIdentityWarning, suspendedTag } from './account.js';
import { decisionButton } from './decision.js';
import { linkifyText, renderExternalLink } from './links.js';
import { age, avatar, levelTag, partyName, section, tag, userText } from './marks.js';

/** A page leads to its card. A profile leads nowhere: the desk never shows whose it is. */
export const partyLink = (party) =>
  party.kind === 'page'
    ? html`<a href=${addressOf('pages', { q: party.id })}>${partyName(party)}</a>`
    : partyName(party);

const member = ({ role, asked, account }) => html`
  <li class="stack close">
    <div class="row apart">
      <div>
        <strong><bdi>${account.checkedName ?? t('account.noName')}</bdi></strong>
        <small class="soft">${accountLink(account.email)}</small>
      </div>
      <div class="row">
        ${tag(t(`page.roles.${role}`))} ${asked ? tag(t('page.asked')) : nothing}
        ${suspendedTag(account)}
      </div>
    </div>
    ${sameIdentityWarning(account)}
  </li>
`;

function decisions({ id, name: subject, requestId, verification }) {
  const path = `/pages/${id}/decision`;
  const against = { subject, look: 'danger', needsReason: true };
  const byStatus = {
    pending: [
      { ...against, name: 'reject', path, body: { approve: false, requestId }, icon: 'close' },
      {
        name: 'approve',
        subject,
        path,
        body: { approve: true, requestId },
        icon: 'shield-checkmark',
        look: 'primary',
      },
    ],
    verified: [
      { ...against, name: 'withdraw', path: `/pages/${id}/withdrawal`, icon: 'shield-outline' },
    ],
  };
  return byStatus[verification.status];
}

function footer(page) {
  const buttons = decisions(page)?.map(decisionButton);
  if (!buttons) return nothing;
  const isWaiting = page.verification.status === 'pending';
  return html`
    <footer class="actions">
      ${isWaiting ? html`<small class="soft">${t(`page.check.${page.type}`)}</small>` : nothing}
      ${buttons}
    </footer>
  `;
}

export function pageCard(page) {
  const { status, evidence, note, requestedAt } = page.verification;
  const facts = [t(`vocabulary:pageType.${page.type}`), page.city, t(`countries:${page.country}`)];
  return html`
    <article class="card stack">
      <header class="subject">
        ${avatar(page)}
        <div>
          <h2>${partyName(page)}</h2>
          <small class="soft">${facts.filter(Boolean).join(' · ')}</small>
        </div>
        ${status === 'pending' && requestedAt ? age(requestedAt) : nothing}
      </header>
      <div class="row">
        ${page.level && levelTag(page.level)}
        ${tag(t(`verification.${status}`), CHECK_TONES[status])}
        ${page.website && html`<small>${renderExternalLink(page.website)}</small>`}
      </div>
      <div class="columns">
        ${evidence && section(t('page.evidence'), html`<div class="quote">${userText(linkifyText(evidence))}</div>`)}
        ${section(
          t('page.members'),
          html`<ul class="stack">
            ${page.members.map(member)}
          </ul>`,
        )}
        ${page.about && section(t('page.about'), userText(page.about))}
        ${note && section(t('page.lastReason'), userText(note))}
      </div>
      ${footer(page)}
    </article>
  `;
}
