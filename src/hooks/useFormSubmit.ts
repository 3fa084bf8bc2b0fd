import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../services/api/apiError';
import { useErrorText } from './useErrorText';

interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that concerns no single field. */
  errorText: string | undefined;
}

/** Submits `form`, and shows a server error at the field that it names. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  namespace: Parameters<typeof useErrorText>[0],
  saveValues: (values: Output) => Promise<unknown>,
): FormSubmit {
  const { t } = useTranslation('errors');
  const getErrorText = useErrorText(namespace);
  const { errors, isSubmitting } = form.formState;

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

  return { submitForm, isSubmitting, errorText: errors.root?.message };
}
