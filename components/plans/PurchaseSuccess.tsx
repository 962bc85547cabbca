import type { Circle } from '@inkfold/core/documents/circle';
import type { ProductDefinition } from '@inkfold/core/plans/products';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppBar } from '../ui/AppBar';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { BenefitTable } from './BenefitTable';
import { PlanHero } from './PlanHero';

interface PurchaseSuccessProps {
  circle: Circle;
  /** The server has granted it; `circle` may not show that yet. */
  tier: ProductDefinition['tier'];
}

export function PurchaseSuccess({ circle, tier }: PurchaseSuccessProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);
  return (
    <Screen
      header={<AppBar title={t('plans.thanks')} leading="close" />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Animated.View entering={FadeInDown}>
        <PlanHero circle={{ ...circle, planTier: tier }} />
      </Animated.View>
      <BenefitTable circle={circle} tier={tier} />
    </Screen>
  );
}
