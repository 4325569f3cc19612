import { codeSignInInput } from '@levelpitch/domain/inputs/account.js';
import { useTranslation } from 'react-i18next';
import { CodeFlow } from '../../components/auth/CodeFlow';
import { useAccountService } from '../../hooks/account';

export default function SignInByCode() {
  const { t } = useTranslation();
  const { sendSignInCode, signInWithCode } = useAccountService();
  return (
    <CodeFlow
      title={t('auth:code.link')}
      headlineKey="auth:code.headline"
      sendCode={sendSignInCode}
      schema={codeSignInInput}
      verifyCode={signInWithCode}
      submitLabel={t('auth:signIn')}
    />
  );
}
