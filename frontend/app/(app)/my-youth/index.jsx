import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { RepresentativeHome } from '../../../components/youth/RepresentativeHome';

export default function OwnYouth() {
  const { t } = useTranslation();
  return (
    <Screen title={t('youth:own.title')}>
      <RepresentativeHome />
    </Screen>
  );
}
