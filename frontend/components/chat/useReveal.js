import { useTranslation } from 'react-i18next';
import { revealIdentity } from '../../hooks/chat';
import { useProfile } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { confirmAndNavigate } from '../../services/navigation';

/** The action that reveals the own profile's name and photo in `conversation`, after asking. */
export function useReveal(conversation) {
  const { t } = useTranslation();
  const { actorId, party, identityRevealed } = conversation;
  const { data: profile } = useProfile(actorId);
  const hasNothingToReveal = profile && !profile.realName && !profile.photoUrl;
  const { run, isBusy } = useAction(() => revealIdentity(conversation), {
    confirmDialog: {
      title: t('chat:reveal.question', { name: party.name }),
      message: t('chat:reveal.message'),
      confirmLabel: t('chat:reveal.action'),
    },
  });

  function offerProfileEdit() {
    const dialog = {
      title: t('chat:reveal.action'),
      message: t('chat:reveal.nothingYet'),
      confirmLabel: t('common:edit'),
    };
    confirmAndNavigate(dialog, `/profiles/${actorId}/edit`);
  }
  return {
    run: hasNothingToReveal ? offerProfileEdit : run,
    isBusy,
    isRevealed: identityRevealed[actorId],
  };
}
