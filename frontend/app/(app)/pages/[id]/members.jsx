import { useTranslation } from 'react-i18next';
import { MemberList } from '../../../../components/members/MemberList';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { RowGroupSkeleton } from '../../../../components/ui';

export default function Members() {
  const { t } = useTranslation();
  return (
    <OwnPageScreen title={t('members:title')} skeleton={<RowGroupSkeleton />}>
      {(page) => <MemberList page={page} />}
    </OwnPageScreen>
  );
}
