import { useAuthorPosts } from '../../hooks/posts';
import { useI18n } from '../../hooks/useI18n';
import { Section, TextButton } from '../ui';
import { PostSummary } from './PostSummary';

const RECENT_POST_COUNT = 3;

/** The latest posts on a profile's or page's screen. Renders nothing if it has none. */
export function RecentPosts({ actorId }) {
  const { t } = useI18n();
  const { data: posts } = useAuthorPosts(actorId, RECENT_POST_COUNT);
  if (!posts?.length) return null;

  const title = t('feed:posts');
  return (
    <Section
      title={title}
      aside={
        <TextButton
          label={t('feed:seeAll')}
          description={t('common:moreOf', { name: title })}
          href={`/actors/${actorId}/posts`}
        />
      }
    >
      {posts.map((post) => (
        <PostSummary key={post.id} post={post} />
      ))}
    </Section>
  );
}
