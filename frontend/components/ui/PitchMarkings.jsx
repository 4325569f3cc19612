import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Circle, Path, Rect, Svg } from './svg';

export const PITCH_RATIO = 360 / 204;

/** Landscape pitch lines that fill the parent view. */
export function PitchMarkings({ strokeWidth = 1 }) {
  return (
    <Svg
      viewBox="0 0 360 204"
      fill="none"
      stroke={colors.chalk}
      strokeWidth={strokeWidth}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Rect x={1} y={1} width={358} height={202} rx={12} />
      <Path d="M180 1v202M1 48h54v108H1M359 48h-54v108h54" />
      <Circle cx={180} cy={102} r={32} />
    </Svg>
  );
}
