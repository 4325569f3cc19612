import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Thread } from '../../../components/chat/Thread';
import { Screen } from '../../../components/layout';

export default function Conversation() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('chat:messages')} header={null}>
      <Thread key={id} id={id} hasBackButton />
    </Screen>
  );
}
