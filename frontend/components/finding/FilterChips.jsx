import { LISTS } from '@levelpitch/domain/finding/filters.js';
import { CATEGORIES } from '@levelpitch/domain/vocabulary/roles.js';
import { CATEGORY_ICONS } from '../../constants/icons';
import { useLayout } from '../../hooks/useLayout';
import { useI18n } from '../../hooks/useI18n';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { canSaveSearch } from '../../services/searchParams';
import { Chip, ChipRow, toggleItem } from '../ui';
import { SaveSearch } from './SaveSearch';
import { MAX_LISTED_VALUES, useChipLabel } from './useChipLabel';

const FILTERS_WITH_OWN_CONTROL = ['category', 'level'];

function SelectedValues({ finder, filter }) {
  const { t } = useI18n();
  const getChipLabel = useChipLabel(finder.list);
  const values = finder.search[filter];
  const chips =
    values.length > MAX_LISTED_VALUES
      ? [{ label: t(`finding:filter.${filter}`), count: values.length, remainingValues: [] }]
      : values.map((value) => ({
          label: getChipLabel(filter, value),
          remainingValues: toggleItem(values, value),
        }));

  return chips.map(({ label, count, remainingValues }) => (
    <Chip
      removable
      key={label}
      label={label}
      count={count}
      description={t('finding:removeFilter', { name: label })}
      onPress={() => finder.setFilter(filter, remainingValues)}
    />
  ));
}

function Suggestions({ finder }) {
  const { search, meta, applySuggestion } = finder;
  const { t } = useI18n();
  const getChipLabel = useChipLabel(finder.list);
  const newSuggestions = (meta?.suggestions ?? []).filter(
    ({ filter, value }) => !search[filter].includes(value),
  );

  return newSuggestions.map((suggestion) => {
    const { filter, value } = suggestion;
    const name = getChipLabel(filter, value);
    return (
      <Chip
        key={filter + value}
        icon="add"
        label={name}
        description={t('finding:addFilter', { name })}
        onPress={() => applySuggestion(suggestion)}
      />
    );
  });
}

function Categories({ finder, values }) {
  const { getLabel } = useI18n();
  const [selectedCategories, setSelectedCategories] = useOptimisticValue(
    finder.search.category,
    (categories) => finder.setFilter('category', categories),
  );
  return values.map((value) => (
    <Chip
      key={value}
      role="checkbox"
      selected={selectedCategories.includes(value)}
      icon={CATEGORY_ICONS[value]}
      label={getLabel('category', value)}
      onPress={() => setSelectedCategories(toggleItem(selectedCategories, value))}
    />
  ));
}

/** The active filters as chips. Below the desktop breakpoint it also lists the categories. */
export function FilterChips({ finder }) {
  const { t } = useI18n();
  const { isDesktop } = useLayout();
  const { list, search } = finder;
  const { filters } = LISTS[list];
  const showsCategories = !isDesktop && filters.includes('category');
  const hasCriteria = Boolean(search.q) || filters.some((filter) => search[filter].length > 0);

  return (
    // Changing `key` resets the scroll offset, since selected categories move to the start.
    <ChipRow key={search.category.join()} scrollable={!isDesktop}>
      <Suggestions finder={finder} />
      {showsCategories && <Categories finder={finder} values={search.category} />}
      {filters.map(
        (filter) =>
          !FILTERS_WITH_OWN_CONTROL.includes(filter) && (
            <SelectedValues key={filter} finder={finder} filter={filter} />
          ),
      )}
      {hasCriteria && canSaveSearch(list, search) && (
        <SaveSearch finder={finder} Trigger={Chip} label={t('finding:save.chip')} />
      )}
      {showsCategories && (
        <Categories
          finder={finder}
          values={CATEGORIES.filter((value) => !search.category.includes(value))}
        />
      )}
    </ChipRow>
  );
}
