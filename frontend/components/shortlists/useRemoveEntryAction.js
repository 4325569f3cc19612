import { useTranslation } from 'react-i18next';
import { useRemoveEntry } from '../../hooks/shortlists';
import { useAction } from '../../hooks/useAction';

export function useRemoveEntryAction(shortlistId, profile) {
  const { t } = useTranslation();
  return useAction(useRemoveEntry(shortlistId, profile.id), {
    confirmDialog: {
      title: t('shortlists:remove.question', { name: profile.name }),
      message: t('shortlists:remove.message'),
      confirmLabel: t('common:remove'),
      destructive: true,
    },
  });
}
