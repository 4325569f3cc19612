import { createPatch } from '@levelpitch/domain/inputs/patch.js';
import { getYouthInput } from '@levelpitch/domain/inputs/youth.js';
import { useForm } from '../../hooks/useForm';
import { useI18n } from '../../hooks/useI18n';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUpdateYouth } from '../../hooks/youth';
import { FormBody } from '../form';
import { navigateBack } from '../layout';
import { Hint } from '../ui';
import { YouthFields, YouthPreview } from './YouthFields';

export function EditYouthForm({ youth }) {
  const { t, formatDay } = useI18n();
  const updateYouth = useUpdateYouth(youth.id);
  const form = useForm({
    schema: getYouthInput(new Date()),
    values: youth,
    onSubmit: (edited) => updateYouth(createPatch(youth, edited)),
    successMessage: t('profile:saved'),
    onSuccess: () => navigateBack('/my-youth'),
  });
  useLeaveGuard(form);

  return (
    <FormBody form={form} submitLabel={t('common:save')}>
      <YouthFields />
      <YouthPreview alias={youth.alias} />
      <Hint>{t('youth:form.consent.given', { date: formatDay(youth.consentedAt) })}</Hint>
    </FormBody>
  );
}
