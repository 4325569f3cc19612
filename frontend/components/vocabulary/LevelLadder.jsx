import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../hooks/useI18n';
import { CountTile, CountTileGroup, LevelMeter } from '../ui';

/** The four levels as toggle tiles, with optional `counts`. */
export function LevelLadder({ selected, onToggle, counts }) {
  const { t, getLabel } = useI18n();
  return (
    <CountTileGroup label={t('finding:filter.level')}>
      {LEVELS.map((level) => (
        <CountTile
          key={level}
          label={getLabel('level', level)}
          mark={<LevelMeter level={level} />}
          count={counts && (counts[level] ?? 0)}
          selected={selected.includes(level)}
          onPress={() => onToggle(level)}
          style={styles.tile}
        />
      ))}
    </CountTileGroup>
  );
}

// A minimum rather than a fixed width, so that a long label widens its tile instead of breaking.
const styles = StyleSheet.create({ tile: { minWidth: '19%' } });
