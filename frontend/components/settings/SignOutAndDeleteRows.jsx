import { useTranslation } from 'react-i18next';
import { useSignOutAction } from '../account/useSignOutAction';
import { navigateTo } from '../layout';
import { LinkRow, RowGroup } from '../ui';

const DELETION_HREF = '/delete-account';

export function SignOutAndDeleteRows({ onNavigate }) {
  const { t } = useTranslation();
  const signOutAction = useSignOutAction();

  function openDeletion() {
    onNavigate?.();
    navigateTo(DELETION_HREF);
  }
  return (
    <RowGroup>
      <LinkRow
        icon="log-out-outline"
        endIcon={null}
        title={t('account:signOut.action')}
        onPress={signOutAction.run}
      />
      <LinkRow
        icon="trash-outline"
        iconTone="danger"
        tone="danger"
        title={t('settings:deletion.title')}
        href={DELETION_HREF}
        onPress={openDeletion}
      />
    </RowGroup>
  );
}
