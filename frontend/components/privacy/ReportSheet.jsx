import { REPORT_REASONS, reportInput } from '@levelpitch/domain/inputs/report.js';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../hooks/privacy';
import { useForm } from '../../hooks/useForm';
import { ChoiceField, FormSheet, TextField } from '../form';
import { Hint } from '../ui';

export function ReportSheet({ target, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: reportInput,
    values: { targetType: target.kind, targetId: target.id, reason: null, details: '' },
    onSubmit: useReport(),
    successMessage: t('privacy:report.done'),
    onSuccess: onClose,
  });
  const reasons = REPORT_REASONS.map((value) => ({
    value,
    label: t(`privacy:report.reasons.${value}`),
  }));
  return (
    <FormSheet
      form={form}
      title={t('privacy:report.title')}
      submitLabel={t('privacy:report.send')}
      onClose={onClose}
    >
      <Hint>{t('privacy:report.hint')}</Hint>
      <ChoiceField name="reason" label={t('privacy:report.reason')} options={reasons} />
      <TextField multiline name="details" label={t('privacy:report.details')} />
    </FormSheet>
  );
}
