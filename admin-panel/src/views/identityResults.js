import { errorText } from '../api.js';
import {
  accountHeader,
  sameIdentityWarning,
  standingButton,
  suspendedTag,
} from '../components/account.js';
import { decide } from '../components/decision.js';
import { chosenStatus, statusTabs } from '../components/frame.js';
import { age, icon, tag } from '../components/marks.js';
import { emptyState, pagedList } from '../components/states.js';
import { toast } from '../components/toast.js';
import { html, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { resourceAt } from '../resources.js';

const STATUSES = ['open', 'shared', 'resolved'];

function reviewButton(id) {
  function review({ detail: clicks }) {
    // The second click of a double click would land on the next result.
    if (clicks > 1) return;
    decide(`/identity-results/${id}/review`, {}, t('identityResults.reviewed')).catch((error) =>
      toast(errorText(error), 'danger'),
    );
  }
  return html`<button class="button good" @click=${review}>
    ${icon('checkmark')}${t('identityResults.review')}
  </button>`;
}

const resultCard = ({ id, outcome, status, account, createdAt }) => html`
  <article class="card stack">
    ${accountHeader(account, age(createdAt))} ${sameIdentityWarning(account)}
    <footer class="actions">
      <div class="row">
        ${tag(t(`identityResults.outcomes.${outcome}`), outcome === 'passed' ? 'good' : 'danger')}
        ${suspendedTag(account)}
      </div>
      ${standingButton(account)} ${status === 'open' ? reviewButton(id) : nothing}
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
      item: resultCard,
      empty: emptyState('checkmark-done', 'identityResults.empty', addressOf('')),
    })}
  `,
};
