import { useRef, useState } from 'react';

import { useErrorToast } from '../ui/useErrorMessage';

export interface Action<Args extends unknown[]> {
  /** Resolves to whether the action succeeded. A call while one is pending is ignored. */
  run(...args: Args): Promise<boolean>;
  isPending: boolean;
  error: unknown;
  clearError(): void;
}

/** Tracks the progress and the failure of something that the user asked for. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Args> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  // State lags behind a double tap.
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await perform(...args);
      return true;
    } catch (failure) {
      setError(failure);
      onError?.(failure);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending, error, clearError: () => setError(undefined) };
}

/** A `useAction` whose failure appears as a toast. */
export function useToastAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  return useAction(perform, useErrorToast());
}
