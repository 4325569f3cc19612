import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader, QueryBody, Screen } from '../../../../components/layout';
import { ProfileDetail } from '../../../../components/profile/ProfileDetail';
import { useShortlist } from '../../../../hooks/shortlists';

/** Opens a profile as the shortlist's page, even while a personal profile is active. */
export default function ShortlistedProfile() {
  const { t } = useTranslation();
  const { id, profileId } = useLocalSearchParams();
  const query = useShortlist(id);
  return (
    <Screen
      title={t('common:nav.profile')}
      header={!query.data && <BackHeader />}
      actorId={query.data?.pageId}
    >
      <QueryBody query={query}>{() => <ProfileDetail id={profileId} />}</QueryBody>
    </Screen>
  );
}
