import { contactRequestInput } from '@levelpitch/domain/inputs/youth.js';
import { getContactRefusal } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useToggle } from '../../hooks/useToggle';
import { useRequestContact } from '../../hooks/youth';
import { showDialog } from '../../store/overlays';
import { FormSheet, TextField } from '../form';
import { Button, Hint, TextButton } from '../ui';
import { ConversationLink, RequestStatus } from './RequestStatus';
import { YouthLine } from './YouthSummary';

function RequestSheet({ youth, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: contactRequestInput,
    values: { message: '' },
    onSubmit: useRequestContact(youth.id),
    successMessage: t('youth:request.sent'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('youth:request.action')}
      submitLabel={t('youth:request.send')}
      onClose={onClose}
    >
      <YouthLine youth={youth} />
      <Hint>{t('youth:request.lead')}</Hint>
      <TextField
        multiline
        name="message"
        label={t('youth:request.messageLabel')}
        hint={t('youth:request.messageHint')}
      />
    </FormSheet>
  );
}

/** Message, which explains that it is blocked, and Request contact. `prominent` is for a footer. */
export function ContactActions({ youth, prominent }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const { request } = youth;
  const canRequest = !getContactRefusal(request, new Date());
  const Trigger = prominent ? Button : TextButton;
  const mainProps = prominent ? { grow: true } : {};
  const messageProps = prominent ? { grow: true, outlined: true } : { tone: 'ink' };

  async function explainBlock() {
    const isConfirmed = await showDialog({
      title: t('youth:blocked.title'),
      message: t('youth:blocked.message'),
      confirmLabel: canRequest ? t('youth:request.action') : undefined,
    });
    if (isConfirmed) sheet.open();
  }

  return (
    <>
      <Trigger
        icon="chatbubble-outline"
        label={t('chat:message')}
        onPress={explainBlock}
        {...messageProps}
      />
      {canRequest && (
        <Trigger label={t('youth:request.action')} onPress={sheet.open} {...mainProps} />
      )}
      {!canRequest && prominent && <ConversationLink request={request} grow />}
      {!canRequest && !prominent && <RequestStatus request={request} />}
      {sheet.isOpen && <RequestSheet youth={youth} onClose={sheet.close} />}
    </>
  );
}
