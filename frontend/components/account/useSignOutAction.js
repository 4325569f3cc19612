import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';

export function useSignOutAction() {
  const { t } = useTranslation();
  const confirmDialog = {
    title: t('account:signOut.question'),
    message: t('account:signOut.message'),
    confirmLabel: t('account:signOut.action'),
    destructive: true,
  };
  return useAction(useSignOut(), { confirmDialog });
}
