import type { FlatNamespace } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../services/api/apiError';

/** Translates an error by its code. The text of `namespace` takes precedence over the common one. */
export function useErrorText(namespace: FlatNamespace): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    error => {
      const { code } = toApiError(error);
      return t([`${namespace}:errors.${code}`, code], { defaultValue: t('unexpected') });
    },
    [namespace, t],
  );
}
