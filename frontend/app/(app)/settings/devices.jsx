import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { DeviceList } from '../../../components/settings/DeviceList';

export default function Devices() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings:devices.title')}>
      <DeviceList />
    </Screen>
  );
}
