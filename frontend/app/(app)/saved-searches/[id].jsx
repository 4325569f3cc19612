import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SwitchActorButton } from '../../../components/account/SwitchActorButton';
import { Body, QueryBody, Screen } from '../../../components/layout';
import { CardsSkeleton, EmptyState } from '../../../components/ui';
import { useOpenSavedSearch, useSavedSearches } from '../../../hooks/finding';
import { buildSearchHref } from '../../../services/searchParams';
import { useInactiveActor } from '../../../store/session';

const SORT_BY_LIST = { board: 'newest', people: 'ready' };

/** The results are in a tab, which acts as the active actor. */
function SearchRedirect({ savedSearch: { name, list, search, actorId } }) {
  const { t } = useTranslation();
  const owner = useInactiveActor(actorId);
  if (!owner)
    return <Redirect href={buildSearchHref(list, { ...search, sort: SORT_BY_LIST[list] })} />;
  return (
    <Body>
      <EmptyState
        icon="bookmark-outline"
        title={name}
        message={t('finding:saved.owner', { name: owner.name })}
      >
        <SwitchActorButton actor={owner} />
      </EmptyState>
    </Body>
  );
}

export default function SavedSearch() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useOpenSavedSearch(id);
  const cachedSearch = useSavedSearches({ enabled: false }).data?.find((saved) => saved.id === id);
  const data = query.error?.code === 'offline' ? cachedSearch : query.data;
  return (
    <Screen title={t('finding:saved.title')}>
      <QueryBody query={{ ...query, data }} skeleton={<CardsSkeleton />}>
        {(savedSearch) => <SearchRedirect savedSearch={savedSearch} />}
      </QueryBody>
    </Screen>
  );
}
