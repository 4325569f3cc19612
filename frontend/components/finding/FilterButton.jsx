import { LISTS } from '@levelpitch/domain/finding/filters.js';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../hooks/useI18n';
import { useToggle } from '../../hooks/useToggle';
import { Button, controlStyles, Icon, Row, Sheet, Text, Touchable } from '../ui';
import { ClearFilters, FilterPanel } from './FilterPanel';

export function FilterButton({ finder }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const { list, search, meta } = finder;
  const activeFilterCount = LISTS[list].filters.filter(
    (filter) => search[filter].length > 0,
  ).length;
  const resultKind = list === 'board' ? (search.kind ?? 'opening') : list;
  const submitLabel = meta
    ? t(`finding:show.${resultKind}`, { count: meta.total })
    : t('common:done');

  return (
    <>
      <Touchable
        label={joinDetails(
          t('finding:filters'),
          activeFilterCount > 0 && String(activeFilterCount),
        )}
        onPress={sheet.open}
        style={controlStyles.box}
      >
        <Row>
          <Icon name="options-outline" size="lg" />
          {activeFilterCount > 0 && (
            <Text variant="action" tone="brand">
              {activeFilterCount}
            </Text>
          )}
        </Row>
      </Touchable>
      {sheet.isOpen && (
        <Sheet
          tall
          title={t('finding:filters')}
          aside={<ClearFilters finder={finder} />}
          onClose={sheet.close}
          // A modal silences the live region of the screen behind it.
          footer={<Button aria-live="polite" label={submitLabel} onPress={sheet.close} />}
        >
          <FilterPanel finder={finder} />
        </Sheet>
      )}
    </>
  );
}
