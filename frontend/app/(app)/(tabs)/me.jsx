import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen, TabHeader } from '../../../components/layout';
import { PageHome } from '../../../components/pages/PageHome';
import { OwnProfile } from '../../../components/profile/OwnProfile';
import { GuardianHome } from '../../../components/youth/GuardianHome';
import { useOwnProfile } from '../../../hooks/profiles';
import { useActor } from '../../../store/session';

const ProfileHome = () => (
  <QueryBody query={useOwnProfile()}>
    {(profile) =>
      isGuardianProfile(profile) ? (
        <GuardianHome profile={profile} />
      ) : (
        <OwnProfile profile={profile} />
      )
    }
  </QueryBody>
);

export default function Me() {
  const { t } = useTranslation();
  const { id, kind } = useActor();
  const isPage = kind === 'page';
  return (
    <Screen
      title={t(isPage ? 'common:nav.page' : 'common:nav.profile')}
      header={<TabHeader titleKey={isPage ? 'pages:title' : 'profile:title'} />}
    >
      {isPage ? <PageHome key={id} id={id} /> : <ProfileHome key={id} />}
    </Screen>
  );
}
