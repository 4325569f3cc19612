import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen } from '../../../../components/layout';
import { Comparison } from '../../../../components/shortlists/Comparison';
import { ColumnsSkeleton } from '../../../../components/ui';
import { useShortlist } from '../../../../hooks/shortlists';

export default function Compare() {
  const { t } = useTranslation();
  const { id, profileIds } = useLocalSearchParams();
  const query = useShortlist(id);
  if (!profileIds) return <Redirect href={`/shortlists/${id}`} />;

  const skeleton = <ColumnsSkeleton count={2} />;
  return (
    <Screen full title={t('shortlists:compare.action')} actorId={query.data?.pageId}>
      <QueryBody query={query} skeleton={skeleton}>
        {() => <Comparison shortlistId={id} profileIds={profileIds} skeleton={skeleton} />}
      </QueryBody>
    </Screen>
  );
}
