import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen } from '../../../components/layout';
import { CardsSkeleton } from '../../../components/ui';
import { useOpenSavedSearch } from '../../../hooks/finding';
import { buildSearchHref } from '../../../services/searchParams';

const SORT_BY_LIST = { board: 'newest', people: 'ready' };

export default function SavedSearch() {
  const { t } = useTranslation();
  const saved = useOpenSavedSearch(useLocalSearchParams().id);
  return (
    <Screen title={t('finding:saved.title')}>
      <QueryBody query={saved} skeleton={<CardsSkeleton />}>
        {({ list, search }) => (
          <Redirect href={buildSearchHref(list, { ...search, sort: SORT_BY_LIST[list] })} />
        )}
      </QueryBody>
    </Screen>
  );
}
