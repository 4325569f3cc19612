import { accountsView } from './accounts.js';
import { auditView } from './audit.js';
import { overviewView, QUEUE_VIEWS } from './overview.js';
import { pagesView } from './pages.js';

/** The sidebar. A view's `name` finds its words and, for a queue, its count in the overview. */
export const VIEW_GROUPS = {
  desk: [overviewView],
  queues: QUEUE_VIEWS,
  search: [accountsView, pagesView],
  record: [auditView],
};
