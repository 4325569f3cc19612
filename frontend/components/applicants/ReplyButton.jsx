import { messageDraftInput } from '@levelpitch/domain/inputs/chat.js';
import { useTranslation } from 'react-i18next';
import { useSendReply } from '../../hooks/applications';
import { useForm } from '../../hooks/useForm';
import { useToggle } from '../../hooks/useToggle';
import { FormSheet, TextField } from '../form';
import { PartyLine, TextButton } from '../ui';

function ReplySheet({ application: { id, profile, opening }, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: messageDraftInput,
    values: { body: '' },
    onSubmit: useSendReply(id),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('applications:reply.action')}
      submitLabel={t('applications:reply.send')}
      onClose={onClose}
    >
      <PartyLine party={profile} caption={opening.title} />
      <TextField
        multiline
        name="body"
        label={t('applications:status.replied')}
        hint={t('applications:reply.sender', { name: opening.page.name })}
      />
    </FormSheet>
  );
}

export function ReplyButton({ application }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <TextButton
        icon="chatbubble-outline"
        label={t('applications:reply.action')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ReplySheet application={application} onClose={sheet.close} />}
    </>
  );
}
