import { getEntitlements } from '@inkfold/core/plans/entitlements';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CartoonEditor } from '@/components/cartoon/CartoonEditor';
import { CartoonPlanOffer } from '@/components/cartoon/CartoonPlanOffer';
import { AppBar } from '@/components/ui/AppBar';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useEditedCartoon } from '@/hooks/cartoon/useCartoonDraft';
import { useCircle } from '@/hooks/circles/useCircles';

export function CartoonScreen({
  route,
}: StaticScreenProps<{ circleId: string; photoKey?: string; isCorrection?: boolean }>) {
  const { circleId, photoKey, isCorrection = false } = route.params;
  const { t } = useTranslation();
  const ownCircle = useCircle(circleId);
  const draft = useEditedCartoon(circleId, isCorrection);

  if (!ownCircle.data || !draft.data) {
    return (
      <Screen header={<AppBar title={t('composer.kinds.cartoon')} leading="close" />}>
        <LoadingState state={ownCircle.data ? draft : ownCircle} />
      </Screen>
    );
  }
  const { circle } = ownCircle.data;
  if (!getEntitlements(circle).hasExtras) return <CartoonPlanOffer circle={circle} />;
  return <CartoonEditor circle={circle} draft={draft.data} suggestedPhotoKey={photoKey} />;
}
