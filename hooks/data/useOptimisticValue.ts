import { useState } from 'react';

import { useErrorToast } from '../ui/useErrorMessage';

/** Shows a change until `savedValue` reflects it. If `saveValue` rejects, it reverts and says why. */
export function useOptimisticValue<Value>(
  savedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const showError = useErrorToast();
  const [pending, setPending] = useState<{ value: Value } | null>(null);
  if (pending && JSON.stringify(pending.value) === JSON.stringify(savedValue)) setPending(null);

  function changeValue(value: Value) {
    setPending({ value });
    saveValue(value).catch((error: unknown) => {
      setPending(null);
      showError(error);
    });
  }

  return [pending ? pending.value : savedValue, changeValue];
}
