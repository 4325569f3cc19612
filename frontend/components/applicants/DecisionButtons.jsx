import { statusMessageInput } from '@levelpitch/domain/inputs/hiring.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useActor } from '../../store/session';
import { FormSheet, TextField } from '../form';
import { Button, Column, Row, Text } from '../ui';

function DecisionSheet({ status, subject, onSubmit, onClose }) {
  const { t } = useTranslation();
  const label = t(`applications:move.${status}.action`);
  const form = useForm({
    schema: statusMessageInput,
    values: { message: '' },
    onSubmit: ({ message }) => onSubmit({ status, message }),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={label} submitLabel={label} onClose={onClose}>
      <Column gap="xxs">
        <Text variant="strong">{subject}</Text>
        <Text tone="soft">{t(`applications:move.${status}.message`)}</Text>
      </Column>
      <TextField
        multiline
        name="message"
        label={t('applications:reply.optional')}
        hint={t('applications:reply.sender', { name: useActor().name })}
      />
    </FormSheet>
  );
}

/** A button for each of `statuses`, which confirms and then calls `onSubmit({ status, message })`. */
export function DecisionButtons({ statuses, mainStatus, subject, onSubmit }) {
  const { t } = useTranslation();
  const [pendingStatus, setPendingStatus] = useState(null);
  return (
    <>
      <Row wrap>
        {statuses.map((status) => (
          <Button
            key={status}
            grow
            outlined={status !== mainStatus}
            label={t(`applications:move.${status}.action`)}
            onPress={() => setPendingStatus(status)}
          />
        ))}
      </Row>
      {pendingStatus && (
        <DecisionSheet
          status={pendingStatus}
          subject={subject}
          onSubmit={onSubmit}
          onClose={() => setPendingStatus(null)}
        />
      )}
    </>
  );
}
