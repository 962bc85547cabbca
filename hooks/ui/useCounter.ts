import { useReducer } from 'react';

/** Returns a count and a stable function that increments it, to run an effect again. */
export function useCounter(): [number, () => void] {
  return useReducer((count: number) => count + 1, 0);
}
