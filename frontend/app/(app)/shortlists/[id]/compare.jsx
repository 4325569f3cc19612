import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen } from '../../../../components/layout';
import { Comparison } from '../../../../components/shortlists/Comparison';
import { useShortlist } from '../../../../hooks/shortlists';
import { ActorContext } from '../../../../store/session';

export default function Compare() {
  const { t } = useTranslation();
  const { id, profileIds } = useLocalSearchParams();
  return (
    <Screen full title={t('shortlists:compare.action')}>
      <QueryBody query={useShortlist(id)}>
        {({ pageId }) => (
          <ActorContext value={pageId}>
            <Comparison shortlistId={id} profileIds={profileIds} />
          </ActorContext>
        )}
      </QueryBody>
    </Screen>
  );
}
