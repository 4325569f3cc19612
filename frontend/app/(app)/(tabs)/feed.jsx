import { useTranslation } from 'react-i18next';
import { ComposeButton } from '../../../components/feed/ComposeButton';
import { FeedList } from '../../../components/feed/FeedList';
import { Screen, TabHeader } from '../../../components/layout';
import { Button, IconButton } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';

export default function Feed() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const header = (
    <TabHeader titleKey="feed:title">
      <IconButton icon="person-add-outline" label={t('feed:follow.title')} href="/following" />
      {isWide && <Button icon="add" label={t('feed:composer.title')} href="/posts/new" />}
    </TabHeader>
  );
  return (
    <Screen title={t('common:nav.feed')} header={header}>
      <FeedList />
      {!isWide && <ComposeButton />}
    </Screen>
  );
}
