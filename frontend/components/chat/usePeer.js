import { useTranslation } from 'react-i18next';

/** Returns the other party of `conversation`, or "Deleted user" with no `id`. */
export function usePeer(conversation) {
  const { t } = useTranslation();
  return conversation.party ?? { kind: 'profile', name: t('chat:deletedUser') };
}
