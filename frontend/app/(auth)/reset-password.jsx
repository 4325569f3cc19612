import { passwordResetInput } from '@levelpitch/domain/inputs/account.js';
import { PASSWORD } from '@levelpitch/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { CodeFlow } from '../../components/auth/CodeFlow';
import { PasswordField } from '../../components/form';
import { useAccountService } from '../../hooks/account';

export default function ResetPassword() {
  const { t } = useTranslation();
  const { sendResetCode, resetPassword } = useAccountService();
  return (
    <CodeFlow
      title={t('auth:reset.link')}
      headlineKey="auth:reset.headline"
      sendCode={sendResetCode}
      schema={passwordResetInput}
      verifyCode={resetPassword}
      submitLabel={t('auth:reset.action')}
    >
      <PasswordField
        isNew
        label={t('auth:newPassword')}
        hint={t('auth:passwordHint', { limit: PASSWORD.minLength })}
      />
    </CodeFlow>
  );
}
