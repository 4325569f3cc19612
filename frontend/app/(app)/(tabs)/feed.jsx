import { useTranslation } from 'react-i18next';
import { ConfirmEmailNotice } from '../../../components/account/ConfirmEmail';
import { AtYourLevel } from '../../../components/feed/AtYourLevel';
import { Body, Screen, TabHeader } from '../../../components/layout';

export default function Feed() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common:nav.feed')} header={<TabHeader titleKey="feed:title" />}>
      <Body>
        <ConfirmEmailNotice />
        <AtYourLevel />
      </Body>
    </Screen>
  );
}
