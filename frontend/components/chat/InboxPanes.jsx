import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, size, space, width } from '../../constants/theme';
import { useConversations } from '../../hooks/chat';
import { useActor } from '../../store/session';
import { TabHeader } from '../layout';
import { Column, EmptyState } from '../ui';
import { ConversationList } from './ConversationList';
import { Thread } from './Thread';

/** The wide layout's inbox: the list beside the thread named by the `selected` URL parameter. */
export function InboxPanes() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selected } = useLocalSearchParams();
  const hasConversations = useConversations(useActor().id).data?.length > 0;
  return (
    <Column fill style={styles.panes}>
      <Column style={styles.list}>
        <TabHeader titleKey="chat:inbox" />
        <ConversationList
          selectedId={selected}
          onSelect={(id) => navigation.setParams({ selected: id })}
        />
      </Column>
      <Column fill style={styles.thread}>
        {selected ? (
          <Thread key={selected} id={selected} />
        ) : (
          hasConversations && (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat:messages')}
              message={t('chat:chooseConversation')}
            />
          )
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  list: { width: width.filters, borderEndWidth: size.border, borderColor: colors.line },
  thread: { justifyContent: 'center', paddingTop: space.md },
});
