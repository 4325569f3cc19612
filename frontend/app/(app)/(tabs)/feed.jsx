import { useTranslation } from 'react-i18next';
import { ComposeButton } from '../../../components/feed/ComposeButton';
import { FeedList } from '../../../components/feed/FeedList';
import { Screen, TabHeader } from '../../../components/layout';
import { IconButton } from '../../../components/ui';

export default function Feed() {
  const { t } = useTranslation();
  const header = (
    <TabHeader titleKey="feed:title">
      <IconButton icon="person-add-outline" label={t('feed:follow.following')} href="/following" />
    </TabHeader>
  );
  return (
    <Screen title={t('common:nav.feed')} header={header}>
      <FeedList />
      <ComposeButton />
    </Screen>
  );
}
