import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useI18n } from '../../hooks/useI18n';
import { CountTile, CountTileGroup, LevelMeter, memoizeControl, Row } from '../ui';

// With long labels the ladder wraps into two rows of two, never three and one.
const LEVEL_PAIRS = [LEVELS.slice(0, 2), LEVELS.slice(2)];

const LevelTile = memoizeControl(function LevelTile({ level, ...props }) {
  return <CountTile mark={<LevelMeter level={level} />} {...props} />;
});

/** The four levels as toggle tiles, with optional `counts`. */
export function LevelLadder({ selected, onToggle, counts }) {
  const { t, getLabel } = useI18n();
  return (
    <CountTileGroup label={t('finding:filter.level')}>
      {LEVEL_PAIRS.map((pair) => (
        <Row key={pair[0]} style={styles.pair}>
          {pair.map((level) => (
            <LevelTile
              key={level}
              label={getLabel('level', level)}
              level={level}
              count={counts && (counts[level] ?? 0)}
              selected={selected.includes(level)}
              onPress={() => onToggle(level)}
            />
          ))}
        </Row>
      ))}
    </CountTileGroup>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexGrow: 1,
    maxWidth: '100%',
    flexWrap: 'wrap',
    alignItems: 'stretch',
    gap: space.xs + space.xxs,
  },
});
