import { useTranslation } from 'react-i18next';
import { useOpenConversation } from '../../hooks/chat';
import { useAction } from '../../hooks/useAction';
import { navigateTo } from '../../services/navigation';
import { useActor, useIsOwn } from '../../store/session';
import { Button, TextButton } from '../ui';
import { useStopHidingAction } from './useStopHidingAction';

/** Opens the acting actor's conversation with `party`. `compact` is for a card's footer. */
export function MessageButton({ party, compact, outlined }) {
  const { t } = useTranslation();
  const openConversation = useOpenConversation();

  async function openThread() {
    const { id } = await openConversation(party.id);
    navigateTo(`/conversations/${id}`);
  }
  const stopHiding = useStopHidingAction(useActor().id, party, openThread);
  const open = useAction(openThread, { onError: stopHiding.handleError });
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
