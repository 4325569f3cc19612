import { accountLink } from '../components/account.js';
import { icon, userText } from '../components/marks.js';
import { partyLink } from '../components/pageCard.js';
import { emptyState, pagedList } from '../components/states.js';
import { html, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { resourceAt } from '../resources.js';
import { formatTime } from '../words.js';

/** An action's icon and tone, by the verb that ends its name. */
const MARKS = {
  verified: ['shield-checkmark', 'good'],
  restored: ['refresh-outline', 'good'],
  rejected: ['close', 'warning'],
  unverified: ['shield-outline', 'warning'],
  removed: ['trash-outline', 'danger'],
  stopped: ['hand-left-outline', 'danger'],
  suspended: ['ban-outline', 'danger'],
  appointed: ['key-outline'],
};

function subjectOf({ party, accountEmail }) {
  if (party) return partyLink(party);
  return accountEmail ? accountLink(accountEmail) : t('audit.deleted');
}

const getDeciderName = ({ moderatorEmail, action }) =>
  moderatorEmail ?? t(action.startsWith('moderator_') ? 'audit.operator' : 'audit.formerModerator');

function renderEntry(entry) {
  const [symbol, tone] = MARKS[entry.action.split('_').at(-1)] ?? ['checkmark'];
  return html`
    <div class="subject entry">
      <span class="avatar ${tone}">${icon(symbol)}</span>
      <div>
        <p><b>${t(`audit.actions.${entry.action}`)}</b> · ${subjectOf(entry)}</p>
        ${userText(entry.note)}
        <small class="soft"
          >${t('audit.by', { moderator: getDeciderName(entry), time: formatTime(entry.createdAt) })}</small
        >
      </div>
    </div>
  `;
}

export const auditList = (resource) =>
  pagedList(resource, {
    item: renderEntry,
    look: 'card rows',
    empty: emptyState('receipt-outline', 'audit.empty', addressOf('')),
  });

export const auditView = {
  name: 'audit',
  path: 'audit',
  icon: 'receipt-outline',
  content: () => auditList(resourceAt('/audit')),
};
