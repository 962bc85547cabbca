import { useDeletedUserCleanup } from '@/hooks/account/useDeletedUserCleanup';
import { useUserLocaleSync } from '@/hooks/account/useUser';
import { useFormerCircleCleanup } from '@/hooks/circles/useCircles';
import { usePendingInvite } from '@/hooks/circles/useInviteLinks';
import { useBackgroundSync } from '@/hooks/drafts/useBackgroundSync';
import { useIssueCacheSync } from '@/hooks/issues/useIssueCacheSync';
import { useCorrectionToast } from '@/hooks/corrections/useCorrectionToast';
import { useDeadlineWarnings } from '@/hooks/notifications/useDeadlineWarnings';
import { useExternalNavigation } from '@/hooks/notifications/useExternalNavigation';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { usePhotoRecovery } from '@/hooks/photos/usePhotoRecovery';
import { usePurchaseRecovery } from '@/hooks/plans/usePlanPurchase';
import { useNewShare } from '@/hooks/shares/useShares';
import { useWidgetSync } from '@/hooks/widget/useWidgetSync';

/** Background work that lasts as long as the sign-in. It can navigate. */
export function SessionEffects() {
  useBackgroundSync();
  useDeadlineWarnings();
  useCorrectionToast();
  useDeletedUserCleanup();
  useExternalNavigation();
  useFormerCircleCleanup();
  useIssueCacheSync();
  useNewShare();
  usePendingInvite();
  usePhotoRecovery();
  usePurchaseRecovery();
  usePushRegistration();
  useUserLocaleSync();
  useWidgetSync();
  return null;
}
