import { useTranslation } from 'react-i18next';
import { useFetchMediaUrl } from '../../hooks/posts';
import { InlineVideo } from '../media/InlineVideo';
import { MediaFrame } from '../media/MediaFrame';

/** The uploaded photo or video of `post`. */
export function PostMedia({ post: { id, author, media, mediaUrl }, isVisible }) {
  const { t } = useTranslation();
  const fetchUrl = useFetchMediaUrl(id);
  return media.kind === 'video' ? (
    <InlineVideo key={id} id={id} media={media} fetchUrl={fetchUrl} isVisible={isVisible} />
  ) : (
    <MediaFrame
      dimensions={media}
      imageUrl={mediaUrl}
      alt={t('feed:photoBy', { name: author.name })}
    />
  );
}
