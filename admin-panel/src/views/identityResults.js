import {
  accountHeader,
  sameIdentityWarning,
  standingButton,
  suspendedTag,
} from '../components/account.js';
import { renderReviewButton } from '../components/decision.js';
import { chosenStatus, statusTabs } from '../components/frame.js';
import { age, tag } from '../components/marks.js';
import { emptyState, pagedList } from '../components/states.js';
import { html, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { resourceAt } from '../resources.js';

const STATUSES = ['open', 'shared', 'resolved'];

const renderResultCard = ({ id, outcome, status, account, createdAt }) => html`
  <article class="card stack">
    ${accountHeader(account, age(createdAt))} ${sameIdentityWarning(account)}
    <footer class="actions">
      <div class="row">
        ${tag(t(`identityResults.outcomes.${outcome}`), outcome === 'passed' ? 'good' : 'danger')}
        ${suspendedTag(account)}
      </div>
      ${standingButton(account)}
      ${status === 'open' ? renderReviewButton(`/identity-results/${id}/review`) : nothing}
    </footer>
  </article>
`;

export const identityResultsView = {
  name: 'identityResults',
  path: 'identity-results',
  icon: 'finger-print-outline',
  content: () => html`
    ${statusTabs('identityResults', STATUSES)}
    ${pagedList(resourceAt('/identity-results', { status: chosenStatus(STATUSES) }), {
      item: renderResultCard,
      empty: emptyState('checkmark-done', 'identityResults.empty', addressOf('')),
    })}
  `,
};
