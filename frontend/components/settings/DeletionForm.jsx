import { passwordInput } from '@levelpitch/domain/inputs/account.js';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../hooks/settings';
import { useForm } from '../../hooks/useForm';
import { endSession, useAccount } from '../../store/session';
import { FormBody, SubmitButton } from '../form';
import { InfoRow, RowGroup } from '../ui';
import { CurrentPasswordField } from './CurrentPasswordField';
import { ExportRow } from './ExportRow';

function EffectRow({ name, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <InfoRow
      title={t(`settings:deletion.${name}.title`)}
      hint={t(`settings:deletion.${name}.hint`)}
      {...rowProps}
    />
  );
}

export function DeletionForm() {
  const { t } = useTranslation();
  const hasPage = useAccount().actors.some(({ kind }) => kind === 'page');
  const label = t('settings:deletion.title');
  const form = useForm({
    schema: passwordInput,
    values: { password: '' },
    getConfirmDialog: () => ({
      title: t('settings:deletion.question'),
      message: t('settings:deletion.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    }),
    onSubmit: useDeleteAccount(),
    successMessage: t('settings:deletion.done'),
    onSuccess: endSession,
  });

  return (
    <FormBody form={form} buttons={<SubmitButton outlined tone="danger" label={label} />}>
      <RowGroup>
        <EffectRow name="removed" icon="trash-outline" iconTone="danger" />
        <EffectRow name="messages" icon="chatbubbles-outline" />
        {hasPage && <EffectRow name="pages" icon="shield-outline" />}
      </RowGroup>
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <CurrentPasswordField />
    </FormBody>
  );
}
