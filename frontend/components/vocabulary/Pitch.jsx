import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, width } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import {
  DirectionView,
  memoizeControl,
  PITCH_RATIO,
  PitchMarkings,
  Text,
  toggleItem,
  Touchable,
} from '../ui';

const MAP_WIDTH = 160;
const [LEFT, CENTRE, RIGHT] = ['15%', '50%', '85%'];

/** The team attacks to the right in every language. */
const POSITION_COORDINATES = StyleSheet.create({
  GK: { left: '8%', top: CENTRE },
  LB: { left: '23.5%', top: LEFT },
  CB: { left: '23.5%', top: CENTRE },
  RB: { left: '23.5%', top: RIGHT },
  LWB: { left: '41%', top: LEFT },
  DM: { left: '39%', top: CENTRE },
  RWB: { left: '41%', top: RIGHT },
  LM: { left: '59%', top: LEFT },
  CM: { left: '54.5%', top: CENTRE },
  RM: { left: '59%', top: RIGHT },
  LW: { left: '77.5%', top: LEFT },
  AM: { left: '70%', top: CENTRE },
  RW: { left: '77.5%', top: RIGHT },
  ST: { left: '87%', top: CENTRE },
});

const PositionMarker = memoizeControl(function PositionMarker({
  position,
  count,
  selected,
  onPress,
}) {
  const { getLabel, getShortPosition, formatNumber } = useI18n();
  const countLabel = count === undefined ? null : formatNumber(count);
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      label={[getLabel('position', position), countLabel].join(' ').trim()}
      onPress={onPress}
      style={[styles.marker, POSITION_COORDINATES[position], selected && styles.selected]}
    >
      <Text variant="tile" tone={selected ? 'canvas' : 'ink'} allowFontScaling={false}>
        {getShortPosition(position)}
      </Text>
      {countLabel && (
        <Text variant="micro" tone={selected ? 'canvas' : 'soft'} allowFontScaling={false}>
          {countLabel}
        </Text>
      )}
    </Touchable>
  );
});

/** Multi-select of pitch positions, with optional `counts`. */
export function Pitch({ label, value, onChange, counts }) {
  return (
    <DirectionView direction="ltr" role="group" aria-label={label} style={styles.pitch}>
      <PitchMarkings />
      {Object.keys(POSITION_COORDINATES).map((position) => (
        <PositionMarker
          key={position}
          position={position}
          count={counts && (counts[position] ?? 0)}
          selected={value.includes(position)}
          onPress={() => onChange(toggleItem(value, position))}
        />
      ))}
    </DirectionView>
  );
}

/** A small pitch with a dot on each of `positions`. It is decorative, so name them beside it. */
export const PositionMap = ({ positions }) => (
  <DirectionView direction="ltr" aria-hidden style={[styles.pitch, styles.map]}>
    <PitchMarkings strokeWidth={3} />
    {positions.map((position) => (
      <View key={position} style={[styles.dot, POSITION_COORDINATES[position]]} />
    ))}
  </DirectionView>
);

const styles = StyleSheet.create({
  pitch: { width: '100%', maxWidth: width.form, aspectRatio: PITCH_RATIO },
  map: { maxWidth: MAP_WIDTH, borderRadius: space.xs, backgroundColor: colors.canvas },
  dot: {
    position: 'absolute',
    width: space.md,
    height: space.md,
    margin: -space.md / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  marker: {
    position: 'absolute',
    margin: -size.target / 2,
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.chalk,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
});
