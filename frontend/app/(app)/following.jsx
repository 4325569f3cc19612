import { useTranslation } from 'react-i18next';
import { FollowSuggestions } from '../../components/feed/AtYourLevel';
import { FollowCard } from '../../components/feed/FollowCard';
import { Body, Screen } from '../../components/layout';
import { Hint, InlineList } from '../../components/ui';
import { useFollowees } from '../../hooks/follows';

export default function Following() {
  const { t } = useTranslation();
  return (
    <Screen title={t('feed:follow.following')}>
      <Body>
        <Hint>{t('feed:follow.hint')}</Hint>
        <InlineList
          list={useFollowees()}
          renderItem={(party) => <FollowCard party={party} />}
          empty={<Hint>{t('feed:empty.message')}</Hint>}
        />
        <FollowSuggestions />
      </Body>
    </Screen>
  );
}
