import { pageInput } from '@levelpitch/domain/inputs/page.js';
import { useTranslation } from 'react-i18next';
import { useActivateNewActor } from '../../hooks/account';
import { useCreatePage } from '../../hooks/pages';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { FormBody } from '../form';
import { Notice } from '../ui';
import { PageBasics } from './PageBasics';

const INITIAL_VALUES = { type: 'club', name: '', country: null, level: null };

export function NewPageForm({ children }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: pageInput,
    values: INITIAL_VALUES,
    onSubmit: useCreatePage(),
    onSuccess: useActivateNewActor(() => '/me'),
  });
  useLeaveGuard(form);
  return (
    <FormBody form={form} submitLabel={t('pages:create')}>
      {children}
      <PageBasics />
      <Notice message={t('pages:separate')} />
    </FormBody>
  );
}
