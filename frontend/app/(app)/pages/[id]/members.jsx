import { useTranslation } from 'react-i18next';
import { MemberList } from '../../../../components/members/MemberList';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';

export default function Members() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('members:title')}>{(page) => <MemberList page={page} />}</OwnPageScreen>
  );
}
