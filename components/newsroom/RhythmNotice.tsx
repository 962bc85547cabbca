import { isEditorRole } from '@inkfold/core/documents/membership';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { isPaused } from '@inkfold/core/time/rhythm';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateCircle, type OwnCircle } from '@/hooks/circles/useCircles';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { SuggestionCard } from '../ui/SuggestionCard';

/** Tells members about a pause, and suggests a slower rhythm to the editors of a quiet paper. */
export function RhythmNotice({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const now = useNow();
  const updateCircle = useUpdateCircle(circle.id);
  const [suggestion, setSuggestion] = useOptimisticValue(circle.rhythmSuggestion, () =>
    updateCircle({ rhythmSuggestion: 'closed' }),
  );
  const isEditor = isEditorRole(membership.role);
  const issue = getTargetIssue(circle, now);
  const openSchedule = () => navigation.navigate('Schedule', { circleId: circle.id });

  if (issue && isPaused(circle, now)) {
    const date = formatInstantDate(issue.publishAt);
    return (
      <Banner
        icon="pause-circle-outline"
        message={t('rhythm.pause.notice', { number: issue.number, date })}
        action={isEditor ? { label: t('rhythm.pause.change'), onPress: openSchedule } : undefined}
      />
    );
  }
  if (!isEditor || suggestion !== 'open') return null;
  return (
    <SuggestionCard
      picture={<Icon name="calendar-sync-outline" size={40} color="primary" />}
      title={t('rhythm.suggestion.title')}
      message={t('rhythm.suggestion.message')}
      acceptLabel={t('rhythm.suggestion.accept')}
      dismissLabel={t('rhythm.suggestion.dismiss')}
      onAccept={openSchedule}
      onDismiss={() => setSuggestion('closed')}
    />
  );
}
