import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';

/** Returns a function that yields, for example, `Club · 64 members`. */
export function useCircleSummary(): (
  circle: Pick<Circle, 'kind' | 'isSpecialEdition' | 'memberCount'>,
) => string {
  const { t } = useTranslation();
  return ({ kind, isSpecialEdition, memberCount: count }) =>
    isSpecialEdition
      ? `${t('circles.specialEdition')} · ${t('circles.guestCount', { count })}`
      : `${t(`common.kinds.${kind}`)} · ${t('circles.memberCount', { count })}`;
}
