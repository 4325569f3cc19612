import { StyleSheet } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/icons';
import { CountTile, CountTileGroup, Icon, toggleItem } from '../ui';

const MIN_TILE_WIDTH = 108;

/** Selects one of the category `options`, or any number of them if `multiple`. */
export function CategoryTiles({ label, options, value, onChange, multiple }) {
  const selectedValues = multiple ? value : [value];
  return (
    <CountTileGroup label={label} role={multiple ? 'group' : 'radiogroup'}>
      {options.map((option) => (
        <CountTile
          key={option.value}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          mark={<Icon name={CATEGORY_ICONS[option.value]} tone="brand" />}
          count={option.count}
          selected={selectedValues.includes(option.value)}
          onPress={() => onChange(multiple ? toggleItem(value, option.value) : option.value)}
          style={styles.tile}
        />
      ))}
    </CountTileGroup>
  );
}

// Three columns, or two where three would be narrower than `MIN_TILE_WIDTH`.
const styles = StyleSheet.create({ tile: { flexBasis: '30%', minWidth: MIN_TILE_WIDTH } });
