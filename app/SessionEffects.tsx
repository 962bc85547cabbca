import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useExternalNavigation } from '@/hooks/useExternalNavigation';
import { useFormerCircleCleanup } from '@/hooks/useFormerCircleCleanup';
import { usePendingInvite } from '@/hooks/useInviteLinks';
import { useIssueCacheSync } from '@/hooks/useIssueCacheSync';
import { usePhotoRecovery } from '@/hooks/usePhotoRecovery';
import { usePurchaseRecovery } from '@/hooks/usePurchaseRecovery';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useUserLocaleSync } from '@/hooks/useUserLocaleSync';
import { useWidgetSync } from '@/hooks/useWidgetSync';

/** Background work that lasts as long as the sign-in. It can navigate. */
export function SessionEffects() {
  useBackgroundSync();
  useExternalNavigation();
  useFormerCircleCleanup();
  useIssueCacheSync();
  usePendingInvite();
  usePhotoRecovery();
  usePurchaseRecovery();
  usePushRegistration();
  useUserLocaleSync();
  useWidgetSync();
  return null;
}
