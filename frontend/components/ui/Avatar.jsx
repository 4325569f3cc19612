import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size as sizes } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TILE_RADIUS_RATIO = 0.3;
const ICON_SIZES = { sm: 'sm', md: 'md', lg: 'xl' };

function getInitials(name) {
  const letters = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map(([first]) => first);
  return letters.slice(0, 2).join('').toUpperCase();
}

/** A signed URL's query changes every few minutes, so the cache key is its path. */
export const getImageSource = (uri) => ({ uri, cacheKey: uri.split('?')[0] });

function Placeholder({ party, size }) {
  if (party.kind === 'profile') return <Icon name="person" size={ICON_SIZES[size]} tone="soft" />;
  return (
    <Text variant={size === 'lg' ? 'title' : 'initials'} tone="brand" allowFontScaling={false}>
      {getInitials(party.name)}
    </Text>
  );
}

/** A circle for a profile and a tile for a page. Without a loadable photo: an icon, or initials. */
export function Avatar({ party, size = 'md', ringed }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const sideLength = sizes.avatar[size];
  const shape =
    party.kind === 'profile'
      ? styles.circle
      : { borderRadius: sideLength * TILE_RADIUS_RATIO, backgroundColor: colors.tint };
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: sideLength, height: sideLength },
        shape,
        ringed && styles.ringed,
      ]}
    >
      {party.photoUrl && party.photoUrl !== failedUrl ? (
        <Image
          source={getImageSource(party.photoUrl)}
          recyclingKey={party.id}
          alt=""
          onError={() => setFailedUrl(party.photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Placeholder party={party} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: { borderRadius: radius.pill, backgroundColor: colors.raised },
  ringed: { borderWidth: sizes.border, borderColor: colors.brand },
});
