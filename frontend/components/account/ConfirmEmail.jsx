import { codeInput } from '@levelpitch/domain/inputs/account.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccountService, useConfirmEmail } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useToggle } from '../../hooks/useToggle';
import { showToast } from '../../store/overlays';
import { useAccount } from '../../store/session';
import { Form, FormError, SubmitButton, TextField } from '../form';
import { Notice, Row, Sheet, Text, TextButton } from '../ui';

/** `onNavigate` is called before the form opens another screen. */
export function ConfirmEmailForm({ onNavigate }) {
  const { t } = useTranslation();
  const { email, actors } = useAccount();
  const form = useForm({
    schema: codeInput,
    values: { code: '' },
    onSubmit: useConfirmEmail(),
    onSuccess: () => showToast(t('account:email.done')),
  });
  const resendAction = useAction(useAccountService().resendConfirmation, {
    successMessage: t('auth:code.resent'),
  });
  const canOpenSettings = actors.length > 0;

  function openEmailChange() {
    onNavigate?.();
    router.push('/settings/email');
  }
  return (
    <Form form={form}>
      <Text tone="soft">{t('account:email.sentTo', { email })}</Text>
      <TextField name="code" kind="code" label={t('auth:code.label')} />
      <FormError hideValidationError />
      <SubmitButton label={t('account:email.confirm')} />
      <Row spread wrap>
        <TextButton
          label={t('auth:code.resend')}
          onPress={resendAction.run}
          busy={resendAction.isBusy}
        />
        {canOpenSettings && (
          <TextButton tone="soft" label={t('auth:code.otherAddress')} onPress={openEmailChange} />
        )}
      </Row>
    </Form>
  );
}

export function ConfirmEmailSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account:email.confirmFirst')} onClose={onClose}>
      <ConfirmEmailForm onNavigate={onClose} />
    </Sheet>
  );
}

/** Explains the restrictions on an unconfirmed account. Renders nothing once it is confirmed. */
export function ConfirmEmailNotice() {
  const { t } = useTranslation();
  const sheet = useToggle();
  if (useAccount().emailVerified) return null;
  return (
    <Notice icon="mail-unread-outline" tone="warning" message={t('errors:email_unconfirmed')}>
      <TextButton label={t('account:email.enterCode')} onPress={sheet.open} />
      {sheet.isOpen && <ConfirmEmailSheet onClose={sheet.close} />}
    </Notice>
  );
}
