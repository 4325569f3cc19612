import { METRIC_RANGES } from '@levelpitch/domain/youth.js';
import { useI18n } from '../../hooks/useI18n';

function getRangeKey({ min, max }) {
  if (min === undefined) return 'upTo';
  return max === undefined ? 'from' : 'between';
}

/** Returns `getFilterLabel(filter, value)` for the filters of `list`. */
export function useFilterLabel(list) {
  const { t, getLabel } = useI18n();
  return function getFilterLabel(filter, value) {
    if (filter === 'birthYear') return value;
    if (filter === 'game' && list === 'youth') return t(`youth:game.${value}`);
    const range = METRIC_RANGES[filter]?.[value];
    return range ? t(`youth:${filter}.${getRangeKey(range)}`, range) : getLabel(filter, value);
  };
}
