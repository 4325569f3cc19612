import { emailInput } from '@levelpitch/domain/inputs/account.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { completeSignIn } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useSignInEmail } from '../../store/signInEmail';
import { Form, FormError, SubmitButton, TextField } from '../form';
import { Row, TextButton } from '../ui';
import { AuthScreen } from './AuthScreen';

function AddressStep({ sendCode, onSuccess }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: emailInput,
    values: { email: useSignInEmail.getState().email },
    onSubmit: sendCode,
    onSuccess: (_, { email }) => onSuccess(email),
  });
  return (
    <Form form={form}>
      <TextField name="email" kind="email" label={t('auth:email')} />
      <FormError hideValidationError />
      <SubmitButton label={t('auth:code.send')} />
    </Form>
  );
}

function CodeStep({ email, sendCode, schema, verifyCode, submitLabel, onChangeAddress, children }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    values: { email, code: '' },
    onSubmit: verifyCode,
    onSuccess: completeSignIn,
  });
  const resend = useAction(() => sendCode({ email }), { successMessage: t('auth:code.resent') });
  return (
    <Form form={form}>
      <TextField autoFocus name="code" kind="code" label={t('auth:code.label')} />
      {children}
      <FormError hideValidationError />
      <SubmitButton label={submitLabel} />
      <Row spread wrap>
        <TextButton label={t('auth:code.resend')} onPress={resend.run} busy={resend.isBusy} />
        <TextButton tone="soft" label={t('auth:code.otherAddress')} onPress={onChangeAddress} />
      </Row>
    </Form>
  );
}

/** Requests a code for an e-mail address, then signs in with the result of `verifyCode`. */
export function CodeFlow({ title, headlineKey, ...step }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(null);
  return (
    <AuthScreen
      title={title}
      headlineKey={headlineKey}
      subtitle={email ? t('auth:code.sent', { email }) : t('auth:code.lead')}
    >
      {email ? (
        <CodeStep email={email} onChangeAddress={() => setEmail(null)} {...step} />
      ) : (
        <AddressStep sendCode={step.sendCode} onSuccess={setEmail} />
      )}
    </AuthScreen>
  );
}
