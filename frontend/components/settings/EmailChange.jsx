import { codeInput, emailChangeInput } from '@levelpitch/domain/inputs/account.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmEmailChange, useRequestEmailChange } from '../../hooks/settings';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useAccount } from '../../store/session';
import { FormBody, TextField } from '../form';
import { navigateBack } from '../layout';
import { Row, Text, TextButton } from '../ui';
import { CurrentPasswordField } from './CurrentPasswordField';

function AddressStep({ onRequested }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: emailChangeInput,
    values: { email: '', password: '' },
    onSubmit: useRequestEmailChange(),
    onSuccess: (_result, request) => onRequested(request),
  });
  return (
    <FormBody form={form} submitLabel={t('auth:code.send')}>
      <Text tone="soft">{t('settings:email.lead', { email: useAccount().email })}</Text>
      <TextField
        name="email"
        kind="email"
        label={t('settings:email.new')}
        hint={t('auth:signUp.emailHint')}
      />
      <CurrentPasswordField />
    </FormBody>
  );
}

function CodeStep({ request, onChangeAddress }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: codeInput,
    values: { code: '' },
    onSubmit: useConfirmEmailChange(),
    successMessage: t('settings:email.done'),
    onSuccess: () => navigateBack('/settings'),
  });
  const resendAction = useAction(useRequestEmailChange(), {
    successMessage: t('auth:code.resent'),
  });
  return (
    <FormBody form={form} submitLabel={t('account:email.confirm')}>
      <Text tone="soft">{t('settings:email.sent', { email: request.email })}</Text>
      <TextField autoFocus name="code" kind="code" label={t('auth:code.label')} />
      <Row spread wrap>
        <TextButton
          label={t('auth:code.resend')}
          onPress={() => resendAction.run(request)}
          busy={resendAction.isBusy}
        />
        <TextButton tone="soft" label={t('auth:code.otherAddress')} onPress={onChangeAddress} />
      </Row>
    </FormBody>
  );
}

export function EmailChange() {
  const [request, setRequest] = useState(null);
  return request ? (
    <CodeStep request={request} onChangeAddress={() => setRequest(null)} />
  ) : (
    <AddressStep onRequested={setRequest} />
  );
}
