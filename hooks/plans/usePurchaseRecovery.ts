import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';

/** Completes interrupted purchases for as long as the user is signed in. */
export function usePurchaseRecovery(): void {
  const { purchases } = useSession();
  useEffect(() => purchases.start(), [purchases]);
}
