import { useTranslation } from 'react-i18next';
import { QueryBody, Screen, TabHeader } from '../../../components/layout';
import { PageHome } from '../../../components/pages/PageHome';
import { OwnProfile } from '../../../components/profile/OwnProfile';
import { IconButton } from '../../../components/ui';
import { useOwnProfile } from '../../../hooks/profiles';
import { useLayout } from '../../../hooks/useLayout';
import { useActor } from '../../../store/session';

const ProfileHome = () => (
  <QueryBody query={useOwnProfile()}>{(profile) => <OwnProfile profile={profile} />}</QueryBody>
);

export default function Me() {
  const { t } = useTranslation();
  const { id, kind } = useActor();
  const { isWide } = useLayout();
  const isPage = kind === 'page';
  const header = (
    <TabHeader titleKey={isPage ? 'pages:title' : 'profile:title'}>
      {!isWide && (
        <IconButton icon="settings-outline" label={t('common:nav.settings')} href="/settings" />
      )}
    </TabHeader>
  );
  return (
    <Screen title={t(isPage ? 'common:nav.page' : 'common:nav.profile')} header={header}>
      {isPage ? <PageHome key={id} id={id} /> : <ProfileHome key={id} />}
    </Screen>
  );
}
