import {
  accountHeader,
  CHECK_TONES,
  sameIdentityWarning,
  standingButton,
  suspendedTag,
} from '../components/account.js';
import { searchForm, typedQuery } from '../components/frame.js';
import { tag } from '../components/marks.js';
import { emptyState, pagedList } from '../components/states.js';
import { html, MIN_ACCOUNT_QUERY, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { resourceAt } from '../resources.js';

const accountCard = (account) => html`
  <article class="card stack">
    ${accountHeader(account)} ${sameIdentityWarning(account)}
    <footer class="actions">
      <div class="row">
        ${suspendedTag(account)}
        ${tag(t(`account.kyc.${account.kycStatus}`), CHECK_TONES[account.kycStatus])}
        ${account.emailVerified ? nothing : tag(t('account.unconfirmed'), 'warning')}
        ${account.moderator ? tag(t('account.moderator')) : nothing}
      </div>
      ${standingButton(account)}
    </footer>
  </article>
`;

const results = (q) =>
  q.length < MIN_ACCOUNT_QUERY
    ? emptyState('mail-outline', 'accounts.prompt', null, { limit: MIN_ACCOUNT_QUERY })
    : pagedList(resourceAt('/accounts', { q }), {
        item: accountCard,
        empty: emptyState('search-outline', 'accounts.empty', addressOf('pages', { q })),
      });

export const accountsView = {
  name: 'accounts',
  path: 'accounts',
  icon: 'people-outline',
  content: () => html`${searchForm(t('accounts.search'))} ${results(typedQuery())}`,
};
