import { StyleSheet } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/icons';
import { CountTile, CountTileGroup, Icon, memoizeControl, toggleItem } from '../ui';

const MIN_TILE_WIDTH = 108;

const CategoryTile = memoizeControl(function CategoryTile({ category, ...props }) {
  const icon = <Icon name={CATEGORY_ICONS[category]} tone="brand" />;
  return <CountTile mark={icon} style={styles.tile} {...props} />;
});

/** Selects one of the category `options`, or any number of them if `multiple`. */
export function CategoryTiles({ label, options, value, onChange, multiple }) {
  const selectedValues = multiple ? value : [value];
  return (
    <CountTileGroup label={label} role={multiple ? 'group' : 'radiogroup'}>
      {options.map((option) => (
        <CategoryTile
          key={option.value}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          category={option.value}
          count={option.count}
          selected={selectedValues.includes(option.value)}
          onPress={() => onChange(multiple ? toggleItem(value, option.value) : option.value)}
        />
      ))}
    </CountTileGroup>
  );
}

// Three columns, or two where three would be narrower than `MIN_TILE_WIDTH`.
const styles = StyleSheet.create({ tile: { flexBasis: '30%', minWidth: MIN_TILE_WIDTH } });
