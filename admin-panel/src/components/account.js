import { html, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { decisionButton } from './decision.js';
import { avatar, callout, tag } from './marks.js';

export const CHECK_TONES = { pending: 'warning', verified: 'good', rejected: 'danger' };

export const accountLink = (email) =>
  html`<a href=${addressOf('accounts', { q: email })}><bdi>${email}</bdi></a>`;

export const accountHeader = ({ email, checkedName }, aside) => html`
  <header class="subject">
    ${avatar({ kind: 'profile' })}
    <div>
      <h2><bdi>${checkedName ?? email}</bdi></h2>
      <small class="soft">${checkedName ? email : t('account.noName')}</small>
    </div>
    ${aside}
  </header>
`;

export const suspendedTag = ({ suspended }) =>
  suspended ? tag(t('account.suspended'), 'danger') : nothing;

export const sameIdentityWarning = ({ sameIdentityAs }) =>
  sameIdentityAs.length === 0
    ? nothing
    : callout(
        'warning',
        html`${t('account.sameIdentity')}
          <ul>
            ${sameIdentityAs.map((email) => html`<li>${accountLink(email)}</li>`)}
          </ul>`,
      );

export const standingButton = ({ id, email, suspended }) =>
  decisionButton(
    suspended
      ? {
          name: 'restore',
          subject: email,
          path: `/accounts/${id}/restoration`,
          icon: 'refresh-outline',
        }
      : {
          name: 'suspend',
          subject: email,
          path: `/accounts/${id}/suspension`,
          icon: 'ban-outline',
          look: 'danger',
          needsReason: true,
        },
  );
