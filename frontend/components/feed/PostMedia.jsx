import { useTranslation } from 'react-i18next';
import { useRenewMediaUrls } from '../../hooks/posts';
import { InlineVideo } from '../media/InlineVideo';
import { MediaFrame } from '../media/MediaFrame';

/** The uploaded photo or video of `post`. */
export function PostMedia({ post: { id, author, media, mediaUrl }, isVisible }) {
  const { t } = useTranslation();
  const renewUrls = useRenewMediaUrls(id);
  // The usual cause is an expired signature. If renewal fails too, the placeholder stays.
  const handleImageError = () => renewUrls().catch(() => {});

  return media.kind === 'video' ? (
    <InlineVideo
      key={id}
      id={id}
      media={media}
      fetchUrl={renewUrls}
      onPosterError={handleImageError}
      isVisible={isVisible}
    />
  ) : (
    <MediaFrame
      dimensions={media}
      imageUrl={mediaUrl}
      onImageError={handleImageError}
      alt={t('feed:photoBy', { name: author.name })}
    />
  );
}
