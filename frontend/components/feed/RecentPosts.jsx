import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../constants/theme';
import { useAuthorPosts } from '../../hooks/posts';
import { useI18n } from '../../hooks/useI18n';
import { Card, Column, Hint, Icon, Row, Section, Text, TextButton, getImageSource } from '../ui';

const RECENT_POST_COUNT = 3;

function Thumbnail({ post: { media, mediaUrl } }) {
  const isVideo = media.kind === 'video';
  const imageUrl = isVideo ? media.posterUrl : mediaUrl;
  return (
    <View style={styles.thumbnail}>
      {imageUrl && (
        <Image
          accessibilityLabel=""
          source={getImageSource(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && <Icon name="play-circle" size="xl" />}
    </View>
  );
}

function PostSummary({ post }) {
  const { t, formatTimeAgo } = useI18n();
  return (
    <Card href={`/posts/${post.id}`}>
      <Row gap="md">
        <Column fill gap="xxs">
          <Text numberOfLines={2}>
            {post.text || post.linkUrl || t(`feed:composer.${post.media.kind}`)}
          </Text>
          <Hint>{formatTimeAgo(post.createdAt)}</Hint>
        </Column>
        {post.media && <Thumbnail post={post} />}
      </Row>
    </Card>
  );
}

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

const styles = StyleSheet.create({
  thumbnail: {
    width: size.avatar.lg,
    height: size.avatar.lg,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
});
