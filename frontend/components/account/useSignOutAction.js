import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { useOutbox } from '../../store/outbox';

export function useSignOutAction() {
  const { t } = useTranslation();
  const unsentCount = useOutbox(({ messages }) => messages.length);
  const confirmDialog = {
    title: t('account:signOut.question'),
    message: unsentCount
      ? t('chat:unsentWarning', { count: unsentCount })
      : t('account:signOut.message'),
    confirmLabel: t('account:signOut.action'),
    destructive: true,
  };
  return useAction(useSignOut(), { confirmDialog });
}
