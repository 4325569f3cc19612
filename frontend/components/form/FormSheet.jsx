import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { Sheet } from '../ui';
import { Form, FormError, SubmitButton } from './Form';

/** A form in a sheet. Closing it with unsaved changes requires confirmation. */
export function FormSheet({ form, submitLabel, recoveryAction, onClose, ...sheet }) {
  const confirmDiscard = useConfirmDiscard();

  async function handleClose() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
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
