import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacity, radius } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { PITCH_RATIO, PitchMarkings, getImageSource } from '../ui';

const WIDESCREEN_RATIO = 16 / 9;
// Taller media is letterboxed, so that one post never fills the whole window.
const MIN_RATIO = { phone: 4 / 5, wide: 4 / 3 };
const BACKDROP_BLUR_RADIUS = 40;
const PLACEHOLDER_GRADIENT = { colors: [colors.tint, colors.raised], start: [0, 0], end: [1, 1] };

const Placeholder = () => (
  <View style={styles.pitch}>
    <PitchMarkings />
  </View>
);

function Picture({ url, alt, onError }) {
  const [failedUrl, setFailedUrl] = useState(null);
  // A picture that failed while offline is requested again once the connection returns.
  useEffect(() => onlineManager.subscribe(() => setFailedUrl(null)), []);
  if (url === failedUrl) return <Placeholder />;

  function handleError() {
    setFailedUrl(url);
    onError?.();
  }
  const source = getImageSource(url);
  return (
    <>
      <Image
        accessibilityLabel=""
        source={source}
        recyclingKey={source.cacheKey}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Image
        accessible={alt !== ''}
        accessibilityLabel={alt}
        source={source}
        recyclingKey={source.cacheKey}
        contentFit="contain"
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/**
 * A box in the proportions of `dimensions` (`{ width, height }`) that shows `imageUrl`, or pitch
 * markings without one, behind its centred `children`.
 */
export function MediaFrame({ dimensions, imageUrl, alt = '', onImageError, children }) {
  const { isWide } = useLayout();
  const ratio = dimensions?.height ? dimensions.width / dimensions.height : WIDESCREEN_RATIO;
  const minRatio = isWide ? MIN_RATIO.wide : MIN_RATIO.phone;
  const aspectRatio = Math.min(Math.max(ratio, minRatio), WIDESCREEN_RATIO);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <LinearGradient {...PLACEHOLDER_GRADIENT} style={StyleSheet.absoluteFill} />
      {imageUrl ? <Picture url={imageUrl} alt={alt} onError={onImageError} /> : <Placeholder />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  backdrop: { opacity: opacity.disabled },
  pitch: { position: 'absolute', width: '88%', aspectRatio: PITCH_RATIO },
});
