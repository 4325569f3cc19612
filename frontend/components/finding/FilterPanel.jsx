import { filterValues, LISTS } from '@levelpitch/domain/finding/filters.js';
import { getBirthYearRange, listYears } from '@levelpitch/domain/youth.js';
import { useMemo } from 'react';
import { useI18n } from '../../hooks/useI18n';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { ChipGroup, Row, Section, TextButton, toggleItem } from '../ui';
import { CategoryTiles } from '../vocabulary/CategoryTiles';
import { LevelGuideButton } from '../vocabulary/LevelGuide';
import { LevelLadder } from '../vocabulary/LevelLadder';
import { MultiSelect } from '../vocabulary/MultiSelect';
import { Pitch } from '../vocabulary/Pitch';
import { RangeTiles } from './RangeTiles';
import { useFilterLabel } from './useFilterLabel';

const CHIP_FILTERS = [
  'readiness',
  'country',
  'movesTo',
  'contractType',
  'game',
  'ageBand',
  'foot',
  'licence',
];
const ALPHABETICAL_FILTERS = ['country', 'movesTo'];
const RANGE_FILTERS = ['height', 'sprint'];
const BADGE_FILTERS = ['verified', 'confirmed'];

/** Returns the control props for `filter`, with the result count of each of its `values`. */
function useFilter(
  { list, search, meta, setFilter },
  filter,
  values = filterValues(filter, search.category),
) {
  const { t } = useI18n();
  const getFilterLabel = useFilterLabel(list);
  const [selectedValues, setSelectedValues] = useOptimisticValue(search[filter], (newValues) =>
    setFilter(filter, newValues),
  );
  const counts = meta?.facets[filter];
  return {
    label: t(`finding:filter.${filter}`),
    value: selectedValues,
    onChange: setSelectedValues,
    options: values.map((value) => ({
      value,
      label: getFilterLabel(filter, value),
      count: counts && (counts[value] ?? 0),
    })),
    counts,
  };
}

export function LevelFilter({ finder }) {
  const { value, onChange, counts } = useFilter(finder, 'level');
  return (
    <LevelLadder
      selected={value}
      counts={counts}
      onToggle={(level) => onChange(toggleItem(value, level))}
    />
  );
}

function CategoryFilter({ finder, aside }) {
  const control = useFilter(finder, 'category');
  return (
    <Section title={control.label} aside={aside}>
      <CategoryTiles multiple {...control} />
    </Section>
  );
}

function PitchFilter({ finder }) {
  const control = useFilter(finder, 'position', []);
  return (
    <Section title={control.label}>
      <Pitch {...control} />
    </Section>
  );
}

function ChipFilter({ finder, filter, values, title }) {
  const { getSortedOptions } = useI18n();
  const orderedValues = useMemo(
    () =>
      ALPHABETICAL_FILTERS.includes(filter)
        ? getSortedOptions(filter, filterValues(filter)).map(({ value }) => value)
        : values,
    [filter, values, getSortedOptions],
  );
  const control = useFilter(finder, filter, orderedValues);
  const label = title ?? control.label;
  if (control.options.length === 0) return null;
  return (
    <Section title={label}>
      <MultiSelect {...control} label={label} />
    </Section>
  );
}

function RangeFilter({ finder, filter, values, aside, narrow }) {
  const control = useFilter(finder, filter, values);
  return (
    <Section title={control.label} aside={aside}>
      <RangeTiles narrow={narrow} {...control} />
    </Section>
  );
}

const BirthYearFilter = (props) => (
  <RangeFilter
    narrow
    filter="birthYear"
    values={listYears(getBirthYearRange(new Date()))}
    {...props}
  />
);

const BadgeFilter = ({ finder, filter }) => <ChipGroup multiple {...useFilter(finder, filter)} />;

export function ClearFilters({ finder: { list, search, replaceSearch } }) {
  const { t } = useI18n();
  const { sort, kind, openingId } = search;
  if (!LISTS[list].filters.some((filter) => search[filter].length > 0)) return null;
  return (
    <TextButton
      label={t('finding:clearAll')}
      onPress={() => replaceSearch({ sort, kind, openingId })}
    />
  );
}

/** All filters that apply to the selected categories. */
export function FilterPanel({ finder, aside }) {
  const { t } = useI18n();
  const { category } = finder.search;
  const isYouthList = finder.list === 'youth';
  const FirstFilter = isYouthList ? BirthYearFilter : CategoryFilter;
  const staffCategories = category.filter((name) => name !== 'player');
  const getSupportedFilters = (filters) =>
    filters.filter((filter) => LISTS[finder.list].filters.includes(filter));

  return (
    <>
      <FirstFilter finder={finder} aside={aside} />
      <Section title={t('finding:filter.level')} aside={<LevelGuideButton subject={category[0]} />}>
        <LevelFilter finder={finder} />
      </Section>
      {(category.length === 0 || category.includes('player')) && <PitchFilter finder={finder} />}
      {!isYouthList && <ChipFilter finder={finder} filter="role" />}
      {staffCategories.length > 0 && (
        <ChipFilter
          finder={finder}
          filter="position"
          values={filterValues('position', staffCategories)}
          title={t('finding:filter.specialism')}
        />
      )}
      {getSupportedFilters(RANGE_FILTERS).map((filter) => (
        <RangeFilter key={filter} finder={finder} filter={filter} />
      ))}
      {getSupportedFilters(CHIP_FILTERS).map((filter) => (
        <ChipFilter key={filter} finder={finder} filter={filter} />
      ))}
      {!isYouthList && (
        <Section title={t('finding:badges')}>
          <Row wrap>
            {getSupportedFilters(BADGE_FILTERS).map((filter) => (
              <BadgeFilter key={filter} finder={finder} filter={filter} />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
