import { useTranslation } from 'react-i18next';
import { FollowSuggestions } from '../../components/feed/AtYourLevel';
import { FollowCard } from '../../components/feed/FollowCard';
import { Body, Screen } from '../../components/layout';
import { Button, EmptyState, InlineList, Notice } from '../../components/ui';
import { useFollowees } from '../../hooks/follows';

export default function Following() {
  const { t } = useTranslation();
  return (
    <Screen title={t('feed:follow.title')}>
      <Body>
        <Notice icon="eye-off-outline" message={t('feed:follow.hint')} />
        <InlineList
          list={useFollowees()}
          renderItem={(party) => <FollowCard party={party} />}
          empty={
            <EmptyState
              icon="person-add-outline"
              title={t('feed:follow.none')}
              message={t('feed:empty.message')}
            >
              <Button label={t('chat:findPeople')} href="/people" />
            </EmptyState>
          }
        />
        <FollowSuggestions />
      </Body>
    </Screen>
  );
}
