import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../services/api/apiError';
import { useErrorText } from './useErrorText';

interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that concerns no single field. */
  errorText: string | undefined;
  /** The same state as the props of a `FormSheet`. */
  sheetProps: { onSubmit: () => void; isSubmitting: boolean; isDirty: boolean; error?: string };
}

/** Submits `form`, and shows a server error at the field that it names. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  namespace: Parameters<typeof useErrorText>[0],
  saveValues: (values: Output) => Promise<unknown>,
): FormSubmit {
  const { t } = useTranslation('errors');
  const getErrorText = useErrorText(namespace);
  const { errors, isDirty, isSubmitting } = form.formState;

  function showError(error: unknown): void {
    const { code, field } = toApiError(error);
    if (field !== undefined && field in form.getValues()) {
      const message = code === 'validationFailed' ? t('invalidField') : getErrorText(error);
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message: getErrorText(error) });
    }
  }

  function submitForm(): void {
    // The keyboard's return key still works while the button is busy.
    if (!isSubmitting) {
      void form.handleSubmit(values => saveValues(values).catch(showError))();
    }
  }

  const errorText = errors.root?.message;
  return {
    submitForm,
    isSubmitting,
    errorText,
    sheetProps: { onSubmit: submitForm, isSubmitting, isDirty, error: errorText },
  };
}
