import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

/** Plays `url` while mounted, with the platform's controls. `onError` gets a translation key. */
export function VideoPlayer({ url, onError, onFullscreenChange }) {
  const player = useVideoPlayer(url);
  useEffect(() => {
    player.play();
  }, [player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError('feed:video.failed');
  });
  // Android plays only the sound of a video track that it cannot decode, and reports no error.
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks }) => {
    if (availableVideoTracks.some(({ isSupported }) => isSupported === false))
      onError('feed:video.unsupported');
  });

  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      onFullscreenEnter={() => onFullscreenChange(true)}
      onFullscreenExit={() => onFullscreenChange(false)}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
