import { showToast } from '@/state/ui/toastStore';

import { useErrorMessage } from './useErrorMessage';

/** Returns a function that reports a failure, for a control that has no room for an `ErrorBanner`. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error));
}
