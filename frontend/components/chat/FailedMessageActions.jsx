import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import { removeQueuedMessage, setQueuedMessageError } from '../../store/outbox';
import { ErrorText, Row, TextButton } from '../ui';
import { useStopHidingAction } from './useStopHidingAction';

function StopHidingButton({ profileId, page, onStopped }) {
  const { t } = useTranslation();
  const { run, isBusy } = useStopHidingAction(profileId, page, onStopped);
  return <TextButton label={t('chat:stopHiding')} onPress={run} busy={isBusy} />;
}

/** Why the server refused `message`, with its remedy or Retry, and Discard. */
export function FailedMessageActions({ message, party }) {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const { code, ...details } = message.error;
  const retry = () => setQueuedMessageError(message, null);
  const discard = useAction(() => removeQueuedMessage(message), {
    confirmDialog: {
      title: t('chat:discard.question'),
      message: t('chat:discard.message'),
      confirmLabel: t('chat:discard.action'),
      destructive: true,
    },
  });
  return (
    <>
      <ErrorText tone="soft">
        {code === 'not_found' ? t('chat:unavailable') : formatError({ code, details })}
      </ErrorText>
      <Row wrap gap="lg" style={styles.actions}>
        <TextButton tone="ink" label={t('chat:discard.action')} onPress={discard.run} />
        {code === 'hidden_from_page' && party ? (
          <StopHidingButton profileId={message.senderId} page={party} onStopped={retry} />
        ) : (
          <TextButton label={t('common:retry')} onPress={retry} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: 0, justifyContent: 'flex-end' } });
