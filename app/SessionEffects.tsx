import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useFormerCircleCleanup } from '@/hooks/useFormerCircleCleanup';
import { usePendingInvite } from '@/hooks/useInviteLinks';
import { useUserLocaleSync } from '@/hooks/useUserLocaleSync';

/** Background work that lasts as long as the sign-in. It can navigate. */
export function SessionEffects() {
  useBackgroundSync();
  useFormerCircleCleanup();
  usePendingInvite();
  useUserLocaleSync();
  return null;
}
