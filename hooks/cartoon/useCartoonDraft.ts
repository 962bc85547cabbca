import { useSession } from '@/context/SessionContext';
import type { CartoonDraft } from '@/state/cartoon/CartoonDraft';

import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';

export function useCartoonDraft(circleId: string): Loadable<CartoonDraft> {
  const { cartoons } = useSession();
  return useAsyncData(['cartoonDraft', circleId], () => cartoons.loadDraft(circleId));
}
