import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, opacity, radius, size, width } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { Column, PITCH_RATIO, PitchMarkings, Row, Text } from '../ui';

const BAR_HEIGHT_STEP = 84;
const FILLED_BAR_COUNT = 3;
const FILLED_COLORS = [colors.brandLight, colors.brandDeep];
const EMPTY_COLORS = [colors.line, colors.raised];

/** Decoration for wide signed-out screens: a large level meter over pitch markings. */
export function LevelArtwork() {
  const { getLabel } = useI18n();
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={styles.pitch}>
        <PitchMarkings />
      </View>
      <Row gap="lg" style={styles.meter}>
        {LEVELS.map((level, index) => (
          <Column key={level} fill gap="md">
            <LinearGradient
              colors={index < FILLED_BAR_COUNT ? FILLED_COLORS : EMPTY_COLORS}
              style={[styles.bar, { height: (index + 1) * BAR_HEIGHT_STEP }]}
            />
            <Text variant="action" centered numberOfLines={1}>
              {getLabel('level', level)}
            </Text>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderStartWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  pitch: {
    position: 'absolute',
    height: '80%',
    aspectRatio: PITCH_RATIO,
    opacity: opacity.disabled,
    transform: [{ rotate: '-24deg' }],
  },
  meter: { width: width.form, alignItems: 'flex-end' },
  bar: { borderRadius: radius.card },
});
