import type { Circle } from '@inkfold/core/documents/circle';
import { isStyleAllowed } from '@inkfold/core/plans/entitlements';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { StylePicker } from '@/components/circles/StylePicker';
import { AppBar } from '@/components/ui/AppBar';
import { OfflineBanner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { showToast } from '@/state/ui/toastStore';

function CircleStylePicker({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateCircle = useUpdateCircle(circle.id);
  const [selectedStyle, selectStyle] = useOptimisticValue(circle.style, async (style) => {
    await updateCircle({ style });
    showToast(t('circleSettings.saved'));
  });
  return (
    <StylePicker
      title={circle.name}
      accentColor={circle.accentColor}
      value={selectedStyle}
      isAllowed={(styleId) => isStyleAllowed(circle, styleId)}
      onChange={selectStyle}
      onLockedPress={() => navigation.navigate('Plans', { circleId: circle.id })}
    />
  );
}

export function PaperStyleScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const title = t('circles.form.style');
  return (
    <CircleGate circleId={route.params.circleId} title={title} isForEditors>
      {({ circle }) => (
        <Screen header={<AppBar title={title} />}>
          <OfflineBanner blocksChanges />
          <Hint icon="information-outline" text={t('circleSettings.style.hint')} />
          <CircleStylePicker circle={circle} />
        </Screen>
      )}
    </CircleGate>
  );
}
