import { callout, icon } from '../components/marks.js';
import { whenLoaded } from '../components/states.js';
import { html, nothing, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { overview, resourceAt } from '../resources.js';
import { formatAge, formatNumber } from '../words.js';
import { auditList, auditView } from './audit.js';
import { contactRequestsView } from './contactRequests.js';
import { identityResultsView } from './identityResults.js';
import { pageRequestsView } from './pages.js';
import { reportsView } from './reports.js';

const LATEST_DECISIONS = 5;

export const QUEUE_VIEWS = [
  contactRequestsView,
  pageRequestsView,
  identityResultsView,
  reportsView,
];

const queueTile = (view, { count, oldestAt }) => html`
  <a class="card tile queue ${count ? 'waiting' : ''}" href=${addressOf(view.path)}>
    <span class="avatar page">${icon(view.icon)}</span>
    <div>
      <strong>${t(`${view.name}.label`)}</strong>
      <small class="soft"
        >${count ? t('overview.oldest', { age: formatAge(oldestAt) }) : t('overview.clear')}</small
      >
    </div>
    <b>${formatNumber(count)}</b>
  </a>
`;

const totalTile = ([name, total]) => html`
  <li class="card tile">
    <b>${formatNumber(total)}</b><small class="soft">${t(`overview.totals.${name}`)}</small>
  </li>
`;

const sharedWarning = ({ count }) =>
  count
    ? callout(
        'warning',
        html`<a href=${addressOf(identityResultsView.path, { status: 'shared' })}
          >${t('overview.shared', { count })}</a
        >`,
      )
    : nothing;

const figures = ({ queues, totals }) => html`
  <h2 class="overline">${t('overview.waiting')}</h2>
  <div class="queues">${QUEUE_VIEWS.map((view) => queueTile(view, queues[view.name]))}</div>
  ${sharedWarning(queues.sharedIdentities)}
  <h2 class="overline">${t('overview.site')}</h2>
  <ul class="tiles">
    ${Object.entries(totals).map(totalTile)}
  </ul>
  <div class="row apart">
    <h2 class="overline">${t('overview.latest')}</h2>
    <a class="onward" href=${addressOf(auditView.path)}>${t('overview.seeAll')}</a>
  </div>
  ${auditList({ ...resourceAt('/audit', { limit: LATEST_DECISIONS }), hasMore: false })}
`;

export const overviewView = {
  name: 'overview',
  path: '',
  icon: 'grid-outline',
  content: () => whenLoaded(overview(), 'queues', figures),
};
