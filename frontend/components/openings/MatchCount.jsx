import { useSearchResults } from '../../hooks/finding';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { useAccount } from '../../store/session';
import { useValue } from '../form';
import { Hint, LiveText } from '../ui';

function SearchTotal({ search, country }) {
  const { t, getLabel } = useI18n();
  const { meta } = useSearchResults('people', search, 1);
  if (!meta) return null;
  const localCount = meta.facets.country[country];
  return (
    <LiveText variant="action" tone={meta.total > 0 ? 'good' : 'soft'}>
      {joinDetails(
        t('openings:matches.total', { count: meta.total }),
        localCount > 0 &&
          t('openings:matches.local', { total: localCount, country: getLabel('country', country) }),
      )}
    </LiveText>
  );
}

/** How many searchable people meet the requirements in the opening form. */
export function MatchCount() {
  const { t } = useI18n();
  const { emailVerified } = useAccount();
  const { category, role, position, level, licence, country } = useValue();
  if (!emailVerified) return null;
  if (!category) return <Hint>{t('openings:matches.hint')}</Hint>;
  return <SearchTotal search={{ category, role, position, level, licence }} country={country} />;
}
