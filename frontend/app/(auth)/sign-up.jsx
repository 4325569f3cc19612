import { signUpInput } from '@levelpitch/domain/inputs/account.js';
import { PASSWORD } from '@levelpitch/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '../../components/auth/AuthScreen';
import {
  CheckField,
  Form,
  FormError,
  PasswordField,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Row, TextButton } from '../../components/ui';
import { completeSignIn, useAccountService } from '../../hooks/account';
import { useForm } from '../../hooks/useForm';

export default function SignUp() {
  const { t, i18n } = useTranslation();
  const { signUp } = useAccountService();
  const form = useForm({
    schema: signUpInput,
    values: { email: '', password: '', acceptTerms: false },
    onSubmit: (input) => signUp({ ...input, language: i18n.language }),
    onSuccess: completeSignIn,
  });

  return (
    <AuthScreen
      title={t('auth:createAccount')}
      headlineKey="auth:signUp.headline"
      subtitle={t('auth:signUp.lead')}
    >
      <Form form={form}>
        <TextField
          name="email"
          kind="email"
          label={t('auth:email')}
          hint={t('auth:signUp.emailHint')}
          onNext={() => form.setFocus('password')}
        />
        <PasswordField
          isNew
          label={t('auth:password')}
          hint={t('auth:passwordHint', { limit: PASSWORD.minLength })}
        />
        <CheckField name="acceptTerms" label={t('auth:signUp.terms')} />
        <FormError hideValidationError />
        <SubmitButton label={t('auth:signUp.action')} />
      </Form>
      <Row spread wrap>
        <TextButton label={t('auth:signUp.readTerms')} href="/terms" />
        <TextButton label={t('legal:privacy.title')} href="/privacy-notice" />
      </Row>
    </AuthScreen>
  );
}
