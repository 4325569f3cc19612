import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { usePlayback } from '../../hooks/usePlayback';
import { canPlayVideo } from '../../services/videoFile';
import { Icon, Notice, Touchable } from '../ui';
import { DurationBadge } from './DurationBadge';
import { MediaFrame } from './MediaFrame';
import { VideoPlayer } from './VideoPlayer';

const PlayBadge = ({ busy }) => (
  <View style={styles.badge}>
    {busy ? (
      <ActivityIndicator color={colors.canvas} aria-hidden />
    ) : (
      <Icon name="play" size="lg" tone="canvas" />
    )}
  </View>
);

/** An uploaded video: its poster, and after a tap a player for the URL from `fetchUrl()`. */
export function InlineVideo({ id, media, fetchUrl, onPosterError, isVisible = true }) {
  const { t } = useTranslation();
  // Rotating the phone in full screen can move the post out of the list's viewport.
  const [isFullscreen, setFullscreen] = useState(false);
  const { activeUrl, play, stop } = usePlayback(id, isVisible || isFullscreen);
  const [errorKey, setErrorKey] = useState(null);

  const playAction = useAction(async () => {
    if (!canPlayVideo(media)) return setErrorKey('feed:video.unsupported');
    play(await fetchUrl());
    setErrorKey(null);
    setFullscreen(false);
  });

  function handleError(key) {
    setErrorKey(key);
    stop();
  }

  return (
    <>
      <MediaFrame dimensions={media} imageUrl={media.posterUrl} onImageError={onPosterError}>
        {activeUrl ? (
          <VideoPlayer url={activeUrl} onError={handleError} onFullscreenChange={setFullscreen} />
        ) : (
          <Touchable
            label={t('feed:video.play')}
            onPress={playAction.run}
            style={[StyleSheet.absoluteFill, styles.button]}
          >
            <PlayBadge busy={playAction.isBusy} />
          </Touchable>
        )}
        {!activeUrl && <DurationBadge durationMs={media.durationMs} />}
      </MediaFrame>
      {errorKey && <Notice icon="videocam-off-outline" tone="danger" message={t(errorKey)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: size.roundButton,
    height: size.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  button: { alignItems: 'center' },
});
