import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen } from '../../../../components/layout';
import {
  ShortlistActions,
  ShortlistDetail,
} from '../../../../components/shortlists/ShortlistDetail';
import { CardsSkeleton } from '../../../../components/ui';
import { useShortlist } from '../../../../hooks/shortlists';

export default function Shortlist() {
  const { t } = useTranslation();
  const query = useShortlist(useLocalSearchParams().id);
  return (
    <Screen
      title={query.data?.name ?? t('shortlists:title')}
      actorId={query.data?.pageId}
      actions={query.data && <ShortlistActions shortlist={query.data} />}
    >
      <QueryBody query={query} skeleton={<CardsSkeleton />}>
        {(shortlist) => <ShortlistDetail shortlist={shortlist} />}
      </QueryBody>
    </Screen>
  );
}
