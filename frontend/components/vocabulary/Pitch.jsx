import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, width } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { DirectionView, PITCH_RATIO, PitchMarkings, Text, toggleItem, Touchable } from '../ui';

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

/** Multi-select of pitch positions, with optional `counts`. */
export function Pitch({ label: name, value, onChange, counts }) {
  const { getLabel, getShortPosition, formatNumber } = useI18n();
  return (
    <DirectionView direction="ltr" role="group" aria-label={name} style={styles.pitch}>
      <PitchMarkings />
      {Object.entries(POSITION_COORDINATES).map(([position, coordinates]) => {
        const isSelected = value.includes(position);
        const count = counts && formatNumber(counts[position] ?? 0);
        return (
          <Touchable
            key={position}
            role="checkbox"
            aria-checked={isSelected}
            label={[getLabel('position', position), count].join(' ').trim()}
            onPress={() => onChange(toggleItem(value, position))}
            style={[styles.marker, coordinates, isSelected && styles.selected]}
          >
            <Text variant="tile" tone={isSelected ? 'canvas' : 'ink'} allowFontScaling={false}>
              {getShortPosition(position)}
            </Text>
            {count && (
              <Text variant="micro" tone={isSelected ? 'canvas' : 'soft'} allowFontScaling={false}>
                {count}
              </Text>
            )}
          </Touchable>
        );
      })}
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
