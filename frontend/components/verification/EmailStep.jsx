import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/session';
import { ConfirmEmailForm } from '../account/ConfirmEmail';
import { Column, Hint, Status, TaskStep } from '../ui';

export function EmailStep() {
  const { t } = useTranslation();
  const { email, emailVerified } = useAccount();
  return (
    <TaskStep
      icon="mail-outline"
      title={t('auth:email')}
      aside={
        <Status
          tone={emailVerified ? 'good' : 'warning'}
          label={t(emailVerified ? 'account:email.confirmed' : 'account:email.unconfirmed')}
        />
      }
      isDone={emailVerified}
      isCurrent={!emailVerified}
    >
      <Column gap="md">{emailVerified ? <Hint>{email}</Hint> : <ConfirmEmailForm />}</Column>
    </TaskStep>
  );
}
