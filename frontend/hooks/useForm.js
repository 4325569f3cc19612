import { check } from '@levelpitch/domain/inputs/check.js';
import { useRef, useState } from 'react';
import { set, useForm as useHookForm } from 'react-hook-form';
import { showDialog, showToast } from '../store/overlays';

const toFieldError = ({ code, limit }) => ({ type: code, limit });

const createResolver = (schema) => (values) => {
  const { data, fields } = check(schema, values);
  const errors = {};
  for (const [name, fieldError] of Object.entries(fields ?? {}))
    set(errors, name, toFieldError(fieldError));
  return { values: data ?? {}, errors };
};

const VALIDATION_ERROR = { code: 'invalid_input' };

/**
 * A form validated by the server's `schema`. `submit` ignores concurrent calls, shows the dialog
 * returned by `getConfirmDialog(input)` if any, and calls `onSubmit(input)`. On success it shows
 * `successMessage` and calls `onSuccess(result, input)`. On failure the values are preserved.
 * A field calls `setUploading` while its file has no URL yet, which disables `submit`.
 */
export function useForm({ schema, values, getConfirmDialog, onSubmit, successMessage, onSuccess }) {
  const form = useHookForm({
    values,
    resolver: createResolver(schema),
    // New `values` from the server overwrite only pristine fields.
    resetOptions: {
      keepDirtyValues: true,
      keepDirty: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
  const [submitState, setSubmitState] = useState({});
  const [isUploading, setUploading] = useState(false);
  const isBusyRef = useRef(false);
  const isSavedRef = useRef(false);

  async function submitValidInput(input) {
    const confirmDialog = getConfirmDialog?.(input);
    if (confirmDialog && !(await showDialog(confirmDialog))) return;

    isSavedRef.current = false;
    setSubmitState({ isSubmitting: true });
    try {
      const result = await onSubmit(input);
      isSavedRef.current = true;
      if (successMessage) showToast(successMessage);
      await onSuccess?.(result, input);
      setSubmitState({ isSuccess: true });
    } catch (error) {
      const fieldErrors = Object.entries(error.details?.fields ?? {});
      for (const [name, fieldError] of fieldErrors)
        form.setError(name, toFieldError(fieldError), { shouldFocus: true });
      setSubmitState(fieldErrors.length > 0 ? {} : { error });
    }
  }

  async function submit() {
    if (isBusyRef.current || isUploading) return;
    isBusyRef.current = true;
    await form.handleSubmit(submitValidInput)();
    isBusyRef.current = false;
  }

  const { isDirty, errors } = form.formState;
  const error = Object.keys(errors).length > 0 ? VALIDATION_ERROR : submitState.error;
  return {
    ...form,
    ...submitState,
    error,
    isDirty: isDirty || isUploading,
    isSavedRef,
    isUploading,
    setUploading,
    submit,
  };
}
