import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SwitchActorButton } from '../../../components/account/SwitchActorButton';
import { Body, QueryBody, Screen } from '../../../components/layout';
import { CardsSkeleton, EmptyState } from '../../../components/ui';
import { useOpenSavedSearch, useSavedSearches } from '../../../hooks/finding';
import { buildSearchHref } from '../../../services/searchParams';
import { useActorId, useInactiveActor } from '../../../store/session';

const SORT_BY_LIST = { board: 'newest', people: 'ready' };

function SearchRedirect() {
  const { id } = useLocalSearchParams();
  const query = useOpenSavedSearch(id);
  const cachedSearch = useSavedSearches({ enabled: false }).data?.find((saved) => saved.id === id);
  const data = query.error?.code === 'offline' ? cachedSearch : query.data;
  return (
    <QueryBody query={{ ...query, data }} skeleton={<CardsSkeleton />}>
      {({ list, search }) => (
        <Redirect href={buildSearchHref(list, { ...search, sort: SORT_BY_LIST[list] })} />
      )}
    </QueryBody>
  );
}

function SwitchPrompt({ owner }) {
  const { t } = useTranslation();
  return (
    <Body>
      <EmptyState
        icon="bookmark-outline"
        title={t('account:switcher.title')}
        message={t('finding:saved.owner', { name: owner.name })}
      >
        <SwitchActorButton actor={owner} />
      </EmptyState>
    </Body>
  );
}

/** The results open in a tab, which acts as the active actor, so that must be the search's owner. */
export default function SavedSearch() {
  const { t } = useTranslation();
  const inactiveOwner = useInactiveActor(useActorId());
  return (
    <Screen title={t('finding:saved.title')}>
      {inactiveOwner ? <SwitchPrompt owner={inactiveOwner} /> : <SearchRedirect />}
    </Screen>
  );
}
