import { MINUTE_MS } from '@inkfold/core/time/durations';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refreshNow = () => setNow(Date.now());
    const timer = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
