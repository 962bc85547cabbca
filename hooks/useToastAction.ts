import { showToast } from '@/state/toastStore';

import { useAction, type Action } from './useAction';
import { useErrorMessage } from './useErrorMessage';

/** A `useAction` for a control with no room for an error: a failure appears as a toast. */
export function useToastAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const getErrorMessage = useErrorMessage();
  return useAction(perform, (error) => showToast(getErrorMessage(error)));
}
