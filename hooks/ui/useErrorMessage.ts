import { AppError, getErrorCode } from '@inkfold/core/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/state/ui/toastStore';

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

/** Returns a function that reports a failure, for a control that has no room for an `ErrorBanner`. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error));
}
