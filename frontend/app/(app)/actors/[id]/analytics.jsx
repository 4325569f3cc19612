import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Analytics } from '../../../../components/analytics/Analytics';
import { Body, Screen } from '../../../../components/layout';
import { ErrorState } from '../../../../components/ui';
import { joinDetails } from '../../../../hooks/useI18n';
import { useAccount } from '../../../../store/session';

export default function AnalyticsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { actors } = useAccount();
  const actor = actors.find((candidate) => candidate.id === id);
  return (
    <Screen
      title={joinDetails(t('analytics:title'), actors.length > 1 && actor?.name)}
      actorId={id}
    >
      {actor ? (
        <Analytics actor={actor} />
      ) : (
        <Body>
          <ErrorState error={{ code: 'not_found' }} />
        </Body>
      )}
    </Screen>
  );
}
