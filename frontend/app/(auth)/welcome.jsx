import { signInInput } from '@levelpitch/domain/inputs/account.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '../../components/auth/AuthScreen';
import { Form, FormError, PasswordField, SubmitButton, TextField } from '../../components/form';
import { Button, Row, TextButton } from '../../components/ui';
import { completeSignIn, useAccountService } from '../../hooks/account';
import { useForm } from '../../hooks/useForm';
import { useSignInEmail } from '../../store/signInEmail';

export default function Welcome() {
  const { t } = useTranslation();
  const { signIn } = useAccountService();
  const form = useForm({
    schema: signInInput,
    values: { email: '', password: '' },
    onSubmit: signIn,
    onSuccess: completeSignIn,
  });
  const email = useWatch({ control: form.control, name: 'email' });
  useEffect(() => {
    useSignInEmail.setState({ email });
    return () => useSignInEmail.setState({ email: '' });
  }, [email]);

  return (
    <AuthScreen
      isFirst
      title={t('auth:signIn')}
      headlineKey="auth:welcome.headline"
      subtitle={t('auth:welcome.lead')}
    >
      <Form form={form}>
        <TextField
          inlineLabel
          name="email"
          kind="email"
          label={t('auth:email')}
          onNext={() => form.setFocus('password')}
        />
        <PasswordField inlineLabel label={t('auth:password')} />
        <FormError hideValidationError />
        <SubmitButton label={t('auth:signIn')} />
      </Form>
      <Button outlined label={t('auth:createAccount')} href="/sign-up" />
      <Row spread wrap>
        <TextButton label={t('auth:code.link')} href="/sign-in-code" />
        <TextButton tone="soft" label={t('auth:reset.link')} href="/reset-password" />
      </Row>
    </AuthScreen>
  );
}
