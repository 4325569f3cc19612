import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen } from '../../../components/layout';
import { CardsSkeleton } from '../../../components/ui';
import { useOpenSavedSearch, useSavedSearches } from '../../../hooks/finding';
import { buildSearchHref } from '../../../services/searchParams';

const SORT_BY_LIST = { board: 'newest', people: 'ready' };

export default function SavedSearch() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useOpenSavedSearch(id);
  const cachedSearch = useSavedSearches({ enabled: false }).data?.find((saved) => saved.id === id);
  const data = query.error?.code === 'offline' ? cachedSearch : query.data;
  return (
    <Screen title={t('finding:saved.title')}>
      <QueryBody query={{ ...query, data }} skeleton={<CardsSkeleton />}>
        {({ list, search }) => (
          <Redirect href={buildSearchHref(list, { ...search, sort: SORT_BY_LIST[list] })} />
        )}
      </QueryBody>
    </Screen>
  );
}
