import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SuggestionCard } from '@/components/ui/SuggestionCard';
import { useUnfinishedCartoon } from '@/hooks/cartoon/useCartoonDraft';
import { useRecentPhotos } from '@/hooks/cartoon/useRecentPhotos';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useDismissal } from '@/hooks/circles/useDismissal';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { SampleDrawing } from './SampleDrawing';

/** Offers the member's latest photo as a cartoon: once an issue, and in a free circle only once. */
export function CartoonSuggestion({ circle }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: circleId, openIssue, isSpecialEdition } = circle;
  const { hasExtras } = getEntitlements(circle);
  const { isLoaded, hasSubmittedCartoon, hasSubmittedSeriousNews, photoKeys } =
    useRecentPhotos(circleId);
  const hasUnfinishedCartoon = useUnfinishedCartoon(circleId) !== undefined;
  const version = hasExtras && openIssue ? openIssue.id : 'once';
  const { isDismissed, dismiss } = useDismissal(circleId, 'cartoon', version);
  const [photoKey] = photoKeys;
  const isOffered = isLoaded && !isSpecialEdition && (hasExtras || photoKey !== undefined);
  const hasSeriousNews = hasSubmittedSeriousNews || circle.latestIssue?.cover.tone === 'serious';
  const hasCartoon = hasSubmittedCartoon || hasUnfinishedCartoon;
  if (!isOffered || isDismissed || hasCartoon || hasSeriousNews) return null;

  const variant = !hasExtras ? 'free' : photoKey ? 'withPhoto' : 'withoutPhoto';
  return (
    <SuggestionCard
      picture={<SampleDrawing circleId={circleId} photoKey={photoKey} width={96} />}
      title={t('cartoon.title.cartoon', { context: getIntervalContext(circle) })}
      message={t(`cartoon.suggestion.${variant}`)}
      acceptLabel={t(hasExtras ? 'cartoon.suggestion.accept' : 'cartoon.suggestion.learnMore')}
      onAccept={() => navigation.navigate('Cartoon', { circleId, photoKey })}
      onDismiss={dismiss}
    />
  );
}
