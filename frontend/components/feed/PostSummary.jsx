import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { Card, Column, Hint, Icon, Row, Text, getImageSource } from '../ui';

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

/** A link to `post`, with its first lines and its picture above `children`. */
export function PostSummary({ post, children }) {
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
      {children}
    </Card>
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
