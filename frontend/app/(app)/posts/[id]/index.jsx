import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PostDetail } from '../../../../components/feed/PostDetail';
import { QueryBody, Screen } from '../../../../components/layout';
import { CardsSkeleton } from '../../../../components/ui';
import { usePost } from '../../../../hooks/posts';

export default function Post() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('feed:post')}>
      <QueryBody query={usePost(id)} skeleton={<CardsSkeleton />}>
        {(post) => <PostDetail post={post} />}
      </QueryBody>
    </Screen>
  );
}
