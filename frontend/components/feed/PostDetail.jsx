import { useTranslation } from 'react-i18next';
import { useComments } from '../../hooks/posts';
import { useImpressions } from '../../hooks/viewTracking';
import { useAccount } from '../../store/session';
import { Hint, PagedList, SectionLabel } from '../ui';
import { Comment } from './Comment';
import { CommentForm } from './CommentForm';
import { PostCard } from './PostCard';

export function PostDetail({ post }) {
  const { t } = useTranslation();
  const { emailVerified } = useAccount();
  useImpressions([post.id]);
  return (
    <>
      <PagedList
        list={useComments(post.id)}
        header={
          <>
            <PostCard isDetail post={post} />
            <SectionLabel title={t('feed:comments.title', { total: post.commentCount })} />
          </>
        }
        renderItem={(comment) => <Comment comment={comment} />}
        empty={<Hint>{t('feed:comments.none')}</Hint>}
      />
      {emailVerified && <CommentForm postId={post.id} />}
    </>
  );
}
