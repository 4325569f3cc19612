import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader, QueryBody, Screen } from '../../../../components/layout';
import { ProfileDetail } from '../../../../components/profile/ProfileDetail';
import { useShortlist } from '../../../../hooks/shortlists';
import { ActorContext } from '../../../../store/session';

/** Opens a profile as the shortlist's page, even while a personal profile is active. */
export default function ShortlistedProfile() {
  const { t } = useTranslation();
  const { id, profileId } = useLocalSearchParams();
  const query = useShortlist(id);
  return (
    <Screen title={t('common:nav.profile')} header={!query.data && <BackHeader />}>
      <QueryBody query={query}>
        {({ pageId }) => (
          <ActorContext value={pageId}>
            <ProfileDetail id={profileId} />
          </ActorContext>
        )}
      </QueryBody>
    </Screen>
  );
}
