import { LISTS } from '@levelpitch/domain/finding/filters.js';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { useFilterLabel } from './useFilterLabel';

export const MAX_LISTED_VALUES = 3;

/** Returns `getChipLabel(filter, value)`, for values displayed without their filter's title. */
export function useChipLabel(list) {
  const { t } = useI18n();
  const getFilterLabel = useFilterLabel(list);
  return (filter, value) =>
    filter === 'movesTo'
      ? t('finding:movesTo', { place: getFilterLabel(filter, value) })
      : getFilterLabel(filter, value);
}

/** Summarizes `search` in one line. */
export function useSearchLabel(list, search) {
  const { t } = useI18n();
  const getChipLabel = useChipLabel(list);
  const names = LISTS[list].filters.flatMap((filter) => {
    const values = search[filter] ?? [];
    return values.length > MAX_LISTED_VALUES
      ? `${t(`finding:filter.${filter}`)} (${values.length})`
      : values.map((value) => getChipLabel(filter, value));
  });
  return joinDetails(...names, search.q) || t('finding:kind.all');
}
