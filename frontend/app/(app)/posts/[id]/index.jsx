import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PostDetail } from '../../../../components/feed/PostDetail';
import { QueryBody, Screen } from '../../../../components/layout';
import { CardsSkeleton } from '../../../../components/ui';
import { usePost } from '../../../../hooks/posts';
import { ActorContext, useActorId } from '../../../../store/session';

function PostScreen({ id }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('feed:post')}>
      <QueryBody query={usePost(id)} skeleton={<CardsSkeleton />}>
        {(post) => <PostDetail post={post} />}
      </QueryBody>
    </Screen>
  );
}

/** An author who replied, blocked or opened a commenter as another actor would link the two. */
export default function Post() {
  const { id } = useLocalSearchParams();
  const { data: post } = usePost(id);
  const actorId = useActorId();
  return (
    <ActorContext value={post?.isOwn ? post.author.id : actorId}>
      <PostScreen id={id} />
    </ActorContext>
  );
}
