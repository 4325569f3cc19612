import { useTranslation } from 'react-i18next';
import { useOpenConversation } from '../../hooks/chat';
import { useAction } from '../../hooks/useAction';
import { confirmAndNavigate, navigateTo } from '../../services/navigation';
import { useActor, useIsOwn } from '../../store/session';
import { Button, TextButton } from '../ui';
import { useStopHidingAction } from './useStopHidingAction';

/** Opens the active actor's conversation with `party`. `compact` is for a card's footer. */
export function MessageButton({ party, compact, outlined }) {
  const { t } = useTranslation();
  const openConversation = useOpenConversation();

  async function openThread() {
    const { id } = await openConversation(party.id);
    navigateTo(`/conversations/${id}`);
  }
  const stopHiding = useStopHidingAction(useActor().id, party, openThread);

  function offerRemedy({ code }) {
    if (code === 'hidden_from_page') {
      stopHiding.run();
      return true;
    }
    if (code === 'email_unconfirmed') {
      const dialog = {
        title: t('account:email.confirmFirst'),
        message: t('chat:confirmEmail'),
        confirmLabel: t('account:email.enterCode'),
      };
      confirmAndNavigate(dialog, '/verification');
      return true;
    }
    return false;
  }
  const open = useAction(openThread, { onError: offerRemedy });
  if (useIsOwn(party.id)) return null;

  const props = {
    icon: 'chatbubble-outline',
    label: t('chat:message'),
    onPress: open.run,
    busy: open.isBusy,
  };
  if (compact) return <TextButton tone="ink" {...props} />;
  return <Button grow outlined={outlined} {...props} />;
}
