import { passwordChangeInput } from '@levelpitch/domain/inputs/account.js';
import { PASSWORD } from '@levelpitch/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { FormBody, PasswordField } from '../../../components/form';
import { navigateBack, Screen } from '../../../components/layout';
import { CurrentPasswordField } from '../../../components/settings/CurrentPasswordField';
import { Notice } from '../../../components/ui';
import { useChangePassword } from '../../../hooks/settings';
import { useForm } from '../../../hooks/useForm';

export default function ChangePassword() {
  const { t } = useTranslation();
  const form = useForm({
    schema: passwordChangeInput,
    values: { password: '', newPassword: '' },
    onSubmit: useChangePassword(),
    successMessage: t('settings:password.done'),
    onSuccess: () => navigateBack('/settings'),
  });
  return (
    <Screen title={t('auth:password')}>
      <FormBody form={form} submitLabel={t('settings:password.action')}>
        <CurrentPasswordField />
        <PasswordField
          isNew
          name="newPassword"
          label={t('auth:newPassword')}
          hint={t('auth:passwordHint', { limit: PASSWORD.minLength })}
        />
        <Notice message={t('settings:password.effect')} />
      </FormBody>
    </Screen>
  );
}
