import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../../components/layout';
import { PageHome } from '../../../components/pages/PageHome';
import { ProfileDetail } from '../../../components/profile/ProfileDetail';
import { useActor } from '../../../store/session';

export default function Me() {
  const { t } = useTranslation();
  const { id, kind } = useActor();
  const isPage = kind === 'page';
  return (
    <Screen
      title={t(isPage ? 'common:nav.page' : 'common:nav.profile')}
      header={<TabHeader titleKey={isPage ? 'pages:title' : 'profile:title'} />}
    >
      {isPage ? <PageHome key={id} id={id} /> : <ProfileDetail key={id} id={id} />}
    </Screen>
  );
}
