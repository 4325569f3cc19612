import { useTranslation } from 'react-i18next';
import { clearRecentSearches, useRecentSearches } from '../../store/recentSearches';
import { Chip, ChipRow, Section, TextButton } from '../ui';

export function RecentSearches({ finder }) {
  const { t } = useTranslation();
  const recent = useRecentSearches((lists) => lists[finder.list]);
  if (recent.length === 0) return null;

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
          <Chip key={text} icon="time-outline" label={text} onPress={() => finder.setText(text)} />
        ))}
      </ChipRow>
    </Section>
  );
}
