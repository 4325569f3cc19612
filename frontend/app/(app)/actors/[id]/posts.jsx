import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PostList } from '../../../../components/feed/PostList';
import { navigateBack, Screen } from '../../../../components/layout';
import { Button, EmptyState } from '../../../../components/ui';
import { useAuthorPosts } from '../../../../hooks/posts';
import { useActor } from '../../../../store/session';

export default function AuthorPosts() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isActiveActor = useActor().id === id;
  return (
    <Screen title={t('feed:posts')}>
      <PostList
        list={useAuthorPosts(id)}
        empty={
          <EmptyState icon="newspaper-outline" title={t('feed:empty.title')}>
            {isActiveActor ? (
              <Button label={t('feed:empty.action')} href="/posts/new" />
            ) : (
              <Button outlined label={t('common:back')} onPress={navigateBack} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
