import { messageInput } from '@levelpitch/domain/inputs/chat.js';
import { check } from '@levelpitch/domain/inputs/check.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, size, space, type } from '../../constants/theme';
import { setMessageDraft, useMessageDrafts } from '../../store/messageDrafts';
import { enqueueMessage } from '../../store/outbox';
import { useAccount } from '../../store/session';
import { Column, controlStyles, ErrorText, Icon, Row, Text, Touchable } from '../ui';
import { INPUT_COLOR_PROPS, useInputAlignment } from '../ui/Input';
import { getComposerInputProps } from './composerInput';
import { RevealButton } from './RevealButton';

const bodyInput = messageInput.pick({ body: true });

function SpeakingAs({ conversation }) {
  const { t } = useTranslation();
  const actor = useAccount().actors.find(({ id }) => id === conversation.actorId);
  if (!actor) return null;
  return (
    <Row style={styles.speakingAs}>
      <Column fill>
        <Text variant="caption" tone="soft" numberOfLines={2}>
          {t('chat:speakingAs', { name: actor.name })}
        </Text>
      </Column>
      {actor.kind === 'profile' && <RevealButton conversation={conversation} />}
    </Row>
  );
}

export function Composer({ conversation }) {
  const { t } = useTranslation();
  const { id: conversationId, actorId: senderId } = conversation;
  const draft = useMessageDrafts((drafts) => drafts[conversationId] ?? '');
  const { data, fields } = check(bodyInput, { body: draft });
  const isTooLong = fields?.body.code === 'too_long';
  const alignmentStyle = useInputAlignment();

  function sendDraft() {
    if (!data) return;
    enqueueMessage({ conversationId, senderId, body: data.body });
    setMessageDraft(conversationId, '');
  }
  const { style: platformStyle, ...platformProps } = getComposerInputProps({
    draft,
    onSend: sendDraft,
  });

  return (
    <>
      <SpeakingAs conversation={conversation} />
      <Row style={styles.controls}>
        <TextInput
          multiline
          aria-label={t('chat:placeholder')}
          aria-invalid={isTooLong}
          placeholder={t('chat:placeholder')}
          {...INPUT_COLOR_PROPS}
          value={draft}
          onChangeText={(text) => setMessageDraft(conversationId, text)}
          style={[
            controlStyles.text,
            styles.input,
            alignmentStyle,
            isTooLong && controlStyles.invalid,
            platformStyle,
          ]}
          {...platformProps}
        />
        <Touchable label={t('chat:send')} disabled={!data} onPress={sendDraft} style={styles.send}>
          <Icon name="arrow-up" size="lg" tone="canvas" />
        </Touchable>
      </Row>
      {isTooLong && (
        <ErrorText>{t('errors:field.too_long', { limit: fields.body.limit })}</ErrorText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The button keeps its touch height without adding it all to the bar.
  speakingAs: { minHeight: size.target, marginTop: -space.md, marginBottom: -space.sm },
  controls: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: size.textArea,
    paddingHorizontal: space.lg,
    paddingVertical: (size.target - type.body.lineHeight) / 2 - size.border,
    lineHeight: type.body.lineHeight,
    borderRadius: size.target / 2,
    borderWidth: size.border,
    borderColor: colors.edge,
    backgroundColor: colors.canvas,
  },
  send: { alignItems: 'center', borderRadius: radius.pill, backgroundColor: colors.brand },
});
