import { AppError, getErrorCode } from '@inkfold/core/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that turns any error into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const params = error instanceof AppError ? error.params : {};
      return t(`errors.${getErrorCode(error)}`, { replace: params });
    },
    [t],
  );
}
