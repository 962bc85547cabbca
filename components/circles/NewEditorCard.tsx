import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCircle } from '@/hooks/circles/useCircles';
import { useDismissal } from '@/hooks/circles/useDismissal';

import { Icon } from '../ui/Icon';
import { SuggestionCard } from '../ui/SuggestionCard';

/** Tells a member that the role of editor has passed to them, until they dismiss it. */
export function NewEditorCard({ circleId }: { circleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { circle, membership } = useCircle(circleId).data ?? {};
  const becameEditorAt = membership?.role === 'editor' ? membership.becameEditorAt : undefined;
  const { isDismissed, dismiss } = useDismissal(circleId, 'newEditor', String(becameEditorAt));
  if (!circle || becameEditorAt === undefined || isDismissed) return null;

  function openSettings() {
    dismiss();
    navigation.navigate('CircleSettings', { circleId });
  }

  return (
    <SuggestionCard
      picture={<Icon name="fountain-pen-tip" size={36} color="primary" />}
      title={t('circles.newEditor.title', { name: circle.name })}
      message={t('circles.newEditor.message')}
      acceptLabel={t('circles.newEditor.action')}
      onAccept={openSettings}
      onDismiss={dismiss}
    />
  );
}
