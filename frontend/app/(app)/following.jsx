import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FollowSuggestions } from '../../components/feed/AtYourLevel';
import { FolloweeList } from '../../components/feed/FolloweeList';
import { Body, Screen } from '../../components/layout';
import { Button, EmptyState, Notice, SegmentedControl } from '../../components/ui';

const selectTab = (show) => router.setParams({ show });

export default function Following() {
  const { t } = useTranslation();
  const activeTab = useLocalSearchParams().show === 'suggested' ? 'suggested' : 'following';
  const title = t('feed:follow.title');
  const tabs = [
    { value: 'following', label: title },
    { value: 'suggested', label: t('feed:follow.suggested') },
  ];
  const empty = (
    <EmptyState
      icon="person-add-outline"
      title={t('feed:follow.none')}
      message={t('feed:empty.message')}
    >
      <Button label={t('chat:findPeople')} onPress={() => selectTab('suggested')} />
    </EmptyState>
  );
  return (
    <Screen title={title}>
      <Body>
        <SegmentedControl label={title} options={tabs} value={activeTab} onChange={selectTab} />
        <Notice icon="eye-off-outline" message={t('feed:follow.hint')} />
        {activeTab === 'following' ? (
          <FolloweeList empty={empty} />
        ) : (
          <>
            <FollowSuggestions />
            <Button outlined icon="search" label={t('chat:findPeople')} href="/people" />
          </>
        )}
      </Body>
    </Screen>
  );
}
