import { createContext, use } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import { Button, Notice, TextButton } from '../ui';

const FormContext = createContext(null);

/** Provides the result of `useForm` to descendant fields and buttons. */
export const Form = ({ form, children }) => <FormContext value={form}>{children}</FormContext>;

/** Returns the value, handlers and translated `errorMessage` of the field `name`. */
export function useField(name) {
  const { t } = useTranslation();
  const { control, submit, setUploading } = use(FormContext);
  const {
    field: { ref: registerInput, ...field },
    fieldState: { error },
  } = useController({ name, control });
  const errorMessage =
    error && t([`errors:field.${error.type}`, 'errors:field.invalid'], { limit: error.limit });
  return { ...field, registerInput, errorMessage, submit, setUploading };
}

/** Returns the current value of the field `name`, or of the whole form if `name` is omitted. */
export const useValue = (name) => useWatch({ name, control: use(FormContext).control });

export const useIsDirty = () => use(FormContext).isDirty;

export const useFieldList = (name) => useFieldArray({ name, control: use(FormContext).control });

/** Returns a function that sets `{ name: value }` pairs and marks those fields dirty. */
export function useSetValues() {
  const { setValue } = use(FormContext);
  return (values) =>
    Object.entries(values).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
}

/**
 * Shows the form's submit error, with `children` as recovery actions. `hideValidationError` is for
 * short forms, whose field errors are all visible.
 */
export function FormError({ hideValidationError, children }) {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const { error, submit } = use(FormContext);
  if (!error || (hideValidationError && error.code === 'invalid_input')) return null;

  return (
    <Notice icon="alert-circle" tone="danger" message={formatError(error)}>
      {error.code === 'timeout' ? (
        <TextButton label={t('common:retry')} onPress={submit} />
      ) : (
        children
      )}
    </Notice>
  );
}

export function SubmitButton(props) {
  const { submit, isSubmitting, isUploading } = use(FormContext);
  return <Button onPress={submit} busy={isSubmitting} disabled={isUploading} {...props} />;
}
