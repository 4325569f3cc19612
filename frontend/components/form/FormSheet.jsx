import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../store/overlays';
import { Sheet } from '../ui';
import { Form, FormError, SubmitButton } from './Form';

/** A form in a sheet. Closing it with unsaved changes requires confirmation, and waits for a submit. */
export function FormSheet({ form, submitLabel, recoveryAction, onClose, ...sheet }) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function handleClose() {
    if (form.isSubmitting) showToast(t('common:saving'), 'warning');
    else if (!form.isDirty || (await confirmDiscard())) onClose();
  }
  const footer = (
    <>
      <FormError hideValidationError>{recoveryAction}</FormError>
      <SubmitButton label={submitLabel} />
    </>
  );
  return (
    <Form form={form}>
      <Sheet hasForm onClose={handleClose} footer={footer} {...sheet} />
    </Form>
  );
}
