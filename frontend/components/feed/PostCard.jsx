import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useDeletePost, useToggleReaction } from '../../hooks/posts';
import { useAction } from '../../hooks/useAction';
import { useI18n } from '../../hooks/useI18n';
import { navigateBack, navigateTo } from '../../services/navigation';
import { getPostLink } from '../../services/postLink';
import { LinkPreview } from '../media/LinkPreview';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { Column, Divider, LinkedText, Icon, Panel, Row, Text, Touchable } from '../ui';
import { AuthorLine } from './AuthorLine';
import { OwnerActions } from './OwnerActions';
import { PostMedia } from './PostMedia';

const PREVIEW_LINE_COUNT = 8;

function CountButton({ icon, tone = 'soft', count, ...props }) {
  const { formatNumber } = useI18n();
  return (
    <Touchable {...props}>
      <Row gap="xs">
        <Icon name={icon} size="lg" tone={tone} />
        {count > 0 && (
          <Text variant="action" tone={tone}>
            {formatNumber(count)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

function PostActions({ post, isDetail }) {
  const { t } = useI18n();
  const { id, hasReacted, reactionCount, commentCount } = post;
  const reactionAction = useAction(useToggleReaction(post));
  const deletePost = useDeletePost(id, () => isDetail && navigateBack());
  return (
    <Row spread wrap style={styles.actions}>
      <Row gap="lg">
        <CountButton
          role="checkbox"
          aria-checked={hasReacted}
          label={t('feed:like', { total: reactionCount })}
          icon={hasReacted ? 'heart' : 'heart-outline'}
          tone={hasReacted ? 'brand' : 'soft'}
          count={reactionCount}
          onPress={reactionAction.run}
        />
        {!isDetail && (
          <CountButton
            label={t('feed:comments.title', { total: commentCount })}
            icon="chatbubble-outline"
            count={commentCount}
            href={`/posts/${id}`}
          />
        )}
      </Row>
      {post.isOwn && (
        <OwnerActions
          item={post}
          deleteQuestion={t('feed:deletePost')}
          onEdit={() => navigateTo(`/posts/${id}/edit`)}
          onDelete={deletePost}
        />
      )}
    </Row>
  );
}

function PostText({ post, isDetail }) {
  if (isDetail) return <LinkedText text={post.text} />;
  return (
    <Touchable href={`/posts/${post.id}`} style={styles.text}>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</Text>
    </Touchable>
  );
}

/** `isDetail` is for the post's own screen. Playback stops when `isVisible` becomes false. */
export function PostCard({ post, isDetail = false, isVisible = true }) {
  const linkUrl = getPostLink(post);
  return (
    <Panel role="article" style={styles.card}>
      <AuthorLine item={post}>
        <SafetyMenu key={post.id} target={{ kind: 'post', id: post.id }} party={post.author} />
      </AuthorLine>
      {post.text !== '' && <PostText post={post} isDetail={isDetail} />}
      {post.media && <PostMedia post={post} isVisible={isVisible} />}
      {linkUrl && <LinkPreview key={post.id} url={linkUrl} isVisible={isVisible} />}
      <Column>
        <Divider />
        <PostActions post={post} isDetail={isDetail} />
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  // The minimum touch height must not add space around one line of text.
  text: { paddingVertical: space.sm, marginVertical: -space.sm },
  actions: { rowGap: 0 },
});
