import { useTranslation } from 'react-i18next';
import { clearRecentSearches, useRecentSearches } from '../../store/recentSearches';
import { Chip, ChipRow, Section, TextButton } from '../ui';

export function RecentSearches({ finder, onClose }) {
  const { t } = useTranslation();
  const recent = useRecentSearches((lists) => lists[finder.list]);
  if (recent.length === 0) return null;

  function repeatSearch(text) {
    finder.setText(text);
    onClose();
  }
  return (
    <Section
      title={t('finding:recent')}
      aside={
        <TextButton
          tone="soft"
          label={t('common:clear')}
          onPress={() => clearRecentSearches(finder.list)}
        />
      }
    >
      <ChipRow>
        {recent.map((text) => (
          <Chip key={text} icon="time-outline" label={text} onPress={() => repeatSearch(text)} />
        ))}
      </ChipRow>
    </Section>
  );
}
