import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { PlanOverview } from '@/components/plans/PlanOverview';
import { AppBar } from '@/components/ui/AppBar';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useOwnPurchases } from '@/hooks/plans/useOwnPurchases';

export function PlansScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const purchases = useOwnPurchases();
  const title = t('plans.title');
  return (
    <CircleGate circleId={route.params.circleId} title={title}>
      {({ circle }) =>
        purchases.data ? (
          <PlanOverview key={circle.id} circle={circle} purchases={purchases.data} />
        ) : (
          <Screen header={<AppBar title={title} />}>
            <LoadingState state={purchases} />
          </Screen>
        )
      }
    </CircleGate>
  );
}
