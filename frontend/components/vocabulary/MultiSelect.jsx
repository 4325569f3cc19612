import { useTranslation } from 'react-i18next';
import { useToggle } from '../../hooks/useToggle';
import { Chip, ChipGroup } from '../ui';
import { OptionSheet } from './OptionSheet';

const MAX_INLINE_OPTIONS = 12;
const DEFAULT_PREVIEW_COUNT = 4;

/**
 * Multi-select chips. A long list shows the selected `options` and the first `previewCount` that
 * have results, and the rest in a sheet.
 */
export function MultiSelect({ options, previewCount = DEFAULT_PREVIEW_COUNT, ...groupProps }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const isLong = options.length > MAX_INLINE_OPTIONS;
  const sortedOptions = isLong
    ? [...options].sort((a, b) => (b.count ?? 0) - (a.count ?? 0))
    : options;
  const visibleOptions = sortedOptions.filter(
    ({ value, count }, index) =>
      !isLong || (index < previewCount && count !== 0) || groupProps.value.includes(value),
  );
  return (
    <ChipGroup multiple options={visibleOptions} {...groupProps}>
      {isLong && (
        <Chip
          label={t('common:more')}
          description={t('common:moreOf', { name: groupProps.label })}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <OptionSheet options={sortedOptions} onClose={sheet.close} {...groupProps} />
      )}
    </ChipGroup>
  );
}
