import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Thread } from '../../../components/chat/Thread';
import { Screen } from '../../../components/layout';
import { useConversation } from '../../../hooks/chat';

export default function Conversation() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('chat:messages')} header={null} actorId={useConversation(id).data?.actorId}>
      <Thread key={id} id={id} hasBackButton />
    </Screen>
  );
}
