import { useErrorToast } from '../ui/useErrorToast';
import { useAction, type Action } from './useAction';

/** A `useAction` whose failure appears as a toast. */
export function useToastAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  return useAction(perform, useErrorToast());
}
