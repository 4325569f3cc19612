import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen } from '../../../../components/layout';
import {
  ShortlistActions,
  ShortlistDetail,
} from '../../../../components/shortlists/ShortlistDetail';
import { CardsSkeleton } from '../../../../components/ui';
import { useShortlist } from '../../../../hooks/shortlists';
import { ActorContext } from '../../../../store/session';

export default function Shortlist() {
  const { t } = useTranslation();
  const query = useShortlist(useLocalSearchParams().id);
  return (
    <Screen
      title={query.data?.name ?? t('shortlists:title')}
      actions={query.data && <ShortlistActions shortlist={query.data} />}
    >
      <QueryBody query={query} skeleton={<CardsSkeleton />}>
        {(shortlist) => (
          <ActorContext value={shortlist.pageId}>
            <ShortlistDetail shortlist={shortlist} />
          </ActorContext>
        )}
      </QueryBody>
    </Screen>
  );
}
