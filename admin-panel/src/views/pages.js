import { searchForm, typedQuery } from '../components/frame.js';
import { pageCard } from '../components/pageCard.js';
import { emptyState, pagedList } from '../components/states.js';
import { html, t } from '../libraries.js';
import { addressOf } from '../navigation.js';
import { resourceAt } from '../resources.js';

export const pageRequestsView = {
  name: 'pageRequests',
  path: 'page-requests',
  icon: 'shield-checkmark-outline',
  content: () =>
    pagedList(resourceAt('/page-requests'), {
      item: pageCard,
      empty: emptyState('checkmark-done', 'pageRequests.empty', addressOf('')),
    }),
};

export const pagesView = {
  name: 'pages',
  path: 'pages',
  icon: 'business-outline',
  content: () => html`
    ${searchForm(t('pages.search'))}
    ${pagedList(resourceAt('/pages', { q: typedQuery() }), {
      item: pageCard,
      empty: typedQuery()
        ? emptyState('search-outline', 'pages.noMatch', addressOf('pages'))
        : emptyState('business-outline', 'pages.empty', addressOf('')),
    })}
  `,
};
